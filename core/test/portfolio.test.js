import assert from 'node:assert/strict';
import { test } from 'node:test';
import { figuresOf, totalsOf } from '../src/portfolio.js';

const TODAY = '2027-01-08';
const HELD = {
  type: 'stock',
  currency: 'USD',
  qty: '2.5',
  avgCost: '100',
  tradeDate: TODAY,
  lastDay: { date: '2027-01-04', openingQty: '0', netCost: '250' },
};
const CASH = [{ currency: 'USD', total: '750', realised: '0', feesPaid: '1', perUsd: '1' }];

const totalsAt = (quote) =>
  totalsOf({ positions: [{ ...HELD, ...figuresOf(HELD, quote) }], closed: [], cash: CASH });

test("the day's percentage is of what the account was worth before it", () => {
  const totals = totalsAt({ last: '104', prevClose: '100', tradeDate: TODAY });
  assert.deepEqual(
    [totals.valueUsd, totals.dayGainUsd, totals.dayGainPct],
    ['1010.00', '10.00', '1.00'],
  );
});

test('without a price there is no value, but the cash is still known', () => {
  for (const quote of [undefined, { last: '0', bid: '99', ask: null, tradeDate: TODAY }]) {
    const { valueUsd, dayGainUsd, unrealisedUsd, cashUsd } = totalsAt(quote);
    assert.deepEqual([valueUsd, dayGainUsd, unrealisedUsd, cashUsd], [null, null, null, '750.00']);
  }
});

test("without a previous close only the day's gain is unknown, unless all was bought today", () => {
  const quote = { last: '104', prevClose: null, tradeDate: TODAY };
  assert.deepEqual([totalsAt(quote).valueUsd, totalsAt(quote).dayGainUsd], ['1010.00', null]);
  const bought = { ...HELD, lastDay: { ...HELD.lastDay, date: TODAY } };
  assert.equal(figuresOf(bought, quote).dayGain, '10.00');
});

test('a quote from a later trade date begins the new day', () => {
  const bought = { ...HELD, lastDay: { ...HELD.lastDay, date: TODAY } };
  const quote = { last: '104', prevClose: '106', tradeDate: '2027-01-11' };
  assert.equal(figuresOf(bought, quote).dayGain, '-5.00');
});

test('a contract that has never traded is worth the middle of its bid and ask', () => {
  const quote = { last: '0', bid: '1.1', ask: '1.25', tradeDate: TODAY };
  assert.equal(figuresOf({ ...HELD, type: 'option', qty: '2' }, quote).marketValue, '235.00');
});
