import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { cashtagsIn, splitCashtags } from '../src/posts.js';

const LISTED = ['AAPL', 'F', 'BRK.B', '00700.HK', '00005.HK', 'D05.SI', '9CI.SI', '40B.SI', '^HSI'];
const isListed = (symbol) => LISTED.includes(symbol);

for (const [text, symbols] of [
  ['$aapl, and $AAPL again', ['AAPL']],
  ['($brk-b)/$F', ['BRK.B', 'F']],
  ['$0700', ['00700.HK']],
  ['$700.hk', ['00700.HK']],
  ['$HK.00700.', ['00700.HK']],
  ['买入＄00700了', ['00700.HK']],
  ['$D05 $9ci.si $^HSI', ['D05.SI', '9CI.SI', '^HSI']],
  ['an $AAPL-led rally.$F.Tomorrow', ['AAPL', 'F']],
  ['$700, $5, $5.00, $0.05, $5-10, $1,005 or $40B', []],
  ['HK$0700 a$AAPL $$AAPL $AAPLE $ AAPL', []],
]) {
  test(`cashtags in "${text}"`, () => assert.deepEqual(cashtagsIn(text, isListed), symbols));
}

test('a text is cut without loss, and its own cashtags are enough to cut it again', () => {
  const pieces = fc.constantFrom('$', 'aapl', 'brk', '-', 'b', '.', 'hk', '0700', ' ', '😀', '$F');
  const holds = (text) => {
    const parts = splitCashtags(text, isListed);
    const own = cashtagsIn(text, isListed);
    assert.equal(parts.map((part) => part.text).join(''), text);
    assert.deepEqual(
      splitCashtags(text, (symbol) => own.includes(symbol)),
      parts,
    );
  };
  fc.assert(fc.property(fc.string({ unit: pieces }), holds), { seed: 1, numRuns: 500 });
});
