import { feedWeekdays } from '../server/test/research/history.js';
import { APPLE, contract } from '../server/test/support/listings.js';
import { drag } from './support/finger.js';
import { expect, test } from './support/fixtures.js';

const chartOn = (phone, range) => phone.page.getByRole('img', { name: `price chart, ${range}` });

test.beforeEach(async ({ harness }) => {
  await harness.list(APPLE);
  await feedWeekdays(harness, 'AAPL', ['2026-01-01', '2027-01-06'], (date) =>
    date <= '2026-12-08' ? '160' : '196',
  );
  await harness.quote('AAPL', '200');
});

test('a finger scrubs the chart sideways, and scrolls the page upwards', async ({
  phone,
  harness,
}) => {
  const trader = await harness.trader({ mode: 'lite' });
  await trader.buy('AAPL', '2');
  await phone.open('stock/AAPL', trader);
  await phone.sees('+4.00 (+2.04%)');
  await phone.choose('1M');
  await phone.sees('+25.00%');
  const chart = chartOn(phone, '1M');

  let lift = await drag(chart, { x: -175 });
  await phone.sees('8 Dec 2026');
  await lift();
  lift = await drag(chart, { x: 150 });
  await phone.sees('You bought 2 at 200.00');
  await lift();

  const { y } = await chart.boundingBox();
  lift = await drag(chart, { y: -100 });
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
  await phone.sees('Past month');
  await lift();
});

test('Pro adds candles, studies and the options chain', async ({ phone, harness }) => {
  await harness.list(
    contract({ underlying: 'AAPL', expiry: '2027-01-15', right: 'call', strike: '200' }),
  );
  await phone.open('stock/AAPL', await harness.trader({ mode: 'lite' }));
  await expect(phone.button('Auto-invest')).toBeVisible();
  await expect(phone.button('Options chain')).toBeHidden();
  await expect(phone.role('checkbox', 'RSI')).toBeHidden();

  await phone.open('stock/AAPL', await harness.trader());
  await phone.choose('1Y');
  for (const tool of ['Candles', 'MA', 'RSI', 'MACD']) await phone.role('checkbox', tool).click();
  await phone.sees('MA5: 196.80');
  await phone.sees('RSI 14: 100.00');
  await phone.sees(/MACD 12, 26: \d/);
  await expect(phone.button('Options chain')).toBeVisible();
});

test('key figures follow the price, beside earnings moves and filings', async ({
  phone,
  harness,
}) => {
  const symbol = 'AAPL';
  await harness.feed('key-figures', [{ symbol, sharesOutstanding: '15000000000' }]);
  await harness.feed('filings', [
    { symbol, id: 'k', form: '10-K', title: 'Annual report', filedOn: '2026-10-30' },
  ]);
  await harness.feed('earnings', [
    { symbol, reportDate: '2026-07-30', movePct: '2.1', upcoming: false },
    { symbol, reportDate: '2026-10-29', movePct: '-3.7', upcoming: false },
    { symbol, reportDate: '2027-01-28', upcoming: true },
  ]);
  await phone.open('stock/AAPL', await harness.trader());
  await phone.sees('USD 3T');
  await harness.quote(symbol, '210');
  for (const words of ['USD 3.15T', 'P/E–', '±2.90%', 'Next report, in 21 days', 'Annual report']) {
    await phone.sees(words);
  }
});

test('a halt and a last trading day are announced, and Buy opens the ticket', async ({
  phone,
  harness,
}) => {
  await harness.list({ ...APPLE, halted: true, lastTradingDate: '2027-01-07' });
  await phone.open('stock/AAPL', await harness.trader());
  await phone.sees('Trading is halted. Orders wait');
  await phone.sees('Today is the last trading day');
  await phone.tap('Buy');
  await expect(phone.button('Review order')).toBeVisible();
});

test('offline, the page keeps its price and chart, and a new range waits', async ({
  phone,
  harness,
  context,
}) => {
  await phone.open('stock/AAPL', await harness.trader());
  await phone.sees('+4.00 (+2.04%)');
  await expect(chartOn(phone, '1D')).toBeVisible();
  await context.setOffline(true);
  await phone.choose('5Y');
  await phone.sees('No connection');
  await phone.choose('1D');
  await expect(chartOn(phone, '1D')).toBeVisible();
  await phone.sees('As of 8 Jan, 00:00');
});

test('an unknown symbol says so', async ({ phone, harness }) => {
  await phone.open('stock/NONE', await harness.trader());
  await phone.sees('Instrument not found');
  await expect(phone.button('Buy')).toBeHidden();
});
