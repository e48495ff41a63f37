import { addDays, daysBetween, isWeekend } from '@aliquot/core/dates';
import { dateIn } from '../../server/market/calendar/market-time.js';

const HOUR_MS = 3_600_000;
const A_MONDAY = '2001-01-01';
const A_SUNDAY = '2027-01-03';

// How much of a day's movement comes before and after regular hours, and over how long.
const BEFORE = { share: 0.15, ms: 13.5 * HOUR_MS };
const AFTER = { share: 0.03, ms: 4 * HOUR_MS };
const REGULAR_SHARE = 1 - BEFORE.share - AFTER.share;

const clamp = (fraction) => Math.min(Math.max(fraction, 0), 1);

/**
 * Turns times into moments on the price paths. A moment is `{date, dayNumber, progress, position}`:
 * its trade date, that as a count, the part of regular hours gone, and its place on a path in days.
 */
export function createTimeline(calendar) {
  // Five weekdays fill a week's stretch of path, so that no Monday opens with three days' movement.
  const dayLength = calendar.isTradingDay('US', A_SUNDAY) ? 1 : 7 / 5;

  function momentOn(date, progress, outsideShare = BEFORE.share) {
    const dayNumber = daysBetween(A_MONDAY, date);
    const weekday = dayNumber % 7;
    const sinceMonday = (weekday + outsideShare + progress * REGULAR_SHARE) * dayLength;
    return { date, dayNumber, progress, position: dayNumber - weekday + sinceMonday };
  }

  /** History reaches back past the known calendar, where weekdays stand in for it. */
  const isTradingDay = (market, date) =>
    calendar.knows(market, date) ? calendar.isTradingDay(market, date) : !isWeekend(date);

  function nearestTradingDay(market, from, step) {
    let date = from;
    while (!isTradingDay(market, date)) date = addDays(date, step);
    return date;
  }
  const dayBefore = (market, date) => nearestTradingDay(market, addDays(date, -1), -1);

  return {
    momentOn,
    isTradingDay,
    dayBefore,
    dayFrom: (market, date) => nearestTradingDay(market, date, 1),

    /** Null outside all hours on a closed day. */
    momentAt(market, ms) {
      const date = calendar.tradeDateAt(market, ms);
      if (!date) return null;
      const { open, close } = calendar.dayOf(market, date);
      const secondMs = Math.ceil(ms / 1000) * 1000;
      const before = BEFORE.share * clamp(1 - (open - secondMs) / BEFORE.ms);
      const after = AFTER.share * clamp((secondMs - close) / AFTER.ms);
      return momentOn(date, clamp((secondMs - open) / (close - open)), before + after);
    },

    isQuoting: (market, ms) =>
      calendar.windowAt(market, market === 'US' ? 'overnight' : 'regular', ms) !== null,

    lastClosedDate(market, ms) {
      const today = dateIn(market, ms);
      return calendar.dayOf(market, today)?.close <= ms ? today : dayBefore(market, today);
    },

    /** The latest window of regular hours to have closed, if the calendar knows it. */
    lastClosedWindow(market, ms) {
      const today = dateIn(market, ms);
      return [dayBefore(market, today), today]
        .flatMap((date) => calendar.windowsOn(market, 'regular', date))
        .findLast(({ close }) => close <= ms);
    },
  };
}
