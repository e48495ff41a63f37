import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dec } from '@aliquot/core/decimal';
import { awaitsTrigger, levelsFor } from '@aliquot/core/orders/matching';
import { reachesStop, withinLimit } from '@aliquot/core/orders/prices';
import fc from 'fast-check';
import { RestingIndex } from '../../trading/simulated-venue/resting-index.js';

const price = fc.integer({ min: 995, max: 1005 }).map((cents) => dec(cents).div(100).toString());
const maybePrice = fc.option(price, { freq: 3 });
const id = fc.nat(30).map(String);
const symbol = fc.constantFrom('AAPL', 'MSFT');

const order = fc.record({
  id,
  revision: fc.nat(3),
  symbol,
  side: fc.constantFrom('buy', 'sell'),
  limitPrice: maybePrice,
  stopPrice: maybePrice,
  triggeredAt: fc.constantFrom(null, '2027-01-07T15:00:00.000Z'),
});
const change = fc.oneof(
  { weight: 10, arbitrary: fc.tuple(fc.constant('set'), order) },
  { weight: 3, arbitrary: fc.tuple(fc.constant('delete'), id) },
);
const quote = fc.record({ symbol, last: price, bid: maybePrice, ask: maybePrice });

const NAIVE = {
  set(orders, added) {
    const isOldNews = orders.some((each) => each.id === added.id && each.revision > added.revision);
    return isOldNews ? orders : [...NAIVE.delete(orders, added.id), added];
  },
  delete: (orders, gone) => orders.filter((each) => each.id !== gone),
};

function isReached(resting, offer) {
  const { side, limitPrice, stopPrice } = resting;
  if (resting.symbol !== offer.symbol) return false;
  if (awaitsTrigger(resting)) return reachesStop(side, offer.last, stopPrice);
  return levelsFor(offer, side).some(([at]) => !limitPrice || withinLimit(side, at, limitPrice));
}

const idsOf = (orders) => orders.map((each) => each.id).sort();

test('the index names the same orders as a scan of all of them', () => {
  const steps = fc.array(fc.tuple(change, quote), { maxLength: 120, size: 'max' });
  const property = fc.property(steps, (script) => {
    const index = new RestingIndex();
    let orders = [];
    for (const [[method, argument], offer] of script) {
      index[method](argument);
      orders = NAIVE[method](orders, argument);
      const scanned = orders.filter((each) => isReached(each, offer));
      assert.deepEqual(idsOf(index.reachedBy(offer)), idsOf(scanned));
      assert.deepEqual(new Set(index.symbols()), new Set(orders.map((each) => each.symbol)));
    }
  });
  fc.assert(property, { seed: 7, numRuns: 200 });
});
