import { addDays, formatDate, formatWallTime, isWeekend } from '@aliquot/core/dates';
import { formatCount } from '@aliquot/core/format';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { instantIn } from '../../../market/calendar/market-time.js';
import { ahead, daysOf } from '../../language/periods.js';
import { askedFirst, joined, marketName, marketsOf, noData, source } from '../findings.js';
import { fullDate, listOf } from '../wording.js';

const MINUTE_MS = 60_000;
const ASKS_SESSIONS = /premarket|after (hours|market)|post market|extended|overnight|24/;

// What people call an occasion, and how the calendars name it.
// prettier-ignore
const OCCASIONS = [
  [/chinese new year|lunar|\bcny\b/, /lunar|chinese new/i], [/mlk|martin luther/, /martin luther/i],
  [/president/, /washington/i], [/(christmas|xmas) eve/, /christmas eve|eve of christmas/i], [/christmas|xmas/, /christmas/i],
  [/new years? eve/, /new year's eve|eve of new year/i], [/new year/, /^new year|first day of january/i],
  [/labou?r day/, /labou?r/i], [/diwali|deepavali/, /deepavali/i], [/easter/, /easter|good friday/i],
  ...['good friday', 'thanksgiving', 'memorial', 'juneteenth', 'independence', 'national day', 'vesak', 'hari raya', 'ching ming', 'mid.autumn', 'buddha']
    .map((name) => [new RegExp(name), new RegExp(name, 'i')]),
];

const clockIn = (zone, ms) => instantIn(zone, ms).slice(11, 16);
const windowsTold = (windows, zone) =>
  `${listOf(windows.map(({ open, close }) => `${clockIn(zone, open)} to ${clockIn(zone, close)}`))} ${MARKET_CITIES[zone]} time`;

function timeUntil(ms, { nowMs }) {
  const minutes = Math.ceil((ms - nowMs) / MINUTE_MS);
  const parts = [
    [Math.floor(minutes / 60), 'hour'],
    [minutes % 60, 'minute'],
  ];
  return parts
    .filter(([count]) => count > 0)
    .map(([count, unit]) => formatCount(count, unit))
    .join(' ');
}

function dayFact(market, date, { calendar }) {
  const occasion = calendar.occasionOn(market, date);
  const windows = calendar.windowsOn(market, 'regular', date);
  const lead = `On ${fullDate(date)} the ${marketName(market)} is`;
  if (windows.length > 0) {
    return `${lead} open${occasion ? ` for a half day (${occasion})` : ''}, from ${windowsTold(windows, market)}.`;
  }
  const next = calendar.addTradingDays(market, date, 1);
  const why = occasion && !isWeekend(date) ? `a holiday, ${occasion}` : 'the weekend';
  return `${lead} closed for ${why}.${next ? ` It trades again on ${fullDate(next)}.` : ''}`;
}

function statusFact(market, window, view) {
  const at = (ms) =>
    `${formatWallTime(instantIn(market, ms))} ${MARKET_CITIES[market]} time, in ${timeUntil(ms, view)}`;
  const lead = `The ${marketName(market)} is`;
  if (window.open <= view.nowMs) return `${lead} open now, until ${at(window.close)}.`;
  const occasion = view.calendar.occasionOn(market, view.today(market));
  return `${lead} closed now${occasion ? ` (${occasion})` : ''}, and opens on ${at(window.open)}.`;
}

function hoursIn(market, step, view) {
  const { calendar } = view;
  const [{ past, coming } = {}] = step.dates ?? [];
  const date = /\b(was|were|did)\b/.test(step.text) ? past : coming;
  const window = calendar.nextWindow(market, 'regular', view.nowMs);
  if (date ? !calendar.knows(market, date) : !window) {
    return noData(
      `I do not have the calendar of the ${marketName(market)} for ${formatDate(date ?? view.today(market))}.`,
    );
  }
  const windows = (session) => calendar.windowsOn(market, session, date ?? window.date);
  const regular = windows('regular');
  const zone = step.timeZone ?? (market === 'US' && 'SG');
  const usual = `Its hours are ${windowsTold(regular, market)}${regular.length > 1 ? ', with a lunch break between' : ''}.`;
  return {
    facts: askedFirst(step.text, [
      [null, /\boptions?\b/.test(step.text) && 'Options trade in regular US hours only.'],
      [null, date ? dayFact(market, date, view) : `${statusFact(market, window, view)} ${usual}`],
      [
        null,
        zone && zone !== market && regular.length > 0 && `That is ${windowsTold(regular, zone)}.`,
      ],
      [
        ASKS_SESSIONS,
        market === 'US' &&
          regular.length > 0 &&
          `US extended hours, which take in pre-market and after-hours trading, run from ${windowsTold(windows('extended'), market)}, and 24-hour trading, which adds the overnight session, begins at ${clockIn(market, windows('overnight')[0].open)} on the evening before.`,
      ],
    ]),
  };
}

function occasionsIn(market, { first, last }, { calendar }) {
  const found = [];
  for (let date = first; date <= last && calendar.knows(market, date); date = addDays(date, 1)) {
    const name = calendar.occasionOn(market, date);
    if (name) found.push({ date, name, isHalfDay: calendar.isTradingDay(market, date) });
  }
  return found;
}

function holidaysIn(market, step, view) {
  const today = view.today(market);
  const asked = daysOf(step, today, 'coming');
  const days = asked?.coming ?? asked ?? ahead(today, 1, 'year');
  if (!view.calendar.knows(market, days.first))
    return noData(`I do not have the calendar of the ${marketName(market)} ${days.label}.`);
  const all = occasionsIn(market, days, view);

  const [, wanted] = OCCASIONS.find(([cue]) => cue.test(step.text)) ?? [];
  if (wanted) {
    const named = all
      .filter(({ name }) => wanted.test(name))
      .map(({ date }) => dayFact(market, date, view));
    return {
      facts:
        named.length > 0
          ? named
          : [`The ${marketName(market)} has no such holiday on a weekday ${days.label}.`],
    };
  }
  const asksHalf = /half|early|short/.test(step.text);
  const noun = asksHalf ? 'half day' : 'holiday';
  const told = all
    .filter(({ isHalfDay }) => isHalfDay === asksHalf)
    .map(({ date, name }) => `${fullDate(date)} (${name})`);
  if (told.length === 0)
    return { facts: [`The ${marketName(market)} has no ${noun}s ${days.label}.`] };
  if (asked)
    return {
      facts: [
        `The ${marketName(market)} ${asksHalf ? 'has' : 'is closed for'} ${formatCount(told.length, noun)} ${days.label}: ${listOf(told)}.`,
      ],
    };
  return {
    facts: [
      `The next ${noun} of the ${marketName(market)} is ${told[0]}.`,
      told.length > 1 && `After it come ${listOf(told.slice(1), 5)}.`,
    ],
  };
}

/** Hours on one day, or the holidays among many. */
export function tradingCalendar(step, view) {
  const { intent, text, period, dates } = step;
  const implied =
    (/\bgrey\b/.test(text) && ['HK_GREY']) ||
    ((ASKS_SESSIONS.test(text) || /\boptions?\b/.test(text)) && !dates && !step.markets && ['US']);
  const isOneDay = dates?.length === 1 || period?.label === 'today';
  const spansDays = intent === 'holidays' || period || OCCASIONS.some(([cue]) => cue.test(text));
  const look = spansDays && !isOneDay ? holidaysIn : hoursIn;
  return {
    ...joined((implied || marketsOf(step, view)).map((market) => look(market, step, view))),
    sources: [source('Trading calendar', view.now)],
    followUps: [
      look === hoursIn ? 'When is the next market holiday?' : 'Which markets are open now?',
    ],
  };
}
