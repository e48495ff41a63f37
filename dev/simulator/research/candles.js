import { toInstant } from '../../../server/platform/clock.js';

const SAMPLE_MS = 100_000;

/** Cuts a day's regular hours, as far as they have come, into `{at, moments}` for candles of a step. */
export function spansOf({ calendar, timeline }, { market, date, stepMs, untilMs }) {
  const spans = [];
  for (const { open, close } of calendar.windowsOn(market, 'regular', date)) {
    const endMs = Math.min(close - 1, untilMs);
    for (let startMs = open; startMs <= endMs; startMs += stepMs) {
      const times = Array.from(
        { length: stepMs / SAMPLE_MS + 1 },
        (_, index) => startMs + index * SAMPLE_MS,
      );
      const moments = times.map((ms) => timeline.momentAt(market, Math.min(ms, endMs)));
      spans.push({ at: toInstant(startMs), moments });
    }
  }
  return spans;
}

/** The candle of a tape's prices at some moments of one day, in order. */
export function candleOver(tape, { moments, isSketched }) {
  const prices = moments.map(tape.lastAt);
  const reached = isSketched ? tape.rangeAround(prices, moments[0]) : prices;
  return {
    open: String(prices[0]),
    high: String(Math.max(...reached)),
    low: String(Math.min(...reached)),
    close: String(prices.at(-1)),
    volume: tape.volumeAt(moments.at(-1)) - tape.volumeAt(moments[0]),
  };
}
