import { INTRADAY_CANDLE_MS } from '@aliquot/core/candles';
import { addDays, isWeekend } from '@aliquot/core/dates';
import { dateIn } from '../../../server/market/calendar/market-time.js';
import { spansOf } from './candles.js';

const HISTORY_DAYS = 5 * 366 + 7;
const INTRADAY_DAYS = 5;
const EARLIER_DAY_STEP_MS = 30 * 60_000;
/** Where weekends trade, earlier ones are left out: they would only slow the first filling. */
const WEEKEND_HISTORY_DAYS = 35;

/**
 * A market's trading days that have opened, from a date on and for five years at most, oldest first.
 * The last five have intraday `spans`, whose `moments` also make the daily candle, so that every
 * chart agrees. An earlier day `isSketched` from its open and close.
 */
export function pastDaysOf(tools, { market, from, nowMs }) {
  const { calendar, timeline } = tools;
  const today = dateIn(market, nowMs);
  const earliest = [from, addDays(today, -HISTORY_DAYS)].sort()[1];
  const hours = calendar.dayOf(market, today);
  const days = [];

  let date = hours?.open <= nowMs ? today : timeline.dayBefore(market, today);
  do {
    const stepMs = days.length === 0 ? INTRADAY_CANDLE_MS : EARLIER_DAY_STEP_MS;
    const isRecent = days.length < INTRADAY_DAYS;
    const spans = isRecent ? spansOf(tools, { market, date, stepMs, untilMs: nowMs }) : [];
    const isSketched = spans.length === 0;
    const moments = isSketched
      ? [timeline.momentOn(date, 0), timeline.momentOn(date, 1)]
      : spans.flatMap((span) => span.moments);
    const isClosed = date < today || hours.close <= nowMs;
    if (days.length < WEEKEND_HISTORY_DAYS || !isWeekend(date)) {
      days.push({ date, isClosed, isSketched, spans, moments });
    }
    date = timeline.dayBefore(market, date);
  } while (date >= earliest);
  return days.reverse();
}
