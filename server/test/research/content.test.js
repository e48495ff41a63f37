import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS } from '../support/listings.js';

const idsOf = (rows) => rows.map(({ id }) => id);

const story = (id, symbols, time, more) => ({
  id,
  symbols,
  headline: `Story ${id}`,
  summary: 'It costs $1.',
  source: 'Wire',
  publishedAt: `2027-01-07T${time}`,
  ...more,
});

async function withListings(t) {
  const harness = await harnessFor(t);
  await harness.feed('instruments', [APPLE, DBS]);
  return { harness, customer: await harness.register() };
}

test('news is listed by symbol and market, newest first, in pages', async (t) => {
  const { harness, customer } = await withListings(t);
  const reply = await harness.feed('news', [
    story('a/1', ['AAPL', 'NONE'], '03:00:00Z', { body: 'The whole story.' }),
    story('d', ['D05.SI'], '09:00:00+08:00'),
    story('world', [], '02:00:00Z'),
    story('unlisted', ['NONE'], '04:00:00Z'),
  ]);
  assert.deepEqual(reply, { accepted: 3, skipped: 1 });
  assert.deepEqual(idsOf(await customer.get('/news?symbol=AAPL')), ['a/1']);
  assert.deepEqual(idsOf(await customer.get('/news?market=SG')), ['world', 'd']);
  assert.equal((await customer.get('/news/a%2F1')).body, 'The whole story.');

  const { body, headers } = await customer.request('GET', '/news?limit=2');
  const rest = await customer.get(headers.get('link').match(/<(.+)>/)[1]);
  assert.deepEqual(idsOf([...body, ...rest]), ['a/1', 'world', 'd']);
});

test('a corrected story replaces the first, under its new symbols', async (t) => {
  const { harness, customer } = await withListings(t);
  await harness.feed('news', [story('a', ['AAPL'], '03:00:00Z')]);
  await harness.feed('news', [story('a', ['D05.SI'], '04:00:00Z')]);
  assert.deepEqual(await customer.get('/news?symbol=AAPL'), []);
  assert.deepEqual(idsOf(await customer.get('/news')), ['a']);
});

test('earnings give the average size of past moves, and a moved date replaces the old', async (t) => {
  const { harness, customer } = await withListings(t);
  const event = (reportDate, movePct) => ({
    symbol: 'AAPL',
    reportDate,
    movePct,
    upcoming: !movePct,
  });
  await harness.feed('earnings', [
    event('2026-07-30', '+2.1'),
    event('2026-10-29', '-3.7'),
    event('2027-01-21'),
    event('2027-04-29'),
  ]);
  await harness.feed('earnings', [event('2027-01-28')]);
  const { next, past, averageMovePct } = await customer.get('/instruments/AAPL/earnings');
  assert.deepEqual(
    past.map(({ movePct }) => movePct),
    ['-3.7', '2.1'],
  );
  assert.deepEqual([next.reportDate, averageMovePct], ['2027-01-28', '2.9']);
});

test('filings come newest first, and link only to the web', async (t) => {
  const { harness, customer } = await withListings(t);
  const filing = (id, filedOn, url) => ({
    id,
    symbol: 'AAPL',
    form: '10-Q',
    title: 'Report',
    filedOn,
    url,
  });
  await harness.feed('filings', [
    filing('q2', '2026-07-31'),
    filing('q3', '2026-10-30', 'https://example.com/q3'),
  ]);
  assert.deepEqual(idsOf(await customer.get('/instruments/AAPL/filings')), ['q3', 'q2']);
  const { error } = await harness.feeder.request('POST', '/feed/filings', [
    filing('q4', '2027-01-05', 'tel:123'),
  ]);
  assert.equal(error.message, 'Row 1: url must be a web address');
});
