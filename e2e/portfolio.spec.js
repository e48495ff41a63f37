import { readFile } from 'node:fs/promises';
import { APPLE, contract, usStock } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

test('a new demo shows its cash and what to do next', async ({ phone, harness }) => {
  await phone.open('trade', await harness.trader());
  await phone.sees('Available cash');
  await phone.sees('USD 100,000.00');
  await phone.isAccessible();
  await phone.tap(/^Set up auto-invest/);
  await expect(phone.button('Start plan')).toBeVisible();
});

test('positions and the total follow the price, sort, and open their stock', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  await harness.list(usStock('KO', 'Coca-Cola'), '60');
  await harness.list(usStock('MSFT', 'Microsoft'), '400');
  const trader = await harness.trader();
  for (const symbol of ['AAPL', 'KO', 'MSFT']) await trader.buy(symbol, '10');
  await trader.sell('AAPL', '4', { limitPrice: '300' });
  await trader.buy('KO', '10', { limitPrice: '50' });
  await phone.open('trade', trader);
  await phone.sees('USD 99,997.00');
  await phone.sees('4 shares reserved for open orders');
  await phone.sees(/Held for open orders\s*USD 501.00/);

  await harness.quote('AAPL', '210');
  await phone.sees('+100.00 (+5.00%)');
  await phone.sees('USD 100,097.00');
  await phone.sees('+100.00 (+0.10%) on the day');

  await phone.tap('Show chart');
  await expect(phone.role('img', /^Account value over time/)).toBeVisible();

  const cards = phone.button(/Average cost/);
  await expect(cards).toHaveText([/^MSFT/, /^AAPL/, /^KO/]);
  await phone.choose('A–Z');
  await expect(cards).toHaveText([/^AAPL/, /^KO/, /^MSFT/]);
  await phone.isAccessible();
  await cards.first().click();
  await phone.sees('Your position');
});

test('a Lite customer sees a written put and closes it', async ({ phone, harness }) => {
  const put = contract({ underlying: 'AAPL', expiry: '2027-02-19', right: 'put', strike: '180' });
  await harness.list(APPLE, '200');
  await harness.list(put, '2');
  const trader = await harness.trader();
  await trader.post(`/accounts/${trader.accountId}/options`, { acknowledged: true });
  await trader.sell(put.symbol, '1');
  await trader.patch('/me', { mode: 'lite' });

  await phone.open('trade', trader);
  await phone.sees('USD 18,000.00 held to secure this put');
  await phone.tap('Close position in AAPL 19 Feb 180 Put');
  await phone.tap('Review order');
  await phone.tap('Confirm');
  await expect.poll(() => trader.list('positions')).toEqual([]);
});

test('activity lists a trade and exports it', async ({ phone, harness }) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await phone.open('trade', trader);
  await phone.choose('Activity');
  await phone.sees('Practice money');
  await trader.buy('AAPL', '1');
  await phone.sees('Balance USD 99,799.00');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Export CSV'),
  ]);
  expect(download.suggestedFilename()).toBe('aliquot-demo-activity.csv');
  const csv = await readFile(await download.path(), 'utf8');
  expect(csv).toMatch(/^\uFEFFTime \(UTC\),/);
  expect(csv).toContain('Bought 1 share of AAPL at 200.00,AAPL,USD,-200.00,99800.00');
});

test('offline, the portfolio stays and says how old it is', async ({ phone, harness }) => {
  await phone.open('trade', await harness.trader());
  await phone.sees('USD 100,000.00');
  await phone.page.context().setOffline(true);
  await phone.sees('Account value as of 8 Jan, 00:00');
  await phone.sees('USD 100,000.00');
});
