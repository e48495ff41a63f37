import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLE } from '../support/listings.js';
import {
  MOBILE,
  NEEDS_DISK,
  NEWCOMER,
  asia,
  assertHas,
  assertRefused,
  inAsia,
  inNewYork,
  inboxOf,
  newYork,
  statusOf,
} from './scenes.js';

const resting = (more) => ({ symbol: 'AAPL', qty: '1', limitPrice: '100', ...more });

async function assertTimes(trader, ticket, opensAt, expiresAt) {
  assertHas(await trader.preview(ticket), { opensAt, expiresAt });
}

test('each US session waits through a long weekend for its own opening', async (t) => {
  const { harness, trader } = await inNewYork(t, { at: newYork('15 20:00') });
  const sessions = {
    overnight: ['18 20:00', '19 20:00'],
    extended: ['19 04:00', '19 20:00'],
    regular: ['19 09:30', '19 16:00'],
  };
  const orders = {};
  for (const [session, times] of Object.entries(sessions)) {
    await assertTimes(trader, resting({ session }), ...times.map(newYork));
    orders[session] = await trader.place(resting({ session }));
  }
  assert.match(orders.regular.waitingReason, /opens Tue 19 Jan, 09:30 New York time/);

  for (const [session, [opens]] of Object.entries(sessions)) {
    await harness.travelTo(new Date(Date.parse(newYork(opens)) - 1).toISOString());
    assert.equal(await statusOf(trader, orders[session]), 'pending');
    await harness.travelTo(newYork(opens));
    assert.equal(await statusOf(trader, orders[session]), 'open');
  }
  await harness.travelTo(newYork('19 16:00'));
  assert.equal(await statusOf(trader, orders.regular), 'expired');
  assert.equal(await statusOf(trader, orders.extended), 'open');
  await harness.travelTo(newYork('19 20:00'));
  assert.equal((await inboxOf(trader, 'order_expired')).length, 3);
  assert.deepEqual(await trader.cash(), { available: '100000.00', held: '0.00' });
});

test('a half day shortens all three US sessions', async (t) => {
  const { trader } = await inNewYork(t, { at: '2027-11-26T10:00:00-05:00' });
  const closes = { regular: '13', extended: '17', overnight: '17' };
  for (const [session, hour] of Object.entries(closes)) {
    await assertTimes(trader, resting({ session }), null, `2027-11-26T${hour}:00:00-05:00`);
  }
});

test('hours follow daylight saving', async (t) => {
  const { trader } = await inNewYork(t, { at: '2027-03-12T21:00:00-05:00' });
  const ticket = resting({ session: 'overnight' });
  await assertTimes(trader, ticket, '2027-03-14T20:00:00-04:00', '2027-03-15T20:00:00-04:00');
});

test('Asian day orders outlast lunch, and nothing fills in it or in an auction', async (t) => {
  const { harness, trader } = await inAsia(t);
  const orders = [
    await trader.buy(MOBILE, '500', { limitPrice: '30' }),
    await trader.buy('D05.SI', '10', { limitPrice: '30' }),
  ];
  const lasting = await trader.buy(MOBILE, '500', { limitPrice: '30', tif: 'gtc' });
  assert.deepEqual(
    orders.map(({ expiresAt }) => expiresAt),
    ['07 16:00', '07 17:00'].map(asia),
  );

  await harness.travelTo(asia('07 12:59:55'));
  for (const { symbol } of orders) await harness.quote(symbol, '29');
  await harness.travelTo(asia('07 13:00'));
  for (const order of orders) assert.equal(await statusOf(trader, order), 'open');

  await harness.travelTo(asia('07 16:05'));
  await harness.quote(MOBILE, '29');
  assert.equal(await statusOf(trader, lasting), 'open');
});

test('a quote dated just inside a window fills as that window reopens', async (t) => {
  const { harness, trader } = await inAsia(t);
  const order = await trader.buy(MOBILE, '500', { limitPrice: '79' });
  await harness.travelTo(asia('07 12:59:58'));
  await harness.quote(MOBILE, { ask: '78', asOf: asia('07 13:00:01') });
  assert.equal(await statusOf(trader, order), 'open');
  await harness.travelTo(asia('07 13:00'));
  assertHas(await trader.order(order), { status: 'filled', avgPrice: '78' });
});

test('a GTC order ends at the last close within 90 days, keeping its fills', async (t) => {
  const { harness, trader } = await inNewYork(t, { at: newYork('11 11:00') });
  const order = await trader.place(resting({ qty: '5', tif: 'gtc' }));
  // The ninetieth day is a Sunday.
  assert.equal(order.expiresAt, '2027-04-09T16:00:00-04:00');
  await harness.travelTo('2027-04-09T15:59:59-04:00');
  await harness.quote('AAPL', { ask: '100', askSize: '2' });
  await harness.skip(1);
  assertHas(await trader.order(order), { status: 'expired', filledQty: '2', heldCash: '0.00' });
});

test('after an outage, what was due has happened', NEEDS_DISK, async (t) => {
  const { harness, trader } = await inNewYork(t, { at: newYork('07 17:00') });
  const day = await trader.place(resting());
  const lasting = await trader.place(resting({ tif: 'gtc' }));
  await harness.restart(newYork('11 10:00'));
  await harness.quote('AAPL', '99');
  assertHas(await trader.order(day), { status: 'expired', filledQty: '0' });
  assertHas(await trader.order(lasting), { status: 'filled', avgPrice: '99' });
});

test('a date past the known calendar is never taken for a trading day', async (t) => {
  const { harness, trader } = await inNewYork(t, { at: '2028-12-28T11:00:00-05:00' });
  await assertTimes(trader, resting({ tif: 'gtc' }), null, '2028-12-29T16:00:00-05:00');
  await harness.travelTo('2029-01-02T11:00:00-05:00');
  assertRefused(await trader.tryPlacing(resting()), /calendar .* not known/);
});

test('cash settles a day after a US trade, and two after an Asian one or a listing', async (t) => {
  const { harness, trader } = await inAsia(t);
  await trader.buy(MOBILE, '500');
  await trader.buy('D05.SI', '10');
  await harness.travelTo(asia('07 17:00'));
  await harness.list(NEWCOMER, '5');
  await trader.buy(NEWCOMER.symbol, '200', { limitPrice: '5' });
  await harness.travelTo(newYork('14 21:00'));
  await harness.list(APPLE, '100');
  await trader.place(resting({ session: 'overnight' }));

  const { db } = harness.context;
  const entries = await db.find(db.models.LedgerEntry, { where: { kind: 'trade' }, order: ['id'] });
  assert.deepEqual(
    entries.map(({ settlesOn }) => settlesOn),
    ['2027-01-11', '2027-01-11', '2027-01-12', '2027-01-19'],
  );
});
