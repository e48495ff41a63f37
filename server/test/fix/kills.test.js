import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/caller.js';
import { spawnServer } from '../support/process.js';
import { NEEDS_DISK } from '../trading/scenes.js';
import { overFix } from './support.js';

const KILLS = Number(process.env.FIX_KILLS ?? 3);

test(
  'killed in mid-conversation, the server neither loses nor repeats an order',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader, venue } = await overFix(t);
    const manual = { SANDBOX_MARKET: 'manual', SANDBOX_CLOCK: harness.now };
    await harness.server.stop();

    const acknowledged = [];
    let killAt;
    venue.onRequest = (request) => {
      venue.fill(request, '0.004', '200', { ordStatus: '1' });
      if (venue.requests.length === killAt) trader.server.child.kill('SIGKILL');
      venue.fill(request, '0.006', '200', { cumQty: '0.01' });
    };
    async function keepBuying() {
      const order = await trader.buy('AAPL', '0.01');
      acknowledged.push(order.id);
      await waitUntil(async () => (await trader.order(order)).status === 'filled');
      return keepBuying();
    }
    for (let kill = 0; kill < KILLS; kill += 1) {
      trader.server = await spawnServer({ ...harness.storage.env, ...harness.env, ...manual });
      killAt = venue.requests.length + 5 + (kill % 7);
      await Promise.allSettled(Array.from({ length: 4 }, keepBuying));
    }

    await harness.start(manual.SANDBOX_CLOCK);
    const { Order, Fill } = harness.context.db.models;
    await waitUntil(async () => (await Order.count({ where: { stage: 'working' } })) === 0);
    const filled = await Order.count({ where: { status: 'filled', id: acknowledged } });
    assert.equal(filled, acknowledged.length);
    assert.equal(venue.requests.length, await Order.count());
    assert.equal(await Fill.count(), 2 * venue.requests.length);
  },
);
