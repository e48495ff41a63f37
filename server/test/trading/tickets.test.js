import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLE, CHINA_MOBILE, contract, usStock } from '../support/listings.js';
import {
  MOBILE,
  NEWCOMER,
  assertHas,
  assertRefused,
  enableOptions,
  inAsia,
  inNewYork,
} from './scenes.js';

const CALL = contract({ underlying: 'AAPL', expiry: '2027-01-15', right: 'call', strike: '200' });

/** Tries every type, session and duration, and gives "type session duration…" for those allowed. */
async function allowedFor(trader, size, displayQty = '1') {
  const [limitPrice, stopPrice] = ['30', '300'];
  const types = {
    market: {},
    limit: { limitPrice },
    stop: { stopPrice },
    stop_limit: { stopPrice, limitPrice },
    iceberg: { limitPrice, displayQty },
    enhanced_limit: { limitPrice },
  };
  const allowed = [];
  for (const [orderType, prices] of Object.entries(types)) {
    for (const session of ['regular', 'extended', 'overnight']) {
      const durations = [];
      for (const tif of ['day', 'gtc']) {
        const ticket = trader.ticket({ ...size, ...prices, orderType, session, tif });
        const { status } = await trader.request('POST', '/orders/preview', ticket);
        if (status === 200) durations.push(tif);
        else assert.equal(status, 422);
      }
      if (durations.length > 0) allowed.push([orderType, session, ...durations].join(' '));
    }
  }
  return allowed.sort();
}

const BY_AMOUNT = ['limit regular day gtc', 'market regular day'];
const BASIC = [...BY_AMOUNT, 'stop regular day gtc', 'stop_limit regular day gtc'];
const WITH_ICEBERG = ['iceberg regular day gtc', ...BASIC];

test('each US instrument takes exactly its types, sessions and durations', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.list(CALL, '5');
  await enableOptions(harness, trader);
  const afterHours = ['iceberg', 'limit']
    .flatMap((type) => [`${type} extended day gtc`, `${type} overnight day gtc`])
    .concat('stop_limit extended day gtc');

  const whole = await allowedFor(trader, { symbol: 'AAPL', qty: '2' });
  assert.deepEqual(whole, [...WITH_ICEBERG, ...afterHours].sort());
  assert.deepEqual(await allowedFor(trader, { symbol: 'AAPL', qty: '2.5' }), BASIC);
  assert.deepEqual(await allowedFor(trader, { symbol: 'AAPL', notionalUsd: '400' }), BY_AMOUNT);
  assert.deepEqual(await allowedFor(trader, { symbol: CALL.symbol, qty: '2' }), BASIC);
});

test('each Asian instrument takes exactly its types, sessions and durations', async (t) => {
  const { harness, trader } = await inAsia(t);
  await harness.list(NEWCOMER);
  for (const symbol of [MOBILE, 'D05.SI']) {
    assert.deepEqual(await allowedFor(trader, { symbol, qty: '1000' }, '500'), WITH_ICEBERG);
  }
  assert.deepEqual(await allowedFor(trader, { symbol: NEWCOMER.symbol, qty: '400' }, '200'), [
    'enhanced_limit regular day',
    'limit regular day',
  ]);
});

test('a price that the type does not take, or lacks, is refused', async (t) => {
  const { trader } = await inNewYork(t);
  const attempt = (more) => trader.tryPlacing({ symbol: 'AAPL', qty: '1', ...more });
  assertRefused(await attempt({ orderType: 'market', limitPrice: '1' }), /take no limit price/);
  assertRefused(await attempt({ orderType: 'stop_limit', limitPrice: '1' }), /Enter a stop price/);
  assertRefused(await attempt({ symbol: 'NONE' }), /Instrument not found/, 404);
});

test('a US stock without fractions trades in single shares, whatever its round lot', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.list(usStock('WHL', 'Whole Co', { fractionable: false, lotSize: 100 }), '10');
  assertRefused(await trader.tryPlacing({ symbol: 'WHL', qty: '1.5' }), /whole shares. Try 1 or 2/);
  assertRefused(
    await trader.tryPlacing({ symbol: 'WHL', notionalUsd: '20' }),
    /not traded in frac/,
  );
  assertHas(await trader.buy('WHL', '3'), { status: 'filled' });
});

test('lots, ticks and the Hong Kong band are refused with the nearest valid values', async (t) => {
  const { trader } = await inAsia(t);
  const attempt = (qty, limitPrice, more) =>
    trader.tryPlacing({ symbol: MOBILE, qty, limitPrice, ...more });
  assertRefused(await attempt('750', '80'), /^Lot size is 500. Try 500 or 1,000$/);
  assertRefused(await attempt('1500500', '80'), /at most 3,000 lots. Try 1,500,000/);
  assertRefused(await attempt('500', '79.97'), /is 0.05. Try 79.95 or 80.00/);
  assertRefused(await attempt('500', '400'), /five or more times .* Try 399.80/);
  assertRefused(await attempt('500', '16'), /a fifth or less .* Try 16.01/);
  const iceberg = { orderType: 'iceberg', displayQty: '250' };
  assertRefused(await attempt('1000', '79', iceberg), /Lot size is 500/);
  assert.equal((await attempt('500', '16.01')).status, 201);
  assertHas(await trader.buy('D05.SI', '10', { limitPrice: '1' }), { status: 'open' });
});

test('a sale may add the whole odd remainder, also when it is amended half way', async (t) => {
  const { harness, trader } = await inAsia(t);
  await harness.list({ ...CHINA_MOBILE, lotSize: 50 });
  await trader.buy(MOBILE, '1250');
  await harness.list(CHINA_MOBILE, { bid: '80', bidSize: '500' });

  const partOfIt = { symbol: MOBILE, side: 'sell', qty: '600' };
  assertRefused(await trader.tryPlacing(partOfIt), /Lot size/);
  const order = await trader.sell(MOBILE, '1250', { limitPrice: '80' });
  assertHas(await trader.patch(`/orders/${order.id}`, { limitPrice: '79' }), { filledQty: '500' });
  await harness.quote(MOBILE, '79');
  assert.equal(await trader.position(MOBILE), undefined);
});

test('Lite opens no iceberg, grey-market or option order, but cancels and closes', async (t) => {
  const { harness, trader } = await inAsia(t, { at: '2027-01-07T17:00:00+08:00' });
  const setMode = (mode) => trader.patch('/me', { mode });
  async function assertProOnly(symbol, qty) {
    await trader.buy(symbol, qty, { limitPrice: '5' });
    await setMode('lite');
    assertRefused(await trader.tryPlacing({ symbol, qty, limitPrice: '5' }), /need Pro/, 403);
    assertHas(await trader.sell(symbol, qty, { limitPrice: '5' }), { status: 'filled' });
    await setMode('pro');
  }
  await harness.list(NEWCOMER, '5');
  await assertProOnly(NEWCOMER.symbol, '200');

  await harness.travelTo('2027-01-07T11:00:00-05:00');
  await harness.list(APPLE, '200');
  await harness.list(CALL, '5');
  assertRefused(await trader.tryPlacing({ symbol: CALL.symbol, qty: '1' }), /not enabled/, 403);
  await enableOptions(harness, trader);
  await assertProOnly(CALL.symbol, '1');

  const iceberg = {
    symbol: 'AAPL',
    orderType: 'iceberg',
    qty: '9',
    displayQty: '3',
    limitPrice: '1',
  };
  const { id } = await trader.place(iceberg);
  await setMode('lite');
  assertRefused(await trader.tryPlacing(iceberg), /need Pro/, 403);
  assertHas(await trader.delete(`/orders/${id}`), { status: 'cancelled' });
});

test('only a limit more than 5% through the market is warned of', async (t) => {
  const { trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  const warnings = async (side, limitPrice) =>
    (await trader.preview({ symbol: 'AAPL', qty: '1', side, limitPrice })).warnings.join();
  assert.equal(await warnings('buy', '210'), '');
  assert.equal(await warnings('buy', '100'), '');
  assert.match(await warnings('buy', '210.02'), /5.01% above the market/);
  assert.match(await warnings('sell', '180'), /10.00% below the market/);
});

test('a stop already reached, and a limit that crosses your own, are refused', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const attempt = (more) => trader.tryPlacing({ symbol: 'AAPL', qty: '1', ...more });
  await trader.buy('AAPL', '5');
  assertRefused(await attempt({ stopPrice: '200' }), /above the last price, 200.00. Try 200.01/);
  assertRefused(await attempt({ side: 'sell', stopPrice: '200' }), /below the last price/);

  await trader.sell('AAPL', '1', { limitPrice: '205' });
  assertRefused(await attempt({ limitPrice: '205' }), /cross your own sell order at 205.00/);
  assert.equal((await attempt({ limitPrice: '204.99' })).status, 201);
  const other = await harness.trader();
  assertHas(await other.buy('AAPL', '1', { limitPrice: '205' }), { status: 'filled' });
});

test('a market order needs a quote, however old', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.list(usStock('NEW', 'New Co'));
  assertRefused(await trader.tryPlacing({ symbol: 'NEW', qty: '1' }), /no price quote/);
  assertHas(await trader.buy('NEW', '1', { limitPrice: '5' }), { status: 'open' });
  await harness.skip(3600);
  assertHas(await trader.buy('AAPL', '1'), { status: 'open', heldCash: '201.00' });
});

test('nothing is sold short, and a sale needs no cash', async (t) => {
  const { trader } = await inNewYork(t);
  const trySelling = (qty) => trader.tryPlacing({ symbol: 'AAPL', side: 'sell', qty });
  assertRefused(await trySelling('1'), /You have 0 shares/);
  await trader.place({ symbol: 'AAPL', notionalUsd: '99997.50' });
  assertHas(await trader.cash(), { available: '0.00' });
  await trader.sell('AAPL', '400', { stopPrice: '150' });
  assertRefused(await trySelling('100'), /99.9875 shares free/);
  assertHas(await trader.sell('AAPL', '99'), { status: 'filled' });
});
