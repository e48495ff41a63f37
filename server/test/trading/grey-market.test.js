import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEWCOMER, asia, assertHas, assertRefused, fillsOf, inAsia } from './scenes.js';

const { symbol } = NEWCOMER;
const LOT = { symbol, qty: '200', limitPrice: '25' };

test('orders are taken on the grey-market day until its close, and holders list', async (t) => {
  const { harness, trader } = await inAsia(t, { at: asia('06 23:59') });
  await harness.list(NEWCOMER);
  assertRefused(await trader.tryPlacing(LOT), /only on 7 Jan 2027/);
  await harness.skip(60);
  const order = await trader.place(LOT);
  assertHas(order, { status: 'pending', opensAt: asia('07 16:15'), expiresAt: asia('07 18:30') });

  await harness.travelTo(asia('07 16:15'));
  await harness.quote(symbol, '24');
  await harness.travelTo(asia('07 18:30'));
  assertRefused(await trader.tryPlacing(LOT), /closed on 7 Jan 2027/);
  await harness.travelTo(asia('08 00:00'));
  assertHas(await trader.get(`/instruments/${symbol}`), { market: 'HK' });
  assertHas(await trader.position(symbol), { qty: '200', avgCost: '24' });
});

test('a limit stops at the best price, and an enhanced limit nine ticks beyond', async (t) => {
  const { harness, trader } = await inAsia(t, { at: asia('07 17:00') });
  // The tick doubles at 20.
  const asks = [
    ['19.95', '200'],
    ['20.08', '200'],
    ['20.1', '200'],
  ];
  await harness.list(NEWCOMER, { last: '19.9', bid: '19.9', asks });
  const enhanced = { symbol, qty: '600', orderType: 'enhanced_limit' };
  assertRefused(await trader.tryPlacing({ ...LOT, limitPrice: '19.96' }), /Try 19.95/);
  assertRefused(await trader.tryPlacing({ ...enhanced, limitPrice: '20.1' }), /Try 20.08/);

  const order = await trader.place({ ...enhanced, limitPrice: '20.08' });
  assert.equal(order.status, 'partially_filled');
  assert.deepEqual(await fillsOf(trader, order), ['200@19.95', '200@20.08']);
  const sale = { ...LOT, side: 'sell', limitPrice: '19.89' };
  assertRefused(await trader.tryPlacing(sale), /below the best bid/);
});

test('moving the grey market to another day cancels its orders', async (t) => {
  const { harness, trader } = await inAsia(t);
  await harness.list(NEWCOMER);
  const order = await trader.place(LOT);
  await harness.list({ ...NEWCOMER, greyMarketDate: '2027-01-12', listingDate: '2027-01-13' });
  await harness.settle();
  assertHas(await trader.order(order), { status: 'cancelled', heldCash: '0.00' });
});
