import { addTrade } from '@aliquot/core/candles';
import {
  DAY_MS,
  daysBetween,
  formatDate,
  formatDayMonth,
  formatWallTime,
} from '@aliquot/core/dates';
import { STUDIES } from './studies';

const monthOf = (date) => formatDate(date).replace(/^\d+ /, '');

/** Each range's name for its span, and how it writes a time on the axis and under the crosshair. */
export const RANGES = {
  '1D': { span: 'On the day', tick: (at) => at.slice(11, 16), moment: formatWallTime },
  '5D': { span: 'Past 5 days', tick: formatDayMonth, moment: formatWallTime },
  '1M': { span: 'Past month', tick: formatDayMonth, moment: formatDate },
  '1Y': { span: 'Past year', tick: monthOf, moment: formatDate },
  '5Y': { span: 'Past 5 years', tick: monthOf, moment: (at) => `Week of ${formatDate(at)}` },
};

/** Moves the last candle to the live price, so that the chart ends where the headline stands. */
export function withLivePrice(chart, { price, tradeDate }) {
  const last = chart.candles.at(-1);
  const daysOn = price ? daysBetween(last.at.slice(0, 10), tradeDate) : -1;
  if (daysOn < 0 || daysOn * DAY_MS >= chart.stepMs) return chart;
  return { ...chart, candles: [...chart.candles.slice(0, -1), addTrade({ ...last }, price)] };
}

export function asNumbers({ open, high, low, close, volume }) {
  const [from, to] = [Number(open), Number(close)];
  return { open: from, high: Number(high), low: Number(low), close: to, volume, isUp: to >= from };
}

/** The chosen studies, worked out for candles that are numbers. */
export function studiesOf(names, candles, earlierCloses) {
  const closes = [...earlierCloses.map(Number), ...candles.map(({ close }) => close)];
  const over = (indicator) => indicator(closes).slice(earlierCloses.length);
  return Object.keys(STUDIES)
    .filter((name) => names.includes(name))
    .map((name) => ({ name, levels: [], bars: [], ...STUDIES[name](candles, over) }));
}

/** Gathers fills by candle and side, as `[{index, side, fills}]`. `offset` is the market's from UTC. */
export function tradesOn({ candles, stepMs }, fills, offset) {
  if (fills.length === 0) return [];
  const midnightOf = (at) => Date.parse(`${at.slice(0, 10)}T00:00:00${offset}`);
  const starts = candles.map(({ at }) => (stepMs < DAY_MS ? Date.parse(at) : midnightOf(at)));
  const firstMs = midnightOf(candles[0].at);
  const endMs = midnightOf(candles.at(-1).at) + Math.max(stepMs, DAY_MS);

  const trades = new Map();
  for (const fill of fills) {
    const ms = Date.parse(fill.at);
    if (ms < firstMs || ms >= endMs) continue;
    const index = Math.max(
      starts.findLastIndex((start) => start <= ms),
      0,
    );
    const key = `${index} ${fill.side}`;
    if (!trades.has(key)) trades.set(key, { index, side: fill.side, fills: [] });
    trades.get(key).fills.push(fill);
  }
  return [...trades.values()];
}
