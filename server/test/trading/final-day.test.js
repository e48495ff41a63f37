import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLE, usStock } from '../support/listings.js';
import {
  NEEDS_DISK,
  assertHas,
  assertRefused,
  inNewYork,
  inboxOf,
  newYork,
  statusOf,
} from './scenes.js';

const LASTING = { symbol: 'AAPL', qty: '1', limitPrice: '100', tif: 'gtc' };

async function endingOn(harness, lastTradingDate) {
  await harness.list({ ...APPLE, lastTradingDate });
  await harness.settle();
}

async function remindedOrders(trader) {
  return (await inboxOf(trader, 'final_day')).map(({ target }) => target.orderId).reverse();
}

test('each working order is reminded once, at 09:00 on the final day', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await endingOn(harness, '2027-01-12');
  const [first, second] = [await trader.place(LASTING), await trader.place(LASTING)];
  await trader.delete(`/orders/${(await trader.place(LASTING)).id}`);
  assert.equal(first.expiresAt, newYork('12 16:00'));

  await harness.travelTo(newYork('12 08:59:59'));
  assert.deepEqual(await remindedOrders(trader), []);
  await harness.skip(1);
  assert.match((await inboxOf(trader, 'final_day'))[0].body, /^Apple Inc. \(AAPL\) stops trading/);

  await harness.skip(60);
  assert.match((await trader.preview(LASTING)).warnings[0], /last trading day of AAPL/);
  await trader.place(LASTING);
  await harness.list(usStock('LATE', 'Late Co', { lastTradingDate: '2027-01-12' }));
  await endingOn(harness, '2027-01-12');
  await harness.travelTo(newYork('12 16:00'));
  assert.deepEqual(await remindedOrders(trader), [first.id, second.id]);
  assert.equal(await statusOf(trader, first), 'expired');
  assertRefused(await trader.tryPlacing(LASTING), /stopped trading/);
});

test('a reminder lost to an outage is sent late, and only once', NEEDS_DISK, async (t) => {
  const { harness, trader } = await inNewYork(t);
  await endingOn(harness, '2027-01-12');
  const { id } = await trader.place(LASTING);
  await harness.restart(newYork('12 11:00'));
  await harness.restart(newYork('12 12:00'));
  assert.deepEqual(await remindedOrders(trader), [id]);
});

test(
  'an outage that outlasts the order gives its expiry and no reminder',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader } = await inNewYork(t);
    await endingOn(harness, '2027-01-12');
    await trader.place(LASTING);
    await harness.restart(newYork('13 11:00'));
    assert.deepEqual(await remindedOrders(trader), []);
    assert.equal((await inboxOf(trader, 'order_expired')).length, 1);
  },
);

test('working orders follow a final day that is set, moved or withdrawn', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const order = await trader.place(LASTING);
  const expiry = async () => (await trader.order(order)).expiresAt;

  await endingOn(harness, '2027-01-07');
  assert.equal(await expiry(), newYork('07 16:00'));
  assert.deepEqual(await remindedOrders(trader), [order.id]);
  await endingOn(harness, null);
  assert.equal(await expiry(), order.expiresAt);
  await endingOn(harness, '2027-01-13');
  await harness.travelTo(newYork('13 16:00'));
  assert.deepEqual(await remindedOrders(trader), [order.id, order.id]);
  assert.equal(await statusOf(trader, order), 'expired');
});

test('a final day that has passed ends open and pending orders at once', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const open = await trader.place(LASTING);
  await harness.travelTo(newYork('07 17:00'));
  const pending = await trader.place({ ...LASTING, tif: 'day' });
  await endingOn(harness, '2027-01-07');
  for (const order of [open, pending]) assert.equal(await statusOf(trader, order), 'expired');
  assertHas(await trader.cash(), { held: '0.00' });
});
