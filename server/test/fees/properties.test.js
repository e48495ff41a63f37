import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dec, sum } from '@aliquot/core/decimal';
import fc from 'fast-check';
import { inNewYork } from '../trading/scenes.js';

const scaled = (min, max, divisor) =>
  fc.integer({ min, max }).map((units) => dec(units).div(divisor).toString());

const price = scaled(2000, 4000, 100);
const size = fc.oneof(
  fc.record({ qty: scaled(1, 900, 1) }),
  fc.record({ qty: scaled(100_000, 9_000_000, 1e6) }),
  fc.record({ notionalUsd: scaled(100, 900_000, 100) }),
);
const story = fc.record({
  side: fc.constantFrom('buy', 'sell'),
  size,
  limitPrice: fc.option(price, { nil: undefined, freq: 2 }),
  quotes: fc.array(fc.tuple(price, scaled(0, 60, 1)), { minLength: 1, maxLength: 5 }),
});

test('however an order fills, it pays its previewed fee and leaves nothing held', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const quote = ([at, offered]) =>
    harness.quote('AAPL', { bid: at, ask: at, bidSize: offered, askSize: offered });

  const property = fc.asyncProperty(story, async ({ size: sized, quotes, ...terms }) => {
    await trader.post(`/accounts/${trader.accountId}/reset`);
    await quote(['30']);
    await trader.buy('AAPL', '1000');
    await quote(quotes[0]);
    const ticket = { symbol: 'AAPL', ...terms, ...sized };
    const { previewId, fee } = await trader.preview(ticket);
    const order = await trader.place({ ...ticket, previewId });
    for (const each of [...quotes, [terms.side === 'buy' ? '20' : '40']]) await quote(each);

    const fills = await trader.list('fills', { orderId: order.id });
    const traded = sum(fills.map(({ amount }) => amount)).times(terms.side === 'buy' ? -1 : 1);
    assert.equal(sum(fills.map((fill) => fill.fee)).toFixed(2), fee);
    const available = traded.minus(fee).plus('69995').toFixed(2);
    assert.deepEqual(await trader.cash(), { available, held: '0.00' });
  });
  await fc.assert(property, { seed: 11, numRuns: 25 });
});
