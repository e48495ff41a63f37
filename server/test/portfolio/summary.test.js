import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, ASIA_OPEN, CHINA_MOBILE, contract, usStock } from '../support/listings.js';

const FRIDAY = '2027-01-08T11:00:00-05:00';

const pick = (row, ...fields) => fields.map((field) => row[field]);

test('a new demo is worth USD 100,000, and needs no exchange rate for it', async (t) => {
  const trader = await (await harnessFor(t)).trader();
  const { positions, totals, cash } = await trader.list('portfolio');
  assert.deepEqual(positions, []);
  assert.deepEqual(pick(totals, 'valueUsd', 'dayGainUsd'), ['100000.00', '0.00']);
  assert.equal(cash[0].available, '100000.00');
});

test("the day's gain counts today's trades from their own prices", async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, { bid: '200', ask: '200', prevClose: '150' });
  const trader = await harness.trader();
  const gains = async () => {
    const { totals } = await trader.list('portfolio');
    return pick(totals, 'dayGainUsd', 'unrealisedUsd', 'realisedUsd');
  };
  await trader.buy('AAPL', '10');
  await harness.quote('AAPL', '210');
  assert.deepEqual(await gains(), ['100.00', '100.00', '0.00']);

  await harness.travelTo(FRIDAY);
  assert.deepEqual(await gains(), ['0.00', '100.00', '0.00'], "yesterday's move is not today's");
  await harness.quote('AAPL', '220');
  await trader.sell('AAPL', '4');
  await harness.quote('AAPL', '215');
  assert.deepEqual(await gains(), ['70.00', '90.00', '80.00']);

  await harness.travelTo('2027-01-09T12:00:00-05:00');
  assert.deepEqual(await gains(), ['70.00', '90.00', '80.00'], 'a weekend shows Friday');
  const { totals } = await trader.list('portfolio');
  assert.deepEqual(pick(totals, 'feesPaidUsd', 'valueUsd'), ['2.03', '100167.97']);
});

test("a position that closed today, or closed and opened again, stays in the day's gain", async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  const dayGain = async () => (await trader.list('portfolio')).totals.dayGainUsd;
  await trader.buy('AAPL', '10');
  await harness.travelTo(FRIDAY);
  await harness.quote('AAPL', '205');
  await trader.sell('AAPL', '10');
  assert.equal(await dayGain(), '50.00');

  await trader.buy('AAPL', '2');
  await harness.quote('AAPL', '204');
  assert.equal(await dayGain(), '48.00');
  await trader.sell('AAPL', '2');
  assert.equal(await dayGain(), '48.00');

  await harness.travelTo('2027-01-11T09:00:00-05:00');
  assert.equal(await dayGain(), '0.00');
});

test('other currencies are totalled in USD at the current rate', async (t) => {
  const harness = await harnessFor(t, { at: ASIA_OPEN });
  await harness.list(CHINA_MOBILE, '80');
  const trader = await harness.trader({ convert: { HKD: '10000' } });
  await trader.buy('00941.HK', '500');
  await harness.quote('00941.HK', '88');
  await harness.feed('fx', [{ currency: 'HKD', perUsd: '8' }]);

  const { positions, totals } = await trader.list('portfolio');
  assert.deepEqual(pick(positions[0], 'marketValue', 'unrealisedPct'), ['44000.00', '10.00']);
  assert.deepEqual(pick(totals, 'positionsUsd', 'unrealisedUsd'), ['5500.00', '500.00']);
  assert.deepEqual(pick(totals, 'feesPaidUsd', 'valueUsd'), ['7.51', '100242.49']);
});

test('it says what holds cash and what reserves shares', async (t) => {
  const harness = await harnessFor(t);
  const terms = { underlying: 'AAPL', expiry: '2027-02-19' };
  const call = contract({ ...terms, right: 'call', strike: '220' });
  const put = contract({ ...terms, right: 'put', strike: '180' });
  await harness.list(APPLE, '200');
  await harness.list(call, '3');
  await harness.list(put, '2');
  const trader = await harness.trader();
  await trader.post(`/accounts/${trader.accountId}/options`, { acknowledged: true });
  await trader.buy('AAPL', '150');
  await trader.sell(call.symbol, '1');
  await trader.sell(put.symbol, '1');
  await trader.sell('AAPL', '20', { limitPrice: '250' });
  await trader.buy('AAPL', '1', { limitPrice: '150' });
  await harness.quote(put.symbol, '1.5');

  const { positions, cash } = await trader.list('portfolio');
  assert.deepEqual(cash[0].holds, {
    orders: '151.00',
    writtenPuts: '18000.00',
    withdrawals: '0.00',
  });
  const [writtenPut, , shares] = positions;
  assert.deepEqual(shares.reserved, { byOrders: '20', byCalls: '100' });
  assert.deepEqual(pick(writtenPut, 'marketValue', 'unrealised', 'dayGain', 'dayGainPct'), [
    '-150.00',
    '50.00',
    '50.00',
    '25.00',
  ]);
});

test('positions come newest first, and trading between pages loses none', async (t) => {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  for (const symbol of ['MSFT', 'AAPL', 'NVDA']) {
    await harness.list(usStock(symbol, symbol), '10');
    await trader.buy(symbol, '1');
  }
  const symbolsOf = ({ body }) => body.map(({ symbol }) => symbol);
  const first = await trader.request('GET', `/positions?accountId=${trader.accountId}&limit=2`);
  assert.deepEqual(symbolsOf(first), ['NVDA', 'AAPL']);

  await trader.buy('MSFT', '1');
  await trader.sell('AAPL', '1');
  const second = await trader.request('GET', first.headers.get('link').match(/<(.+)>/)[1]);
  assert.deepEqual(symbolsOf(second), ['MSFT']);
  assert.equal(second.headers.get('link'), null);
});

test("nothing of another customer's account is found", async (t) => {
  const harness = await harnessFor(t);
  const [owner, other] = [await harness.trader(), await harness.trader()];
  for (const path of ['positions', 'portfolio', 'portfolio/history', 'activity', 'activity.csv']) {
    const { status } = await other.request('GET', `/${path}?accountId=${owner.accountId}`);
    assert.equal(status, 404, path);
  }
});
