import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { waitUntil } from '../support/caller.js';
import { goLive, inNewYork } from '../trading/scenes.js';
import { Acceptor } from './acceptor.js';

/** A live trader with USD 10,000, whose orders go over FIX to `venue`. */
export async function overFix(t, env) {
  const venue = await new Acceptor().start();
  const { harness, trader } = await inNewYork(t, {
    env: { ...venue.env, LOG_LEVEL: 'silent', ...env },
  });
  t.after(() => {
    venue.stop();
    assert.deepEqual(venue.faults, []);
  });
  await goLive(harness, trader, '10000');

  /** Waits until an order has the `expected` fields. */
  const becomes = (order, expected) =>
    waitUntil(async () => {
      const now = await trader.order(order);
      return isDeepStrictEqual({ ...now, ...expected }, now) && now;
    });

  /** An order for 10 at 190 that the venue has accepted, and its request. */
  async function rest() {
    const index = venue.requests.length;
    const order = await trader.buy('AAPL', '10', { limitPrice: '190' });
    const request = await venue.request(index);
    venue.accept(request);
    return [await becomes(order, { status: 'open' }), request];
  }

  /** Waits until all that the venue has reported is booked. */
  const caughtUp = () =>
    waitUntil(async () => {
      const { db } = harness.context;
      return (await db.findOne(db.models.FixSession)).nextIn > venue.sent.length;
    });

  return { harness, trader, venue, becomes, rest, caughtUp };
}
