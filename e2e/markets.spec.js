import { flatDay } from '../server/test/research/history.js';
import { APPLE, CHINA_MOBILE, lotStock, usStock } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

const GREY = lotStock('02999.HK', 'Harbour Robotics', 100, {
  market: 'HK_GREY',
  greyMarketDate: '2027-01-08',
  listingDate: '2027-01-11',
});

test.beforeEach(async ({ harness }) => {
  await harness.list(APPLE, { last: '200', prevClose: '196', volume: 10 });
  await harness.list(usStock('KO', 'Coca-Cola'), { last: '57', prevClose: '60', volume: 5 });
  await harness.list(usStock('^SPX', 'S&P 500', { type: 'index' }), {
    last: '6800',
    prevClose: '6790',
  });
  await harness.feed('instruments', [CHINA_MOBILE, GREY]);
});

test('Markets shows the hours, indices and movers, and an index cannot be bought', async ({
  phone,
  harness,
}) => {
  await phone.open('', await harness.trader());
  await phone.sees('Open until 16:00 New York (05:00 your time)');
  await phone.sees(/^\+2\.04%$/);
  await phone.choose('Losers');
  await phone.sees(/^-5\.00%$/);
  await phone.isAccessible();

  await phone.text(/^S&P 500$/).click();
  await phone.sees('Key figures');
  await expect(phone.button('Buy')).toBeHidden();
});

test("only Pro is shown today's grey market", async ({ phone, harness }) => {
  await phone.open('', await harness.trader());
  await phone.choose('Hong Kong');
  await phone.sees('Closed until 09:30 Hong Kong');
  await phone.text(/^Harbour Robotics$/).click();
  await phone.sees('Trades are reversed if the listing is cancelled');

  await phone.open('', await harness.trader({ mode: 'lite' }));
  await phone.choose('Hong Kong');
  await phone.sees('No news yet');
  await expect(phone.text('Grey market today')).toBeHidden();
  await phone.tap('Search');
  await phone.type('Symbol or name', 'harbour');
  await phone.sees('No match for “harbour”');
});

test('a story opens to be read, and a sample says that it is one', async ({ phone, harness }) => {
  const words = { headline: 'A new phone', summary: 'In short.', body: 'First.\n\n<b>Second.</b>' };
  await harness.feed('news', [
    {
      ...words,
      id: 'wire/1',
      symbols: ['AAPL'],
      source: 'Wire',
      publishedAt: harness.now,
      isSample: true,
    },
  ]);
  await phone.open('', await harness.trader());
  await phone.sees(/^Sample$/);
  await phone.text(/^A new phone$/).click();
  await phone.sees('<b>Second.</b>');
  await phone.sees('This is a sample story');
  await phone.sees('In this story');
});

test('search forgives a typo, and remembers what was opened', async ({ phone, harness }) => {
  await phone.open('search', await harness.trader());
  await phone.sees('Most traded');
  await phone.type('Symbol or name', 'chna mobile');
  await expect(phone.text('Coca-Cola')).toBeHidden();
  await phone.text('China Mobile').click();
  await phone.sees('Key figures');

  await phone.open('search');
  await phone.sees('Recent');
  await phone.tap('Clear recent searches');
  await expect(phone.text('Recent')).toBeHidden();
});

test('the screener narrows by each filter, and resets', async ({ phone, harness }) => {
  await harness.feed('key-figures', [{ symbol: 'KO', eps: '3', dividendPerShare: '2.28' }]);
  await phone.open('', await harness.trader());
  await phone.tap('Screener');
  await phone.sees('2 matches');
  await phone.tap('Yield: Any yield');
  await phone.choose('Yield 3% or more');
  await phone.sees('1 match');
  await phone.sees('4.00%');
  await phone.tap('P/E: Any P/E');
  await phone.choose('P/E up to 15');
  await phone.sees('Nothing matches');
  await phone.tap('Reset filters');
  await phone.sees('2 matches');
});

test('a comparison grows from a stock page', async ({ phone, harness }) => {
  await harness.feed('candles?symbol=AAPL', [
    flatDay('2026-01-07', '100'),
    flatDay('2026-12-31', '160'),
  ]);
  await harness.feed('candles?symbol=KO', [flatDay('2026-12-31', '76')]);
  await phone.open('stock/AAPL', await harness.trader());
  await phone.tap('Compare');
  await phone.sees('AAPL +100.00%');
  await phone.tap('Add a stock or fund');
  await phone.type('Symbol or name', 'coca');
  await phone.text('Coca-Cola').click();
  await phone.sees('since 31 Dec 2026');
  await phone.choose('YTD');
  await phone.sees('AAPL +25.00%');
  await phone.tap('Remove AAPL');
  await expect(phone.text('AAPL')).toBeHidden();
  await phone.sees('KO -25.00%');
});
