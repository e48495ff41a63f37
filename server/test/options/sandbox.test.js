import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@aliquot/core/dates';
import { isOption } from '@aliquot/core/instruments';
import { impliedVolatility } from '@aliquot/core/options/model';
import { isOnTick } from '@aliquot/core/ticks';
import fc from 'fast-check';
import { fairValue, pricesAround } from '../../../dev/option-chains/pricing.js';
import { expiriesFrom, strikesAround } from '../../../dev/option-chains/series.js';
import { harnessFor } from '../support/harness.js';
import { holdingsOf, noticesOf, optionsTrader } from './support.js';

const SIMULATED = { env: { SANDBOX_MARKET: 'simulated' } };
const PENNIES = { lowest: '0.01', bands: [[null, '0.01']] };
const RATE = 0.04;
const ROUNDING = 1e-9;

const anyMarket = fc.record({
  spot: fc.integer({ min: 100, max: 200_000 }).map((cents) => cents / 100),
  years: fc.integer({ min: 0, max: 4500 }).map((hours) => hours / 8760),
  volatility: fc.integer({ min: 5, max: 120 }).map((percent) => percent / 100),
  dividendYield: fc.constantFrom(0, 0.01, 0.06),
  rate: fc.constant(RATE),
});

function quoteOf(inputs) {
  const prices = pricesAround(PENNIES, fairValue(inputs));
  assert.ok(Object.values(prices).every((price) => price === null || isOnTick(PENNIES, price)));
  return { bid: Number(prices.bid), ask: Number(prices.ask) };
}

function assertNoArbitrage(market) {
  const { spot, years, dividendYield } = market;
  const costs = (what, cost) => assert.ok(cost >= -ROUNDING, `${what} pays ${-cost}`);
  const strikes = strikesAround(spot, 20).map(Number);
  const step = strikes[1] - strikes[0];
  for (const strike of strikes.slice(1)) {
    const at = (right, more) => quoteOf({ ...market, right, strike, ...more });
    for (const [right, sign] of Object.entries({ call: 1, put: -1 })) {
      const [richer, own, poorer] = [-sign, 0, sign].map((steps) =>
        at(right, { strike: strike + steps * step }),
      );
      assert.ok(own.bid < own.ask);
      costs('exercising at once', own.ask - sign * (spot - strike));
      costs('a bought spread', richer.ask - own.bid);
      costs('a sold spread', step - (richer.bid - own.ask));
      costs('a butterfly', richer.ask + poorer.ask - 2 * own.bid);
      costs('a calendar spread', at(right, { years: years + 7 / 365 }).ask - own.bid);
    }
    const [call, put] = [at('call'), at('put')];
    costs('a conversion', spot - strike * Math.exp(-RATE * years) - (call.bid - put.ask));
    costs('a reversal', call.ask - put.bid - (spot * Math.exp(-dividendYield * years) - strike));
  }
}

test('simulated prices are on the tick, uncrossed and free of arbitrage', () => {
  fc.assert(fc.property(anyMarket, assertNoArbitrage), { seed: 4, numRuns: 60 });
});

test('simulated prices smile, most on the side of a fall', () => {
  const [low, middle, high] = [75, 103, 135].map((strike) => {
    const right = strike < 100 ? 'put' : 'call';
    const inputs = { right, strike, spot: 100, years: 0.2, rate: RATE, volatility: 0.3 };
    return impliedVolatility(inputs, fairValue(inputs));
  });
  assert.ok(low > high && high > middle + 0.01);
});

test('expiries are five Fridays and the third of each month, or the day before a holiday', async (t) => {
  const { calendar } = (await harnessFor(t)).context.market;
  assert.equal(
    expiriesFrom(calendar, '2027-03-13')
      .map(({ expiry }) => expiry.slice(5))
      .join(' '),
    '03-19 03-25 04-02 04-09 04-16 05-21 06-17 07-16 08-20 09-17',
  );
});

test('chains are listed and priced only as they are read, and follow the price', async (t) => {
  const harness = await harnessFor(t, SIMULATED);
  const { market, simulator } = harness.context;
  const contracts = () => [...market.instruments.all()].filter(isOption);
  const priced = () => contracts().filter(({ symbol }) => market.quotes.held(symbol));
  assert.ok(new Set(contracts().map(({ underlying }) => underlying)).size >= 30);
  assert.deepEqual(priced(), []);

  const trader = await optionsTrader(harness);
  const { spot, strikes } = await trader.get('/options/chains/AAPL');
  await harness.settle();
  assert.equal(priced().length, strikes.length * 2);
  assert.ok(strikes.some(({ call }) => call.openInterest > 0));

  await simulator.movePrice('AAPL', spot * 2);
  const moved = await trader.get('/options/chains/AAPL');
  assert.ok(Number(moved.strikes.at(-1).strike) > spot * 2);
});

test('a simulated contract ticks, fills and expires, and its chain rolls on', async (t) => {
  const harness = await harnessFor(t, SIMULATED);
  const trader = await optionsTrader(harness);
  const { expiries, spot } = await trader.get('/options/chains/AAPL');
  const expiry = expiries[1].date;
  const { strikes } = await trader.get(`/options/chains/AAPL?expiry=${expiry}`);
  const { call, put } = strikes.find(({ strike }) => Number(strike) > spot);
  assert.equal((await trader.buy(call.symbol, '2')).status, 'filled');

  const sale = await trader.sell(call.symbol, '1', {
    limitPrice: String(Math.round(spot / 4)),
    tif: 'gtc',
  });
  const { received } = await trader.connect([put.symbol]);
  await received('quote');
  await harness.context.simulator.movePrice('AAPL', spot * 2);
  await received('order.update', ({ id, status }) => id === sale.id && status === 'filled');
  await received('quote', ({ bid }) => bid === null);

  await harness.travelTo(`${addDays(expiry, 1)}T12:00:00Z`);
  assert.deepEqual(await holdingsOf(trader), { AAPL: '100' });
  assert.equal((await noticesOf(trader, /exercise/)).length, 1);
  const rolled = (await trader.get('/options/chains/AAPL')).expiries.slice(0, 5);
  assert.deepEqual(
    rolled.map(({ daysLeft }) => daysLeft),
    [6, 13, 20, 27, 34],
  );
});
