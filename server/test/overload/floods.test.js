import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundedLine } from '../../platform/admission.js';
import { waitUntil } from '../support/caller.js';
import { harnessFor } from '../support/harness.js';
import { APPLE } from '../support/listings.js';
import { createHourlyRateLimits } from '../support/rates.js';
import { flood } from './flood.js';

async function traderFor(t, options) {
  const harness = await harnessFor(t, { checksReplies: false, ...options });
  await harness.list(APPLE, '2');
  const trader = await harness.trader();
  const buyMany = (count) =>
    flood(trader, '/orders', trader.ticket({ symbol: 'AAPL', qty: '1' }), count);
  return { harness, trader, buyMany };
}

test('a customer places 1,200 orders a minute, and past that can still cancel', async (t) => {
  const { harness, trader, buyMany } = await traderFor(t, { rateLimits: createHourlyRateLimits() });
  const resting = await trader.buy('AAPL', '1', { limitPrice: '1.9' });

  assert.deepEqual(await buyMany(1299), { 201: 1199, '429 later': 100 });
  assert.equal((await trader.position('AAPL')).qty, '1199');
  assert.equal((await trader.delete(`/orders/${resting.id}`)).status, 'cancelled');
  assert.equal((await (await harness.trader()).buy('AAPL', '1')).status, 'filled');
});

test('while the database stalls the excess is turned away, and all the rest then completes', async (t) => {
  const { harness, trader, buyMany } = await traderFor(t);
  const { db, httpServer } = harness.context;
  const responses = [];
  httpServer.on('request', (_request, response) => responses.push(response));
  const { replies } = await db.write(async (transaction) => {
    await db.find(db.models.Account, { lock: true, transaction });
    const sent = { replies: buyMany(5200) };
    await waitUntil(() => responses.some(({ statusCode }) => statusCode === 503));
    await harness.visitor.get('/health');
    await harness.feed('quotes', [{ symbol: 'AAPL', last: '2', volume: 0, asOf: harness.now }]);
    return sent;
  });

  const { 201: accepted, ...refused } = await replies;
  assert.ok(accepted > 4000);
  assert.deepEqual(refused, { '503 later': 5200 - accepted });
  assert.equal((await trader.position('AAPL')).qty, `${accepted}`);
});

test('a full line refuses at once, and has room again after success and failure alike', async () => {
  const inTurn = boundedLine({ atOnce: 1, mostWaiting: 1 });
  const round = async () => {
    const works = [() => 'done', () => Promise.reject({ status: 422 }), () => 'too many'];
    return Promise.all(works.map((work) => inTurn(work).catch(({ status }) => status)));
  };
  assert.deepEqual(await round(), ['done', 422, 503]);
  assert.deepEqual(await round(), ['done', 422, 503]);
});

test('many can sign in from one address, which a header cannot disguise', async (t) => {
  const { visitor } = await harnessFor(t, { rateLimits: createHourlyRateLimits() });
  assert.deepEqual(await flood(visitor, '/auth/login', {}, 601), { 400: 600, '429 later': 1 });
  const disguise = { 'x-forwarded-for': '192.0.2.1' };
  assert.equal((await visitor.request('POST', '/auth/login', {}, disguise)).status, 429);
});
