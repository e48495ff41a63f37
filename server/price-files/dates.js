import { addDays } from '@aliquot/core/dates';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { dateIn } from '../market/calendar/market-time.js';
import { date as dateShape } from '../platform/http/shapes.js';
import { quoted, refusalAt } from './table.js';

// prettier-ignore
const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 60;

const WEEKDAY = /^'?(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?/i;
const TIME =
  /(?:T|,? +)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?: ?[AP]M)?(?: ?(?:Z|UTC|[+-]\d\d:?\d\d))?$/i;
const INSTANT_PAST_MIDNIGHT = /^\d{4}-\d\d-\d\d[T ](?!00:00)[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;

const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[日.]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME =
  /^(?<day>\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?(?<name>[a-z]{3,})[.,]?[-/ ]?(?<year>\d{4}|\d\d)$/i;
const NAME_THEN_DAY =
  /^(?<name>[a-z]{3,})\.?[-/ ](?<day>\d\d?)(?:st|nd|rd|th)?(?:, ?|[-/ ])(?<year>\d{4}|\d\d)$/i;

const bare = (cell) =>
  cell.slice(0, LONGEST_DATE).normalize('NFKC').replace(WEEKDAY, '').replace(TIME, '');

function dateOf(year, month, day) {
  const century = year.length > 2 ? '' : year < '50' ? '20' : '19';
  const date = `${century}${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateShape.safeParse(date).success ? date : null;
}

function parseDate(text, isDayFirst) {
  const yearFirst = text.match(YEAR_FIRST);
  if (yearFirst) return dateOf(...yearFirst.slice(1).filter(Boolean));

  const [, first, , second, year] = text.match(YEAR_LAST) ?? [];
  if (year) return isDayFirst ? dateOf(year, second, first) : dateOf(year, first, second);

  const named = (text.match(DAY_THEN_NAME) ?? text.match(NAME_THEN_DAY))?.groups;
  if (named) {
    const month = MONTHS.findIndex((name) => name.startsWith(named.name.toLowerCase())) + 1;
    return dateOf(named.year, month, named.day);
  }
  return /^\d{5}$/.test(text) ? addDays(SPREADSHEET_DAY_ZERO, Number(text)) : null;
}

const ambiguous = ({ line, date }, readings) =>
  refusalAt(line, `${quoted(date)} could be ${readings}. Save the dates as YYYY-MM-DD`);

function* numberedDates(rows) {
  for (const row of rows) {
    const [, first, separator, second, year] = bare(row.date).match(YEAR_LAST) ?? [];
    if (year) yield { row, first: Number(first), separator, second: Number(second), year };
  }
}

/**
 * Works out whether a file's dates such as 01/02/2027 have the day first, and the `line` that shows
 * it. `isUsuallyMonthFirst` is for vendors that write them so, which a run of days then confirms.
 */
export function dateOrderOf(rows, isUsuallyMonthFirst) {
  const [one, next] = numberedDates(rows);
  if (!one) return {};
  const isSameDay = next?.first === one.first && next.second === one.second;
  if (isSameDay && one.year.length === 2 && next.year !== one.year) {
    throw ambiguous(one.row, 'year first or year last');
  }

  let doubtful;
  let isOneMonth = Boolean(next);
  for (const { row, first, second } of numberedDates(rows)) {
    if (first > 12 !== second > 12) return { isDayFirst: first > 12, line: row.line };
    if (first !== second && first <= 12) doubtful ??= row;
    isOneMonth &&= first === one.first;
  }
  // No country writes the month first with dots.
  if (!doubtful || one.separator === '.') return { isDayFirst: true };
  if (isUsuallyMonthFirst && isOneMonth) return { isDayFirst: false };
  throw ambiguous(doubtful, 'day first or month first');
}

/** Vendors stamp a day with its market's midnight, which in another zone can be the day before. */
function refuseShiftedMidnight(row, date) {
  const ms = INSTANT_PAST_MIDNIGHT.test(row.date) && Date.parse(row.date);
  for (const market of ms ? ['HK', 'US'] : []) {
    const local = dateIn(market, ms);
    if (local !== date && local !== dateIn(market, ms - 1)) {
      throw ambiguous(row, `${date}, or ${local} in ${MARKET_CITIES[market]}`);
    }
  }
}

/** A row's date as `YYYY-MM-DD`. A time after it is dropped. */
export function readDate(row, { isDayFirst, line }) {
  const text = bare(row.date);
  const date = parseDate(text, isDayFirst);
  if (date) {
    refuseShiftedMidnight(row, date);
    return date;
  }
  const cause =
    line && parseDate(text, !isDayFirst)
      ? `has its day and month in another order than line ${line}`
      : 'is not a date';
  throw refusalAt(row.line, row.date ? `${quoted(row.date)} ${cause}` : 'the date is missing');
}
