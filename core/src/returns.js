import { addDays } from './dates.js';
import { percentChange } from './decimal.js';

const MONTHS_IN = { '1M': 1, '3M': 3, '6M': 6, '1Y': 12, '3Y': 36, '5Y': 60 };

export const MOST_COMPARED = 4;
export const PERIODS = ['1W', 'YTD', ...Object.keys(MONTHS_IN)];

/** The date whose close a period's return is measured from. A month before 31 March is 28 February. */
export function periodStart(period, today) {
  const [year, month, day] = today.split('-').map(Number);
  if (period === '1W') return addDays(today, -7);
  if (period === 'YTD') return `${year - 1}-12-31`;
  const monthIndex = month - 1 - MONTHS_IN[period];
  const ms = Math.min(Date.UTC(year, monthIndex, day), Date.UTC(year, monthIndex + 1, 0));
  return new Date(ms).toISOString().slice(0, 10);
}

/**
 * The price return between the last closes on or before two dates, with the dates that it used.
 * `candles` are oldest first. Null when they do not reach back to `from`, or have nothing after it.
 */
export function returnOver(candles, { from, to = candles.at(-1)?.date }) {
  const [start, end] = [from, to].map((limit) => candles.findLast(({ date }) => date <= limit));
  if (!start || !end || end.date <= start.date) return null;
  return {
    from: start.date,
    to: end.date,
    startPrice: start.close,
    endPrice: end.close,
    returnPct: percentChange(start.close, end.close).toString(),
  };
}
