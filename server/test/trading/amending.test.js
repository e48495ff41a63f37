import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas, assertRefused, fillsOf, inNewYork, newYork, statusOf } from './scenes.js';

const tryAmending = (trader, { id }, changes) => trader.request('PATCH', `/orders/${id}`, changes);
const amend = (trader, { id }, changes) => trader.patch(`/orders/${id}`, changes);

test('an amendment is checked like a new order, and a refusal changes nothing', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.quote('AAPL', { ask: '190', askSize: '4' });
  const order = await trader.buy('AAPL', '10', { limitPrice: '190' });
  await trader.sell('AAPL', '1', { limitPrice: '220' });
  const before = await trader.order(order);
  const refusals = [
    [{ qty: '4' }, /4 have filled/],
    [{ qty: '20', limitPrice: '190.001' }, /tick size/],
    [{ qty: '9000' }, /^Insufficient funds$/],
    [{ limitPrice: '220' }, /cross your own/],
    [{ stopPrice: '250' }, /take no stop price/],
    [{ notionalUsd: '5000' }, /not both/],
    [{ side: 'sell' }, /cannot have "side"/, 400],
  ];
  for (const [changes, ...refusal] of refusals) {
    assertRefused(await tryAmending(trader, order, changes), ...refusal);
  }
  await amend(trader, order, {});
  assert.deepEqual(await trader.order(order), before);
});

test('an amendment may use the cash and shares that its own order holds', async (t) => {
  const { trader } = await inNewYork(t);
  await trader.buy('AAPL', '10');
  const buy = await trader.buy('AAPL', '900', { limitPrice: '100' });
  assertHas(await amend(trader, buy, { qty: '950' }), { heldCash: '95004.75' });
  const sale = await trader.sell('AAPL', '8', { limitPrice: '300' });
  assertHas(await amend(trader, sale, { qty: '10' }), { qty: '10' });
  assertRefused(await tryAmending(trader, sale, { qty: '11' }), /10 shares/);
});

test('amending fixes a new fee, which what was paid counts toward with no refund', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.quote('AAPL', { ask: '10', askSize: '300' });
  const grown = await trader.buy('AAPL', '400', { limitPrice: '10' });
  assertHas(await amend(trader, grown, { qty: '1000' }), { fee: '5.00', feePaid: '1.50' });
  await harness.quote('AAPL', '10');
  assert.deepEqual(await fillsOf(trader, grown, 'fee'), ['1.50', '3.50']);

  await harness.quote('AAPL', { bid: '10', bidSize: '10' });
  const cheapened = await trader.sell('AAPL', '11', { limitPrice: '10' });
  await harness.quote('AAPL', '2');
  const amended = await amend(trader, cheapened, { limitPrice: '2' });
  assertHas(amended, { status: 'filled', fee: '0.22', feePaid: '1.02' });
});

test('a new time in force moves the end, for pending orders too', async (t) => {
  const { harness, trader } = await inNewYork(t, { at: newYork('07 08:00') });
  const lengthened = await trader.buy('AAPL', '1', { limitPrice: '100' });
  const shortened = await trader.buy('AAPL', '1', { limitPrice: '100', tif: 'gtc' });
  assertHas(await amend(trader, lengthened, { tif: 'gtc' }), { status: 'pending' });
  await harness.travelTo(newYork('08 10:00'));
  await amend(trader, shortened, { tif: 'day' });
  await harness.travelTo(newYork('08 16:00'));
  assert.equal(await statusOf(trader, shortened), 'expired');
  const repriced = await amend(trader, lengthened, { limitPrice: '101' });
  assertHas(repriced, { status: 'open', expiresAt: '2027-04-07T16:00:00-04:00' });
});

test('a new display quantity applies from the next quote', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const iceberg = { orderType: 'iceberg', limitPrice: '200', displayQty: '2' };
  const order = await trader.buy('AAPL', '10', iceberg);
  await amend(trader, order, { displayQty: '5' });
  await harness.quote('AAPL', '200');
  assert.deepEqual(await fillsOf(trader, order, 'qty'), ['2', '5']);
});

test('a triggered stop-limit takes a new limit but no new stop', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const order = await trader.buy('AAPL', '1', { stopPrice: '205', limitPrice: '206' });
  await harness.quote('AAPL', '210');
  assertRefused(await tryAmending(trader, order, { stopPrice: '215' }), /has triggered/);
  assertHas(await amend(trader, order, { limitPrice: '211' }), { avgPrice: '210' });
});

test('an order that has ended answers 409', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  await trader.delete(`/orders/${(await trader.buy('AAPL', '1', { limitPrice: '1' })).id}`);
  await trader.tryPlacing({ symbol: 'AAPL', qty: '9000' });
  await trader.buy('AAPL', '1', { limitPrice: '1' });
  await harness.travelTo(newYork('07 16:00'));

  const orders = await trader.list('orders');
  const statuses = orders.map(({ status }) => status);
  assert.deepEqual(statuses, ['expired', 'rejected', 'cancelled', 'filled']);
  for (const order of orders) {
    const message = new RegExp(`already ${order.status}`);
    assertRefused(await tryAmending(trader, order, { qty: '2' }), message, 409);
    assertRefused(await trader.request('DELETE', `/orders/${order.id}`), message, 409);
  }
});

test('null is the same as leaving a field out, in a ticket and in an amendment', async (t) => {
  const { trader } = await inNewYork(t);
  const unset = { notionalUsd: null, stopPrice: null, displayQty: null, tif: null };
  const order = await trader.buy('AAPL', '2', { ...unset, limitPrice: '190', session: null });
  const amended = await amend(trader, order, { ...unset, qty: null, limitPrice: '191' });
  assertHas(amended, { qty: '2', limitPrice: '191', session: 'regular', tif: 'day' });
});
