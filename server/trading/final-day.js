import { isGrey } from '@aliquot/core/instruments';
import { isWorking } from '@aliquot/core/orders/states';
import { dateIn, timeIn } from '../market/calendar/market-time.js';
import { notifyOwner } from '../notifications/notify.js';
import { toInstant } from '../platform/clock.js';
import { expiryOf, hasEnded } from './hours.js';
import { finalDayNotice } from './notices.js';

const REMINDERS_JOB = 'orders.final_day';
const DATE_MOVED_JOB = 'orders.final_day_moved';

export const reminderTimeOf = (market, date) => toInstant(timeIn(market, date, '09:00'));

function jobsFor({ symbol, market, lastTradingDate: date, greyMarketDate }, before, nowMs) {
  const jobs = [];
  const isNewDate = date !== before?.lastTradingDate;
  if (isNewDate && date >= dateIn(market, nowMs)) {
    const runAt = reminderTimeOf(market, date);
    jobs.push({ kind: REMINDERS_JOB, key: runAt, runAt });
  }
  if (before && (isNewDate || greyMarketDate !== before.greyMarketDate)) {
    jobs.push({ kind: DATE_MOVED_JOB, key: symbol, runAt: toInstant(nowMs), payload: { symbol } });
  }
  return jobs;
}

/** Reminds of working orders on an instrument's last trading day, and follows that day if it moves. */
export function watchFinalDays({ db, books, jobs, market, clock }, { desk, reports }) {
  const { Instrument, Order } = db.models;
  const { instruments, calendar } = market;

  async function eachWorkingOrder(symbol, decide) {
    const where = { stage: 'working', symbol };
    const orders = await db.find(Order, { attributes: ['id', 'accountId'], where, order: ['id'] });
    await books.runEach(orders, (book, { id }) => {
      const order = book.orders.get(id);
      if (order?.expiresAt > book.now) decide(book, order);
    });
  }

  function remind(book, order, instrument) {
    const dueAt = reminderTimeOf(instrument.market, instrument.lastTradingDate);
    if (book.now < dueAt || order.remindedAt >= dueAt) return;
    reports.changed(book, order, { remindedAt: book.now });
    notifyOwner(book, finalDayNotice(order, instrument));
  }

  async function sendReminders(_payload, { runAt }) {
    const query = { attributes: ['symbol'], where: { stage: 'working' }, group: 'symbol' };
    const ending = (await db.find(Order, query))
      .map(({ symbol }) => instruments.get(symbol))
      .filter((row) => row.lastTradingDate)
      .filter((row) => reminderTimeOf(row.market, row.lastTradingDate) === runAt);
    await eachWorkingOrder(
      ending.map(({ symbol }) => symbol),
      (book, order) => {
        // A later order was warned by its ticket.
        if (order.createdAt <= runAt) remind(book, order, instruments.get(order.symbol));
      },
    );
  }

  function followDate(book, order, instrument) {
    if (isGrey(instrument) && instrument.greyMarketDate !== dateIn('HK', book.nowMs)) {
      return desk.cancel(book, order, 'The grey market was moved to another day');
    }
    const isOver = hasEnded(calendar, instrument, order.session, book.nowMs);
    const endMs = isOver ? book.nowMs : expiryOf(calendar, instrument, order, book.nowMs);
    const moved = desk.expireAt(book, order, toInstant(endMs));
    if (isWorking(moved) && instrument.lastTradingDate) remind(book, moved, instrument);
  }

  jobs.define(REMINDERS_JOB, sendReminders);
  jobs.define(DATE_MOVED_JOB, async ({ symbol }) => {
    // Another server may have stored the change a moment ago, so memory will not do.
    const instrument = await db.findOne(Instrument, { where: { symbol } });
    await eachWorkingOrder(symbol, (book, order) => followDate(book, order, instrument));
  });
  instruments.planJobs((instrument, before) => jobsFor(instrument, before, clock.now()));
}
