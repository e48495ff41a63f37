// When an order opens, expires and settles.
import { addDays } from '@aliquot/core/dates';
import { isGrey } from '@aliquot/core/instruments';
import { dateIn, instantIn } from '../market/calendar/market-time.js';
import { againstRule } from '../platform/refusal.js';

const GTC_DAYS = 90;
// Longer than any run of holidays, for a settlement that falls past the known calendar.
const SURELY_SETTLED_DAYS = 10;

const finalDateOf = (instrument) =>
  isGrey(instrument) ? instrument.greyMarketDate : instrument.lastTradingDate;

/** The window in which an order placed now first trades. */
export function firstWindowOf(calendar, { market }, session, nowMs) {
  const window = calendar.nextWindow(market, session, nowMs);
  if (window) return window;
  const message = 'The trading calendar for this date is not known yet, so no order can be taken';
  throw againstRule({ code: 'calendar_unknown', message });
}

/** Whether an instrument will never again trade in a session. */
export function hasEnded(calendar, instrument, session, nowMs) {
  const { market, delisted } = instrument;
  const finalDate = finalDateOf(instrument);
  if (delisted || !finalDate) return delisted;
  const next = calendar.nextWindow(market, market === 'US' ? session : 'regular', nowMs);
  return (next?.date ?? dateIn(market, nowMs)) > finalDate;
}

/** When a session next opens, in market time, or null while it is open. */
export function opensAtOf(calendar, { market }, session, nowMs) {
  const window = calendar.nextWindow(market, session, nowMs);
  return window && window.open > nowMs ? instantIn(market, window.open) : null;
}

/** When an order ends, in milliseconds. */
export function expiryOf(calendar, instrument, { session, tif, createdAt }, nowMs) {
  const { market } = instrument;
  const firstDate = firstWindowOf(calendar, instrument, session, nowMs).date;
  let date = firstDate;
  if (tif === 'gtc') {
    const placedOn = dateIn(market, createdAt ? Date.parse(createdAt) : nowMs);
    [date] = [addDays(placedOn, GTC_DAYS), finalDateOf(instrument)].filter(Boolean).sort();
    while (date > firstDate && !calendar.isTradingDay(market, date)) date = addDays(date, -1);
  }
  return calendar.dayOf(market, date > firstDate ? date : firstDate, session).close;
}

/** The date on which a trade's cash settles. Grey-market trades count from the listing. */
export function settlementDateOf(calendar, instrument, tradeDate) {
  const from = isGrey(instrument) ? instrument.listingDate : tradeDate;
  const days = instrument.market === 'US' ? 1 : 2;
  return (
    calendar.addTradingDays(instrument.market, from, days) ?? addDays(from, SURELY_SETTLED_DAYS)
  );
}
