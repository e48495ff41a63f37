import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contract } from '../support/listings.js';
import {
  MOBILE,
  assertHas,
  assertRefused,
  enableOptions,
  inAsia,
  inNewYork,
  inboxOf,
} from './scenes.js';

const TERMS = { underlying: 'AAPL', expiry: '2027-01-15' };
const CALL = contract({ ...TERMS, right: 'call', strike: '210' });
const PUT = contract({ ...TERMS, right: 'put', strike: '200' });

test('a buy needs its cost and fee to the cent, and a short one is kept as rejected', async (t) => {
  const { trader } = await inNewYork(t);
  const ticket = (notionalUsd) => ({ symbol: 'AAPL', notionalUsd, limitPrice: '100' });
  const short = ticket('99995.01');
  assertHas(await trader.preview(short), { shortfall: '0.01', buyingPowerAfter: '-0.01' });
  assertRefused(await trader.tryPlacing(short), /^Insufficient funds$/);
  const [kept] = await trader.list('orders');
  assertHas(kept, { status: 'rejected', rejectReason: 'Insufficient funds' });

  await trader.place(ticket('99995'));
  assert.deepEqual(await trader.cash(), { available: '0.00', held: '100000.00' });
});

test('cost is estimated at the limit, and dollars never pay for another currency', async (t) => {
  const { harness } = await inAsia(t);
  const trader = await harness.trader();
  const ticket = { symbol: MOBILE, qty: '500', limitPrice: '82' };
  const expected = { currency: 'HKD', estimatedCost: '41000.00', expectedPrice: '80' };
  assertHas(await trader.preview(ticket), expected);
  assertRefused(await trader.tryPlacing(ticket), /^Insufficient funds$/);
});

test('after each fill the hold is the rest at the limit, plus the unpaid fee', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const order = await trader.buy('AAPL', '1000', { limitPrice: '50' });
  await harness.quote('AAPL', { ask: '40', askSize: '400' });
  assert.deepEqual(await trader.cash(), { available: '53995.00', held: '30003.00' });
  await trader.delete(`/orders/${order.id}`);
  assert.deepEqual(await trader.cash(), { available: '83998.00', held: '0.00' });
});

test('a stop buy draws on available cash after a gap, until that runs out', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const order = await trader.buy('AAPL', '400', { stopPrice: '210' });
  await harness.quote('AAPL', { ask: '260', askSize: '200' });
  assert.deepEqual(await trader.cash(), { available: '5998.00', held: '42001.00' });

  await harness.quote('AAPL', '260');
  const expected = { status: 'rejected', rejectReason: 'Insufficient funds', filledQty: '200' };
  assertHas(await trader.order(order), expected);
  assert.deepEqual(await trader.cash(), { available: '47999.00', held: '0.00' });
  assert.match((await inboxOf(trader, 'order_rejected'))[0].body, /200 of 400 shares had filled/);
});

test('a repeated key gives the first result, and another body a conflict', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const ticket = { symbol: 'AAPL', qty: '1' };
  const { previewId } = await trader.preview(ticket);
  const send = (more) => trader.tryPlacing({ ...ticket, ...more }, { 'Idempotency-Key': 'once' });
  const [first, twin] = await Promise.all([send({ previewId }), send({ previewId })]);
  await harness.skip(120);
  for (const { body } of [twin, await send({ previewId }), await send()]) {
    assert.deepEqual(body, first.body);
  }
  assertRefused(await send({ qty: '2' }), /different details/, 409);
  assert.equal((await trader.list('orders')).length, 1);
});

test('a written call reserves its shares from entry until it is bought back', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await enableOptions(harness, trader);
  await harness.list(CALL, '3');
  await trader.buy('AAPL', '150');
  const trySelling = (symbol, qty) => trader.tryPlacing({ symbol, qty, side: 'sell' });
  assertRefused(await trySelling(CALL.symbol, '2'), /must be covered/);

  await trader.sell(CALL.symbol, '1', { limitPrice: '4' });
  assertRefused(await trySelling('AAPL', '51'), /50 shares free/);
  await harness.quote(CALL.symbol, '4');
  assertRefused(await trySelling('AAPL', '51'), /50 shares free/);
  assertRefused(await trader.tryPlacing({ symbol: CALL.symbol, qty: '2' }), /close and open/);
  await trader.buy(CALL.symbol, '1');
  assertHas(await trader.sell('AAPL', '150'), { status: 'filled' });
});

test("a written put's collateral can pay to buy it back", async (t) => {
  const { harness, trader } = await inNewYork(t);
  await enableOptions(harness, trader);
  await harness.list(PUT, '1');
  await trader.sell(PUT.symbol, '5');
  assert.deepEqual(await trader.cash(), { available: '496.48', held: '100000.00' });
  await harness.quote(PUT.symbol, '30');
  assertHas(await trader.buy(PUT.symbol, '5'), { status: 'filled' });
  assert.deepEqual(await trader.cash(), { available: '85492.99', held: '0.00' });
});
