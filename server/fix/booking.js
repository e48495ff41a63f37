import { ZERO, dec, max, roundHalfUp } from '@aliquot/core/decimal';
import { titleOf, valueOf } from '@aliquot/core/instruments';
import { isWorking } from '@aliquot/core/orders/states';
import { notifyOwner } from '../notifications/notify.js';
import { toInstant } from '../platform/clock.js';
import { keepTimed } from '../trading/reports.js';
import { newRequest } from './venue.js';

const PRICE_DECIMALS = 8;
const EXPIRY_RETRY_MS = 300_000;

const withReason = (sentence, { reason }) => (reason ? `${sentence}: ${reason}` : sentence);

/**
 * What a report's running totals show beyond the fills already booked. So a repeated report adds
 * nothing, and one that follows a lost report makes up for it.
 */
function unbookedPart(order, instrument, { cumQty, avgPrice, lastQty, lastPrice }) {
  const qty = dec(cumQty ?? ZERO).minus(order.filledQty);
  if (qty.lte(ZERO)) return null;
  if (lastPrice && qty.eq(lastQty ?? ZERO)) return { qty, price: lastPrice };
  const value = valueOf(instrument, cumQty, avgPrice ?? ZERO).minus(order.filledValue);
  return { qty, price: roundHalfUp(value.div(valueOf(instrument, qty, 1)), PRICE_DECIMALS) };
}

/**
 * Gives `(book, request, report)`, which applies a venue's report to the order of a request, and
 * gives false if a person should look at it. Applying one twice changes nothing.
 */
export function createBooking({ market, trading: { reports } }) {
  function execute(book, order, execution, report) {
    const qty = execution.qty.plus(order.filledQty);
    const isBeyond = order.status === 'filled' || (!order.notionalUsd && qty.gt(order.qty));
    if (report.status !== 'filled' && !isBeyond) return reports.executed(book, order, execution);
    // An execution is a fact, so the order is made to end exactly where the venue ended it.
    const fitted = { ...order, qty: String(qty), notionalUsd: null, status: 'open' };
    return reports.executed(book, fitted, execution, { notionalUsd: order.notionalUsd });
  }

  function confirmAmendment(book, before) {
    const { terms, ...cancellation } = before.request;
    const qty = max(terms.qty, before.filledQty);
    const status = qty.eq(before.filledQty) ? 'filled' : before.status;
    const order = reports.amended(book, before, { ...terms, qty: String(qty), status });
    const awaitsCancel = cancellation.kind === 'cancel' && isWorking(order);
    return awaitsCancel ? reports.changed(book, order, { request: cancellation }) : order;
  }

  function end(book, order, report) {
    const { status } = report;
    const asked = order.request?.kind === 'cancel' ? order.request : null;
    const isOver = status === 'expired' || (status === 'doneForDay' && order.tif === 'day');
    if (isOver || (status === 'cancelled' && asked?.isExpiry)) {
      reports.expired(book, order);
    } else if (status === 'cancelled') {
      reports.cancelled(
        book,
        order,
        asked ? asked.reason : withReason('The market cancelled it', report),
      );
    } else if (status === 'rejected') {
      reports.rejected(book, order, withReason('The market refused it', report));
    }
  }

  function dropChange(book, before, { kind }, report) {
    const { terms, ...cancellation } = before.request;
    const otherChange =
      kind === 'cancel'
        ? terms && { kind: 'amend', terms }
        : cancellation.kind === 'cancel' && cancellation;
    const order = reports.changed(book, before, { request: otherChange || null });
    // The venue may have refused because the order has ended unbeknown to us.
    book.save('FixRequest', newRequest(order, 'status'));
    if (kind === 'cancel' && cancellation.isExpiry) {
      return keepTimed(book, { dueAt: toInstant(book.nowMs + EXPIRY_RETRY_MS) });
    }
    const title = titleOf(market.instruments.get(order.symbol));
    notifyOwner(book, {
      kind: 'order_change_refused',
      title: `${title} ${order.side} order was not ${kind === 'cancel' ? 'cancelled' : 'amended'}`,
      body: `${withReason('The market refused the change', report)}.`,
      target: { orderId: order.id },
    });
  }

  function refuse(book, order, request, report) {
    const isNews = request.state === 'sent';
    if (isNews) book.save('FixRequest', { ...request, state: 'refused' });
    if (!isWorking(order) || request.kind === 'status') return;
    if (request.kind === 'new' || request.state === 'accepted')
      end(book, order, { ...report, status: 'rejected' });
    else if (isNews && order.request) dropChange(book, order, request, report);
  }

  function confirms({ kind, state }, { event, status }) {
    if (state !== 'sent') return false;
    if (kind !== 'amend') return kind === 'new' || status === 'cancelled';
    return event === 'replaced' || (event === 'status' && status !== 'pendingReplace');
  }

  return (book, request, report) => {
    let order = book.find('Order', request.orderId);
    if (report.event === 'refused') refuse(book, order, request, report);
    if (['refused', 'duplicate'].includes(report.event)) return true;
    if (['unreadable', 'correction'].includes(report.event)) return false;

    const execution = unbookedPart(order, market.instruments.get(order.symbol), report);
    if (execution && ZERO.gte(execution.price)) return false;

    if (order.status === 'pending' && (execution || report.status === 'working')) {
      order = reports.accepted(book, order);
    }
    if (confirms(request, report)) {
      book.save('FixRequest', { ...request, state: 'accepted' });
      if (request.kind === 'amend' && order.request?.terms) order = confirmAmendment(book, order);
    }
    if (execution) order = execute(book, order, execution, report);
    if (!isWorking(order)) return true;
    end(book, order, report);
    // A venue that has forgotten an order that it once accepted may have filled it.
    return report.status !== 'rejected' || order.status === 'pending';
  };
}
