import assert from 'node:assert/strict';
import { test } from 'node:test';
import { optionSymbol, symbolCandidates } from '../src/symbols.js';

const SPELLINGS = {
  '00700.HK': ['700', '0700.hk', 'HK.00700', '700 HK', 'SEHK:700', '７００'],
  'BRK.B': ['brk-b', 'BRK/B', 'brk b', 'NYSE:BRK.B'],
  AAPL: [' aapl ', '$AAPL', 'US.AAPL', 'AAPL.US', 'NASDAQ: AAPL', 'AAPL US Equity'],
  'D05.SI': ['d05.si', 'SGX:D05', 'SGX: D05', 'D05 SP'],
  AAPL270115C00200000: ['AAPL  270115C00200000'],
};

test('usual spellings lead to the symbol', () => {
  for (const [symbol, spellings] of Object.entries(SPELLINGS)) {
    for (const spelling of spellings) assert.equal(symbolCandidates(spelling)[0], symbol);
  }
});

test("an option's symbol is OCC's, without padding", () => {
  const terms = { underlying: 'BRK.B', expiry: '2027-06-17', right: 'put', strike: '42.5' };
  assert.equal(optionSymbol(terms), 'BRKB270617P00042500');
});
