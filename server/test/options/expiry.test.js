import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSettlementPrices } from '../../options/settlement-prices.js';
import { waitUntil } from '../support/caller.js';
import { usStock } from '../support/listings.js';
import { NEEDS_DISK } from '../trading/scenes.js';
import {
  CALL,
  EXPIRY,
  PUT,
  callAt,
  chainFor,
  holdingsOf,
  noticesOf,
  onExpiryDay,
  optionsTrader,
  putAt,
  setCash,
} from './support.js';

const ENDINGS = /exercise|assignment|close_out|lapse/;

const endingsOf = async (trader) =>
  (await trader.list('activity'))
    .filter(({ kind }) => ENDINGS.test(kind))
    .map(({ kind, amount }) => `${kind} ${amount}`)
    .reverse();

for (const [price, holdings, endings] of [
  ['200.01', { AAPL: '200' }, ['lapse 0.00', 'exercise -20000.00']],
  ['200.009', { AAPL: '100' }, ['lapse 0.00', 'lapse 0.00']],
  ['190', { AAPL: '100' }, ['lapse 0.00', 'lapse 0.00']],
  ['189.99', {}, ['lapse 0.00', 'exercise 19000.00']],
]) {
  test(`a held 200 call and 190 put expire at ${price}`, async (t) => {
    const { trader, expireAt } = await chainFor(t);
    await Promise.all([trader.buy('AAPL', '100'), trader.buy(CALL, '1'), trader.buy(PUT, '1')]);
    await expireAt(price);
    assert.deepEqual(await holdingsOf(trader), holdings);
    assert.deepEqual(await endingsOf(trader), endings);
    assert.equal((await noticesOf(trader, ENDINGS)).length, 2);
  });
}

test('an assigned put buys the shares at the strike with the cash that it held', async (t) => {
  const { harness, trader, expireAt } = await chainFor(t);
  await trader.sell(PUT, '2');
  await trader.buy(PUT, '2', { limitPrice: '0.05', tif: 'gtc' });
  await setCash(harness, trader, '0');
  await expireAt('150');

  const { qty, avgCost } = await trader.position('AAPL');
  assert.deepEqual([qty, avgCost], ['200', '190']);
  assert.deepEqual(await trader.cash(), { available: '0.00', held: '0.00' });
  assert.equal(
    (await noticesOf(trader, ENDINGS))[0].body,
    'AAPL ended at 150.00. 2 written contracts of AAPL 15 Jan 190 Put assigned: bought 200 shares of AAPL at 190.00. You paid USD 38,000.00.',
  );
});

test('only the calls that cash cannot cover are closed, the least valuable first', async (t) => {
  const { harness, trader, list, expireAt } = await chainFor(t);
  await trader.buy(CALL, '3');
  await trader.buy(await list(callAt('180')), '1');
  await setCash(harness, trader, '57000');
  await expireAt('208');
  assert.deepEqual(await endingsOf(trader), [
    'exercise -18000.00',
    'exercise -20000.00',
    'close_out 1600.00',
  ]);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '200' });
});

test('a put delivers only shares that no order or later call has reserved', async (t) => {
  const { trader, list, expireAt } = await chainFor(t);
  const later = await list(callAt('220', { expiry: '2027-02-19' }));
  await trader.buy('AAPL', '320');
  await trader.sell(later, '1');
  await trader.sell('AAPL', '30', { limitPrice: '300', tif: 'gtc' });
  await trader.buy(PUT, '3');
  await expireAt('180');
  assert.deepEqual(await endingsOf(trader), ['exercise 19000.00', 'close_out 2000.00']);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '220', [later]: '-1' });
});

test("one contract's cash or shares cover the next, across underlyings", async (t) => {
  const { harness, trader, list, expireAt } = await chainFor(t);
  await harness.list(usStock('MSFT', 'Microsoft'), '400');
  await trader.buy('MSFT', '100');
  await trader.sell(await list(callAt('200', { underlying: 'MSFT' })), '1');
  await trader.buy(CALL, '1');
  await trader.buy(await list(putAt('230')), '1');
  await setCash(harness, trader, '0');
  await expireAt('210');
  assert.deepEqual(await endingsOf(trader), [
    'assignment 20000.00',
    'exercise -20000.00',
    'exercise 23000.00',
  ]);
  assert.deepEqual(await holdingsOf(trader), {});
});

for (const [day, expiry, before, after] of [
  ['a full day', EXPIRY, '15:59', '16:01'],
  ['a half day', '2027-11-26', '12:59', '13:01'],
]) {
  test(`a price after the close of ${day} does not count`, async (t) => {
    const { harness, trader, list } = await chainFor(t, { at: `${expiry}T${before}:00-05:00` });
    await trader.buy(await list(callAt('205', { expiry })), '1');
    await harness.travelTo(`${expiry}T${after}:00-05:00`);
    await harness.quote('AAPL', '230');
    await harness.travelTo(`${expiry}T17:00:00-05:00`);
    assert.deepEqual(await endingsOf(trader), ['lapse 0.00']);
  });
}

test(
  'an expiry that an outage covered is settled once, with no late reminder',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader } = await chainFor(t);
    await trader.buy(CALL, '1');
    await harness.quote('AAPL', '205');
    await harness.restart('2027-01-19T10:00:00-05:00');
    await harness.list(callAt('250'));
    await harness.restart();
    assert.deepEqual(await endingsOf(trader), ['exercise -20000.00']);
    assert.deepEqual(
      (await noticesOf(trader, /^option_/)).map(({ kind }) => kind),
      ['option_exercise'],
    );
  },
);

for (const day of ['2027-01-19', '2027-01-21']) {
  test(`a quote of ${day} that comes before the settlement is not its price`, async (t) => {
    const { harness, trader, closeAt } = await chainFor(t);
    await trader.buy(CALL, '1');
    await closeAt('203');
    const { clock, market } = harness.context;
    clock.set(Date.parse(`${day}T10:00:00-05:00`));
    market.quotes.ingest([{ symbol: 'AAPL', last: '150', volume: 0, asOf: harness.now }]);
    await harness.settle();
    assert.match((await noticesOf(trader, ENDINGS))[0].body, /^AAPL ended at 203\.00/);
  });
}

test("the settlement price uses the expiry day's candle while it is still buffered", async (t) => {
  const { harness, closeAt } = await chainFor(t);
  await closeAt('203');
  const { clock, jobs, market } = harness.context;
  await jobs.stop();
  clock.set(Date.parse('2027-01-21T10:00:00-05:00'));
  market.quotes.ingest([{ symbol: 'AAPL', last: '150', volume: 0, asOf: harness.now }]);

  const prices = await createSettlementPrices(harness.context)(EXPIRY, ['AAPL']);
  assert.equal(prices.get('AAPL'), '203');
});

test(
  'accounts that a failure left unsettled get the price that the others got',
  NEEDS_DISK,
  async (t) => {
    const { harness, trader, expireAt } = await chainFor(t, { env: { LOG_LEVEL: 'silent' } });
    const other = await optionsTrader(harness);
    await Promise.all([trader.buy(CALL, '1'), other.buy(CALL, '1')]);
    await harness.travelTo(onExpiryDay('15:00'));
    const { books } = harness.context;
    const { runEach } = books;
    t.mock.method(books, 'runEach', async (items, ...rest) => {
      await runEach(items.slice(0, 1), ...rest);
      if (items.length > 1) throw new Error('The database went away');
    });
    await expireAt('203');
    assert.equal([...(await endingsOf(trader)), ...(await endingsOf(other))].length, 1);

    await harness.quote('AAPL', { last: '199', asOf: onExpiryDay('16:00') });
    await harness.restart();
    for (const holder of [trader, other]) {
      // On PostgreSQL the failed job's retry backoff survives the restart.
      await waitUntil(async () => (await endingsOf(holder)).length > 0);
      assert.deepEqual(await endingsOf(holder), ['exercise -20000.00']);
    }
  },
);

test('contracts on an underlying without a price wait until it has one', async (t) => {
  const { harness, trader, list, expireAt } = await chainFor(t, { env: { LOG_LEVEL: 'silent' } });
  await harness.list(usStock('NEWCO', 'Newco'));
  const unpriced = await list(callAt('10', { underlying: 'NEWCO' }));
  await Promise.all([trader.buy(unpriced, '1'), trader.buy(CALL, '1')]);
  await expireAt('195');
  assert.deepEqual(await holdingsOf(trader), { [unpriced]: '1' });

  const candle = { date: EXPIRY, open: '12', high: '12', low: '12', close: '12', volume: 1 };
  await harness.feed('candles?symbol=NEWCO', [candle]);
  await harness.travelTo(onExpiryDay('18:00'));
  assert.deepEqual(await holdingsOf(trader), { NEWCO: '100' });
});

test('holders are told once, on the morning, what expiry will do', NEEDS_DISK, async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.sell(PUT, '1');
  await harness.travelTo(onExpiryDay('08:59'));
  assert.deepEqual(await noticesOf(trader, /reminder/), []);

  await harness.travelTo(onExpiryDay('09:00'));
  await harness.list(callAt('250'));
  await harness.restart();
  const [reminder, ...more] = await noticesOf(trader, /reminder/);
  assert.match(reminder.body, /If AAPL ends below 190\.00, you will buy the shares/);
  assert.deepEqual(more, []);
});
