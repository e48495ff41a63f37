import assert from 'node:assert/strict';
import { test } from 'node:test';
import { usStock } from '../support/listings.js';
import { assertHas, assertRefused, fillsOf, inNewYork } from './scenes.js';

const amount = (notionalUsd, more) => ({ symbol: 'AAPL', notionalUsd, ...more });
const sale = (notionalUsd, more) => amount(notionalUsd, { side: 'sell', ...more });

test('figures are decimal strings with at most six decimals', async (t) => {
  const { trader } = await inNewYork(t);
  for (const qty of [1, '1e2', '-1', '1,5', '', 'NaN']) {
    assertRefused(await trader.tryPlacing({ symbol: 'AAPL', qty }), /qty must be a decimal/, 400);
  }
  assertRefused(await trader.tryPlacing({ symbol: 'AAPL', qty: '0' }), /above zero/);
  assertRefused(await trader.tryPlacing({ symbol: 'AAPL', qty: '1.0000001' }), /six decimals/);
  assertRefused(await trader.tryPlacing(amount('1.005')), /whole cents/);
  assertRefused(await trader.tryPlacing(amount('5', { qty: '1' })), /not both/);
  assert.deepEqual(await trader.list('orders'), []);
});

test('an amount buys a quantity rounded down, and pays only for that', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.quote('AAPL', '700000');
  assertHas(await trader.place(amount('2')), { status: 'filled', filledQty: '0.000002' });
  assert.deepEqual(await trader.cash(), { available: '99998.58', held: '0.00' });

  await harness.quote('AAPL', '1000001');
  assertRefused(await trader.tryPlacing(amount('1')), /would trade nothing/);
});

test('an amount is spent across price levels, and never overspent', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.quote('AAPL', {
    last: '200',
    asks: [
      ['200', '2'],
      ['300', '9'],
    ],
  });
  const order = await trader.place(amount('500'));
  assert.deepEqual(await fillsOf(trader, order), ['2@200', '0.333333@300']);
  assert.deepEqual(await trader.cash(), { available: '99499.00', held: '0.00' });
});

test('a sale by amount sells at the fill price, and no more than is free', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '3');
  const first = await trader.place(sale('250', { limitPrice: '250' }));
  assertRefused(await trader.tryPlacing(sale('401')), /2 shares free/);
  await harness.quote('AAPL', '500');
  assertHas(await trader.order(first), { status: 'filled', filledQty: '0.5' });

  await trader.sell('AAPL', '1', { limitPrice: '900' });
  await harness.skip(16);
  const second = await trader.place(sale('500'));
  await harness.quote('AAPL', '100');
  assertHas(await trader.order(second), { status: 'filled', filledQty: '1.5' });
});

test('a sale by amount that meets thin, lower bids goes on until it has raised it', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '10');
  await harness.skip(16);
  const order = await trader.place(sale('400'));
  await harness.quote('AAPL', { bid: '100', bidSize: '3' });
  assertHas(await trader.order(order), { status: 'partially_filled', qty: '4' });
  await harness.quote('AAPL', { bid: '100', bidSize: '3' });
  assert.deepEqual(await fillsOf(trader, order), ['3@100', '1@100']);
});

test('cash is rounded on the running total, so partial fills gather no error', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const thin = { ask: '0.335', askSize: '1' };
  await harness.list(usStock('PNNY', 'Penny Corp'), thin);
  const order = await trader.buy('PNNY', '3');
  await harness.quote('PNNY', thin);
  await harness.quote('PNNY', thin);
  assert.deepEqual(await fillsOf(trader, order, 'amount'), ['0.34', '0.33', '0.34']);
});

test('average cost moves with buys, stays on a sale and is forgotten on closing', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  await harness.quote('AAPL', '210');
  await trader.buy('AAPL', '2');
  await trader.sell('AAPL', '1');
  assertHas(await trader.position('AAPL'), { qty: '2', avgCost: '206.666667' });
  await trader.sell('AAPL', '2');
  assert.deepEqual(await trader.list('positions'), []);
  await trader.buy('AAPL', '1');
  assertHas(await trader.position('AAPL'), { avgCost: '210' });
});

test('a fraction is worth USD 1 or more, unless it is the whole position', async (t) => {
  const { harness, trader } = await inNewYork(t);
  for (const size of [{ qty: '0.004' }, { notionalUsd: '0.99' }]) {
    assertRefused(await trader.tryPlacing({ symbol: 'AAPL', ...size }), /^Minimum USD 1$/);
  }
  const sizes = [
    [{ qty: '0.004' }, { qty: '0.005' }],
    [{ notionalUsd: '0.4' }, { notionalUsd: '0.5' }],
  ];
  for (const [part, whole] of sizes) {
    await harness.quote('AAPL', { bid: '100', ask: '200' });
    await trader.place(amount('1'));
    const selling = { symbol: 'AAPL', side: 'sell' };
    assertRefused(await trader.tryPlacing({ ...selling, ...part }), /^Minimum USD 1$/);
    assertHas(await trader.place({ ...selling, ...whole }), { filledQty: '0.005' });
  }
});

test('conversion rounds down, and refuses a rate that has worsened', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.feed('fx', [{ currency: 'HKD', perUsd: '7.8199' }]);
  const body = { accountId: trader.accountId, kind: 'fx', currency: 'USD', toCurrency: 'HKD' };
  const convertAt = (rate) => trader.request('POST', '/transfers', { ...body, amount: '10', rate });
  assertRefused(await convertAt('7.82'), /rate has moved/);
  assert.equal((await convertAt('7.81')).status, 201);
  assertHas(await trader.cash('HKD'), { available: '78.19' });
  assertHas(await trader.cash(), { available: '99990.00' });
});
