import { addDays } from '@aliquot/core/dates';
import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { periodStart } from '@aliquot/core/returns';
import { dateIn } from '../market/calendar/market-time.js';
import { thinned } from './charts.js';
import { LONGEST_GAP_DAYS } from './daily.js';

const MOST_DATES = 260;

/** The return from the first candle to each date. A market that was closed keeps its last close. */
function returnsOn(dates, candles) {
  let index = -1;
  return dates.map((date) => {
    while (candles[index + 1]?.date <= date) index += 1;
    if (index < 0 || candles.length < 2) return null;
    return roundHalfUp(percentChange(candles[0].close, candles[index].close), 2).toString();
  });
}

/** Lines up some instruments' price returns over a period, each in its own currency. */
export function createComparison({ clock, market: { instruments } }, { daily, present }) {
  async function historyOf(symbol, period) {
    const instrument = instruments.require(symbol);
    const from = periodStart(period, dateIn(instrument.market, clock.now()));
    const days = await daily.untilNow(instrument, addDays(from, -LONGEST_GAP_DAYS));
    const start = days.findLastIndex(({ date }) => date <= from);
    const since = start < 0 ? (days[0]?.date ?? null) : null;
    return { instrument, since, candles: days.slice(Math.max(start, 0)) };
  }

  return async function compare(symbols, period) {
    const histories = await Promise.all(
      [...new Set(symbols)].map((each) => historyOf(each, period)),
    );
    const traded = new Set(histories.flatMap(({ candles }) => candles.map(({ date }) => date)));
    const dates = thinned([...traded].sort(), MOST_DATES);
    const series = histories.map(({ instrument, since, candles }) => ({
      instrument: present(instrument),
      since,
      returnsPct: returnsOn(dates, candles),
    }));
    return { dates, series };
  };
}
