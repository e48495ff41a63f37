import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { APPLE, usStock } from '../support/listings.js';
import { publishStory, setScene } from './scene.js';

const bulletsOf = async (customer, owner) => (await customer.get(`/${owner}/brief`)).bullets;

test("an instrument's brief leads with its price, then what is most unusual", async (t) => {
  const mei = await setScene(await harnessFor(t));
  const [price, news, ...rest] = await bulletsOf(mei, 'instruments/NVDA');
  assert.match(price, /USD 141\.00, down 6\.00%/);
  assert.match(news, /NVIDIA delays its next chip/);
  assert.deepEqual(rest, [
    'Volume is 450, 4.50 times a usual full day.',
    'In the wider market, the S&P 500 is down 1.00%.',
    'The price is level with its 52-week low of 141.00.',
  ]);
});

test("a market's brief has its index, leaders, news and breadth", async (t) => {
  const mei = await setScene(await harnessFor(t));
  const [index, leaders, news, breadth] = await bulletsOf(mei, 'markets/US');
  assert.equal(index, 'The S&P 500 is down 1.00% at 6,930.00.');
  assert.match(
    leaders,
    /AAPL\) leads the gainers, up 2\.04%.*NVDA\) leads the losers, down 6\.00%/,
  );
  assert.match(news, /NVIDIA delays/);
  assert.equal(breadth, 'Of 2 US listings, 1 rose and 1 fell.');
});

test('a halt, a last trading day and near earnings are told', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(
    usStock('OLD', 'Old Mills', { halted: true, lastTradingDate: '2027-01-08' }),
    '20',
  );
  await harness.feed('earnings', [{ symbol: 'OLD', reportDate: '2027-01-07', upcoming: true }]);
  const [, halt, ending, earnings] = await bulletsOf(await harness.trader(), 'instruments/OLD');
  assert.match(halt, /halted/);
  assert.match(ending, /last trading day is Fri 8 Jan 2027, tomorrow/);
  assert.match(earnings, /reports earnings on Thu 7 Jan 2027, today/);
});

test('with nothing from the last 24 hours there is no brief, until news comes', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const mei = await harness.trader();
  await harness.travelTo('2027-01-10T11:00:00-05:00');
  assert.deepEqual(await bulletsOf(mei, 'instruments/AAPL'), []);
  assert.deepEqual(await bulletsOf(mei, 'markets/US'), []);

  await harness.skip(60);
  await publishStory(harness, 'AAPL', 'Apple opens a shop');
  assert.match((await bulletsOf(mei, 'instruments/AAPL'))[1], /opens a shop/);
  assert.equal((await mei.request('GET', '/instruments/NOPE/brief')).status, 404);
});
