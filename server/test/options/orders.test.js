import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usStock } from '../support/listings.js';
import {
  CALL,
  callAt,
  chainFor,
  holdingsOf,
  noticesOf,
  onExpiryDay,
  refusalOf,
  setCash,
} from './support.js';

test('an option order is for whole contracts, in regular hours, of four types', async (t) => {
  const { trader } = await chainFor(t);
  for (const [fields, reason] of [
    [{ qty: '1.5' }, /whole/i],
    [{ qty: '0' }, /above|at least|more than/i],
    [{ notionalUsd: '510' }, /whole/i],
    [{ qty: '1', limitPrice: '5', session: 'extended' }, /regular/i],
    [{ qty: '1', limitPrice: '5', session: 'overnight' }, /regular/i],
    [{ qty: '4', limitPrice: '5', orderType: 'iceberg', displayQty: '1' }, /must be market/],
    [{ qty: '1', limitPrice: '5', orderType: 'enhanced_limit' }, /must be market/],
    [{ qty: '1', tif: 'gtc' }, /day/i],
  ]) {
    const refusal = await refusalOf(trader, { symbol: CALL, ...fields });
    assert.match(refusal, /^422/);
    assert.match(refusal, reason);
  }
  assert.deepEqual(await trader.list('orders'), []);
});

test('ticks widen at 3.00, by the programme that a contract is in', async (t) => {
  const { harness, trader, list } = await chainFor(t);
  await harness.list(usStock('SPY', 'SPDR S&P 500', { type: 'etf' }), '600');
  const wide = await list(callAt('205', { pennyProgram: false }), '5');
  const fine = await list(callAt('600', { underlying: 'SPY' }), '5');
  for (const [symbol, valid, invalid, nearest] of [
    [CALL, ['0.01', '2.99', '3', '3.05'], '3.01', /3\.00 or 3\.05/],
    [wide, ['0.05', '2.95', '3', '3.1'], '3.05', /3\.00 or 3\.10/],
    [wide, [], '2.99', /2\.95 or 3\.00/],
    [fine, ['3.01'], '3.005', /3\.00 or 3\.01/],
  ]) {
    for (const limitPrice of valid) {
      assert.equal((await trader.buy(symbol, '1', { limitPrice })).status, 'open');
    }
    assert.match(await refusalOf(trader, { symbol, qty: '1', limitPrice: invalid }), nearest);
  }
});

test('fees are itemised by the contract, and paid once over partial fills', async (t) => {
  const { harness, trader } = await chainFor(t);
  const linesOf = async (side) =>
    (await trader.preview({ symbol: CALL, qty: '10', side })).feeLines.map(
      ({ name, amount }) => `${name} ${amount}`,
    );
  const bothSides = ['Commission 6.50', 'Regulatory fee 0.23', 'OCC clearing 0.25'];
  assert.deepEqual(await linesOf('buy'), bothSides);

  await harness.quote(CALL, { bid: '5', ask: '5.1', askSize: '3' });
  const order = await trader.buy(CALL, '10', { limitPrice: '5.2' });
  assert.deepEqual([order.filledQty, order.feePaid], ['3', '2.10']);
  assert.equal((await trader.cash()).held, '3644.88');
  await harness.quote(CALL, { bid: '5', ask: '5.2' });
  const { status, avgPrice, feePaid } = await trader.order(order);
  assert.deepEqual([status, avgPrice, feePaid], ['filled', '5.17', '6.98']);
  assert.deepEqual(await trader.cash(), { available: '94823.02', held: '0.00' });
  assert.deepEqual(await linesOf('sell'), [
    ...bothSides,
    'SEC fee 0.10',
    'FINRA activity fee 0.03',
  ]);
});

test('a buy needs 100 times its price and the fee, to the cent', async (t) => {
  const { harness, trader } = await chainFor(t);
  await setCash(harness, trader, '511.04');
  assert.equal(await refusalOf(trader, { symbol: CALL, qty: '1' }), '422 Insufficient funds');
  await setCash(harness, trader, '511.05');
  await trader.buy(CALL, '1');

  await harness.quote(CALL, { bid: '0.01', ask: '0.02' });
  assert.equal((await trader.sell(CALL, '1')).feePaid, '1.00');
  assert.deepEqual(await trader.cash(), { available: '0.00', held: '0.00' });
});

test('a contract with no bid waits for one, and a stop fills at the market', async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.buy(CALL, '2');
  const stop = await trader.sell(CALL, '1', { stopPrice: '4' });
  await harness.quote(CALL, { bid: '3.5', ask: '3.6' });
  assert.equal((await trader.order(stop)).avgPrice, '3.5');

  await harness.quote(CALL, { last: '0.05', bid: '0', ask: '0.05' });
  const sale = await trader.sell(CALL, '1');
  assert.equal(sale.status, 'open');
  await harness.quote(CALL, { bid: '0.03', ask: '0.05' });
  assert.equal((await trader.order(sale)).avgPrice, '0.03');
  assert.deepEqual(await holdingsOf(trader), {});
});

test('the preview warns of a wide spread and of the last trading day', async (t) => {
  const { harness, trader } = await chainFor(t);
  const warnings = async () => (await trader.preview({ symbol: CALL, qty: '1' })).warnings.join();
  assert.equal(await warnings(), '');
  await harness.travelTo(onExpiryDay('10:00'));
  await harness.quote(CALL, { bid: '1', ask: '1.5' });
  assert.match(await warnings(), /spread is wide.*last trading day of AAPL 15 Jan 200 Call/);
});

test('a standing order is reminded of on the expiry date, and ends at its close', async (t) => {
  const { harness, trader } = await chainFor(t);
  const order = await trader.buy(CALL, '1', { limitPrice: '1', tif: 'gtc' });
  await harness.travelTo(onExpiryDay('15:59'));
  assert.equal((await noticesOf(trader, /final_day/)).length, 1);
  assert.equal((await trader.order(order)).status, 'open');

  await harness.travelTo(onExpiryDay('16:00'));
  assert.equal((await trader.order(order)).status, 'expired');
  assert.deepEqual(await trader.cash(), { available: '100000.00', held: '0.00' });
  assert.match(await refusalOf(trader, { symbol: CALL, qty: '1', limitPrice: '1' }), /has expired/);
});
