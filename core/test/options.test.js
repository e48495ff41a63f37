import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { analyseContract, midPrice } from '../src/options/analysis.js';
import { greeksOf, impliedVolatility, optionPrice } from '../src/options/model.js';
import { isInTheMoney, payoffAt, payoffSummary } from '../src/options/payoff.js';

const SEEDED = { seed: 4, numRuns: 500 };
const CALL = { type: 'option', right: 'call', strike: '200' };
const PUT = { ...CALL, right: 'put' };

const assertNear = (actual, expected, within) =>
  assert.ok(Math.abs(actual - expected) <= within, `${actual} is not near ${expected}`);

const between = (low, high) =>
  fc.integer({ min: 0, max: 10_000 }).map((step) => low + ((high - low) * step) / 10_000);
const anyInputs = fc.record({
  right: fc.constantFrom('call', 'put'),
  spot: between(50, 150),
  strike: between(50, 150),
  years: between(0.01, 3),
  rate: between(0, 0.1),
  dividendYield: between(0, 0.1),
  volatility: between(0.05, 2),
});

// Haug, The Complete Guide to Option Pricing Formulas (1998), as QuantLib's test suite quotes it.
test("prices and Greeks agree with Haug's", () => {
  const call = { right: 'call', strike: 65, spot: 60, rate: 0.08, years: 0.25, volatility: 0.3 };
  const put = { right: 'put', strike: 95, spot: 100, rate: 0.1, years: 0.5, volatility: 0.2 };
  assertNear(optionPrice(call), 2.1334, 1e-4);
  assertNear(optionPrice({ ...put, dividendYield: 0.05 }), 2.4648, 1e-4);

  const { gamma, vega } = greeksOf({ ...call, strike: 60, spot: 55, rate: 0.1, years: 0.75 });
  assertNear(gamma, 0.0278, 1e-4);
  assertNear(vega, 18.9358, 1e-4);
});

test('each Greek is the slope of the price', () => {
  const STEP = 1e-6;
  const check = (inputs) => {
    const slope = (name, valueOf = optionPrice) => {
      const at = (change) => valueOf({ ...inputs, [name]: inputs[name] + change });
      return (at(STEP) - at(-STEP)) / (2 * STEP);
    };
    const slopes = {
      delta: slope('spot'),
      gamma: slope('spot', (moved) => greeksOf(moved).delta),
      theta: -slope('years'),
      vega: slope('volatility'),
      rho: slope('rate'),
      dividendRho: slope('dividendYield'),
    };
    for (const [name, value] of Object.entries(greeksOf(inputs)))
      assertNear(value, slopes[name], 1e-4);
  };
  fc.assert(fc.property(anyInputs, check), SEEDED);
});

test('implied volatility gives back the volatility that made a price', () => {
  const check = (inputs) => {
    fc.pre(greeksOf(inputs).vega > 0.001);
    assertNear(impliedVolatility(inputs, optionPrice(inputs)), inputs.volatility, 1e-6);
  };
  fc.assert(fc.property(anyInputs, check), SEEDED);
});

test('a price that no volatility gives implies none', () => {
  const inputs = { right: 'call', spot: 210, strike: 200, years: 0.1, rate: 0 };
  for (const price of [0, 9.5, 10, 210, 500, NaN])
    assert.equal(impliedVolatility(inputs, price), null);
  assert.equal(impliedVolatility({ ...inputs, years: 0 }, 11), null);
  assert.equal(optionPrice({ ...inputs, years: 0, volatility: 0.3 }), 10);
  assert.equal(analyseContract(CALL, { price: null, spot: '200', years: 1, rate: '0' }), null);
});

test("a contract's analysis is in the units that traders quote", () => {
  const inputs = {
    right: 'call',
    spot: 200,
    strike: 200,
    years: 0.25,
    rate: 0.04,
    volatility: 0.3,
  };
  const analysis = analyseContract(CALL, { ...inputs, price: optionPrice(inputs).toFixed(8) });
  assertNear(analysis.volatility, 30, 1e-4);
  assertNear(analysis.theta, greeksOf(inputs).theta / 365, 1e-6);
  assertNear(analysis.vega, greeksOf(inputs).vega / 100, 1e-6);
});

test('the mid price needs an uncrossed bid and ask', () => {
  assert.equal(midPrice({ bid: '5', ask: '5.05', last: '4' }), '5.025');
  assert.equal(midPrice({ bid: '5.1', ask: '5', last: '4' }), '4');
  assert.equal(midPrice({ bid: null, ask: '0.05', last: '0' }), null);
  assert.equal(midPrice(undefined), null);
});

test('a contract is in the money from one cent', () => {
  const spots = ['199.99', '199.991', '200', '200.009', '200.01'];
  const where = (contract) => spots.filter((spot) => isInTheMoney(contract, spot));
  assert.deepEqual([where(CALL), where(PUT)], [['200.01'], ['199.99']]);
});

for (const [name, contract, holding, expected] of [
  ['a held call', CALL, { qty: '2', premium: '5.1' }, ['205.1', null, '1020.00']],
  ['a held put', PUT, { qty: '1', premium: '2.05' }, ['197.95', '19795.00', '205.00']],
  ['a written put', PUT, { qty: '-3', premium: '2' }, ['198', '600.00', '59400.00']],
  ['a written call alone', CALL, { qty: '-1', premium: '5' }, ['205', '500.00', null]],
  [
    'a covered call',
    CALL,
    { qty: '-1', premium: '5', shareCost: '190' },
    ['185', '1500.00', '18500.00'],
  ],
  [
    'a call written below the cost of its shares',
    CALL,
    { qty: '-1', premium: '5', shareCost: '220' },
    [null, '0.00', '21500.00'],
  ],
  [
    'a put that costs more than its strike',
    PUT,
    { qty: '1', premium: '201' },
    [null, '0.00', '20100.00'],
  ],
]) {
  test(`the payoff of ${name}`, () => {
    const { breakEven, greatestGain, greatestLoss } = payoffSummary(contract, holding);
    assert.deepEqual([breakEven, greatestGain, greatestLoss], expected);
    if (breakEven) assert.ok(payoffAt(contract, holding, breakEven).eq(0));
  });
}
