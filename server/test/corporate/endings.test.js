import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APPLE } from '../support/listings.js';
import {
  NEWCOMER,
  asia,
  assertHas,
  assertRefused,
  inAsia,
  inNewYork,
  inboxOf,
  newYork,
  statusOf,
} from '../trading/scenes.js';

test('a delisting closes positions at its amount and ends trading for good', async (t) => {
  const { harness, trader } = await inNewYork(t);
  await trader.buy('AAPL', '2.5');
  const order = await trader.sell('AAPL', '2', { limitPrice: '300', tif: 'gtc' });
  const delisting = { symbol: 'AAPL', kind: 'delisting', exDate: '2027-01-08', amount: '210.5' };
  await harness.feed('corporate-actions', [delisting]);
  await harness.travelTo(newYork('08 10:00'));

  assert.equal(await statusOf(trader, order), 'cancelled');
  assert.deepEqual(await trader.list('positions'), []);
  const [{ balances }] = await trader.get('/accounts');
  assertHas(balances[0], { available: '100025.25', realised: '26.25' });
  assert.match((await inboxOf(trader, 'delisting'))[0].body, /2.5 shares .* USD 526.25/);
  await harness.list(APPLE, '200');
  assertRefused(await trader.tryPlacing({ symbol: 'AAPL', qty: '1' }), /stopped trading/);
});

test('a cancelled listing reverses trades and fees, and the firm bears a gain that is gone', async (t) => {
  const { harness, trader: holder } = await inAsia(t, { at: asia('07 17:00') });
  const spender = await harness.trader({ convert: { HKD: '1000' } });
  const { symbol } = NEWCOMER;
  await harness.list(NEWCOMER, '10');
  for (const trader of [holder, spender]) await trader.buy(symbol, '400', { limitPrice: '10' });
  await harness.quote(symbol, '20');
  await holder.sell(symbol, '200', { limitPrice: '20' });
  await spender.sell(symbol, '400', { limitPrice: '20' });
  const away = { kind: 'fx', currency: 'HKD', toCurrency: 'USD', amount: '10000' };
  await spender.post('/transfers', { ...away, accountId: spender.accountId });

  await harness.feed('corporate-actions', [
    { symbol, kind: 'listing_cancelled', exDate: '2027-01-08' },
  ]);
  await harness.travelTo(asia('08 10:00'));
  const [{ balances }] = await holder.get('/accounts');
  assertHas(balances[2], { available: '390000.00', realised: '0.00', feesPaid: '0.00' });
  assert.deepEqual(await holder.list('positions'), []);
  assertHas(await holder.get(`/instruments/${symbol}`), { market: 'HK_GREY', delisted: true });

  assertHas(await spender.cash('HKD'), { available: '0.00' });
  assert.equal((await inboxOf(spender, 'listing_cancelled')).length, 1);
  const { db } = harness.context;
  const losses = await db.find(db.models.LedgerEntry, { where: { counterparty: 'losses' } });
  assert.deepEqual(
    losses.map(({ amount }) => amount),
    ['2200.00'],
  );
});
