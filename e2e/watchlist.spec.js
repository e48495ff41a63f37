import { APPLE, usStock } from '../server/test/support/listings.js';
import { drag } from './support/finger.js';
import { expect, test } from './support/fixtures.js';

const rowsOf = (phone) => phone.page.getByText(/^(AAPL|KO|TSLA)$/).filter({ visible: true });

test.beforeEach(async ({ harness }) => {
  await harness.list(APPLE, { last: '200', prevClose: '196' });
  await harness.list(usStock('KO', 'Coca-Cola'), { last: '57', prevClose: '60' });
  await harness.list(usStock('TSLA', 'Tesla'), { last: '440', prevClose: '400' });
});

async function openWatchingAll(phone, harness) {
  const customer = await harness.trader();
  for (const symbol of ['AAPL', 'KO', 'TSLA']) {
    await customer.put(`/watchlist/${symbol}`);
    await harness.skip(1);
  }
  await phone.open('watchlist', customer);
  await expect(rowsOf(phone)).toHaveText(['TSLA', 'KO', 'AAPL']);
}

test('stars in search and on the stock page fill the list, whose rows tick', async ({
  phone,
  harness,
}) => {
  await phone.open('watchlist', await harness.trader());
  await phone.tap('Find a stock');
  await phone.tap('Add AAPL to watchlist');
  await phone.text('Coca-Cola').click();
  await phone.tap('Add to watchlist');
  await expect(phone.button('Remove from watchlist')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(rowsOf(phone)).toHaveText(['AAPL', 'KO']);
  await harness.quote('AAPL', '201.25');
  await phone.sees('201.25');
});

test('the list sorts by name and by change', async ({ phone, harness }) => {
  await openWatchingAll(phone, harness);
  await phone.choose('A–Z');
  await expect(rowsOf(phone)).toHaveText(['AAPL', 'KO', 'TSLA']);
  await phone.choose('Gainers');
  await expect(rowsOf(phone)).toHaveText(['TSLA', 'AAPL', 'KO']);
  await phone.choose('Losers');
  await expect(rowsOf(phone)).toHaveText(['KO', 'AAPL', 'TSLA']);
});

test('a swipe or a button removes a row, and Undo puts it back in its place', async ({
  phone,
  harness,
}) => {
  await openWatchingAll(phone, harness);
  const lift = await drag(phone.page.getByRole('button', { name: 'Coca-Cola' }), { x: -170 });
  await lift();
  await expect(rowsOf(phone)).toHaveText(['TSLA', 'AAPL']);
  await phone.tap('Undo');
  await expect(rowsOf(phone)).toHaveText(['TSLA', 'KO', 'AAPL']);

  await phone.tap('Edit');
  await phone.tap('Remove TSLA');
  await expect(rowsOf(phone)).toHaveText(['KO', 'AAPL']);
});
