import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALL, PUT, callAt, chainFor, holdingsOf, refusalOf, setCash } from './support.js';

const selling = (symbol, qty, more) => ({ side: 'sell', symbol, qty, ...more });

test('a call is covered by 100 whole free shares, and a refusal says how many are missing', async (t) => {
  const { trader, list } = await chainFor(t);
  await trader.buy(await list(callAt('190')), '1');
  await trader.buy('AAPL', '99.5');
  assert.match(await refusalOf(trader, selling(CALL, '1')), /^422.*100 AAPL.*0\.5 too few/);

  await trader.buy('AAPL', '0.5');
  const sale = await trader.sell('AAPL', '1', { limitPrice: '300' });
  assert.match(await refusalOf(trader, selling(CALL, '1')), /99 free/);
  await trader.delete(`/orders/${sale.id}`);
  assert.equal((await trader.sell(CALL, '1')).status, 'filled');
  assert.match(await refusalOf(trader, selling(await list(callAt('210')), '1')), /0 free/);
});

test('shares are reserved from order entry until the call is bought back', async (t) => {
  const { harness, trader } = await chainFor(t);
  const sellingAll = () => refusalOf(trader, selling('AAPL', '350'));
  await trader.buy('AAPL', '350');
  const order = await trader.sell(CALL, '2', { limitPrice: '6' });
  assert.match(await sellingAll(), /150 shares free/);
  assert.match(
    await refusalOf(trader, selling('AAPL', undefined, { notionalUsd: '30001' })),
    /^422/,
  );

  assert.equal((await trader.request('PATCH', `/orders/${order.id}`, { qty: '4' })).status, 422);
  await trader.patch(`/orders/${order.id}`, { qty: '3' });
  await harness.quote(CALL, { bid: '6', ask: '6.1', bidSize: '1' });
  assert.match(await sellingAll(), / 50 shares free/);
  await trader.delete(`/orders/${order.id}`);
  assert.match(await sellingAll(), /250 shares free/);

  await trader.buy(CALL, '1', { limitPrice: '4' });
  assert.match(await sellingAll(), /250 shares free/);
  await harness.quote(CALL, { bid: '3.9', ask: '4' });
  await trader.sell('AAPL', '350');
  assert.deepEqual(await holdingsOf(trader), {});
});

test('orders sent at once cannot share one cover', async (t) => {
  const { trader } = await chainFor(t);
  await trader.buy('AAPL', '100');
  const race = async (tickets) =>
    (await Promise.all(tickets.map((fields) => trader.tryPlacing(fields)))).filter(
      ({ error }) => !error,
    ).length;
  assert.equal(await race(Array(8).fill(selling(PUT, '1'))), 4);
  assert.equal(await race([selling(CALL, '1'), selling('AAPL', '1'), selling(CALL, '1')]), 1);
});

test('a put holds its strike from order entry, without counting on its premium', async (t) => {
  const { harness, trader } = await chainFor(t);
  await setCash(harness, trader, '37999.99');
  assert.match(
    await refusalOf(trader, selling(PUT, '2')),
    /^422.*38,000\.00.*USD 0\.01 is missing/,
  );

  await setCash(harness, trader, '38000');
  const order = await trader.sell(PUT, '2', { limitPrice: '2.5' });
  assert.deepEqual(await trader.cash(), { available: '0.00', held: '38000.00' });
  await harness.quote(PUT, { bid: '2.5', ask: '2.55', bidSize: '1' });
  assert.deepEqual(await trader.cash(), { available: '248.93', held: '38000.00' });
  await trader.delete(`/orders/${order.id}`);
  assert.deepEqual(await trader.cash(), { available: '19248.93', held: '19000.00' });
});

test("a put's collateral pays to buy it back, also at a price that has risen", async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.sell(PUT, '2');
  await setCash(harness, trader, '0');
  assert.equal((await trader.preview({ symbol: PUT, qty: '1' })).buyingPowerAfter, '18793.95');
  await trader.buy(PUT, '1');
  assert.deepEqual(await trader.cash(), { available: '18793.95', held: '19000.00' });

  await setCash(harness, trader, '0');
  await trader.buy(PUT, '1', { stopPrice: '3' });
  await harness.quote(PUT, { bid: '30', ask: '30.5' });
  assert.deepEqual(await trader.cash(), { available: '15948.95', held: '0.00' });
});

test('one order never both closes and opens', async (t) => {
  const { trader } = await chainFor(t);
  await trader.buy('AAPL', '300');
  await trader.buy(CALL, '1');
  await trader.sell(PUT, '1');
  assert.match(await refusalOf(trader, selling(CALL, '2')), /^422.*both close and open/);
  assert.match(await refusalOf(trader, { symbol: PUT, qty: '2' }), /^422.*both close and open/);

  const closing = await trader.sell(CALL, '1', { limitPrice: '9' });
  assert.match(await refusalOf(trader, selling(CALL, '1')), /0 contracts free/);
  assert.equal((await trader.request('PATCH', `/orders/${closing.id}`, { qty: '2' })).status, 422);
});

test('a written position averages its premium, and a demo reset frees its cover', async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.sell(PUT, '1');
  await harness.quote(PUT, { bid: '2.6', ask: '2.7' });
  await trader.sell(PUT, '2');
  await trader.buy(PUT, '1');
  const { qty, avgCost } = await trader.position(PUT);
  assert.deepEqual([qty, avgCost], ['-2', '2.4']);
  assert.equal((await trader.list('fills'))[0].realised, '-30.00');

  await trader.post(`/accounts/${trader.accountId}/reset`);
  assert.deepEqual(await trader.cash(), { available: '100000.00', held: '0.00' });
});
