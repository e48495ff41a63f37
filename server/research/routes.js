import { MOST_COMPARED, PERIODS } from '@aliquot/core/returns';
import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { date, market, symbol, symbolList, text } from '../platform/http/shapes.js';
import { RANGES } from './charts.js';
import { MEASURE_NAMES, boundsOf } from './measures.js';
import {
  Article,
  Candle,
  Chart,
  Comparison,
  Earnings,
  Filing,
  Headline,
  KeyFigures,
  Ranked,
  Sparkline,
  signedDecimal,
} from './shapes.js';

const MOST_SPARKLINES = 500;

const ScreenerQuery = z.object({
  market: market.optional(),
  type: z.enum(['stock', 'etf']).optional(),
  sector: text(100).optional(),
  ...Object.fromEntries(
    MEASURE_NAMES.flatMap(boundsOf).map((name) => [name, signedDecimal.optional()]),
  ),
  sort: z.enum(MEASURE_NAMES).optional(),
  order: z.enum(['asc', 'desc']).optional(),
  limit: PAGE_QUERY.limit,
});

const instrumentRoutes = (research, instruments) => [
  {
    path: '/instruments/:symbol/candles',
    summary: 'Daily candles, oldest first',
    query: z.object({ from: date.optional(), to: date.optional() }),
    reply: z.array(Candle),
    handle: ({ params, query }) =>
      research.dailyCandles(instruments.require(params.symbol).symbol, query),
  },
  {
    path: '/instruments/:symbol/chart',
    summary: 'The candles of a chart up to now, oldest first',
    query: z.object({ range: z.enum(RANGES) }),
    reply: Chart,
    handle: ({ params, query }) => research.chart(params.symbol, query.range),
  },
  {
    path: '/instruments/:symbol/key-figures',
    summary: 'Key figures at the live price. A missing one is null',
    reply: KeyFigures,
    handle: ({ params }) => research.keyFigures(params.symbol),
  },
  {
    path: '/instruments/:symbol/earnings',
    summary: 'The next earnings date, and the moves after the last eight',
    reply: Earnings,
    handle: ({ params }) => research.earnings(params.symbol),
  },
  {
    path: '/instruments/:symbol/filings',
    summary: 'The last twenty filings',
    reply: z.array(Filing),
    handle: ({ params }) => research.filings(params.symbol),
  },
];

const marketRoutes = (research) => [
  {
    path: '/sparklines',
    summary: "A few closes from each symbol's latest session. One without any is left out",
    query: z.object({ symbols: symbolList(MOST_SPARKLINES) }),
    reply: z.array(Sparkline),
    handle: ({ query }) => research.sparklines(query.symbols),
  },
  {
    path: '/markets/:market/overview',
    summary: "A market's indices, top gainers and losers, and most traded",
    params: z.object({ market }),
    reply: z.strictObject({ indices: Ranked, gainers: Ranked, losers: Ranked, active: Ranked }),
    handle: ({ params }) => ({
      indices: research.indices(params.market),
      ...research.movers(params.market),
    }),
  },
  {
    path: '/grey-market',
    summary: "The listings in today's Hong Kong grey market",
    reply: Ranked,
    handle: () => research.greyMarket(),
  },
  {
    path: '/screener',
    summary: 'The stocks and funds that pass some filters',
    query: ScreenerQuery,
    reply: Ranked,
    handle: ({ query }) => research.screen(query),
  },
  {
    path: '/comparison',
    summary: 'The price returns of up to four instruments over a period',
    query: z.object({ symbols: symbolList(MOST_COMPARED), period: z.enum(PERIODS) }),
    reply: Comparison,
    handle: ({ query }) => research.compare(query.symbols, query.period),
  },
  {
    path: '/news',
    summary: 'News of a symbol, of a market, or of all',
    query: z.object({ symbol: symbol.optional(), market: market.optional(), ...PAGE_QUERY }),
    reply: z.array(Headline),
    handle: async ({ query }) =>
      (await research.newsPage(query)).map(({ body, ...headline }) => headline),
  },
  {
    path: '/news/:id',
    summary: 'One article, with its body',
    reply: Article,
    handle: ({ params }) => research.article(params.id),
  },
];

export const researchRoutes = (research, instruments) =>
  [...instrumentRoutes(research, instruments), ...marketRoutes(research)].map((route) => ({
    ...route,
    method: 'get',
    access: 'customer',
  }));
