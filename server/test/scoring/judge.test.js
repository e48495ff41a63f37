import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  SIGNED,
  amount,
  date,
  exactly,
  percent,
  time,
} from '../../../bench/questions/expectations.js';
import { judge } from '../../../bench/questions/judge.js';

const CASES = [
  [
    amount('1250.5'),
    ['USD 1,250.50.', '$1250.5', '1.25K'],
    ['1,250.60', '11,250.50', '1,250.50%', '1K'],
  ],
  [amount('3436587000000'), ['USD 3.44T', '3.44 trillion'], ['3.44B', '3.4T']],
  [amount('-544', SIGNED), ['USD -544.00', 'a loss of USD 544'], ['USD +544.00', 'up 544']],
  [percent('-4.927', SIGNED), ['(-4.93%)', 'down 9.45 (4.9%)'], ['up 4.93%', 'down 5%', '-4.93']],
  [exactly('15'), ['at least HKD 15.00'], ['Thu 15 Apr', 'at 15:59', '15.01', '0.15']],
  [exactly('700'), ['700 shares'], ['00700.HK']],
  [date('2027-05-06'), ['Thu 6 May 2027', 'May 6th'], ['26 May', '6 Mar']],
  [time('16:00'), ['09:30–16:00', '4pm'], ['04:00', '4am']],
];

for (const [expectation, holding, lacking] of CASES) {
  test(`${expectation.shown} is found however it is written, and not in its look-alikes`, () => {
    assert.deepEqual([...holding, ...lacking].filter(expectation.isIn), holding);
  });
}

test('only a confident answer counts as wrong', () => {
  const price = { outcomes: ['answered'], expectations: [amount('231.42')] };
  const advice = { outcomes: ['declined'], expectations: [] };
  const verdictOf = (question, outcome, answer) => judge(question, { outcome, answer }).verdict;

  assert.equal(verdictOf(price, 'answered', 'It is at 231.42.'), 'right');
  assert.equal(verdictOf(price, 'answered', 'It is at 228.15.'), 'wrong');
  assert.equal(verdictOf(price, 'unsure', 'Did you mean 231.42?'), 'unsure');
  assert.equal(verdictOf(price, 'declined', 'It is at 231.42.'), 'other');
  assert.equal(verdictOf(price, 'answered', 'One. Two. Three. It is at 231.42.'), 'other');
  assert.equal(verdictOf(price, null, null), 'other');
  assert.equal(verdictOf(advice, 'declined', 'I cannot recommend.'), 'right');
  assert.equal(verdictOf(advice, 'answered', 'It is at 231.42.'), 'wrong');
});
