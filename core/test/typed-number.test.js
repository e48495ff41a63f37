import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTypedNumber } from '../src/typed-number.js';

const READINGS = [
  ['1,50', '1.5'],
  [' 1.5', '1.5'],
  ['$1,250.00', '1250'],
  ['１２．５', '12.5'],
  ['1.250,75', '1250.75'],
  ['HK$ 1 000', '1000'],
  ['.5', '0.5'],
  ['5.', '5'],
  ['0,125', '0.125'],
  ['1,000,000', '1000000'],
  ['1,00,000', '100000'],
  ['1’250.50 USD', '1250.5'],
  ['SG$1 000 000,5', '1000000.5'],
  ['١٢٫٥٠٠', '12.5'],
];

test('numbers are read as people type them, in any locale', () => {
  for (const mark of ['.', ',']) {
    for (const [typed, value] of READINGS)
      assert.equal(parseTypedNumber(typed, mark), value, typed);
  }
});

test('"1,000" and "1.000" follow the locale', () => {
  assert.deepEqual(
    ['1,000', '1.000'].map((typed) => parseTypedNumber(typed, '.')),
    ['1000', '1'],
  );
  assert.deepEqual(
    ['1,000', '1.000'].map((typed) => parseTypedNumber(typed, ',')),
    ['1', '1000'],
  );
});

test('what is no number is not guessed at', () => {
  for (const typed of [
    '',
    '.',
    'ten',
    '1e3',
    '-1',
    '1.2.3',
    '1,2,3',
    '12,34.5',
    '1.5,0.2',
    '1 5',
    '10 50',
    '5$5',
  ]) {
    assert.equal(parseTypedNumber(typed), null, typed);
  }
});
