// Which cash has settled. A ledger entry settles as its date begins in its currency's own market.
import { addDays } from '@aliquot/core/dates';
import { ZERO, dec, max, min } from '@aliquot/core/decimal';
import { Op } from 'sequelize';
import { dateIn, timeIn } from '../market/calendar/market-time.js';

const HOME_MARKETS = { USD: 'US', SGD: 'SG', HKD: 'HK' };

export const todayOf = (book, currency) => dateIn(HOME_MARKETS[currency], book.nowMs);

/** The first date in `toCurrency`'s market that begins no sooner than `date` does in `currency`'s. */
export function sameSettlementIn(toCurrency, currency, date) {
  const lastUnsettledMs = timeIn(HOME_MARKETS[currency], date, '00:00') - 1;
  return addDays(dateIn(HOME_MARKETS[toCurrency], lastUnsettledMs), 1);
}

/** The ledger entries that may not have settled. New York's date is the last to turn. */
export const readUnsettled = ({ db, clock }, accountId, transaction) =>
  db.find(db.models.LedgerEntry, {
    attributes: ['currency', 'amount', 'settlesOn'],
    where: { accountId, settlesOn: { [Op.gt]: dateIn('US', clock.now()) } },
    transaction,
  });

/**
 * `[{date, free}]` for today and each coming settlement, in order. `free` can leave on that date
 * without the settled cash falling short on it or on any later one. So a purchase that unsettled
 * proceeds will pay for ties up no settled cash, and one that settles before them does.
 */
export function freeCashByDate(book, unsettled, currency) {
  const today = todayOf(book, currency);
  const movements = new Map([[today, ZERO]]);
  for (const { settlesOn, amount, ...entry } of unsettled) {
    if (entry.currency !== currency || settlesOn <= today) continue;
    movements.set(settlesOn, (movements.get(settlesOn) ?? ZERO).plus(amount));
  }

  let settled = dec(book.cash(currency).available);
  let lowest = settled;
  const steps = [];
  for (const date of [...movements.keys()].sort().reverse()) {
    lowest = min(lowest, settled);
    steps.unshift({ date, free: max(lowest, ZERO) });
    settled = settled.minus(movements.get(date));
  }
  return steps;
}

/** What can be withdrawn now, and the date by which the rest of the available cash can be. */
export function withdrawableOf(book, unsettled, currency) {
  const steps = freeCashByDate(book, unsettled, currency);
  const all = steps.find(({ free }) => free.eq(steps.at(-1).free));
  const waiting = all.free.minus(steps[0].free);
  return {
    currency,
    amount: steps[0].free.toFixed(2),
    unsettled: waiting.toFixed(2),
    settlesOn: waiting.gt(ZERO) ? all.date : null,
  };
}
