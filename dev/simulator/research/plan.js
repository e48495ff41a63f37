import { higher, lower } from '@aliquot/core/candles';
import { addDays } from '@aliquot/core/dates';
import { HOME_MARKETS } from '../listings/index.js';
import { candleOver } from './candles.js';
import { dividendsOf, earningsOf, filingOf, keyFiguresOf } from './company.js';
import { NEWS_DAYS, storiesOn } from './news.js';
import { pastDaysOf } from './past-days.js';

/** Rows that are saved a few at a time are collected young, which keeps the heap small. */
const DAYS_A_SLICE = 350;

const intradayOf = (tape, days) =>
  days.flatMap(({ spans }) => spans.map((span) => ({ at: span.at, ...candleOver(tape, span) })));

/** Gives a tape's past days, from the last one that is filled in. Listings share their market's. */
function createDayLists({ market, clock }, { timeline, memory }) {
  const lists = new Map();
  const nowMs = clock.now();
  return ({ listing: { symbol, greyMarketDate = '' } }) => {
    const terms = {
      market: market.instruments.get(symbol).market,
      from: memory.state.filledTo[symbol] ?? greyMarketDate,
    };
    const key = JSON.stringify(terms);
    const tools = { calendar: market.calendar, timeline };
    if (!lists.has(key)) lists.set(key, pastDaysOf(tools, { ...terms, nowMs }));
    return lists.get(key).filter(({ date }) => date >= greyMarketDate);
  };
}

async function fillSession({ research }, { quoting }, tape, day) {
  if (!day) return;
  await research.saveIntraday(tape.listing.symbol, intradayOf(tape, [day]));
  quoting.widenRange(tape, { date: day.date, ...candleOver(tape, day) });
}

/** A day that was quoted live saw more prices than are sampled here, so its range is kept. */
async function fillDaily({ research }, tape, days) {
  const { symbol } = tape.listing;
  const stored = await research.dailyCandles(symbol, { from: days[0].date });
  const recorded = new Map(stored.map((candle) => [candle.date, candle]));

  function candleOf(day) {
    const candle = { date: day.date, ...candleOver(tape, day) };
    if (!recorded.has(day.date)) return candle;
    const { high, low } = recorded.get(day.date);
    return { ...candle, high: higher(candle.high, high), low: lower(candle.low, low) };
  }
  for (let start = 0; start < days.length; start += DAYS_A_SLICE) {
    await research.saveCandles(symbol, days.slice(start, start + DAYS_A_SLICE).map(candleOf));
  }
}

async function fillPast(context, { memory, hasGap }, tape, days) {
  const { symbol } = tape.listing;
  const { filledTo } = memory.state;
  const missing = days.filter(({ date, isClosed }) => isClosed && date > (filledTo[symbol] ?? ''));
  if (missing.length === 0) return;
  await fillDaily(context, tape, missing);
  const earlier = missing.filter((day) => day !== days.at(-1));
  if (hasGap) await context.research.saveIntraday(symbol, intradayOf(tape, earlier));
  filledTo[symbol] = missing.at(-1).date;
}

/** A market's news, earnings, filings and dividends. */
async function fillReports(context, { timeline, board, memory }, home) {
  const { research, corporate, market, clock } = context;
  const { reportedTo } = memory.state;
  const closedDate = timeline.lastClosedDate(home, clock.now());
  if (reportedTo[home] === closedDate) return;
  const tapes = [...board.tapes.values()].filter(({ listing }) => listing.market === home);

  const after = [reportedTo[home] ?? '', addDays(closedDate, -NEWS_DAYS)].sort()[1];
  for (let date = closedDate; date > after; date = timeline.dayBefore(home, date)) {
    await research.saveNews(storiesOn({ calendar: market.calendar, timeline }, tapes, date));
  }
  const earnings = tapes.flatMap((tape) => earningsOf(timeline, tape, closedDate));
  const reported = earnings.filter(({ upcoming }) => !upcoming);
  await research.saveEarnings(earnings);
  await research.saveFilings(reported.map((event) => filingOf(home, event)));
  await corporate.announce(
    tapes.flatMap(({ listing }) => dividendsOf(timeline, listing, closedDate)),
  );
  reportedTo[home] = closedDate;
}

/**
 * The small steps that bring history, news and reports up to the present, most-seen data first.
 * Intraday candles are needed only if `hasGap`: otherwise the server has built them from quotes.
 */
export function planFilling(context, parts) {
  const tapes = [...parts.board.tapes.values()];
  const daysOf = createDayLists(context, parts);
  const isNew = ({ listing }) => !parts.memory.state.filledTo[listing.symbol];
  const figures = tapes.filter(isNew).map(({ listing }) => keyFiguresOf(listing));
  const byPopularity = [true, false].flatMap((isPopular) =>
    tapes.filter(({ listing }) => listing.isPopular === isPopular),
  );
  return [
    () => context.research.saveKeyFigures(figures),
    ...HOME_MARKETS.map((home) => () => fillReports(context, parts, home)),
    ...(parts.hasGap ? byPopularity : []).map(
      (tape) => () => fillSession(context, parts, tape, daysOf(tape).at(-1)),
    ),
    ...byPopularity.map((tape) => () => fillPast(context, parts, tape, daysOf(tape))),
    parts.memory.save,
  ];
}
