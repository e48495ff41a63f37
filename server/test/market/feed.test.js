import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS, contract } from '../support/listings.js';

const CALL = contract({ underlying: 'AAPL', expiry: '2027-01-15', right: 'call', strike: '200' });
const QUOTE = { symbol: 'AAPL', last: '200', volume: 1, asOf: '2027-01-07T11:00:00-05:00' };

test('a malformed row refuses its whole batch, and is named', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE);
  const cases = [
    ['instruments', DBS, { ...APPLE, lotSize: 0 }, 'lotSize must be at least 1'],
    ['instruments', DBS, { ...CALL, strike: null }, 'strike is required'],
    ['instruments', DBS, { ...CALL, market: 'HK' }, 'market must be US'],
    ['instruments', DBS, { ...CALL, lastTradingDate: '2027-01-18' }, 'lastTradingDate cannot'],
    ['quotes', QUOTE, { ...QUOTE, last: 200 }, 'last must be a decimal in a string'],
    ['quotes', QUOTE, { ...QUOTE, bid: '2e2' }, 'bid must be a decimal in a string'],
    ['quotes', QUOTE, { ...QUOTE, asOf: '2027-01-07T11:00:00' }, 'asOf must be an ISO 8601 time'],
  ];
  for (const [route, good, bad, words] of cases) {
    const { status, error } = await harness.feeder.request('POST', `/feed/${route}`, [good, bad]);
    assert.equal(status, 400);
    assert.ok(error.message.startsWith(`Row 2: ${words}`), error.message);
  }
  const customer = await harness.register();
  assert.deepEqual(await customer.get('/instruments?q=dbs'), []);
  assert.deepEqual(await customer.get('/quotes?symbols=AAPL'), []);
});

test("a customer's token opens no feed route", async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  for (const { path } of harness.context.routes.filter(({ access }) => access === 'feed')) {
    assert.equal((await customer.request('POST', path, [])).status, 401, path);
  }
});

test('unknown, older, future and closed-day quotes are counted as skipped', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE);
  const reply = await harness.feed('quotes', [
    { ...QUOTE, asOf: '2027-01-02T11:00:00-05:00' },
    QUOTE,
    { ...QUOTE, last: '201' },
    { ...QUOTE, symbol: 'NONE' },
    { ...QUOTE, asOf: '2027-01-07T10:59:59-05:00' },
    { ...QUOTE, asOf: '2027-01-07T11:00:06-05:00' },
  ]);
  assert.deepEqual(reply, { accepted: 2, skipped: 4 });
  assert.equal((await (await harness.register()).get('/quotes?symbols=AAPL'))[0].last, '201');
});

test('a source may publish a quote just before it is read', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '207');
  await harness.list(CALL);
  const { quotes } = harness.context.market;
  quotes.onDemand(([symbol]) => {
    if (symbol === CALL.symbol)
      quotes.ingest([{ ...QUOTE, symbol, last: String(quotes.get('AAPL').last - 200) }]);
  });
  const customer = await harness.register();
  assert.equal((await customer.get(`/quotes?symbols=${CALL.symbol}`))[0].last, '7');
});

test('a stock has options until its last contract expires', async (t) => {
  const harness = await harnessFor(t);
  await harness.feed('instruments', [APPLE, CALL]);
  const customer = await harness.register();
  assert.equal((await customer.get('/instruments/AAPL')).hasOptions, true);
  await harness.travelTo('2027-01-16T11:00:00-05:00');
  assert.equal((await customer.get('/instruments/AAPL')).hasOptions, false);
});
