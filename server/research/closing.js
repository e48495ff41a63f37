import { MARKETS } from '@aliquot/core/instruments';
import { toInstant } from '../platform/clock.js';

const CLOSING_JOB = 'candles.close';

/** Stores each day's candles as its market closes, and drops intraday ones that are no longer shown. */
export function createClosing({ db, jobs, clock, market }, { recorder, intraday }) {
  const { calendar, instruments, quotes } = market;

  function endClosedDays(marketName) {
    for (const { symbol } of instruments.listed(marketName)) {
      const quote = quotes.held(symbol);
      const day = quote?.open && calendar.dayOf(marketName, quote.tradeDate);
      if (day && day.close <= clock.now()) recorder.endDay(quote);
    }
  }

  function nextJobs(marketName) {
    const window = calendar.nextWindow(marketName, 'regular', clock.now());
    if (!window) return [];
    const runAt = toInstant(calendar.dayOf(marketName, window.date).close);
    const key = `${marketName}:${window.date}`;
    return [{ kind: CLOSING_JOB, key, runAt, payload: { market: marketName } }];
  }

  async function close(markets) {
    markets.forEach(endClosedDays);
    await recorder.save();
    await db.write((transaction) => jobs.schedule(markets.flatMap(nextJobs), transaction));
  }

  async function closeAndPrune(payload) {
    await close([payload.market]);
    await intraday.prune(payload.market);
  }
  jobs.define(CLOSING_JOB, closeAndPrune, { lane: 'candles' });

  return { start: () => close(MARKETS) };
}
