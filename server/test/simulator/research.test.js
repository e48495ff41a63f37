import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergedBy } from '@aliquot/core/candles';
import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { formatPrice } from '@aliquot/core/format';
import { simulatedFor } from './support.js';

const spanOf = (candles) => mergedBy(candles, () => 'all')[0];
const returnsOf = (candles) =>
  candles.slice(1).map(({ close }, day) => Math.log(close / candles[day].close));
const meanProduct = (a, b) => a.reduce((total, value, day) => total + value * b[day], 0) / a.length;

async function assertAgreement({ research, market }, symbol, closedDate) {
  const quote = market.quotes.get(symbol);
  const daily = await research.dailyCandles(symbol);
  assert.ok(daily[0].date < '2022-01-15');
  assert.deepEqual([daily.at(-1).date, daily.at(-1).close], [closedDate, quote.prevClose]);

  const today = spanOf((await research.chart(symbol, '1D')).candles);
  for (const name of ['open', 'high', 'low', 'volume'])
    assert.equal(today[name], quote[name], name);
  assert.equal(today.close, quote.last);

  const week = (await research.chart(symbol, '5D')).candles;
  for (const { date, ...candle } of daily.slice(-4)) {
    const { at, ...fromIntraday } = spanOf(week.filter((each) => each.at.startsWith(date)));
    assert.deepEqual(fromIntraday, candle, date);
  }

  const { next, past } = await research.earnings(symbol);
  assert.ok(next.reportDate > closedDate);
  assert.equal(past.length, 8);
  for (const { reportDate, movePct } of past) {
    const day = daily.findIndex(({ date }) => date === reportDate);
    assert.equal(
      movePct,
      String(roundHalfUp(percentChange(daily[day - 1].close, daily[day].close), 2)),
    );
  }
  assert.equal((await research.filings(symbol))[0].filedOn, past[0].reportDate);

  const [story] = await research.news({ market: 'US' });
  assert.ok(story.isSample);
  assert.ok(story.summary.includes(formatPrice(market.quotes.get('^SPX').prevClose)));
}

test('history, charts, reports and news agree with the price, also after a jump', async (t) => {
  const harness = await simulatedFor(t, 'real', '2027-01-15T11:02:00-05:00');
  const { simulator, research, corporate, db } = harness.context;
  await simulator.whenFilled();
  await assertAgreement(harness.context, 'AAPL', '2027-01-14');
  const storyCount = await db.models.Article.count();

  await harness.travelTo('2027-01-27T14:12:00-05:00');
  await simulator.whenFilled();
  await assertAgreement(harness.context, 'AAPL', '2027-01-26');
  assert.equal((await research.dailyCandles('AAPL', { from: '2027-01-15' })).length, 7);
  assert.equal((await research.earnings('AAPL')).past[0].reportDate, '2027-01-26');
  assert.ok((await corporate.actionsOf('AAPL'))[0].exDate > '2027-01-26');
  assert.ok((await db.models.Article.count()) < storyCount * 1.4);

  const histories = await Promise.all(
    ['AAPL', 'SPY', '^SPX'].map((symbol) => research.dailyCandles(symbol)),
  );
  const [stock, fund, index] = histories.map(returnsOf);
  const likeness = (a) =>
    meanProduct(a, index) / Math.sqrt(meanProduct(a, a) * meanProduct(index, index));
  assert.ok(likeness(fund) > 0.99);
  assert.ok(likeness(stock) > 0.3 && likeness(stock) < 0.8);
  const volatility = Math.sqrt(252 * meanProduct(stock, stock));
  assert.ok(Math.abs(volatility / simulator.volatilityOf('AAPL') - 1) < 0.2);
});
