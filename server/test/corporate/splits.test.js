import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/caller.js';
import {
  MOBILE,
  NEEDS_DISK,
  asia,
  assertHas,
  assertRefused,
  inAsia,
  inNewYork,
  inboxOf,
  newYork,
  statusOf,
} from '../trading/scenes.js';

const SPLIT = { symbol: 'AAPL', kind: 'split', exDate: '2027-01-08', from: 1, to: 4 };

const announce = (harness, ...rows) => harness.feed('corporate-actions', rows).then(harness.settle);

function feedCloses(harness, closes) {
  const flat = ([date, close]) => ({
    date,
    open: close,
    high: close,
    low: close,
    close,
    volume: 9,
  });
  return harness.feed('candles?symbol=AAPL', Object.entries(closes).map(flat));
}

async function closeOn(trader, date) {
  const [{ close }] = await trader.get(`/instruments/AAPL/candles?from=${date}&to=${date}`);
  return Number(close);
}

test('a US split rescales shares, cost, quote and candles at 20:00 on the eve', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const bidder = await harness.trader();
  await feedCloses(harness, { '2027-01-06': '196' });
  await trader.buy('AAPL', '2.5');
  const order = await bidder.buy('AAPL', '1', {
    limitPrice: '150',
    tif: 'gtc',
    session: 'overnight',
  });
  await announce(harness, SPLIT);

  await harness.travelTo(newYork('07 19:59:59'));
  assertHas(await trader.position('AAPL'), { qty: '2.5' });
  await harness.skip(1);
  assertHas(await trader.position('AAPL'), { qty: '10', avgCost: '50' });
  assertHas((await trader.get('/quotes?symbols=AAPL'))[0], { last: '50', ask: '50' });
  assert.deepEqual(
    [await closeOn(trader, '2027-01-06'), await closeOn(trader, '2027-01-07')],
    [49, 50],
  );
  assertHas(await bidder.order(order), { status: 'cancelled', rejectReason: 'AAPL split 4 for 1' });
  assert.equal((await inboxOf(bidder, 'order_cancelled')).length, 1);

  assert.deepEqual(await harness.feed('corporate-actions', [SPLIT]), { accepted: 0, skipped: 1 });
  await harness.settle();
  const bodies = (await inboxOf(trader, 'split')).map(({ body }) => body);
  assert.deepEqual(bodies, ['You had 2.5 shares and now have 10 shares.']);
});

test('a fraction that cannot be traded is paid at the last price', async (t) => {
  const { harness, trader } = await inAsia(t);
  await trader.buy(MOBILE, '500');
  await harness.quote(MOBILE, '90');
  assertHas(await trader.cash('HKD'), { available: '349939.92' });
  await announce(harness, { ...SPLIT, symbol: MOBILE, from: 3, to: 1 });
  await harness.travelTo(asia('08 00:00'));
  assertHas(await trader.position(MOBILE), { qty: '166', avgCost: '240' });
  assertHas(await trader.cash('HKD'), { available: '350119.92' });
});

test('a row replaces the one with its name, until that has taken effect', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  await announce(harness, SPLIT, { ...SPLIT, to: 5 });
  await announce(harness, { ...SPLIT, from: 3, to: 2 });
  await harness.travelTo(newYork('08 10:00'));
  await announce(harness, { ...SPLIT, to: 10 });
  assertHas(await trader.position('AAPL'), { qty: '0.666666', avgCost: '300' });
});

test('a withdrawn split does nothing', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '1');
  await announce(harness, SPLIT);
  await announce(harness, { ...SPLIT, withdrawn: true });
  await harness.travelTo(newYork('08 10:00'));
  await harness.quote('AAPL', '200');
  await trader.buy('AAPL', '1');
  assertHas(await trader.position('AAPL'), { qty: '2' });
  assert.deepEqual(await trader.get('/instruments/AAPL/corporate-actions'), []);
});

test('a split announced late multiplies only the shares held going into it', async (t) => {
  const { harness, trader } = await inNewYork(t);
  const newcomer = await harness.trader();
  await trader.buy('AAPL', '10');
  await harness.travelTo(newYork('08 10:00'));
  await harness.quote('AAPL', '50');
  await trader.buy('AAPL', '10');
  await newcomer.buy('AAPL', '10');
  const order = await newcomer.sell('AAPL', '10', { limitPrice: '55' });

  await announce(harness, SPLIT);
  assertHas(await trader.position('AAPL'), { qty: '50', avgCost: '50' });
  assertHas(await newcomer.position('AAPL'), { qty: '10', avgCost: '50' });
  assert.equal(await statusOf(newcomer, order), 'open');
  assert.equal(await closeOn(trader, '2027-01-07'), 50);
  assertHas((await trader.get('/quotes?symbols=AAPL'))[0], {
    last: '50',
    prevClose: '50',
    change: '0',
  });
});

test('a split from history leaves holdings and adjusted candles alone', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await feedCloses(harness, { '2020-08-28': '125', '2020-08-31': '129' });
  await trader.buy('AAPL', '1');
  await announce(harness, { ...SPLIT, exDate: '2020-08-31' });
  assertHas(await trader.position('AAPL'), { qty: '1', avgCost: '200' });
  assert.equal(await closeOn(trader, '2020-08-28'), 125);
});

test(
  'a split that fails half way stops trading, and resumes where it was',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader } = await inNewYork(t, { env: { LOG_LEVEL: 'silent' } });
    const unlucky = await harness.trader();
    for (const holder of [trader, unlucky]) await holder.buy('AAPL', '10');
    const stop = await unlucky.sell('AAPL', '10', { stopPrice: '150', tif: 'gtc' });
    harness.context.corporate.onAction(() => ({
      adjust: (book) => assert.notEqual(book.account.id, unlucky.accountId),
    }));
    await announce(harness, SPLIT);
    await harness.travelTo(newYork('08 10:00'));
    await harness.quote('AAPL', '50');
    assertHas(await trader.position('AAPL'), { qty: '40' });
    assertHas(await unlucky.position('AAPL'), { qty: '10' });
    assertRefused(await trader.tryPlacing({ symbol: 'AAPL', qty: '1' }), /corporate action/, 409);

    await harness.restart();
    // On PostgreSQL the failed job's retry backoff survives the restart.
    await waitUntil(async () => (await unlucky.position('AAPL')).qty !== '10');
    await harness.settle();
    for (const holder of [trader, unlucky]) assertHas(await holder.position('AAPL'), { qty: '40' });
    assertHas(await unlucky.order(stop), { status: 'cancelled', filledQty: '0' });
    assert.equal(await closeOn(trader, '2027-01-07'), 50);
    assertHas(await trader.buy('AAPL', '1'), { avgPrice: '50' });
  },
);
