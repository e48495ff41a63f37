import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ema, macd, rsi, sma } from '../src/indicators.js';
import { periodStart, returnOver } from '../src/returns.js';

const rounded = (values) => values.map((value) => value && Number(value.toFixed(4)));

// The closes and results of StockCharts' worked examples, as quoted by PyAlgoTrade.
// prettier-ignore
const EMA_CLOSES = [22.2734, 22.194, 22.0847, 22.1741, 22.184, 22.1344, 22.2337, 22.4323, 22.2436, 22.2933, 22.1542, 22.3926];
// prettier-ignore
const RSI_CLOSES = [44.3389, 44.0902, 44.1497, 43.6124, 44.3278, 44.8264, 45.0955, 45.4245, 45.8433, 46.0826, 45.8931, 46.0328, 45.614, 46.282, 46.282, 46.0028, 46.0328];

test('a simple average begins once its period is full', () => {
  assert.deepEqual(sma([1, 2, 6, 10], 3), [null, null, 3, 6]);
  assert.deepEqual(sma([1], 3), [null]);
});

test('EMA and RSI agree with published examples', () => {
  assert.deepEqual(rounded(ema(EMA_CLOSES, 10).slice(10)), [22.2119, 22.2448]);
  assert.deepEqual(rounded(rsi(RSI_CLOSES).slice(13)), [null, 70.5328, 66.3186, 66.5498]);
});

test('on a steady rise MACD is the gap between the lags of its averages', () => {
  const { line, signal, histogram } = macd(Array.from({ length: 40 }, (_, day) => day));
  assert.deepEqual(rounded(line.slice(24, 26)), [null, 7]);
  assert.deepEqual(rounded(signal.slice(32, 34)), [null, 7]);
  assert.ok(Math.abs(histogram.at(-1)) < 1e-9);
});

test('RSI stays between 0 and 100, and is 50 for a price that never moved', () => {
  assert.equal(rsi(Array(20).fill(5)).at(-1), 50);
  const closes = fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 15 });
  const isBounded = (values) =>
    rsi(values)
      .slice(14)
      .every((value) => value >= 0 && value <= 100);
  fc.assert(fc.property(closes, isBounded), { seed: 6 });
});

test('a period starts on the same day of an earlier month, or on its last', () => {
  assert.equal(periodStart('1M', '2027-03-31'), '2027-02-28');
  assert.equal(periodStart('3M', '2027-01-07'), '2026-10-07');
  assert.equal(periodStart('1Y', '2028-02-29'), '2027-02-28');
  assert.equal(periodStart('YTD', '2027-01-07'), '2026-12-31');
});

test('a return runs from the last close before a holiday, and needs history that far back', () => {
  const candles = [
    { date: '2026-12-31', close: '160' },
    { date: '2027-01-04', close: '200' },
  ];
  assert.deepEqual(returnOver(candles, { from: '2027-01-01' }), {
    from: '2026-12-31',
    to: '2027-01-04',
    startPrice: '160',
    endPrice: '200',
    returnPct: '25',
  });
  assert.equal(returnOver(candles, { from: '2026-12-30' }), null);
});
