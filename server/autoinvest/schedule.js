import { addDays, isWeekend } from '@aliquot/core/dates';
import { dueDateFrom } from '@aliquot/core/plans';
import { LRUCache } from 'lru-cache';
import { dateIn, timeIn } from '../market/calendar/market-time.js';
import { toInstant } from '../platform/clock.js';

const OPEN = '09:30';
// Longer than any closure, through which a due date waits for its open.
const LONGEST_WAIT_DAYS = 10;

/** When plans run, on the New York calendar. */
export function createSchedule(calendar) {
  const opens = new LRUCache({ max: 2000, memoMethod: (date) => timeIn('US', date, OPEN) });

  // A weekday past the known calendar is only pencilled in: its run looks at the calendar again.
  const mayTrade = (date) =>
    calendar.knows('US', date) ? calendar.isTradingDay('US', date) : !isWeekend(date);
  const runDateOf = (date) => (mayTrade(date) ? date : runDateOf(addDays(date, 1)));
  const openOf = (dueDate) => opens.memo(runDateOf(dueDate));

  /** A plan's first `{dueDate, nextRunAt}` on or after a date. */
  function from(plan, date) {
    const due = dueDateFrom(plan, date);
    const dueDate = plan.frequency === 'daily' ? runDateOf(due) : due;
    return { dueDate, nextRunAt: toInstant(openOf(dueDate)) };
  }
  const after = (plan, dueDate) => from(plan, addDays(dueDate, 1));

  /** The first whose open is still to come. */
  function upcoming(plan, nowMs) {
    let next = from(plan, addDays(dateIn('US', nowMs), -LONGEST_WAIT_DAYS));
    while (Date.parse(next.nextRunAt) <= nowMs) next = after(plan, next.dueDate);
    return next;
  }

  return {
    after,
    upcoming,

    /** A start date whose open has passed becomes the next trading day. */
    startFrom: (startDate, nowMs) =>
      openOf(startDate) > nowMs
        ? startDate
        : upcoming({ startDate, frequency: 'daily' }, nowMs).dueDate,

    /** The `{open, close}` in which a plan's due date may run, or null if it has lost its day. */
    hoursOf({ dueDate, frequency }) {
      const day = calendar.dayOf('US', frequency === 'daily' ? dueDate : runDateOf(dueDate));
      return day && { open: opens.memo(day.date), close: day.close };
    },
  };
}
