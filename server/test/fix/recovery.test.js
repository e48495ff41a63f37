import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/caller.js';
import { NEEDS_DISK, assertHas, fillsOf, newYork } from '../trading/scenes.js';
import { overFix } from './support.js';

test(
  'numbers carry over a restart, and fills made meanwhile arrive in order',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader, venue, becomes, rest } = await overFix(t);
    const [order, request] = await rest();
    venue.isClosed = true;
    await harness.restart();
    venue.fill(request, '4', '190', { ordStatus: '1' });
    venue.fill(request, '6', '189', { cumQty: '10', avgPx: '189.4' });
    venue.isClosed = false;

    await becomes(order, { status: 'filled' });
    assert.deepEqual(await fillsOf(trader, order), ['4@190', '6@189']);
    assert.ok(venue.logons[1].seqNum > 3);
  },
);

test('a report that overtakes a lost one waits for it', async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  venue.isMute = true;
  venue.fill(request, '4', '190', { ordStatus: '1' });
  venue.isMute = false;
  venue.fill(request, '6', '189', { cumQty: '10', avgPx: '189.4' });

  await becomes(order, { status: 'filled' });
  assert.deepEqual(await fillsOf(trader, order), ['4@190', '6@189']);
});

test('an order that was lost on the wire is sent again, once, under its number', async (t) => {
  const { harness, trader, venue, rest } = await overFix(t);
  await rest();
  venue.isDeaf = true;
  await trader.buy('AAPL', '3');
  await waitUntil(() => harness.context.db.models.FixRequest.count({ where: { state: 'sent' } }));
  venue.hangUp();

  assertHas(await venue.request(1), { orderQty: '3', possDup: 'Y', seqNum: '3' });
  await trader.buy('AAPL', '5');
  await venue.request(2);
  assert.deepEqual(
    venue.requests.map(({ orderQty }) => orderQty),
    ['10', '3', '5'],
  );
});

test('while the link is down orders wait, and one that is cancelled never leaves', async (t) => {
  const { harness, trader, venue, becomes } = await overFix(t);
  await waitUntil(harness.context.fix.isUp);
  venue.isClosed = true;
  venue.hangUp();
  await waitUntil(() => !harness.context.fix.isUp());

  const [dropped] = [await trader.buy('AAPL', '1'), await trader.buy('AAPL', '2')];
  await trader.delete(`/orders/${dropped.id}`);
  await becomes(dropped, { status: 'cancelled' });
  venue.isClosed = false;
  assertHas(await venue.request(0), { type: 'D', orderQty: '2' });
});

test("after the venue's daily reset, each order is reconciled and none is placed again", async (t) => {
  const { harness, trader, venue, becomes, rest } = await overFix(t, {
    FIX_RESET_TIME: '12:00 America/New_York',
  });
  const [resting, request] = await rest();
  venue.isDeaf = true;
  const lost = await trader.buy('AAPL', '3');
  await waitUntil(() => harness.context.db.models.FixRequest.count({ where: { state: 'sent' } }));
  await harness.travelTo(newYork('07 12:01'));
  venue.onRequest = (query) => {
    const isKnown = query.clOrdId === request.clOrdId;
    const standing = isKnown
      ? { ordStatus: '1', cumQty: '4', avgPx: '189.5' }
      : { ordStatus: '8', ordRejReason: '5' };
    venue.report(query, { execType: 'I', ...standing });
  };
  venue.hangUp();

  await becomes(resting, { filledQty: '4', avgPrice: '189.5' });
  await becomes(lost, { status: 'rejected' });
  assertHas(venue.logons[1], { reset: 'Y', seqNum: '1' });
  assert.deepEqual(
    venue.requests.map(({ type }) => type),
    ['D', 'H', 'H'],
  );

  venue.hangUp();
  assert.equal((await waitUntil(() => venue.logons[2])).reset, 'N');
});
