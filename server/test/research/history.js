import { addDays, isWeekend } from '@aliquot/core/dates';

export const flatDay = (date, price) => ({
  date,
  open: price,
  high: price,
  low: price,
  close: price,
  volume: 100,
});

/** Feeds a candle for each weekday between two dates, priced by `priceOn(date, index)`. */
export function feedWeekdays(harness, symbol, [from, to], priceOn) {
  const dates = [];
  for (let date = from; date <= to; date = addDays(date, 1)) if (!isWeekend(date)) dates.push(date);
  const candles = dates.map((date, index) => flatDay(date, priceOn(date, index)));
  return harness.feed(`candles?symbol=${encodeURIComponent(symbol)}`, candles);
}
