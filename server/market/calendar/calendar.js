import { addDays } from '@aliquot/core/dates';
import { dateIn, memoByMarket, timeIn } from './market-time.js';

const MINUTE_MS = 60_000;

/**
 * When markets trade. A window is `{date, open, close}`: its trade date, and its ends in
 * milliseconds. A date that the schedule does not know has no window.
 */
export function createCalendar(schedule) {
  function sessionsOn(market, date) {
    const windowOf = ([open, close]) => ({
      date,
      open: timeIn(market, date, open),
      close: timeIn(market, date, close),
    });
    const sessions = Object.entries(schedule.hoursOn(market, date) ?? {});
    return Object.fromEntries(sessions.map(([session, hours]) => [session, hours.map(windowOf)]));
  }

  function tradeDateAt(market, ms) {
    const overnight = market === 'US' && windowAt(market, 'overnight', ms);
    if (overnight) return overnight.date;
    const date = dateIn(market, ms);
    return windowsOn(market, 'regular', date).length > 0 ? date : null;
  }

  const knownSessionsOn = memoByMarket(sessionsOn);
  // Hours begin and end on the minute.
  const tradeDateInMinute = memoByMarket((market, minute) =>
    tradeDateAt(market, minute * MINUTE_MS),
  );
  const windowsOn = (market, session, date) => knownSessionsOn(market, date)[session] ?? [];
  const isTradingDay = (market, date) => schedule.hoursOn(market, date) !== null;

  /** The window that holds a time, or else the next one. Null past the known calendar. */
  function nextWindow(market, session, ms) {
    for (let date = dateIn(market, ms); schedule.knows(market, date); date = addDays(date, 1)) {
      const window = windowsOn(market, session, date).find(({ close }) => ms < close);
      if (window) return window;
    }
    return null;
  }

  /** The window that holds a time, or null. */
  function windowAt(market, session, ms) {
    const window = nextWindow(market, session, ms);
    return window && window.open <= ms ? window : null;
  }

  /** A trade date's `{date, open, close}` from first open to last close, or null. */
  function dayOf(market, date, session = 'regular') {
    const windows = windowsOn(market, session, date);
    return windows.length > 0 ? { ...windows[0], close: windows.at(-1).close } : null;
  }

  return {
    knows: schedule.knows,
    /** The name of a date's holiday or half day, or null. */
    occasionOn: schedule.occasionOn,
    isTradingDay,
    windowsOn,
    nextWindow,
    windowAt,
    dayOf,

    /** The time before which nothing trades for a date: in the US, the evening before. */
    startOf(market, date) {
      if (market !== 'US') return timeIn(market, date, '00:00');
      return dayOf(market, date, 'overnight')?.open ?? timeIn(market, date, 'eve 20:00');
    },

    /** The trade date that a time belongs to, or null outside all hours on a closed day. */
    tradeDateAt: (market, ms) => tradeDateInMinute(market, Math.floor(ms / MINUTE_MS)),

    /** The date so many trading days later, or null if that is past the known calendar. */
    addTradingDays(market, from, count) {
      let date = from;
      for (let left = count; left > 0; left -= Number(isTradingDay(market, date))) {
        date = addDays(date, 1);
        if (!schedule.knows(market, date)) return null;
      }
      return date;
    },
  };
}
