import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Ticket } from '../../trading/shapes.js';
import { APPLE } from '../support/listings.js';
import { NEEDS_DISK, assertHas, fillsOf, inNewYork, newYork, statusOf } from './scenes.js';

const row = (harness, price, more) => ({
  symbol: 'AAPL',
  last: price,
  volume: 0,
  asOf: harness.now,
  ...more,
});

test('buys take the ask and sells the bid, and the last price only without both', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.quote('AAPL', { last: '200', bid: '199', ask: '201' });
  assertHas(await trader.buy('AAPL', '2', { limitPrice: '205' }), { avgPrice: '201' });
  assertHas(await trader.sell('AAPL', '1'), { avgPrice: '199' });

  await harness.quote('AAPL', { last: '200', bid: '199', ask: '0' });
  const order = await trader.buy('AAPL', '1');
  assertHas(order, { status: 'open', waitingReason: 'Nobody is offering to sell right now.' });
  await harness.quote('AAPL', { last: '202', bid: '0', ask: '0' });
  assertHas(await trader.order(order), { avgPrice: '202' });
});

test('a quote fills for 15 seconds, and not when it is crossed', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.skip(15);
  assertHas(await trader.buy('AAPL', '1'), { status: 'filled' });
  await harness.skip(0.001);
  const order = await trader.buy('AAPL', '1');
  const stop = await trader.buy('AAPL', '1', { stopPrice: '201' });
  assert.match(order.waitingReason, /delayed/);

  await harness.quote('AAPL', { last: '202', bid: '202', ask: '201' });
  assert.match((await trader.order(order)).waitingReason, /bid is above the ask/);
  assertHas(await trader.order(stop), { status: 'open', triggeredAt: null });
});

test('a quote from before the open fills no regular order', async (t) => {
  const { harness, trader } = await inNewYork(t, { at: newYork('07 09:29:55') });
  const order = await trader.buy('AAPL', '1');
  await harness.skip(6);
  assert.equal(await statusOf(trader, order), 'open');
  await harness.quote('AAPL', '203');
  assertHas(await trader.order(order), { avgPrice: '203' });
});

test('a halted instrument takes orders, which fill when the halt lifts', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await harness.list({ ...APPLE, halted: true });
  const order = await trader.buy('AAPL', '1');
  await harness.quote('AAPL', '190');
  assertHas(await trader.order(order), { waitingReason: 'Trading in AAPL is halted.' });
  await harness.list(APPLE);
  await harness.settle();
  assertHas(await trader.order(order), { avgPrice: '190' });
});

test('quotes that are older, too far ahead or from a closed day are dropped', async (t) => {
  const { harness } = await inNewYork(t);
  const kept = async (time) =>
    (await harness.feed('quotes', [row(harness, '1', { asOf: newYork(time) })])).accepted;
  assert.equal(await kept('07 10:59:59'), 0);
  assert.equal(await kept('07 11:00:00'), 1);
  assert.equal(await kept('07 11:00:06'), 0);
  assert.equal(await kept('07 11:00:05'), 1);
  await harness.travelTo(newYork('10 20:00'));
  assert.equal(await kept('10 19:59:59'), 0);
  assert.equal(await kept('10 20:00:00'), 1);
});

test('an account takes each size once, oldest order first, whatever others take', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const other = await harness.trader();
  const older = await trader.buy('AAPL', '70', { limitPrice: '190' });
  const newer = await trader.buy('AAPL', '70', { limitPrice: '195' });
  const thin = { ask: '190', askSize: '100' };
  await harness.quote('AAPL', thin);
  const latest = await trader.buy('AAPL', '70');
  assertHas(latest, { filledQty: '0' });
  assertHas(await other.buy('AAPL', '100'), { status: 'filled' });

  await harness.quote('AAPL', thin);
  assert.deepEqual(await fillsOf(trader, older, 'qty'), ['70']);
  assert.deepEqual(await fillsOf(trader, newer, 'qty'), ['30', '40']);
  assert.deepEqual(await fillsOf(trader, latest, 'qty'), ['60']);
});

test('an order that arrives along with a quote does not jump the queue', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const older = await trader.buy('AAPL', '10', { limitPrice: '190' });
  const { trading, market } = harness.context;
  const ticket = Ticket.parse(trader.ticket({ symbol: 'AAPL', qty: '10', limitPrice: '190' }));
  const placing = trading.orders.place(trader.user, ticket);
  market.quotes.ingest([row(harness, '190', { ask: '190', askSize: '12' })]);
  const newer = await placing;
  await harness.settle();
  assert.deepEqual(await fillsOf(trader, older, 'qty'), ['10']);
  assert.deepEqual(await fillsOf(trader, newer, 'qty'), ['2']);
});

test('an order walks the depth that its limit allows', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const asks = [
    ['200', '1'],
    ['200.01', '2'],
    ['200.5', '50'],
  ];
  await harness.quote('AAPL', { last: '200', asks });
  const order = await trader.buy('AAPL', '10', { limitPrice: '200.4' });
  assertHas(order, { status: 'partially_filled', avgPrice: '200.006667' });
  assert.deepEqual(await fillsOf(trader, order), ['1@200', '2@200.01']);
  assert.deepEqual(await fillsOf(trader, await trader.buy('AAPL', '5')), ['5@200.5']);
});

test('every quote of a long batch is matched, in order', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const order = await trader.buy('AAPL', '400', { limitPrice: '190' });
  const thin = row(harness, '190', { ask: '190', askSize: '1' });
  await harness.feed('quotes', [...Array(300).fill(thin), row(harness, '200')]);
  await harness.settle();
  assertHas(await trader.order(order), { filledQty: '300' });
});

test('a stop ignores a print far outside the bid and ask', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  const stop = await trader.sell('AAPL', '1', { stopPrice: '190' });
  await harness.quote('AAPL', { last: '189.99', bid: '200', ask: '201' });
  await harness.quote('AAPL', { last: '190.01', bid: '185', ask: '191' });
  assert.equal(await statusOf(trader, stop), 'open');
  await harness.quote('AAPL', { last: '190', bid: '200', ask: '201' });
  assertHas(await trader.order(stop), { status: 'filled', avgPrice: '200' });
});

test('triggers, slices and sizes taken are remembered over a restart', NEEDS_DISK, async (t) => {
  const { harness, trader } = await inNewYork(t);
  const stop = await trader.buy('AAPL', '1', { stopPrice: '205', limitPrice: '204' });
  await harness.quote('AAPL', { ask: '206', askSize: '5' });
  const iceberg = { orderType: 'iceberg', limitPrice: '206', displayQty: '3' };
  const { id } = await trader.buy('AAPL', '9', iceberg);

  await harness.restart();
  assertHas(await trader.patch(`/orders/${id}`, { qty: '8' }), { filledQty: '3' });
  assertHas(await trader.buy('AAPL', '9'), { filledQty: '2' });
  await harness.quote('AAPL', '203');
  assertHas(await trader.order(stop), { status: 'filled', avgPrice: '203' });
  assert.deepEqual(await fillsOf(trader, { id }, 'isIcebergSlice'), [true, true]);
});
