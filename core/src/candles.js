import { dec, roundHalfUp } from './decimal.js';

export const INTRADAY_CANDLE_MS = 5 * 60_000;

const PRICES = ['open', 'high', 'low', 'close'];
const RESCALED_DECIMALS = 6;

// Rounding to floats never reverses two decimals, so only those that it makes equal need exact sums.
const compare = (a, b) => (a === b ? 0 : a - b || dec(a).cmp(b));

// These give back one of their arguments, so a price keeps the spelling that it came with.
export const higher = (a, b) => (compare(a, b) >= 0 ? a : b);
export const lower = (a, b) => (compare(a, b) <= 0 ? a : b);

/** The candle of a single trade. */
export const candleAt = (price, volume = 0) => ({
  open: price,
  high: price,
  low: price,
  close: price,
  volume,
});

/** Adds a trade to a candle in place, which at the feed's rate is far cheaper than making a new one. */
export function addTrade(candle, price, volume = 0) {
  candle.high = higher(candle.high, price);
  candle.low = lower(candle.low, price);
  candle.close = price;
  candle.volume += volume;
  return candle;
}

/** A quote's trade date so far, or null before its first price in regular hours. */
export function dayCandleOf(quote) {
  if (!quote?.open) return null;
  const { tradeDate: date, open, high, low, regularLast: close, volume } = quote;
  return { date, open, high, low, close, volume };
}

/** Stretches the high and low to hold all four prices. */
export function widened(candle) {
  const prices = PRICES.map((name) => candle[name]);
  return { ...candle, high: prices.reduce(higher), low: prices.reduce(lower) };
}

/** Extends `span` in place to cover a later candle. It keeps its own time. */
function extendSpan(span, candle) {
  span.high = higher(span.high, candle.high);
  span.low = lower(span.low, candle.low);
  span.close = candle.close;
  span.volume += candle.volume;
}

/** Merges each run of neighbours that `keyOf` gives the same key. */
export function mergedBy(candles, keyOf) {
  const spans = new Map();
  for (const candle of candles) {
    const key = keyOf(candle);
    if (spans.has(key)) extendSpan(spans.get(key), candle);
    else spans.set(key, { ...candle });
  }
  return [...spans.values()];
}

/** A candle as it reads once `from` shares have become `to`. */
export function rescaled(candle, { from, to }) {
  const scale = (price) => roundHalfUp(dec(price).times(from).div(to), RESCALED_DECIMALS);
  const prices = Object.fromEntries(PRICES.map((name) => [name, scale(candle[name]).toString()]));
  return { ...candle, ...prices, volume: Math.round((candle.volume * to) / from) };
}
