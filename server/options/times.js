import { timeIn } from '../market/calendar/market-time.js';

/** When contracts stop trading on their expiry date. One past the known calendar has a usual day. */
export const closeOf = (calendar, expiry) =>
  calendar.dayOf('US', expiry)?.close ?? timeIn('US', expiry, '16:00');

/** Late enough for the closing price to have come, and early enough to be done by 17:00. */
export const settlementTimeOf = (calendar, expiry) =>
  Math.max(timeIn('US', expiry, '16:45'), closeOf(calendar, expiry));

export const reminderTimeOf = (expiry) => timeIn('US', expiry, '09:00');
