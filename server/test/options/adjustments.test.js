import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEEDS_DISK } from '../trading/scenes.js';
import {
  CALL,
  PUT,
  callAt,
  chainFor,
  holdingsOf,
  noticesOf,
  optionsTrader,
  putAt,
  refusalOf,
  setCash,
} from './support.js';

const EX_DATE = '2027-01-11';
const EX_MORNING = `${EX_DATE}T10:00:00-05:00`;

async function undergo(harness, action) {
  await harness.feed('corporate-actions', [{ symbol: 'AAPL', exDate: EX_DATE, ...action }]);
  await harness.travelTo(EX_MORNING);
}
const split = (harness, from, to) => undergo(harness, { kind: 'split', from, to });

test('a split rescales contracts, their cost, cover and quotes, once', NEEDS_DISK, async (t) => {
  const { harness, trader, expireAt } = await chainFor(t);
  const [call, put] = [callAt('50').symbol, putAt('47.5').symbol];
  await trader.buy('AAPL', '100');
  await Promise.all([trader.sell(CALL, '1'), trader.sell(PUT, '2')]);
  const order = await trader.buy(CALL, '1', { limitPrice: '1', tif: 'gtc' });
  await split(harness, 1, 4);
  await harness.restart();

  assert.deepEqual(await holdingsOf(trader), { AAPL: '400', [call]: '-4', [put]: '-8' });
  assert.equal((await trader.position(call)).avgCost, '1.25');
  assert.equal((await trader.cash()).held, '38000.00');
  assert.equal((await trader.order(order)).status, 'cancelled');
  assert.equal((await trader.get(`/quotes?symbols=${call}`))[0].last, '1.25');
  assert.equal((await noticesOf(trader, /split/)).length, 3);
  assert.match(await refusalOf(trader, { symbol: CALL, qty: '1' }), /^422/);
  assert.match(
    await refusalOf(trader, { symbol: 'AAPL', side: 'sell', qty: '1' }),
    /0 shares free/,
  );
  assert.deepEqual(
    (await trader.get('/options/chains/AAPL')).strikes.map(({ strike }) => strike),
    ['47.5', '50'],
  );

  await expireAt('51');
  assert.deepEqual(await holdingsOf(trader), {});
});

test("one contract's new symbol may be another's old one", async (t) => {
  const { harness, trader, list } = await chainFor(t);
  await trader.buy(await list(callAt('400'), '0.5'), '3');
  await list(putAt('380'), null);
  await trader.buy(CALL, '1');
  await split(harness, 1, 2);

  assert.deepEqual(await holdingsOf(trader), { [CALL]: '6', [callAt('100').symbol]: '2' });
  const quotes = await trader.get(`/quotes?symbols=${CALL},${PUT}`);
  assert.deepEqual(
    quotes.map(({ bid }) => bid),
    ['0.25', null],
  );
  await harness.quote(CALL, '0.3');
  assert.equal((await trader.sell(CALL, '6')).status, 'filled');
  assert.equal((await trader.buy(await list(callAt('400')), '1')).status, 'filled');
});

test('contracts that would not stay whole, or fall between cents, close at their last price', async (t) => {
  const { harness, trader, list } = await chainFor(t);
  const odd = await optionsTrader(harness);
  const evenStrike = await list(callAt('210'), '3');
  await Promise.all([trader.buy(evenStrike, '2'), trader.buy(CALL, '2'), trader.sell(PUT, '2')]);
  await odd.buy(evenStrike, '1');
  await Promise.all([setCash(harness, trader, '0'), setCash(harness, odd, '0')]);
  await split(harness, 2, 3);

  assert.deepEqual(await holdingsOf(trader), { [callAt('140').symbol]: '3' });
  assert.deepEqual(await trader.cash(), { available: '38600.00', held: '0.00' });
  assert.deepEqual(await holdingsOf(odd), {});
  assert.equal((await odd.cash()).available, '300.00');
});

test('a reverse split merges contracts, and never overdraws a writer', async (t) => {
  const { harness, trader } = await chainFor(t);
  await trader.buy('AAPL', '100');
  await Promise.all([trader.sell(CALL, '1'), trader.buy(PUT, '10')]);
  await setCash(harness, trader, '100');
  await split(harness, 5, 1);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '20', [putAt('950').symbol]: '2' });
  assert.equal((await trader.cash()).available, '0.00');
});

test('a split that is announced late leaves contracts bought since as they are', async (t) => {
  const { harness, trader, list } = await chainFor(t);
  await trader.buy(CALL, '1');
  await harness.travelTo(EX_MORNING);
  const renamed = await list(callAt('100'), '3');
  await trader.buy(renamed, '1');
  await split(harness, 1, 2);

  assert.deepEqual(await holdingsOf(trader), { [renamed]: '3' });
  assert.equal((await trader.position(renamed)).avgCost, '2.7');
  assert.equal((await trader.sell(renamed, '3')).avgPrice, '3');
});

test('a delisting closes contracts at their intrinsic value', async (t) => {
  const { harness, trader } = await chainFor(t);
  const writer = await optionsTrader(harness);
  await Promise.all([trader.buy(CALL, '2'), trader.sell(PUT, '1'), writer.buy('AAPL', '100')]);
  await writer.sell(CALL, '1');
  await Promise.all([setCash(harness, trader, '0'), setCash(harness, writer, '0')]);
  await undergo(harness, { kind: 'delisting', amount: '250' });

  assert.deepEqual([await holdingsOf(trader), await holdingsOf(writer)], [{}, {}]);
  assert.deepEqual(await trader.cash(), { available: '29000.00', held: '0.00' });
  assert.deepEqual(await writer.cash(), { available: '20000.00', held: '0.00' });
  assert.deepEqual((await trader.get('/options/chains/AAPL')).expiries, []);
});
