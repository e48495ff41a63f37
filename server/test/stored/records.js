// A week in the life of a small firm, which leaves a row in every table.
import { PASSWORD, SECRET_KEY } from '../../../dev/stored-secrets.js';
import { addOperator } from '../../office/operators.js';
import { photo, publish } from '../community/support.js';
import { Acceptor } from '../fix/acceptor.js';
import { Operator, liveTrader, tryWithdrawing } from '../identity/people.js';
import { CALL, askForOptions, callAt, onExpiryDay, putAt } from '../options/support.js';
import { waitUntil } from '../support/caller.js';
import { startHarness } from '../support/harness.js';
import { APPLE, CHINA_MOBILE, DBS, usStock } from '../support/listings.js';
import { asia, newYork } from '../trading/scenes.js';

const symbol = APPLE.symbol;
const LATER_PUT = putAt('190', { expiry: '2027-02-19' });
const PRICES = { open: '198', high: '201', low: '197.5', close: '199.25', volume: 1200 };

async function stockMarket(harness) {
  await harness.list(APPLE, { bid: '199.98', ask: '200', askSize: '500' });
  await harness.list(usStock('VOO', 'Vanguard S&P 500 ETF', { type: 'etf' }), '550');
  await harness.list(callAt('200'), '5');
  await harness.list(LATER_PUT, '2');
  await harness.feed('instruments', [CHINA_MOBILE, DBS]);
  await harness.publishRates();

  const story = { headline: 'A sample story', summary: 'Nothing happened.', source: 'Aliquot' };
  const rows = {
    'candles?symbol=AAPL': { date: '2027-01-06', ...PRICES },
    'intraday?symbol=AAPL': { at: newYork('07 09:30'), ...PRICES },
    news: { id: 'story', symbols: [symbol], publishedAt: harness.now, ...story },
    earnings: { symbol, reportDate: '2026-10-29', movePct: '-1.5', upcoming: false },
    filings: { id: 'filing', symbol, form: '10-K', title: 'A sample', filedOn: '2026-10-30' },
    'key-figures': { symbol, sector: 'Technology', sharesOutstanding: '1000000', eps: '6.5' },
  };
  for (const [name, row] of Object.entries(rows)) await harness.feed(name, [row]);
  await harness.feed('corporate-actions', [
    { symbol, kind: 'dividend', exDate: '2027-01-11', payDate: '2027-01-12', amount: '0.26' },
    { symbol, kind: 'dividend', exDate: '2027-01-14', payDate: '2027-01-19', amount: '1' },
    { symbol: DBS.symbol, kind: 'split', exDate: '2027-01-12', from: 3, to: 4 },
  ]);
}

async function tradeLive(trader, venue) {
  const order = await trader.buy(symbol, '10');
  venue.fill(await venue.request(0), '10', '200.1');
  await waitUntil(async () => (await trader.order(order)).status === 'filled');
  await tryWithdrawing(trader, '250');
  await askForOptions(trader);
}

async function tradeDemo(harness, trader) {
  const { accountId } = trader;
  await askForOptions(trader);
  await trader.tryPlacing({ symbol, notionalUsd: '12.34' }, { 'idempotency-key': 'first' });
  await trader.buy(CALL, '1');
  await trader.sell(LATER_PUT.symbol, '1');
  await trader.buy(symbol, '1', { limitPrice: '100' });
  await trader.buy(symbol, '2', { limitPrice: '150', tif: 'gtc' });
  await trader.tryPlacing({ symbol, qty: '1000' });
  const plan = { symbol, amountUsd: '25', frequency: 'weekly', startDate: '2027-01-08' };
  await trader.post('/autoinvest', { accountId, ...plan });
  for (const currency of ['HKD', 'SGD']) await trader.convert('15000', currency);

  await harness.travelTo(asia('08 11:00'));
  await harness.quote(CHINA_MOBILE.symbol, '80');
  await harness.quote(DBS.symbol, '40');
  const iceberg = { orderType: 'iceberg', limitPrice: '80', displayQty: '500', tif: 'gtc' };
  await trader.buy(CHINA_MOBILE.symbol, '1000', iceberg);
  await trader.buy(DBS.symbol, '10');

  await harness.travelTo(onExpiryDay('15:59'));
  await harness.quote(symbol, '210');
  await harness.quote('VOO', '555');
  await trader.buy('VOO', '1');
  await trader.sell('VOO', '1');
  await harness.travelTo(onExpiryDay('17:30'));
}

async function useTheRest(harness, customer) {
  const [friend, stranger] = [await harness.register('Arjun'), await harness.register('Chloe')];
  const { id } = await publish(customer, 'My first $AAPL 股票', [await photo('teal')]);
  await friend.put(`/posts/${id}/like`);
  await friend.post(`/posts/${id}/comments`, { body: 'Welcome' });
  await stranger.post(`/posts/${id}/reports`, { reason: 'Off topic' });
  await customer.put(`/follows/people/${friend.user.id}`);
  await customer.put(`/blocks/${stranger.user.id}`);

  await customer.put(`/watchlist/${symbol}`, {});
  await customer.post('/devices', { installationId: 'a-sample-phone', platform: 'ios' });
  await customer.patch('/alert-settings', { community: false });
  await customer.post('/ai/questions', { question: 'What is a limit order?' });
  await harness.visitor.post('/auth/reset-code', { email: friend.login.email });
  await harness.settle();
}

/** Gives the running `harness`, and a `customer` and an `operator` who sign in with `PASSWORD`. */
export async function makeRecords() {
  const venue = await new Acceptor().start();
  const harness = await startHarness({ database: '', env: { ...venue.env, SECRET_KEY } });
  await stockMarket(harness);
  const customer = await liveTrader(harness, '5000');
  await tradeLive(customer, venue);
  await tradeDemo(harness, Object.assign(customer, { accountId: customer.demoId }));
  await useTheRest(harness, customer);

  await customer.put('/me/password', { password: customer.login.password, newPassword: PASSWORD });
  await Operator.signedIn(harness);
  const operator = { email: 'operator@example.com', password: PASSWORD };
  await addOperator(harness.context.db, operator);
  return { harness, venue, customer, operator };
}
