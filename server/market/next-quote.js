import { higher, lower } from '@aliquot/core/candles';
import { daysBetween } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { priceOrNull } from '@aliquot/core/quotes';

// No market closes for longer, so an older candle is the end of a history and not the day before.
const LONGEST_CLOSURE_DAYS = 7;
const NO_RANGE = { open: null, high: null, low: null };

const pricedLevels = (levels) => levels?.filter(([price]) => priceOrNull(price));

/** The regular-hours window that holds a time. The closing instant belongs to it. */
export const regularWindowAt = (calendar, market, tradeDate, ms) =>
  calendar
    .windowsOn(market, 'regular', tradeDate)
    .find(({ open, close }) => open <= ms && ms <= close);

/** The close before a trade date: the held quote's or a candle's, whichever is of the later day. */
export function closeBefore(tradeDate, held, closes = []) {
  const isSameDay = held?.tradeDate === tradeDate;
  if (isSameDay && held.prevClose) return held.prevClose;
  const carried = isSameDay ? null : (held?.regularLast ?? held?.prevClose ?? null);
  const candle = closes.find(({ date }) => date < tradeDate);
  if (!candle || daysBetween(candle.date, tradeDate) > LONGEST_CLOSURE_DAYS) return carried;
  return carried && held.tradeDate > candle.date ? carried : candle.close;
}

export const changeFrom = (prevClose, last) =>
  last && prevClose && dec(last).minus(prevClose).toString();

/** The feed's own range if it sends a whole one, and otherwise that of the quotes seen so far. */
function dayRange(row, held, tradeDate, regularPrice) {
  const seen = held?.tradeDate === tradeDate ? held : NO_RANGE;
  const { open, high, low } = [row.open, row.high, row.low].every(priceOrNull) ? row : seen;
  if (!regularPrice) return { open, high, low };
  if (!open) return { open: regularPrice, high: regularPrice, low: regularPrice };
  return { open, high: higher(high, regularPrice), low: lower(low, regularPrice) };
}

/** The quote that a row of the feed makes of the one `held`. `closes` are the latest daily ones. */
export function nextQuote(row, held, { asOf, atMs, tradeDate, isRegular, closes }) {
  const [bids, asks] = [pricedLevels(row.bids), pricedLevels(row.asks)];
  const traded = priceOrNull(row.last);
  const last = traded ?? priceOrNull(held?.last);
  const prevClose = priceOrNull(row.prevClose) ?? closeBefore(tradeDate, held, closes);
  const { open, high, low } = dayRange(row, held, tradeDate, isRegular && traded);
  return {
    symbol: row.symbol,
    last: last ?? row.last,
    bid: priceOrNull(row.bid ?? bids?.[0]?.[0]),
    ask: priceOrNull(row.ask ?? asks?.[0]?.[0]),
    bidSize: row.bidSize,
    askSize: row.askSize,
    bids,
    asks,
    volume: row.volume,
    openInterest: row.openInterest,
    asOf,
    prevClose,
    change: changeFrom(prevClose, last),
    open,
    high,
    low,
    tradeDate,
    regularLast: isRegular ? last : (held?.regularLast ?? null),
    // From the time, so that it still rises after a restart that lost the latest quotes.
    sequence: Math.max((held?.sequence ?? 0) + 1, atMs * 1000),
  };
}
