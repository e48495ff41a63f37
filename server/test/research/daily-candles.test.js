import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS } from '../support/listings.js';
import { feedWeekdays, flatDay } from './history.js';

const FEED = 'candles?symbol=AAPL';

async function withApple(t) {
  const harness = await harnessFor(t);
  await harness.list(APPLE);
  const customer = await harness.register();
  const quote = async () => (await customer.get('/quotes?symbols=AAPL'))[0];
  return { harness, customer, quote };
}

test('fed candles are widened, replaced by date and given oldest first', async (t) => {
  const { harness, customer } = await withApple(t);
  const narrow = { date: '2027-01-05', open: '9', high: '11', low: '10', close: '12', volume: 5 };
  await harness.feed(FEED, [flatDay('2027-01-04', '1')]);
  const rows = [narrow, flatDay('2027-01-04', '8'), { date: '2027-01-06' }];
  assert.deepEqual(await harness.feed(FEED, rows), { accepted: 2, skipped: 1 });
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), [
    flatDay('2027-01-04', '8'),
    { ...narrow, high: '12', low: '9' },
  ]);
  assert.deepEqual(await harness.feed('candles?symbol=NONE', rows), { accepted: 0, skipped: 3 });

  const { error } = await harness.feeder.request('POST', `/feed/${FEED}`, [
    { ...narrow, low: null },
  ]);
  assert.equal(error.message, 'Row 1: low is required');
});

test('a price file is taken whole, or refused by its line', async (t) => {
  const { harness, customer } = await withApple(t);
  const send = (lines) =>
    harness.feeder.request('POST', `/feed/${FEED}`, `Date,Open,High,Low,Close,Volume\n${lines}`, {
      'content-type': 'text/csv; charset=utf-8',
    });
  assert.match((await send('2026-12-30,1,1,1,1,1\n2026-12-31,1,1,1,one,1')).error.message, /\b3\b/);
  const { body } = await send('2027-01-04,8,8,8,8,100\n2027-01-05,,,,,');
  assert.deepEqual(body, { accepted: 1, skipped: 1 });
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), [flatDay('2027-01-04', '8')]);
});

test('a quote without a previous close takes it from recent candles', async (t) => {
  const { harness, quote } = await withApple(t);
  await harness.feed(FEED, [flatDay('2020-07-02', '90')]);
  await harness.quote('AAPL', '200');
  assert.equal((await quote()).change, null);

  await harness.feed(FEED, [flatDay('2027-01-06', '196'), flatDay('2027-01-07', '199')]);
  assert.equal((await quote()).change, '4');
  await harness.restart();
  await harness.quote('AAPL', '201');
  assert.equal((await quote()).change, '5');
});

test("a day's candle is stored at the close, from regular hours only", async (t) => {
  const { harness, customer, quote } = await withApple(t);
  await harness.quote('AAPL', { last: '150', asOf: '2027-01-07T09:00:00-05:00' });
  for (const last of ['200', '210']) await harness.quote('AAPL', { last });
  await harness.restart();
  for (const last of ['95', '205']) await harness.quote('AAPL', { last, volume: 70 });
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), []);

  await harness.travelTo('2027-01-07T16:00:01-05:00');
  await harness.quote('AAPL', { last: '250', volume: 70 });
  const day = { date: '2027-01-07', open: '200', high: '210', low: '95', close: '205', volume: 70 };
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), [day]);
  assert.equal((await quote()).high, '210');
});

test('a close that an outage missed is stored, and the official candle then stands', async (t) => {
  const { harness, customer, quote } = await withApple(t);
  await harness.quote('AAPL', { last: '200', volume: 100 });
  await harness.restart('2027-01-08T10:00:00-05:00');
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), [flatDay('2027-01-07', '200')]);

  await harness.feed(FEED, [flatDay('2027-01-07', '202')]);
  await harness.quote('AAPL', '203');
  assert.deepEqual(await customer.get('/instruments/AAPL/candles'), [flatDay('2027-01-07', '202')]);
  assert.equal((await quote()).prevClose, '202');
});

test('long charts end at the live price, and five years come by the week', async (t) => {
  const { harness, customer } = await withApple(t);
  await feedWeekdays(harness, 'AAPL', ['2019-01-01', '2027-01-06'], (date) =>
    date <= '2026-12-07' ? '100' : '150',
  );
  await harness.quote('AAPL', '200');

  const month = await customer.get('/instruments/AAPL/chart?range=1M');
  assert.deepEqual(
    [month.candles[0].at, month.prevClose, month.earlierCloses.length],
    ['2026-12-08', '100', 100],
  );
  const { candles } = await customer.get('/instruments/AAPL/chart?range=5Y');
  assert.equal(candles.length, 261);
  assert.deepEqual(candles.at(-1), {
    at: '2027-01-04',
    open: '150',
    high: '200',
    low: '150',
    close: '200',
    volume: 300,
  });
});

test('a comparison starts each line from zero, and says when a history is short', async (t) => {
  const { harness, customer } = await withApple(t);
  await harness.list(DBS);
  await harness.feed(FEED, [flatDay('2026-12-30', '1'), flatDay('2026-12-31', '160')]);
  await harness.feed('candles?symbol=D05.SI', [
    flatDay('2027-01-04', '50'),
    flatDay('2027-01-05', '45'),
  ]);
  await harness.quote('AAPL', '200');

  const { dates, series } = await customer.get('/comparison?symbols=AAPL,D05.SI&period=YTD');
  assert.deepEqual(dates, ['2026-12-31', '2027-01-04', '2027-01-05', '2027-01-07']);
  assert.deepEqual(
    series.map(({ since, returnsPct }) => [since, returnsPct]),
    [
      [null, ['0', '0', '0', '25']],
      ['2027-01-04', [null, '0', '-10', '-10']],
    ],
  );
  assert.equal(
    (await customer.request('GET', '/comparison?symbols=A,B,C,D,E&period=1Y')).status,
    400,
  );
});
