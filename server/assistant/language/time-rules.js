// Each rule is a pattern and what to make of its match: the slots that it fills, and its `mask`.
// A date is `{past, coming}`, which differ when no year was given.
import { addDays } from '@aliquot/core/dates';
import { ahead, shift, span, startOf, trailing, whole } from './periods.js';

const MONTH_NAMES = `January February March April May June July August September October November
  December`.split(/\s+/);
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const UNITS = { d: 'day', w: 'week', m: 'month', q: 'quarter', y: 'year', s: 'day' };

export const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = String.raw`(\d{1,2})(?:st|nd|rd|th)?(?![.,%])`;
const YEAR = String.raw`((?:19|20)\d\d)`;
const UNIT = '(day|week|month|quarter|year)';
const WEEKDAY =
  '(sunday|mon(?:day)?|tue(?:s|sday)?|wed(?:nesday)?|thu(?:rs?|rsday)?|fri(?:day)?|sat(?:urday)?|weekend)s?';
const NOT_COUNTED = '(?! (?:shares?|units|lots?|dollars|bucks|usd|sgd|hkd|worth|of|STOCK))';

const monthOf = (word) => MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(word)) + 1;
const isoOf = (...parts) => parts.map((part) => String(part).padStart(2, '0')).join('-');
const exists = (date) => new Date(date).toJSON()?.startsWith(date);
const on = (past, coming = past) => ({ mask: 'DATE', dates: [{ past, coming }] });

function onDay(today, day, month, year) {
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.padStart(4, '20')] : [thisYear - 1, thisYear, thisYear + 1];
  const dates = years.map((each) => isoOf(each, month, day)).filter(exists);
  if (dates.length === 0) return null;
  const past = dates.findLast((date) => date <= today) ?? dates[0];
  return on(past, dates.find((date) => date >= today) ?? past);
}

function onWeekday(today, which, word) {
  const wanted = word === 'weekend' ? 6 : WEEKDAYS.indexOf(word.slice(0, 3));
  const daysAhead = (wanted - new Date(today).getUTCDay() + 7) % 7;
  if (which === 'last') return on(addDays(today, daysAhead - 7));
  if (which === 'next') return { ...on(addDays(today, daysAhead || 7)), mask: 'FUTURE' };
  return on(addDays(today, (daysAhead - 7) % 7), addDays(today, daysAhead));
}

const during = (period, today) => ({ mask: period.first > today ? 'FUTURE' : 'PERIOD', period });

function monthNamed(today, word, year) {
  const [{ past, coming }] = onDay(startOf(today, 'month'), 1, monthOf(word), year).dates;
  const named = (date) =>
    whole(`in ${MONTH_NAMES[monthOf(word) - 1]} ${date.slice(0, 4)}`, date, 'month');
  return { ...named(past), coming: named(coming) };
}

function relative(today, which, unit) {
  if (which === 'next') return whole(`next ${unit}`, shift(today, 1, unit), unit);
  if (!['last', 'previous'].includes(which)) return whole(`this ${unit}`, today, unit);
  return {
    ...whole(`last ${unit}`, shift(today, -1, unit), unit),
    other: trailing(today, 1, unit),
  };
}

const yearNamed = (year) => whole(`in ${year}`, `${year}-01-01`, 'year');

/** "The start of June", "the end of last year". */
function atEdge(today, edge, which, unit, month, monthYear, year) {
  const period =
    (unit && relative(today, which, unit)) ||
    (month ? monthNamed(today, month, monthYear) : yearNamed(year));
  if (/start|begin/.test(edge)) return on(period.base, period.first);
  return { ...on(period.last), mask: period.last > today ? 'FUTURE' : 'DATE' };
}

const since = ({ label, first }, today) => span(label.replace(/^(in )?/, 'since '), first, today);

function inQuarter(today, quarter, year) {
  const [{ past }] = onDay(today, 1, quarter * 3 - 2, year).dates;
  return during(whole(`in Q${quarter} ${past.slice(0, 4)}`, past, 'quarter'), today);
}

function lasting(today, count, unit) {
  const period = trailing(today, Number(count) || 1, UNITS[unit[0]]);
  // To a trader, five days are a week.
  const other = count === '5' && UNITS[unit[0]] === 'day' ? trailing(today, 1, 'week') : undefined;
  return during({ ...period, other }, today);
}

// prettier-ignore
export const TIME_RULES = [
  [String.raw`${YEAR}[-/](\d\d?)[-/](\d\d?)`, (today, y, m, d) => onDay(today, d, m, y)],
  [String.raw`(?!24/7\b)(\d\d?)/(\d\d?)(?:/(20\d\d|\d\d))?`,
    (today, a, b, y) => onDay(today, a, b, y) ?? onDay(today, b, a, y)],
  [`(?:${WEEKDAY} )?(?:the )?${DAY} ?(?:of )?${MONTH}(?! ${DAY}\\b)(?: ${YEAR})?`,
    (today, _weekday, d, m, _day, y) => onDay(today, d, monthOf(m), y)],
  [`(?:${WEEKDAY} )?${MONTH} ?(?:the )?${DAY}(?: ${YEAR})?`,
    (today, _weekday, m, d, y) => onDay(today, d, monthOf(m), y)],
  [String.raw`the (\d\d?)(?:st|nd|rd|th)(?! quarter)`, (today, d) => onDay(today, d, today.slice(5, 7), today.slice(0, 4))],
  [`(?:the )?(start|beginning|begin|end|finish)(?: of)? (?:(?:(the|this|last|next) )?(week|month|quarter|year)|${MONTH}(?: ${YEAR})?|${YEAR})`, atEdge],
  [`(?:(last|next|this|coming) )?${WEEKDAY}`, onWeekday],
  [String.raw`(an?|\d{1,4}) ${UNIT}s? (?:ago|back|earlier)`,
    (today, count, unit) => on(shift(today, -(Number(count) || 1), unit))],
  [String.raw`(?:(?:in|over|within) )?(?:the )?(?:next|coming) (\d{1,3}) ${UNIT}s?`,
    (today, count, unit) => ({ mask: 'FUTURE', period: ahead(today, Number(count), unit) })],
  [String.raw`(?:in )?(an?|\d{1,3}) ${UNIT}s? (?:from now|from today|time|out|ahead|later)`,
    (today, count, unit) => ({ mask: 'FUTURE', period: ahead(today, Number(count) || 1, unit) })],
  [String.raw`(?:the )?(?:past|last|previous|trailing) (\d{1,4}) (?:trading )?(day|week|month|quarter|year|session)s?`, lasting],
  [`(?:(?:the |this )?(?:past|trailing)|the (?:last|previous)|since last) ()(week|month|quarter|year)`, lasting],
  [`(this|current|last|previous|next) (week|month|quarter|year)`,
    (today, which, unit) => during(relative(today, which, unit), today)],
  ['(?:on|for|over) the (week|month|year)', (today, unit) => during(relative(today, 'this', unit), today)],
  ['since (?:the )?(?:new (year)|(year) (?:began|started))', (today) => during(relative(today, 'this', 'year'), today)],
  ['([wmqy])td', (today, unit) => during(relative(today, 'this', UNITS[unit]), today)],
  [String.raw`(?<![$.,])(\d{1,4}) ?(?:trading )?(d|w|wk|m|mo|mth|y|yr|day|week|month|quarter|year)s?`, lasting],
  ['(?:in|for|over|within) an? ()(week|month|quarter|year)', lasting],
  [`q([1-4])(?: ${YEAR})?`, inQuarter],
  [`(?:since|from) (?:last )?${MONTH}(?: ${YEAR})?`, (today, m, y) => during(since(monthNamed(today, m, y), today), today)],
  [`since ${YEAR}`, (today, y) => during(since(yearNamed(y), today), today)],
  [`(?:(?:in|during|for|of|last) |(?!may(?! (?:CONTRACT|STRIKE|calls?|puts?|expiry|options?))))${MONTH}(?: ${YEAR})?`, (today, m, y) => during(monthNamed(today, m, y), today)],
  [String.raw`(?<!(?:\$|usd |sgd |hkd |with |at |to |buy |sell |invest |put |[.,]))(20[0-4]\d(?<!2000))${NOT_COUNTED}`,
    (today, y) => during(yearNamed(y), today)],
  ['yesterday|last night', (today) => on(addDays(today, -1))],
  ['tomorrow', (today) => ({ ...on(addDays(today, 1)), mask: 'FUTURE' })],
  ['today|tonight|this (?:morning|afternoon|evening|session)|(?:on|for) the day(?! after| before)',
    (today) => ({ mask: 'TODAY', period: span('today', today, today) })],
];
