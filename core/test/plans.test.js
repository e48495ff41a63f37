import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMonths, addWeeks, formatISO, parseISO } from 'date-fns';
import fc from 'fast-check';
import { addDays } from '../src/dates.js';
import { dueDateFrom } from '../src/plans.js';

test('a monthly plan falls on the last day of a shorter month, and then returns to its own', () => {
  const plan = { frequency: 'monthly', startDate: '2027-12-31' };
  assert.equal(dueDateFrom(plan, '2028-02-01'), '2028-02-29');
  assert.equal(dueDateFrom(plan, '2028-03-01'), '2028-03-31');
});

test('due dates agree with counting one period at a time in date-fns', () => {
  const steps = { weekly: addWeeks, monthly: addMonths };
  const anyDate = fc.nat(1500).map((days) => addDays('2027-01-01', days));
  const agrees = (frequency, startDate, from) => {
    const nth = (n) =>
      formatISO(steps[frequency](parseISO(startDate), n), { representation: 'date' });
    let count = 0;
    while (nth(count) < from) count += 1;
    assert.equal(dueDateFrom({ frequency, startDate }, from), nth(count));
  };
  fc.assert(fc.property(fc.constantFrom('weekly', 'monthly'), anyDate, anyDate, agrees), {
    seed: 1,
    numRuns: 500,
  });
});
