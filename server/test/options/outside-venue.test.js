import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onOutsideVenue } from '../trading/outside-venue.js';
import { enableOptions } from '../trading/scenes.js';
import { callAt, holdingsOf, onExpiryDay, putAt } from './support.js';

const DEEP_CALL = callAt('50');

const splitOn = (harness, exDate) =>
  harness.feed('corporate-actions', [{ symbol: 'AAPL', kind: 'split', exDate, from: 1, to: 2 }]);

/** A live account whose contracts have just expired, with the shares at 200. */
async function afterExpiry(t, listings = [DEEP_CALL, putAt('190')]) {
  const { harness, trader, report } = await onOutsideVenue(t);
  await enableOptions(harness, trader);
  for (const listing of listings) {
    await harness.list(listing, '1');
    const order = await report('accepted', await trader.buy(listing.symbol, '1'));
    await report('executed', order, { qty: '1', price: '1' });
  }
  await harness.travelTo(onExpiryDay('17:00'));

  async function confirmAll() {
    const { confirmations } = harness.context.corporate;
    const { rows } = await confirmations.pending({ limit: 10 });
    for (const { id } of rows) await confirmations.confirm(id);
    return rows.map(({ description }) => description).join('|');
  }
  return { harness, trader, confirmAll };
}

test('a lapse is booked at once, and an exercise once the operator confirms it', async (t) => {
  const { trader, confirmAll } = await afterExpiry(t);
  assert.deepEqual(await holdingsOf(trader), { [DEEP_CALL.symbol]: '1' });
  assert.match(await confirmAll(), /^[^|]*1 contract of AAPL 15 Jan 50 Call[^|]*200\.00$/);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '100' });
  assert.equal((await trader.cash()).available, '4797.90');
});

test('a split that comes before the confirmation delivers the new shares', async (t) => {
  const { harness, trader, confirmAll } = await afterExpiry(t);
  await splitOn(harness, '2027-01-19');
  await harness.travelTo('2027-01-19T10:00:00-05:00');
  assert.match(await confirmAll(), /^[^|]*2 contracts of AAPL 15 Jan 25 Call[^|]*100\.00$/);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '200' });
  assert.equal((await trader.cash()).available, '4797.90');
});

test('a put that waits through a split stays in the money, and pays the same', async (t) => {
  const { harness, trader, confirmAll } = await afterExpiry(t, [putAt('210')]);
  await splitOn(harness, '2027-01-19');
  await harness.travelTo('2027-01-19T10:00:00-05:00');
  assert.deepEqual(await holdingsOf(trader), { [putAt('105').symbol]: '2' });
  await confirmAll();
  assert.deepEqual(await holdingsOf(trader), {});
  assert.equal((await trader.cash()).available, '10898.95');
});
