import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLE } from '../support/listings.js';
import { assertHas, enableOptions, fillsOf, inboxOf, newYork } from '../trading/scenes.js';
import { overFix } from './support.js';

const UNTOUCHED = { available: '10000.00', held: '0.00' };

test('a market buy goes with a limit 5% up, and partial fills are booked exactly', async (t) => {
  const { trader, venue, becomes } = await overFix(t);
  const order = await trader.buy('AAPL', '10');
  const request = await venue.request(0);
  assertHas(venue.logons[0], { username: 'desk', password: 'p@ss' });
  assertHas(request, {
    type: 'D',
    account: 'OMNI1',
    symbol: 'AAPL',
    side: '1',
    orderQty: '10',
    ordType: '2',
    price: '210',
    timeInForce: '0',
  });
  assertHas(order, { status: 'pending', heldCash: '2101.00' });

  venue.fill(request, '0.3', '200.1', { ordStatus: '1', ownField: 'R' });
  await becomes(order, { status: 'partially_filled' });
  venue.fill(request, '9.7', '200.2', { cumQty: '10', avgPx: '200.2' });
  await becomes(order, { status: 'filled', feePaid: order.fee });
  assert.deepEqual(await fillsOf(trader, order), ['0.3@200.1', '9.7@200.2']);
  assert.deepEqual(await trader.cash(), { available: '7997.03', held: '0.00' });
});

test('a buy by amount ends where the venue ends it, and a sale by amount goes as shares', async (t) => {
  const { trader, venue, becomes } = await overFix(t);
  const order = await trader.place({ symbol: 'AAPL', notionalUsd: '50' });
  const request = await venue.request(0);
  assertHas(request, { cashOrderQty: '50', orderQty: undefined });
  venue.fill(request, '0.249', '200.5');
  await becomes(order, { status: 'filled', filledQty: '0.249', feePaid: '0.50' });
  assert.deepEqual(await trader.cash(), { available: '9949.58', held: '0.00' });

  await trader.place({ symbol: 'AAPL', side: 'sell', notionalUsd: '20' });
  assertHas(await venue.request(1), {
    side: '2',
    ordType: '1',
    orderQty: '0.1',
    cashOrderQty: undefined,
  });
});

test('stops, icebergs, hours and options are spelt out to the venue', async (t) => {
  const { harness, trader, venue } = await overFix(t);
  await trader.buy('AAPL', '1', { stopPrice: '220', tif: 'gtc' });
  assertHas(await venue.request(0), {
    ordType: '4',
    stopPx: '220',
    price: '231',
    timeInForce: '6',
    expireTime: '20270407-20:00:00.000',
  });

  await trader.buy('AAPL', '9', {
    orderType: 'iceberg',
    limitPrice: '150',
    displayQty: '2',
    session: 'overnight',
  });
  assertHas(await venue.request(1), {
    ordType: '2',
    maxFloor: '2',
    tradingSession: 'OVERNIGHT',
    expireTime: '20270108-01:00:00.000',
  });

  const symbol = 'AAPL270115P00050000';
  const contract = {
    symbol,
    type: 'option',
    underlying: 'AAPL',
    right: 'put',
    strike: '50',
    expiry: '2027-01-15',
  };
  await harness.list(
    { ...APPLE, fractionable: false, autoInvestEligible: false, ...contract },
    '1',
  );
  await enableOptions(harness, trader);
  await trader.sell(symbol, '1');
  assertHas(await venue.request(2), {
    symbol: 'AAPL',
    cfiCode: 'OPXXXX',
    maturityDate: '20270115',
    strikePrice: '50',
    positionEffect: 'O',
    covered: '0',
  });
});

test('each kind of rejection releases the cash and gives the reason', async (t) => {
  const { trader, venue, becomes } = await overFix(t);
  const rejections = [
    (request) => venue.report(request, { execType: '8', ordStatus: '8', text: 'No' }),
    ({ seqNum }) => venue.send({ type: '3', refSeqNum: seqNum, text: 'No' }),
    ({ seqNum }) => venue.send({ type: 'j', refSeqNum: seqNum, text: 'No' }),
  ];
  for (const [index, reject] of rejections.entries()) {
    const order = await trader.buy('AAPL', '10');
    reject(await venue.request(index));
    await becomes(order, { status: 'rejected', rejectReason: 'The market refused it: No' });
  }
  assert.deepEqual(await trader.cash(), UNTOUCHED);
});

test('cash stays held until a cancel is confirmed, and a fill that crosses it is kept', async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  assertHas(await trader.delete(`/orders/${order.id}`), {
    status: 'open',
    awaiting: 'cancel',
    heldCash: '1901.00',
  });
  const cancel = await venue.request(1);
  assertHas(cancel, { type: 'F', origClOrdId: request.clOrdId });

  venue.fill(request, '4', '190', { ordStatus: '6' });
  venue.report(cancel, { execType: '4', ordStatus: '4', cumQty: '4', avgPx: '190' });
  await becomes(order, { status: 'cancelled', filledQty: '4' });
  assert.deepEqual(await trader.cash(), { available: '9239.00', held: '0.00' });

  venue.fill(request, '1', '190', { ordStatus: '4', cumQty: '5' });
  await becomes(order, { status: 'cancelled', filledQty: '5' });
});

test('a refused cancel leaves the order working, tells the customer and asks how it stands', async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  await trader.delete(`/orders/${order.id}`);
  const { clOrdId, origClOrdId } = await venue.request(1);
  venue.send({ type: '9', clOrdId, origClOrdId, ordStatus: '8', text: 'Auction in progress' });

  await becomes(order, { status: 'open', awaiting: null, heldCash: '1901.00' });
  assert.match((await inboxOf(trader, 'order_change_refused'))[0].body, /Auction in progress/);
  assertHas(await venue.request(2), { type: 'H', clOrdId: request.clOrdId });
});

test('an amendment holds for either answer, and later requests name the accepted one', async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  const amend = (changes) => trader.patch(`/orders/${order.id}`, changes);

  assertHas(await amend({ qty: '20' }), { qty: '10', heldCash: '3801.00' });
  const refused = await venue.request(1);
  assertHas(refused, { type: 'G', origClOrdId: request.clOrdId, orderQty: '20', price: '190' });
  venue.send({ type: '9', clOrdId: refused.clOrdId, origClOrdId: request.clOrdId, ordStatus: '0' });
  await becomes(order, { qty: '10', awaiting: null, heldCash: '1901.00' });

  assertHas(await amend({ limitPrice: '180' }), { limitPrice: '190', heldCash: '1901.00' });
  const accepted = await venue.request(3);
  assert.equal(accepted.origClOrdId, request.clOrdId);
  await trader.delete(`/orders/${order.id}`);
  assert.equal((await venue.request(4)).origClOrdId, accepted.clOrdId);
  venue.report(accepted, { execType: '5', ordStatus: '0' });
  await becomes(order, { limitPrice: '180', awaiting: 'cancel', heldCash: '1801.00' });
});

test('a fill that crosses a larger amendment is booked beyond the first quantity', async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  await trader.patch(`/orders/${order.id}`, { qty: '15' });
  const amendment = await venue.request(1);
  venue.fill(request, '10', '190');
  venue.report(amendment, { execType: '5', ordStatus: '1', cumQty: '10', avgPx: '190' });
  venue.fill(amendment, '5', '190', { cumQty: '15' });
  await becomes(order, { status: 'filled', filledQty: '15' });
  assert.equal((await trader.position('AAPL')).qty, '15');
});

test('an order expires only once the venue has let go of it', async (t) => {
  const { harness, trader, venue, becomes, rest } = await overFix(t);
  const [order] = await rest();
  await harness.travelTo(newYork('07 16:00'));
  assertHas(await trader.order(order), { status: 'open', heldCash: '1901.00' });

  const { clOrdId } = await venue.request(1);
  venue.send({ type: '9', clOrdId, ordStatus: '0' });
  await becomes(order, { awaiting: null });
  await harness.travelTo(newYork('07 16:05'));
  venue.report(await venue.request(3), { execType: '4', ordStatus: '4' });
  await becomes(order, { status: 'expired' });
  assert.deepEqual(await trader.cash(), UNTOUCHED);
});

test("the venue's own cancellation is explained", async (t) => {
  const { trader, venue, becomes, rest } = await overFix(t);
  const [order, request] = await rest();
  venue.report(request, { execType: '4', ordStatus: '4', text: 'Trading halt' });
  await becomes(order, { status: 'cancelled' });
  assert.match(
    (await inboxOf(trader, 'order_cancelled'))[0].body,
    /The market cancelled it: Trading halt/,
  );
});

test('repeated, unreadable and unknown reports book nothing, and are all kept', async (t) => {
  const { harness, trader, venue, rest, caughtUp } = await overFix(t);
  const [order, request] = await rest();
  venue.fill(request, '4', '190', { ordStatus: '1' });
  venue.write({ ...venue.sent.at(-1), possDup: 'Y' });
  venue.send(venue.sent.at(-1));
  venue.accept(request);
  venue.report(request, { execType: '8', ordStatus: '8', ordRejReason: '6' });
  venue.fill(request, '1e3', '190');
  venue.fill(request, '1', '0', { cumQty: '5' });
  venue.fill({ ...request, clOrdId: 'not-ours' }, '10', '190');
  await caughtUp();

  assertHas(await trader.order(order), { status: 'partially_filled', filledQty: '4' });
  assert.equal(await harness.context.db.models.FixReport.count(), 8);
});
