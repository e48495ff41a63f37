import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TICK_TABLES } from '../src/data/tick-tables.js';
import { dec } from '../src/decimal.js';
import { isOnTick, tickAbove, tickBelow, ticksFor } from '../src/ticks.js';

const OPTION = { market: 'US', type: 'option', underlying: 'AAPL' };

// Each is three valid prices in a row, around the edge of a band.
const EDGES = [
  [{ market: 'US' }, '0.9999 1 1.01'],
  [OPTION, '2.95 3 3.1'],
  [{ ...OPTION, pennyProgram: true }, '2.99 3 3.05'],
  [{ ...OPTION, underlying: 'SPY' }, '2.99 3 3.01'],
  [{ market: 'SG' }, '0.199 0.2 0.205'],
  [{ market: 'SG' }, '0.995 1 1.01'],
  [{ market: 'SG', type: 'etf', tickSize: '0.01' }, '0.19 0.2 0.21'],
  [{ market: 'HK' }, '0.249 0.25 0.255'],
  [{ market: 'HK' }, '9.995 10 10.01'],
  [{ market: 'HK' }, '9.99 10 10.01', '2026-08-02'],
  [{ market: 'HK' }, '49.98 50 50.05'],
  [{ market: 'HK_GREY' }, '499.8 500 500.5'],
  [{ market: 'HK', type: 'etf' }, '4.998 5 5.005'],
  [{ market: 'HK', type: 'etf' }, '99.98 100 100.05'],
  [{ market: 'HK' }, 'null 0.01 0.011'],
  [{ market: 'HK' }, '9990 9995 null'],
];

test('ticks change at the edges of their bands, and on their dates', () => {
  for (const [instrument, prices, date = '2027-01-07'] of EDGES) {
    const ticks = ticksFor(instrument, TICK_TABLES, date);
    const edge = prices.split(' ')[1];
    assert.equal(`${tickBelow(ticks, edge)} ${edge} ${tickAbove(ticks, edge)}`, prices);
  }
});

test("a price's neighbours are valid, with no other valid price between them", () => {
  const instruments = fc.constantFrom(...EDGES.map(([instrument]) => instrument));
  const prices = fc
    .tuple(fc.integer({ min: 1001, max: 9000 }), fc.constantFrom(1, 10, 100, 1000, 10_000))
    .map(([digits, divisor]) => dec(digits).div(divisor));
  const property = fc.property(instruments, prices, (instrument, price) => {
    const ticks = ticksFor(instrument, TICK_TABLES, '2027-01-07');
    const [below, above] = [tickBelow(ticks, price), tickAbove(ticks, price)];
    assert.ok(isOnTick(ticks, below) && isOnTick(ticks, above));
    assert.ok(below.lt(price) && above.gt(price));
    assert.ok(tickAbove(ticks, below).eq(isOnTick(ticks, price) ? price : above));
  });
  fc.assert(property, { seed: 5, numRuns: 2000 });
});
