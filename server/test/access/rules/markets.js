import { CALL, callAt } from '../../options/support.js';
import { APPLE, NEW_YORK_OPEN } from '../../support/listings.js';
import { customers, feed, ofApple } from './kinds.js';

const OF_US = { params: { market: 'US' } };
const PRICES = { open: '198', high: '201', low: '197', close: '200', volume: 5000 };
const ARTICLE = {
  id: 'story',
  symbols: ['AAPL'],
  headline: 'Apple opens a shop',
  summary: 'It is in Singapore.',
  source: 'Wire',
  publishedAt: NEW_YORK_OPEN,
};

const row = (fields) => ({ body: [{ symbol: 'AAPL', ...fields }] });
const candle = (when) => ({ query: { symbol: 'AAPL' }, body: [{ ...when, ...PRICES }] });
const action = (fields) => row({ exDate: '2027-01-11', ...fields });

export const MARKET_RULES = {
  'GET /rates': customers(),
  'GET /quotes': customers({ query: { symbols: 'AAPL' } }),
  'GET /sparklines': customers({ query: { symbols: 'AAPL' } }),
  'GET /instruments': customers({ query: { q: 'apple' } }),
  'GET /instruments/:symbol': customers(ofApple()),
  'GET /instruments/:symbol/candles': customers(ofApple()),
  'GET /instruments/:symbol/chart': customers(ofApple({ range: '1D' }), ofApple({ range: '1Y' })),
  'GET /instruments/:symbol/corporate-actions': customers(ofApple()),
  'GET /instruments/:symbol/key-figures': customers(ofApple()),
  'GET /instruments/:symbol/earnings': customers(ofApple()),
  'GET /instruments/:symbol/filings': customers(ofApple()),
  'GET /options/chains/:symbol': customers(ofApple()),
  'GET /options/contracts/:symbol': customers({ params: { symbol: CALL } }),
  'GET /markets': customers(),
  'GET /markets/:market/days': customers({
    ...OF_US,
    query: { from: '2027-01-01', to: '2027-01-31' },
  }),
  'GET /markets/:market/overview': customers(OF_US),
  'GET /grey-market': customers(),
  'GET /screener': customers(),
  'GET /comparison': customers({ query: { symbols: 'AAPL', period: '1Y' } }),
  'GET /news': customers(),
  'GET /news/:id': customers(async ({ harness }) => {
    await harness.feed('news', [ARTICLE]);
    return { params: { id: ARTICLE.id } };
  }),

  'GET /watchlist': customers(),
  'PUT /watchlist/:symbol': customers(ofApple()),
  'DELETE /watchlist/:symbol': customers(ofApple()),

  'POST /feed/instruments': feed(row(APPLE), row(callAt('210'))),
  'POST /feed/quotes': feed(
    row({ last: '200', volume: 10, asOf: NEW_YORK_OPEN, bids: [['199', '300']] }),
  ),
  'POST /feed/fx': feed({ body: [{ currency: 'HKD', perUsd: '7.8' }] }),
  'POST /feed/candles': feed(candle({ date: '2027-01-06' })),
  'POST /feed/intraday': feed(candle({ at: '2027-01-07T10:00:00-05:00' })),
  'POST /feed/news': feed({ body: [ARTICLE] }),
  'POST /feed/earnings': feed(row({ reportDate: '2026-10-29', movePct: '2.5', upcoming: false })),
  'POST /feed/filings': feed(
    row({ id: 'k', form: '10-K', title: 'Annual', filedOn: '2026-11-01' }),
  ),
  'POST /feed/key-figures': feed(row({ eps: '6.5' })),
  'POST /feed/corporate-actions': feed(
    action({ kind: 'dividend', payDate: '2027-01-12', amount: '0.25' }),
    action({ kind: 'split', from: 1, to: 4 }),
  ),
};
