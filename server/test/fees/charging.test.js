import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOBILE, assertHas, assertRefused, fillsOf, inAsia, inNewYork } from '../trading/scenes.js';

test('each type of order fixes its fee at its own expected price', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '2');
  await harness.quote('AAPL', { last: '30', bid: '29', ask: '31' });
  // Two shares are worth under USD 100, so the fee is 1% of them.
  const fees = [
    ['0.62', {}],
    ['0.58', { side: 'sell' }],
    ['0.50', { limitPrice: '25' }],
    ['0.62', { limitPrice: '40' }],
    ['0.58', { side: 'sell', limitPrice: '20' }],
    ['0.62', { orderType: 'iceberg', limitPrice: '40', displayQty: '1' }],
    ['0.70', { stopPrice: '35' }],
    ['0.70', { stopPrice: '35', limitPrice: '36' }],
    ['0.68', { stopPrice: '35', limitPrice: '34' }],
    ['0.50', { side: 'sell', stopPrice: '25', limitPrice: '24' }],
  ];
  for (const [fee, more] of fees) {
    assertHas(await trader.preview({ symbol: 'AAPL', qty: '2', ...more }), { fee });
  }
});

test('a preview holds for 60 seconds, and only for its own order', async (t) => {
  const { harness, trader } = await inAsia(t);
  const ticket = { symbol: MOBILE, qty: '500' };
  const { previewId, fee } = await trader.preview(ticket);
  const forged = previewId.replace('_80_', '_1_');
  for (const other of [{ previewId, qty: '1000' }, { previewId: forged }, { previewId: 'x' }]) {
    assertRefused(await trader.tryPlacing({ ...ticket, ...other }), /differs from its preview/);
  }
  await harness.skip(60);
  await harness.quote(MOBILE, '95');
  assertHas(await trader.place({ ...ticket, previewId }), { avgPrice: '95', feePaid: fee });
  await harness.skip(0.001);
  assertRefused(await trader.tryPlacing({ ...ticket, previewId }), /over a minute old/);
});

test("a small first fill pays by the whole order's rows", async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '400');
  await harness.quote('AAPL', { bid: '50', bidSize: '1' });
  const order = await trader.sell('AAPL', '400');
  await harness.quote('AAPL', '70');
  assert.equal(order.fee, '2.49');
  assert.deepEqual(await fillsOf(trader, order, 'fee'), ['0.52', '1.97']);
});

test("a sale's fees stop at its proceeds", async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  const stop = await trader.sell('AAPL', '1', { stopPrice: '150' });
  await harness.quote('AAPL', '0.4');
  assertHas(await trader.order(stop), { fee: '1.02', feePaid: '0.40' });
  assertHas(await trader.cash(), { available: '99799.00' });
});
