import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FEE_SCHEDULE } from '../src/data/fee-schedule.js';
import { ZERO, dec, min, sum, toCents } from '../src/decimal.js';
import { feeRulesFor } from '../src/fees.js';
import { NOTHING_FILLED, cashHoldOf, priceOrder } from '../src/orders/costs.js';
import { applyFill } from '../src/orders/fills.js';
import { ORDER_STATUSES, WORKING_STATUSES, nextStatus } from '../src/orders/states.js';

const SEEDED = { seed: 3, numRuns: 500 };

const story = fc.record({
  instrument: fc.constantFrom(
    { market: 'US', type: 'stock' },
    { market: 'US', type: 'option', right: 'call' },
    { market: 'HK', type: 'stock' },
    { market: 'HK', type: 'etf' },
    { market: 'SG', type: 'stock' },
  ),
  limitPrice: fc.integer({ min: 1, max: 500_000 }).map((mills) => dec(mills).div(1000)),
  parts: fc.array(fc.record({ qty: fc.integer({ min: 1, max: 5000 }), betterPct: fc.nat(40) }), {
    minLength: 1,
  }),
});

/** Confirms a limit order and fills it part by part. Gives each step as `{before, order, amount, fee}`. */
function play(side, { instrument, limitPrice, parts }) {
  const ticket = { side, orderType: 'limit', limitPrice, qty: sum(parts.map(({ qty }) => qty)) };
  const feeRules = feeRulesFor(instrument, FEE_SCHEDULE, '2027-01-07');
  const terms = priceOrder(ticket, { instrument, feeRules, holding: { qty: ticket.qty } });
  let before = { ...NOTHING_FILLED, ...ticket, ...terms, status: 'open' };
  let availableCash = ZERO;
  return parts.map(({ qty, betterPct }) => {
    const price = limitPrice.times(side === 'buy' ? 100 - betterPct : 100 + betterPct).div(100);
    const step = { before, ...applyFill(before, instrument, { qty, price, availableCash }) };
    availableCash = availableCash.plus(step.amount).minus(step.fee);
    before = step.order;
    return step;
  });
}

test('each fill of a limit buy is paid from its hold, and the fills pay the confirmed fee', () => {
  const property = fc.property(story, (told) => {
    const steps = play('buy', told);
    const holdOf = (order) => cashHoldOf(order, told.instrument);
    for (const { before, order, amount, fee } of steps) {
      assert.ok(fee.gte(0) && holdOf(before).minus(holdOf(order)).gte(amount.plus(fee)));
    }
    const { order } = steps.at(-1);
    assert.equal(order.status, 'filled');
    assert.equal(holdOf(order).toFixed(2), '0.00');
    assert.equal(sum(steps.map(({ fee }) => fee)).toFixed(2), order.fee);
    assert.ok(sum(steps.map(({ amount }) => amount)).eq(toCents(order.filledValue)));
  });
  fc.assert(property, SEEDED);
});

test('a sale pays the confirmed fee, and never more than it has raised', () => {
  const property = fc.property(story, (told) => {
    const steps = play('sell', told);
    for (const { order } of steps) assert.ok(toCents(order.filledValue).gte(order.feePaid));
    const { fee, feePaid, filledValue } = steps.at(-1).order;
    assert.equal(feePaid, min(fee, toCents(filledValue)).toFixed(2));
  });
  fc.assert(property, SEEDED);
});

test('every working order can end in three ways, and no other order can', () => {
  const endings = { cancel: 'cancelled', expire: 'expired', reject: 'rejected' };
  for (const status of ORDER_STATUSES) {
    for (const [event, ending] of Object.entries(endings)) {
      if (WORKING_STATUSES.includes(status)) assert.equal(nextStatus(status, event), ending);
      else assert.throws(() => nextStatus(status, event), /cannot take/);
    }
  }
});
