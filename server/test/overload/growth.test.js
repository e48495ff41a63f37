import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRateLimits, networkOf } from '../../platform/rate-limits.js';
import { Operator, liveTrader, refused, tryTransfer } from '../identity/people.js';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';

test('expired tokens and codes are swept, and idempotency keys after 90 days', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  await (await harness.register()).post('/me/proof-code');
  await Operator.signedIn(harness);
  const { db } = harness.context;
  const names = ['SignIn', 'OperatorSignIn', 'Code'];
  for (const name of names) {
    await db.write((transaction) =>
      db.models[name].update({ expiresAt: '2020-01-01T00:00:00.000Z' }, { where: {}, transaction }),
    );
  }
  await (
    await harness.trader()
  ).tryPlacing({ symbol: 'AAPL', qty: '1' }, { 'idempotency-key': 'a' });
  const counts = () =>
    Promise.all(
      [...names, 'IdempotencyKey'].map((name) => harness.context.db.models[name].count()),
    );

  await harness.restart('2027-04-07T00:00:00Z');
  assert.deepEqual(await counts(), [1, 0, 0, 1]);
  await harness.travelTo('2027-04-08T00:00:00Z');
  assert.deepEqual(await counts(), [1, 0, 0, 0]);
});

test("a customer's hundred-and-first sign-in ends the oldest", async (t) => {
  const harness = await harnessFor(t);
  const { db, auth } = harness.context;
  const customer = await harness.register();
  const signIn = () => db.write((transaction) => auth.sessions.open(customer.user.id, transaction));
  for (let count = 1; count < 100; count += 1) await signIn();
  await customer.get('/me');
  await signIn();
  assert.equal((await customer.request('GET', '/me')).status, 401);
  assert.equal(await db.models.SignIn.count(), 100);
});

test("unpaid deposits cannot bury the operator's queue", async (t) => {
  const trader = await liveTrader(await harnessFor(t));
  const deposit = () => tryTransfer(trader, { kind: 'deposit', amount: '10' });
  const [{ body }] = await Promise.all(Array.from({ length: 50 }, deposit));
  refused(await deposit(), 422, /50 unpaid deposits/);
  await trader.delete(`/transfers/${body.id}`);
  assert.equal((await deposit()).status, 201);
});

test('a rate forgets its idlest callers, and not one who keeps trying', async () => {
  const { take } = createRateLimits();
  const once = (key) => take({ name: 'once', most: 1, perSeconds: 86_400 }, key);
  await once('insistent');
  await once('idle');
  for (let key = 0; key < 50_000; key += 1) {
    await once(key);
    if (key === 25_000) await assert.rejects(once('insistent'));
  }
  await assert.rejects(once('insistent'), { status: 429 });
  await assert.doesNotReject(once('idle'));
});

test("an IPv6 subscriber's addresses count as one", () => {
  const addresses = ['2001:db8::1', '2001:db8:0:0:a:b:c:d', '2001:db8:0:1::', '::ffff:192.0.2.1'];
  assert.deepEqual(addresses.map(networkOf), [
    '2001:db8:0:0',
    '2001:db8:0:0',
    '2001:db8:0:1',
    '::ffff:192.0.2.1',
  ]);
});
