import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS, contract, lotStock, usStock } from '../support/listings.js';

const CALL = contract({ underlying: 'AAPL', expiry: '2027-01-15', right: 'call', strike: '200' });
const GREY = { market: 'HK_GREY', greyMarketDate: '2027-01-08', listingDate: '2027-01-11' };
const LISTINGS = [
  APPLE,
  DBS,
  CALL,
  usStock('APLE', 'Apple Hospitality REIT', { autoInvestEligible: false }),
  usStock('APP', 'AppLovin'),
  usStock('MLP', 'Maui Land & Pineapple'),
  usStock('BRK.B', 'Berkshire Hathaway'),
  usStock('KO', 'The Coca-Cola Company'),
  usStock('MCD', "McDonald's"),
  usStock('MSFT', 'Microsoft'),
  usStock('JPM', 'JPMorgan Chase & Co.'),
  usStock('TSLA', 'Tesla'),
  usStock('EL', 'Estée Lauder'),
  usStock('SPY', 'SPDR S&P 500 ETF', { type: 'etf' }),
  lotStock('00700.HK', 'Tencent 騰訊控股', 100),
  lotStock('02999.HK', 'Harbour Robotics', 100, GREY),
];
const FIRST_MATCHES = {
  AAPL: [
    'aapl',
    '$AAPL',
    'ＡＡＰＬ',
    'NASDAQ:AAPL',
    'apple',
    'appl',
    'appel',
    'apple stock',
    'aap',
  ],
  APP: ['app'],
  '00700.HK': ['700', '0700.hk', 'HK.00700', '00700', '70', 'tencnet', '騰訊', '控股'],
  'BRK.B': ['brk-b', 'BRK B', 'brkb', 'hathaway', 'berkshre hathway'],
  'D05.SI': ['d05', 'D05.SG', 'dbs'],
  KO: ['coca cola', 'cocacola', 'the coca-cola'],
  MCD: ['mcdonalds', 'McDonald’s'],
  MSFT: ['mircosoft', 'microsfot'],
  JPM: ['jp morgan', 'morgan'],
  TSLA: ['telsa'],
  EL: ['estee'],
  SPY: ['s&p 500', 'S&P500'],
  [CALL.symbol]: ['AAPL  270115C00200000'],
};

test('search', async (t) => {
  const harness = await harnessFor(t);
  await harness.feed('instruments', LISTINGS);
  await harness.quote('AAPL', { last: '200', volume: 1000 });
  await harness.quote('TSLA', { last: '400', volume: 900 });
  const customer = await harness.register();
  const find = async (q, more) =>
    (await customer.get(`/instruments?${new URLSearchParams({ q, ...more })}`)).map(
      ({ symbol }) => symbol,
    );

  await t.test('puts what was meant first, however it was spelt', async () => {
    for (const [symbol, spellings] of Object.entries(FIRST_MATCHES)) {
      for (const spelling of spellings) assert.equal((await find(spelling))[0], symbol, spelling);
    }
  });

  await t.test(
    'ranks the start of a name above its middle, and the most traded among equals',
    async () => {
      assert.deepEqual(await find('apple'), ['AAPL', 'APLE', 'MLP']);
      assert.deepEqual(await find('', { limit: 2 }), ['TSLA', 'AAPL']);
    },
  );

  await t.test('finds nothing for another number, or for punctuation', async () => {
    for (const q of ['701', '.*', 'zzzzzz']) assert.deepEqual(await find(q), [], q);
  });

  await t.test('leaves out what Lite hides, and what a plan cannot buy', async () => {
    assert.deepEqual(await find('harbour'), ['02999.HK']);
    for (const q of ['harbour', '2999', CALL.symbol])
      assert.deepEqual(await find(q, { mode: 'lite' }), []);
    assert.deepEqual(await find('apple', { autoInvestEligible: true }), ['AAPL', 'MLP']);
  });

  await t.test('follows a change of name', async () => {
    await harness.list(usStock('MSFT', 'Contoso'));
    assert.deepEqual([await find('microsoft'), await find('contoso')], [[], ['MSFT']]);
  });

  await t.test('returns an instrument once after it is listed again unchanged', async () => {
    await harness.list(usStock('TSLA', 'Tesla'));
    assert.deepEqual(await find('tesla'), ['TSLA']);
  });

  await t.test('does not match across two adjacent names', async () => {
    assert.deepEqual(await find('teslaestee'), []);
  });
});
