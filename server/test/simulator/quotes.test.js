import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isStale } from '@aliquot/core/quotes';
import { isOnTick, ticksFor } from '@aliquot/core/ticks';
import { harnessFor } from '../support/harness.js';
import { simulatedFor } from './support.js';

const SUNDAY_NIGHT = '2027-01-10T03:00:00+08:00';

test('every listing has a fresh book on its ticks, and ordinary orders fill at once', async (t) => {
  const harness = await simulatedFor(t, 'always', SUNDAY_NIGHT);
  const { instruments, quotes, rulebook } = harness.context.market;
  const listings = [...instruments.listed()].filter(({ type }) => type !== 'index');
  assert.ok(listings.length >= 150);

  for (const listing of listings) {
    const quote = quotes.get(listing.symbol);
    const ticks = ticksFor(listing, rulebook.tickTables, quote.tradeDate);
    const ladder = [...quote.bids.toReversed(), ...quote.asks];
    assert.equal(ladder.length, 10, listing.symbol);
    ladder.forEach(([price, size], level) => {
      assert.ok(isOnTick(ticks, price) && size % listing.lotSize === 0, listing.symbol);
      assert.ok(level === 0 || Number(price) > Number(ladder[level - 1][0]), listing.symbol);
    });
    assert.ok([quote.bid, quote.ask].includes(quote.last), listing.symbol);
    assert.equal(quote.asOf, harness.now);
  }

  const trader = await harness.trader({ convert: { HKD: '20000' } });
  await trader.place({ symbol: 'AAPL', notionalUsd: '75000' });
  await trader.buy('00700.HK', '100');
  await harness.settle();
  assert.deepEqual(
    (await trader.list('orders')).map(({ status }) => status),
    ['filled', 'filled'],
  );
});

test('each midnight the grey-market company lists, and another begins', async (t) => {
  const harness = await simulatedFor(t, 'always', SUNDAY_NIGHT);
  const { instruments, quotes, rates } = harness.context.market;
  const [first] = instruments.listed('HK_GREY');
  assert.equal(first.greyMarketDate, '2027-01-10');

  await harness.travelTo('2027-01-11T00:00:30+08:00');
  const [second, third] = instruments.listed('HK_GREY');
  assert.deepEqual([second.greyMarketDate, third], ['2027-01-11', undefined]);
  assert.equal(instruments.get(first.symbol).market, 'HK');
  for (const { asOf } of [quotes.get(first.symbol), quotes.get(second.symbol), rates.get('HKD')]) {
    assert.equal(asOf, harness.now);
  }
});

test('with real hours a closed market holds its close', async (t) => {
  const harness = await simulatedFor(t, 'real', SUNDAY_NIGHT);
  const { quotes } = harness.context.market;
  const friday = quotes.get('00700.HK');
  assert.equal(friday.asOf, '2027-01-08T07:59:59.999Z');

  await harness.travelTo('2027-01-11T09:15:00+08:00');
  assert.equal(quotes.get('00700.HK').asOf, friday.asOf);
  assert.equal(quotes.get('D05.SI').asOf, harness.now);
  assert.equal(quotes.get('AAPL').asOf, harness.now);

  await harness.travelTo('2027-01-11T09:30:00+08:00');
  assert.equal(quotes.get('00700.HK').prevClose, friday.last);
});

test('a moved price and a moved clock outlast a restart, and prices tick on', async (t) => {
  const options = { env: { SANDBOX_MARKET: 'simulated' }, database: '' };
  const harness = await harnessFor(t, options);
  const trader = await harness.trader();
  await harness.skip(7200);
  await harness.context.simulator.movePrice('AAPL', '123.45');
  assert.equal(harness.context.market.quotes.held('AAPL').last.slice(0, 3), '123');
  await assert.rejects(harness.context.simulator.movePrice('AAPL', '0'), { status: 422 });

  const before = harness.now;
  await harness.restart();
  assert.ok(harness.now >= before);
  const { received } = await trader.connect(['AAPL']);
  const first = await received('quote');
  const next = await received('quote', ({ asOf }) => asOf > first.asOf);
  assert.ok(Math.abs(next.last / 123.45 - 1) < 0.2);
  assert.ok(!isStale(next, Date.parse(harness.now)));
});
