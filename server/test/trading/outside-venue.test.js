import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onOutsideVenue } from './outside-venue.js';
import { assertHas, assertRefused } from './scenes.js';

test('a market buy goes out with a ceiling 5% up, held in full', async (t) => {
  const { trader, report } = await onOutsideVenue(t);
  const order = await trader.buy('AAPL', '10');
  assertHas(order, { status: 'pending', ceilingPrice: '210', heldCash: '2101.00' });
  await report('accepted', order);
  await report('executed', order, { qty: '10', price: '203' });
  assert.deepEqual(await trader.cash(), { available: '7969.00', held: '0.00' });
});

test("an order waits for the venue, and our quote's age is not blamed", async (t) => {
  const { harness, trader, report } = await onOutsideVenue(t);
  const order = await trader.buy('AAPL', '10', { limitPrice: '100' });
  assert.equal(order.waitingReason, 'Waiting for the market to accept this order.');
  await report('accepted', order);
  const reason = async () => (await trader.order(order)).waitingReason;
  assert.equal(await reason(), 'The ask is 200.00; your limit is 100.00.');
  await harness.skip(60);
  assert.equal(await reason(), 'Waiting for the market to fill this order.');
});

test('an amendment holds enough for either answer until the venue gives one', async (t) => {
  const { trader, report } = await onOutsideVenue(t);
  const order = await trader.buy('AAPL', '10', { limitPrice: '100' });
  await report('accepted', order);
  const path = `/orders/${order.id}`;
  const expected = { qty: '10', awaiting: 'amend', heldCash: '2001.00' };
  assertHas(await trader.patch(path, { qty: '20' }), expected);
  assertRefused(await trader.request('PATCH', path, { qty: '30' }), /yet to confirm/, 409);
});

test('an execution that crosses a cancellation is still booked', async (t) => {
  const { trader, report } = await onOutsideVenue(t);
  const order = await trader.buy('AAPL', '10', { limitPrice: '100' });
  await report('accepted', order);
  await report('cancelled', order);
  await report('executed', order, { qty: '4', price: '100' });
  assertHas(await trader.order(order), { status: 'cancelled', filledQty: '4' });
  assert.deepEqual(await trader.cash(), { available: '9599.00', held: '0.00' });
});
