import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onOutsideVenue } from '../trading/outside-venue.js';
import {
  NEEDS_DISK,
  assertHas,
  assertRefused,
  inNewYork,
  inboxOf,
  newYork,
} from '../trading/scenes.js';

const DIVIDEND = {
  symbol: 'AAPL',
  kind: 'dividend',
  exDate: '2027-01-12',
  payDate: '2027-01-14',
  amount: '0.25',
};

async function paidTo(trader) {
  return (await inboxOf(trader, 'dividend')).map(({ body }) => body.split(' was ')[0]).sort();
}

test('a dividend is paid on its pay date, on the shares held going into the ex-date', async (t) => {
  const { harness, trader: seller } = await inNewYork(t);
  const buyer = await harness.trader();
  const overnight = { limitPrice: '200', session: 'overnight' };
  await harness.feed('corporate-actions', [DIVIDEND]);
  await seller.buy('AAPL', '2.5');
  await harness.travelTo(newYork('11 19:59:59'));
  await harness.quote('AAPL', '200');
  await seller.buy('AAPL', '8', overnight);
  await harness.skip(1);
  await seller.sell('AAPL', '10', overnight);
  await buyer.buy('AAPL', '10', overnight);

  await harness.travelTo(newYork('13 23:59'));
  assertHas(await seller.cash(), { available: '99896.95' });
  await harness.skip(60);
  assertHas(await seller.cash(), { available: '99899.58' });
  assert.deepEqual([await paidTo(seller), await paidTo(buyer)], [['USD 2.63'], []]);
});

test('an amount can be corrected until it is paid, and an id adds a second one', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '10');
  await harness.feed('corporate-actions', [
    DIVIDEND,
    { ...DIVIDEND, id: 'special', amount: '0.9' },
  ]);
  await harness.travelTo(newYork('13 10:00'));
  await harness.feed('corporate-actions', [{ ...DIVIDEND, amount: '0.3' }]);
  await harness.travelTo(newYork('14 10:00'));
  await harness.feed('corporate-actions', [DIVIDEND]);
  await harness.settle();
  assert.deepEqual(await paidTo(trader), ['USD 3.00', 'USD 9.00']);
});

test('a dividend announced late pays those who held then, unless they have reset', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const restarter = await harness.trader();
  for (const holder of [trader, restarter]) await holder.buy('AAPL', '10');
  await harness.travelTo(newYork('20 10:00'));
  await harness.quote('AAPL', '200');
  await trader.sell('AAPL', '10');
  await restarter.post(`/accounts/${restarter.accountId}/reset`);
  await restarter.buy('AAPL', '10');

  await harness.feed('corporate-actions', [DIVIDEND]);
  await harness.settle();
  assert.deepEqual([await paidTo(trader), await paidTo(restarter)], [['USD 2.50'], []]);
});

test('actions missed in an outage take effect in their order', NEEDS_DISK, async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '10');
  const split = (exDate) => ({ symbol: 'AAPL', kind: 'split', exDate, from: 1, to: 2 });
  await harness.feed('corporate-actions', [split('2027-01-13'), DIVIDEND, split('2027-01-08')]);
  await harness.restart(newYork('20 10:00'));
  assertHas(await trader.position('AAPL'), { qty: '40', avgCost: '50' });
  assert.deepEqual(await paidTo(trader), ['USD 5.00']);

  const listed = await trader.get('/instruments/AAPL/corporate-actions');
  assert.deepEqual(
    listed.map(({ exDate }) => exDate),
    ['2027-01-13', '2027-01-12', '2027-01-08'],
  );
  assertHas(listed[1], { ...DIVIDEND, currency: 'USD' });
});

test('on an outside venue, the cash waits for the operator and is booked once', async (t) => {
  const { harness, trader, report } = await onOutsideVenue(t);
  const practiser = await harness.trader();
  await practiser.buy('AAPL', '4');
  const order = await trader.buy('AAPL', '10');
  await report('accepted', order);
  await report('executed', order, { qty: '10', price: '200' });
  await harness.feed('corporate-actions', [DIVIDEND]);
  await harness.travelTo(newYork('15 10:00'));
  assert.deepEqual([await paidTo(trader), await paidTo(practiser)], [[], ['USD 1.00']]);

  const { confirmations } = harness.context.corporate;
  const pending = async () => (await confirmations.pending({ limit: 10 })).rows;
  const [row] = await pending();
  assertHas(row, { accountId: trader.accountId, amount: '2.50', currency: 'USD' });
  await confirmations.confirm(row.id);
  await assert.rejects(confirmations.confirm(row.id), { status: 409 });
  assertHas(await trader.cash(), { available: '8001.50' });
  assert.deepEqual([await paidTo(trader), await pending()], [['USD 2.50'], []]);
});

test('a malformed row refuses its batch, and an unknown symbol is skipped', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const send = (row) => harness.feeder.request('POST', '/feed/corporate-actions', [DIVIDEND, row]);
  const faults = [
    [{ payDate: undefined }, /^Row 2: payDate/],
    [{ payDate: '2027-01-11' }, /^Row 2: payDate must not be before exDate/],
    [{ amount: 0.25 }, /^Row 2: amount must be a decimal/],
    [{ kind: 'merger' }, /^Row 2: kind must be one of/],
    [{ kind: 'split', from: 0, to: 2 }, /^Row 2: from must be at least 1/],
  ];
  for (const [fault, message] of faults) {
    assertRefused(await send({ ...DIVIDEND, ...fault }), message, 400);
  }
  assert.deepEqual(await trader.get('/instruments/AAPL/corporate-actions'), []);
  assert.deepEqual((await send({ ...DIVIDEND, symbol: 'NONE' })).body, { accepted: 1, skipped: 1 });
});
