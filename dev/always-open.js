import { createCalendar } from '../server/market/calendar/calendar.js';

const ALL_DAY = [['00:00', '24:00']];

/** Every day is in regular hours from midnight to midnight, so a first order fills at any time. */
export const createAlwaysOpenCalendar = () =>
  createCalendar({
    knows: () => true,
    occasionOn: () => null,
    hoursOn: () => ({ regular: ALL_DAY, extended: ALL_DAY, overnight: ALL_DAY }),
  });
