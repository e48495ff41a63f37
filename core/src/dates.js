// Calendar dates are `YYYY-MM-DD` strings. They belong to no time zone, so UTC does the sums.

export const DAY_MS = 86_400_000;

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const weekdayOf = (date) => WEEKDAYS[new Date(date).getUTCDay()];
export const isWeekend = (date) => ['Sat', 'Sun'].includes(weekdayOf(date));

/** "15 Jan". */
export const formatDayMonth = (date) =>
  `${Number(date.slice(8, 10))} ${MONTHS[Number(date.slice(5, 7)) - 1]}`;

/** "15 Jan 2027". */
export const formatDate = (date) => `${formatDayMonth(date)} ${date.slice(0, 4)}`;

/** "Fri 15 Jan, 09:30": the wall time that an instant with an offset is written in. */
export const formatWallTime = (instant) =>
  `${weekdayOf(instant.slice(0, 10))} ${formatDayMonth(instant)}, ${instant.slice(11, 16)}`;
