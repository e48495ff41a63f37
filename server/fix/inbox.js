import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { createBooking } from './booking.js';

/** Takes what the venue says to the accounts that it concerns. */
export function createInbox(context) {
  const { db, books, clock, log } = context;
  const { FixRequest, FixReport } = db.models;
  const applyReport = createBooking(context);

  async function requestsOf(reports) {
    const id = reports
      .flatMap(({ clOrdId, origClOrdId }) => [clOrdId, origClOrdId])
      .filter(Boolean);
    const seqNum = reports.map(({ refSeqNum }) => parseInt(refSeqNum)).filter(Number.isSafeInteger);
    const found = await db.find(FixRequest, { where: { [Op.or]: [{ id }, { seqNum }] } });
    const byId = new Map(found.map((request) => [request.id, request]));
    const bySeqNum = new Map(found.map((request) => [String(request.seqNum), request]));
    return reports.map(
      ({ event, clOrdId, origClOrdId, refSeqNum }) =>
        byId.get(clOrdId) ??
        (event === 'refused' ? bySeqNum.get(refSeqNum) : byId.get(origClOrdId)),
    );
  }

  function onOrder({ id, orderId, accountId }, decide) {
    const needs = [
      ['Order', orderId],
      ['FixRequest', id],
    ];
    const decideOnRequest = (book) => decide(book, book.find('FixRequest', id));
    return books.run(accountId, decideOnRequest, { needs, mayOverdraw: true });
  }

  async function bookOne(report, found) {
    const isClear =
      found && (await onOrder(found, (book, request) => applyReport(book, request, report)));
    const row = { orderId: found?.orderId, text: report.text };
    if (!isClear) log.error(row, 'A report from the venue needs a person');
    return { id: newId(), ...row, receivedAt: toInstant(clock.now()) };
  }

  return {
    async book(reports) {
      if (reports.length === 0) return;
      const requests = await requestsOf(reports);
      const rows = await Promise.all(
        reports.map((report, index) => bookOne(report, requests[index])),
      );
      await db.write((transaction) => db.saveAll(FixReport, rows, transaction));
    },

    /** Confirms a cancellation in the venue's place, given all the requests of an order that never left. */
    withdraw: (requests) =>
      onOrder(requests[0], (book, first) => {
        if (first.state !== 'queued') return;
        applyReport(book, first, { event: 'progress', status: 'cancelled' });
        for (const request of requests) book.remove('FixRequest', request);
      }),
  };
}
