import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays, daysBetween } from '@aliquot/core/dates';
import { CURRENCIES, MARKETS, isGrey, isOption } from '@aliquot/core/instruments';
import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import {
  currency,
  date,
  figure,
  instant,
  market,
  symbolList,
  text,
} from '../platform/http/shapes.js';
import { againstRule } from '../platform/refusal.js';
import { instantIn } from './calendar/market-time.js';
import { statusOf } from './calendar/status.js';
import { feedRoute } from './feed-route.js';
import { Instrument, InstrumentRow, MarketStatus, Quote, QuoteRow, RateRow } from './shapes.js';
import { slicesOf } from './slices.js';

const MOST_DAYS = 3660;

const SearchQuery = z.object({
  q: text(100).default(''),
  limit: PAGE_QUERY.limit,
  market: market.optional(),
  autoInvestEligible: z.stringbool().optional(),
  mode: z.enum(['lite', 'pro']).optional().describe('lite leaves out the grey market and options'),
});

const filterOf = (query) => (instrument) =>
  (!query.market || instrument.market === query.market) &&
  (!query.autoInvestEligible || (instrument.autoInvestEligible && !instrument.delisted)) &&
  (query.mode !== 'lite' || !(isGrey(instrument) || isOption(instrument)));

function tradingDays(calendar, marketName, { from, to }) {
  if (from > to || daysBetween(from, to) > MOST_DAYS) {
    throw againstRule({ code: 'range', field: 'to', message: 'Ask for one day to ten years' });
  }
  const days = [];
  for (let day = from; day <= to; day = addDays(day, 1)) {
    if (!calendar.knows(marketName, day)) {
      const message = `The trading calendar for ${day.slice(0, 4)} is not known`;
      throw againstRule({ code: 'calendar_unknown', message });
    }
    const hours = calendar.dayOf(marketName, day);
    if (!hours) continue;
    const [open, close] = [hours.open, hours.close].map((ms) => instantIn(marketName, ms));
    days.push({ date: day, open, close });
  }
  return days;
}

export const marketRoutes = ({ instruments, quotes, rates, calendar }, clock) => [
  feedRoute('quotes', 'Publish quotes, oldest first', QuoteRow, async (rows) => {
    let kept = 0;
    for (const slice of slicesOf(rows)) {
      await nextTurn();
      kept += quotes.ingest(slice);
    }
    return kept;
  }),
  feedRoute('instruments', 'Add or replace instruments', InstrumentRow, async (rows) => {
    await instruments.save(rows);
    return rows.length;
  }),
  feedRoute('fx', 'Publish exchange rates', RateRow, async (rows) => {
    await rates.save(rows);
    return rows.length;
  }),
  {
    method: 'get',
    path: '/rates',
    access: 'customer',
    summary: 'The exchange rates, as units of each currency for one US dollar',
    reply: z.array(z.strictObject({ currency, perUsd: figure, asOf: instant })),
    handle: () => CURRENCIES.flatMap((name) => rates.get(name) ?? []),
  },
  {
    method: 'get',
    path: '/quotes',
    access: 'customer',
    summary: 'The latest quotes. A symbol without one is left out',
    query: z.object({ symbols: symbolList(1000) }),
    reply: z.array(Quote),
    handle: ({ query }) => quotes.getMany(query.symbols),
  },
  {
    method: 'get',
    path: '/instruments',
    access: 'customer',
    summary: 'Search by symbol or name, best match first. No words give the most traded',
    query: SearchQuery,
    reply: z.array(Instrument),
    handle: ({ query }) => instruments.search(query.q, query.limit, filterOf(query)),
  },
  {
    method: 'get',
    path: '/instruments/:symbol',
    access: 'customer',
    summary: 'One instrument',
    reply: Instrument.extend({ hasOptions: z.boolean() }),
    handle: ({ params: { symbol } }) => ({
      ...instruments.require(symbol),
      hasOptions: instruments.hasOptions(symbol),
    }),
  },
  {
    method: 'get',
    path: '/markets',
    access: 'customer',
    summary: 'Whether each market is in regular hours, with its current or next window',
    reply: z.array(MarketStatus),
    handle: () => MARKETS.map((name) => statusOf(calendar, name, clock.now())),
  },
  {
    method: 'get',
    path: '/markets/:market/days',
    access: 'customer',
    summary: 'Trading days with their regular hours, oldest first',
    params: z.object({ market }),
    query: z.object({ from: date, to: date }),
    reply: z.array(z.strictObject({ date, open: instant, close: instant })),
    handle: ({ params, query }) => tradingDays(calendar, params.market, query),
  },
];
