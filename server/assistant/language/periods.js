// A period is `{label, first, last, base}`: its first and last days, and the day whose close a
// return is measured from. Where its words can mean two things, `other` is the second reading.
import { addDays, formatDate } from '@aliquot/core/dates';
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
const FURTHEST_YEARS = 100;

export function shift(date, count, unit) {
  if (unit in MONTHS_IN) {
    const most = FURTHEST_YEARS * 12;
    const months = Math.max(-most, Math.min(count * MONTHS_IN[unit], most));
    return lightFormat(addMonths(parseISO(date), months), 'yyyy-MM-dd');
  }
  return addDays(date, count * (unit === 'week' ? 7 : 1));
}

export const span = (label, first, last) => ({ label, first, last, base: addDays(first, -1) });

export function startOf(date, unit) {
  if (unit === 'day') return date;
  if (unit === 'week') return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  const month = Number(date.slice(5, 7)) - 1;
  return shift(`${date.slice(0, 4)}-01-01`, month - (month % MONTHS_IN[unit]), 'month');
}

/** The calendar week, month, quarter or year that holds a date. */
export function whole(label, date, unit) {
  const first = startOf(date, unit);
  return span(label, first, addDays(shift(first, 1, unit), -1));
}

const counted = (count, unit) => (count === 1 ? unit : `${count} ${unit}s`);

export function trailing(today, count, unit) {
  const first = addDays(shift(today, -count, unit), 1);
  return { ...span(`over the past ${counted(count, unit)}`, first, today), isTrailing: true };
}

export const ahead = (today, count, unit) =>
  span(`in the next ${counted(count, unit)}`, today, shift(today, count, unit));

/** From one day's close to another's. */
export function between(first, last, today) {
  const label =
    last === today
      ? `since ${formatDate(first)}`
      : `from ${formatDate(first)} to ${formatDate(last)}`;
  return { label, first, last, base: first };
}

/** The time that a question looks back over, from its period or its dates. */
export function lookBackOf({ period, dates = [] }, today) {
  if (dates.length === 0) return period;
  const [first, last = today] = dates.map(({ past }) => past).sort();
  return between(first, last, today);
}

/** The days that a question means: its period, or its one date, or from one date on. */
export function daysOf(step, today, tense = 'past') {
  const { dates = [], text } = step;
  if (dates.length !== 1 || /\b(since|from)\b/.test(text)) return lookBackOf(step, today);
  const date = dates[0][tense];
  if (/\b(before|by|until)\b/.test(text)) return span(`by ${formatDate(date)}`, today, date);
  return span(`on ${formatDate(date)}`, date, date);
}

export const isWithin = ({ first, last }, date) => first <= date && date <= last;
