import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FEE_SCHEDULE } from '../src/data/fee-schedule.js';
import { applicableFeeRules, feeLines, feeRulesFor } from '../src/fees.js';
import { valueOf } from '../src/instruments.js';

// Lines are in the schedule's order.
const CHARGES = {
  'US stock buy 1 0.2': '0.01',
  'US stock buy 1 50.5': '0.51',
  'US etf sell 1 99.99': '1.00',
  'US stock sell 1 100': '1.00 0.01 0.01',
  'US stock buy 201 10': '1.01',
  'US stock buy 1000 0.25': '2.50',
  'US stock sell 60000 10': '50.00 12.36 9.79',
  'US stock sell 1 0.004': '0.00',
  'US option buy 1 0.05': '1.00 0.02 0.03',
  'US option sell 10 5': '6.50 0.23 0.25 0.10 0.03',
  'US option sell 1 0.01': '1.00 0.00 0.00 0.00 0.00',
  'HK stock buy 100 100.01': '15.00 11.00 0.27 0.02 0.57 0.42',
  'HK_GREY stock sell 1000 100': '30.00 100.00 2.70 0.15 5.65 4.20',
  'HK etf buy 1000 100': '30.00 2.70 0.15 5.65 4.20',
  'HK stock sell 100 0.1': '10.00 0.00 0.00 0.00 0.00 0.00',
  'SG etf buy 100 4': '1.99 0.13 0.03',
  'SG stock sell 1000 40': '24.00 13.00 3.00',
};

for (const [order, expected] of Object.entries(CHARGES)) {
  test(`the launch schedule charges ${expected} on ${order}`, () => {
    const [market, type, side, qty, price] = order.split(' ');
    const value = valueOf({ type }, qty, price);
    const rules = feeRulesFor({ market, type }, FEE_SCHEDULE, '2027-01-07');
    const lines = feeLines(applicableFeeRules(rules, side, value), { side, qty, value });
    assert.equal(lines.map(({ amount }) => amount).join(' '), expected);
  });
}
