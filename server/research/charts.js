import { INTRADAY_CANDLE_MS, mergedBy } from '@aliquot/core/candles';
import { DAY_MS, addDays } from '@aliquot/core/dates';
import { periodStart } from '@aliquot/core/returns';
import { dateIn, instantIn } from '../market/calendar/market-time.js';

export const RANGES = ['1D', '5D', '1M', '1Y', '5Y'];

const HALF_HOUR_MS = 30 * 60_000;
// Enough closes before a chart's first for its studies to have settled.
const EARLIER_CLOSES = 100;
const SPARKLINE_POINTS = 32;

// Day 4 of the epoch was a Monday.
const weekOf = ({ date }) => Math.floor((Date.parse(date) / DAY_MS - 4) / 7);

const candlesIn = (hours) => [].concat(...hours.map(({ candles }) => candles));

/** At most so many values, evenly spaced, with the first and the last. */
export function thinned(values, most) {
  if (values.length <= most) return values;
  const step = (values.length - 1) / (most - 1);
  return Array.from({ length: most }, (_, index) => values[Math.round(index * step)]);
}

function groupBy(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return groups;
}

/** An hour's candles at a step, each `at` an instant with the market's offset. */
function stepped({ market, hourMs, candles }, stepMs) {
  const hour = instantIn(market, hourMs);
  const minuteOf = ({ atMs }) => (atMs - (atMs % stepMs) - hourMs) / 60_000;
  return mergedBy(candles, minuteOf).map(({ atMs, ...candle }) => ({
    at: `${hour.slice(0, 14)}${String(minuteOf({ atMs })).padStart(2, '0')}${hour.slice(16)}`,
    ...candle,
  }));
}

/** Parts candles into those from a date on, and the closes before them. */
function partAt(from, all) {
  const earlier = all.filter(({ at }) => at < from);
  const earlierCloses = earlier.slice(-EARLIER_CLOSES).map(({ close }) => close);
  return { candles: all.slice(earlier.length), earlierCloses };
}

export function createCharts({ clock, market }, { daily, intraday, recorder }) {
  const { calendar, instruments, quotes } = market;

  async function closeBefore(symbol, date) {
    const quote = quotes.held(symbol);
    if (quote?.tradeDate === date && quote.prevClose) return quote.prevClose;
    const week = await daily.stored(symbol, { from: addDays(date, -7), to: addDays(date, -1) });
    return week.at(-1)?.close ?? null;
  }

  /** How many more candles a day will have. */
  function stepsLeft(marketName, date) {
    const msLeft = calendar
      .windowsOn(marketName, 'regular', date)
      .reduce(
        (total, { open, close }) => total + Math.max(close - Math.max(open, clock.now()), 0),
        0,
      );
    return Math.floor(msLeft / INTRADAY_CANDLE_MS);
  }

  async function intradayChart({ symbol, market: marketName }, range) {
    const hours = await recorder.hoursSince([symbol], intraday.firstOfLastDays(marketName));
    const isOneDay = range === '1D';
    const stepMs = isOneDay ? INTRADAY_CANDLE_MS : HALF_HOUR_MS;
    const from = hours.at(isOneDay ? -1 : 0)?.date ?? dateIn(marketName, clock.now());
    const all = hours.flatMap((hour) => stepped(hour, stepMs));
    return {
      ...partAt(from, all),
      stepMs,
      stepsLeft: isOneDay ? stepsLeft(marketName, from) : 0,
      prevClose: await closeBefore(symbol, from),
    };
  }

  async function dailyChart(instrument, range) {
    const from = addDays(periodStart(range, dateIn(instrument.market, clock.now())), 1);
    const isWeekly = range === '5Y';
    const days = await daily.untilNow(
      instrument,
      addDays(from, -EARLIER_CLOSES * (isWeekly ? 7 : 2)),
    );
    const weekOrPart = (day) => weekOf(day) + (day.date < from ? 0 : 0.5);
    const spans = isWeekly ? mergedBy(days, weekOrPart) : days;
    const parts = partAt(
      from,
      spans.map(({ date, ...candle }) => ({ at: date, ...candle })),
    );
    const prevClose = parts.earlierCloses.at(-1) ?? null;
    return { ...parts, stepMs: isWeekly ? 7 * DAY_MS : DAY_MS, stepsLeft: 0, prevClose };
  }

  /** The last day on which an instrument traded in regular hours, or one that is surely no later. */
  function lastSessionOf({ symbol, market: marketName }) {
    const quote = quotes.held(symbol);
    return quote?.open ? quote.tradeDate : intraday.firstOfLastDays(marketName, 1);
  }

  return {
    chart(symbol, range) {
      const instrument = instruments.require(symbol);
      return (['1D', '5D'].includes(range) ? intradayChart : dailyChart)(instrument, range);
    },

    /** A few closes from each symbol's latest session, as `[{symbol, closes}]`. */
    async sparklines(symbols) {
      const known = symbols.flatMap((symbol) => instruments.get(symbol) ?? []);
      const reads = [...groupBy(known, lastSessionOf)].map(([date, group]) =>
        recorder.hoursSince(
          group.map(({ symbol }) => symbol),
          date,
        ),
      );
      const bySymbol = groupBy((await Promise.all(reads)).flat(), ({ symbol }) => symbol);
      return [...bySymbol].map(([symbol, hours]) => ({
        symbol,
        closes: thinned(candlesIn(hours), SPARKLINE_POINTS).map(({ close }) => close),
      }));
    },
  };
}
