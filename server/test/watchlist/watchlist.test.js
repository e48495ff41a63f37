import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS, usStock } from '../support/listings.js';

const watched = async (customer) => (await customer.get('/watchlist')).map(({ symbol }) => symbol);

test("a watchlist is its owner's, newest first, and an undone removal keeps its place", async (t) => {
  const harness = await harnessFor(t);
  await harness.feed('instruments', [APPLE, DBS]);
  const [mei, other] = [await harness.register(), await harness.register()];
  const { addedAt } = await mei.put('/watchlist/AAPL');
  await harness.skip(1);
  await mei.put('/watchlist/D05.SI');
  await harness.skip(1);
  await mei.put('/watchlist/aapl');
  await other.delete('/watchlist/AAPL');
  assert.deepEqual([await watched(mei), await watched(other)], [['D05.SI', 'AAPL'], []]);

  await mei.delete('/watchlist/AAPL');
  assert.deepEqual(await watched(mei), ['D05.SI']);
  await mei.put('/watchlist/AAPL', { addedAt });
  assert.deepEqual(await watched(mei), ['D05.SI', 'AAPL']);
  assert.equal((await mei.request('PUT', '/watchlist/NONE')).status, 404);
});

test('a watchlist stops at 200, however many are added at once', async (t) => {
  const harness = await harnessFor(t);
  const stocks = Array.from({ length: 205 }, (_, index) => usStock(`S${index}`, 'Stock'));
  await harness.feed('instruments', stocks);
  const customer = await harness.register();
  const replies = await Promise.all(
    stocks.map(({ symbol }) => customer.request('PUT', `/watchlist/${symbol}`)),
  );
  assert.equal(replies.filter(({ error }) => error?.code === 'watchlist_full').length, 5);
  assert.equal((await watched(customer)).length, 200);
});
