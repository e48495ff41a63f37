import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { CHINA_MOBILE, usStock } from '../support/listings.js';
import { flatDay } from './history.js';

const symbolsOf = (rows) => rows.map(({ symbol }) => symbol);

// The instrument, its price after a close of 100, its volume and its reported figures.
const MARKET = [
  [
    usStock('UP', 'Riser'),
    '103',
    10,
    { sharesOutstanding: '1000', eps: '10.3', dividendPerShare: '0' },
  ],
  [usStock('TOP', 'Leader'), '110', 5, { sharesOutstanding: '10', eps: '-2' }],
  [usStock('DOWN', 'Faller'), '90', 99, { eps: '3', dividendPerShare: '2.7', sector: 'Energy' }],
  [usStock('^IDX', 'Index', { type: 'index' }), '150', 0, {}],
  [CHINA_MOBILE, '100', 0, { sharesOutstanding: '5000' }],
];

test('rankings', async (t) => {
  const harness = await harnessFor(t);
  await harness.publishRates();
  for (const [instrument, last, volume, figures] of MARKET) {
    await harness.list(instrument, { last, volume, prevClose: '100' });
    await harness.feed('key-figures', [{ symbol: instrument.symbol, ...figures }]);
  }
  const customer = await harness.register();
  const screen = async (query) => symbolsOf(await customer.get(`/screener?${query}`));

  await t.test('the screener sizes in US dollars, and keeps a figure on its bound', async () => {
    assert.deepEqual(await screen(''), ['UP', '00941.HK', 'TOP', 'DOWN']);
    assert.deepEqual(await screen('minMarketValueUsd=70000'), ['UP']);
    assert.deepEqual(await screen('minChangePct=3&sort=changePct'), ['TOP', 'UP']);
    assert.deepEqual(await screen('maxPeRatio=30&sort=peRatio&order=asc'), ['UP', 'DOWN']);
    assert.deepEqual(await screen('minDividendYieldPct=3&maxChangePct=-10&sector=energy'), [
      'DOWN',
    ]);
    assert.deepEqual(await screen('market=SG'), []);
  });

  await t.test("movers are the latest day's, without indices", async () => {
    await harness.list(usStock('OLD', 'Suspended'), {
      last: '500',
      prevClose: '100',
      asOf: '2027-01-05T16:00:00Z',
    });
    const { indices, gainers, losers, active } = await customer.get('/markets/US/overview');
    assert.deepEqual([indices, gainers, losers, active].map(symbolsOf), [
      ['^IDX'],
      ['TOP', 'UP'],
      ['DOWN'],
      ['DOWN', 'UP', 'TOP'],
    ]);
    assert.equal(losers[0].changePct, '-10');
  });

  await t.test('key figures follow the live price, and a missing one is null', async () => {
    await harness.feed('candles?symbol=UP', [
      flatDay('2025-12-01', '1'),
      flatDay('2026-06-01', '80'),
    ]);
    await harness.quote('UP', '206');
    const figuresOf = async (symbol) => {
      const all = await customer.get(`/instruments/${symbol}/key-figures`);
      return [all.marketValue, all.peRatio, all.dividendYieldPct, all.yearLow, all.yearHigh];
    };
    assert.deepEqual(await figuresOf('UP'), ['206000', '20', '0', '80', '206']);
    assert.deepEqual(await figuresOf('TOP'), ['1100', null, null, null, null]);
  });
});
