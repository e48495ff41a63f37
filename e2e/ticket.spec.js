import { APPLE, CHINA_MOBILE, contract } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

test.beforeEach(({ harness }) => harness.list(APPLE, '200'));

async function reviewAmount(phone, amount) {
  await phone.type('Amount (USD)', amount);
  await phone.tap('Review order');
  await expect(phone.button('Confirm')).toBeEnabled();
}

async function cannotGoAhead(phone) {
  await expect(phone.button('Review order')).toBeDisabled();
  await expect(phone.button('Confirm')).toBeDisabled();
}

test('acceptance 2, fractional buy: USD 1 buys 0.005 shares in two taps', async ({
  phone,
  harness,
}) => {
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('stock/AAPL', trader);
  await phone.tap('Buy');
  await phone.type('Amount (USD)', '1');
  await phone.sees('Buys about 0.005 shares');
  await phone.isAccessible();
  await phone.tap('Review order');
  for (const text of [
    'Commission',
    'USD 1.01',
    'USD 99,998.99',
    'Capital at risk. Not investment advice.',
  ]) {
    await phone.sees(text);
  }
  await phone.isAccessible();
  await phone.tap('Confirm');

  await phone.seesHeading('Filled');
  await phone.sees('You bought 0.005 shares of AAPL at 200.00.');
  expect(await trader.list('orders')).toMatchObject([{ status: 'filled', filledQty: '0.005' }]);
  expect(await trader.cash()).toEqual({ available: '99998.99', held: '0.00' });
});

test('acceptance 3, notional minimum: USD 0.50 disables Confirm', async ({ phone, harness }) => {
  await phone.open('ticket/AAPL', await harness.trader({ mode: 'lite' }));
  await phone.type('Amount (USD)', '0.50');
  await phone.sees('Minimum USD 1');
  await cannotGoAhead(phone);

  await phone.tap('Use USD 1.00');
  await phone.tap('Review order');
  await expect(phone.button('Confirm')).toBeEnabled();
});

test('acceptance 4, HK lot size: 750 is refused, with the nearest lots a tap away', async ({
  phone,
  harness,
}) => {
  await harness.list(CHINA_MOBILE, '80');
  await phone.open('ticket/00941.HK', await harness.trader({ mode: 'lite' }));
  await phone.type('Quantity', '750');
  await phone.sees('Lot size is 500. Try 500 or 1,000');
  await cannotGoAhead(phone);

  await phone.tap('Use 1,000');
  await phone.tap('Raise quantity');
  await expect(phone.field('Quantity')).toHaveValue('1500');
  await phone.sees('Fri 8 Jan, 09:30 Hong Kong');
});

test('acceptance 5, insufficient funds: a buy costing 60 with USD 50 is rejected', async ({
  phone,
  harness,
}) => {
  const trader = await harness.trader({ convert: { HKD: '99950' } });
  await phone.open('ticket/AAPL', trader);
  await phone.sees('USD 50.00 available');
  await phone.type('Limit price', '60');
  await phone.tap('Review order');
  await phone.sees('You are USD 10.60 short');
  await phone.tap('Confirm');

  await phone.sees('Order rejected: Insufficient funds');
  const [order] = await trader.list('orders');
  await phone.open(`order/${order.id}`);
  await phone.seesHeading('Rejected');
  await phone.sees('Insufficient funds');
  await expect(phone.button('Ask the assistant')).toBeVisible();
});

test('acceptance 7, iceberg in Lite: only Pro has it, and it must hide something', async ({
  phone,
  harness,
}) => {
  await phone.open('ticket/AAPL', await harness.trader({ mode: 'lite' }));
  await phone.tap('More options');
  const types = phone.role('radiogroup', 'Order type').getByRole('radio');
  await expect(types).toHaveText(['Market', 'Limit', 'Stop', 'Stop-limit']);

  await phone.tap('Close');
  await phone.goToTab('Me');
  const pro = phone.page.getByRole('radio', { name: /^Pro/ });
  await pro.click();
  await expect(pro).toBeChecked();
  await phone.open('ticket/AAPL');
  await phone.choose('Iceberg');
  await phone.type('Quantity', '100');
  await phone.type('Display quantity', '100');
  await phone.sees('less than the total quantity');
  await cannotGoAhead(phone);

  await phone.type('Display quantity', '10');
  await phone.choose('24-hour');
  await phone.tap('Review order');
  await phone.tap('Confirm');
  await phone.seesHeading('Partly filled');
});

test('acceptance 10, offline: the price shows its time and Confirm is disabled', async ({
  phone,
  harness,
  context,
}) => {
  await phone.open('stock/AAPL', await harness.trader({ mode: 'lite' }));
  await phone.sees('200.00');
  await context.setOffline(true);
  await phone.sees('You are offline. Showing the last data received');
  await phone.sees('As of 8 Jan, 00:00');
  await phone.tap('Buy');
  await phone.sees('Reconnect to confirm an order');
  await phone.sees('As of 8 Jan, 00:00');
  await cannotGoAhead(phone);

  await context.setOffline(false);
  await reviewAmount(phone, '5');
  await context.setOffline(true);
  await expect(phone.button('Confirm')).toBeDisabled();
  await context.setOffline(false);
  await expect(phone.button('Confirm')).toBeEnabled();
});

test('"Sell all" leaves no dust, though the price moves', async ({ phone, harness }) => {
  const trader = await harness.trader({ mode: 'lite' });
  await trader.buy('AAPL', '0.123457');
  await phone.open('ticket/AAPL?side=sell', trader);
  await phone.tap('Sell all');
  await phone.tap('Review order');
  await harness.quote('AAPL', '203.17');
  await phone.tap('Confirm');

  await phone.sees('You sold 0.123457 shares of AAPL at 203.17.');
  expect(await trader.position('AAPL')).toBeUndefined();
});

test('a sale with nothing free says why, and leads on', async ({ phone, harness }) => {
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('ticket/AAPL?side=sell', trader);
  await phone.sees('You own no AAPL yet');
  await cannotGoAhead(phone);
  await phone.tap('Buy instead');
  await phone.tap('USD 50');
  await phone.sees('Buys about 0.25 shares');

  await trader.buy('AAPL', '3');
  await trader.sell('AAPL', '3', { limitPrice: '250' });
  await phone.sees('You have 3 shares');
  await phone.choose('Sell');
  await phone.sees('All your AAPL shares are reserved');
  await phone.tap(/^Sell 3 shares of AAPL/);
  await phone.tap('Cancel');
  await phone.tap('Cancel order');
  await phone.seesHeading('Cancelled');
  await phone.tap('Done');
  await phone.sees('3 shares free to sell');
});

test('after the close, the session that is open is a tap away', async ({ phone, harness }) => {
  await harness.travelTo('2027-01-07T22:00:00-05:00');
  await harness.quote('AAPL', '200');
  await phone.open('ticket/AAPL?orderType=iceberg&qty=30&displayQty=10', await harness.trader());
  await phone.sees('Fri 8 Jan, 09:30 New York');
  await phone.tap('Use 24-hour trading, open now');
  await phone.tap('Review order');
  await phone.tap('Confirm');
  await phone.sees('You bought 10 shares of AAPL at 200.00.');
});

test('Pro prices from the depth, steps by tick and sizes net of fees', async ({
  phone,
  harness,
}) => {
  const [bids, asks] = [
    ['199.99', '199.5'],
    ['200', '200.5'],
  ].map((prices) => prices.map((price) => [price, '300']));
  await harness.quote('AAPL', { bid: '199.99', ask: '200', bids, asks });
  await phone.open('ticket/AAPL?orderType=market', await harness.trader());
  await expect(phone.role('radio', 'Until cancelled')).toBeHidden();
  await phone.tap('Max');
  await expect(phone.field('Quantity')).toHaveValue('499');

  await phone.tap('Show depth');
  await phone.tap('Bid 199.50, size 300');
  await phone.tap('Lower limit price');
  await expect(phone.field('Limit price')).toHaveValue('199.49');
  await phone.sees('Thu 7 Jan, 16:00 New York Fri 8 Jan, 05:00 your time');
});

test('a tick that reaches the stop is reported while the ticket is open', async ({
  phone,
  harness,
}) => {
  await phone.open('ticket/AAPL?orderType=stop', await harness.trader());
  await phone.type('Stop price', '201');
  await expect(phone.button('Review order')).toBeEnabled();
  await harness.quote('AAPL', '202');
  await phone.sees('A buy stop must be above the last price, 202.00');
  await phone.tap('Use 202.01');
  await expect(phone.button('Review order')).toBeEnabled();
});

test('numbers are read as typed, and closing asks before it loses them', async ({
  phone,
  harness,
}) => {
  await phone.open('ticket/AAPL?qty=lots&limitPrice=-1', await harness.trader({ mode: 'lite' }));
  await phone.type('Amount (USD)', 'ten');
  await phone.sees('Enter a number, in digits');
  await reviewAmount(phone, '$1,250.5');
  await phone.sees('Buy USD 1,250.50 of AAPL');

  await phone.tap('Back');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(phone.field('Amount (USD)')).toHaveValue('$1,250.5');
  await phone.tap('Close');
  await phone.tap('Discard');
  await expect(phone.role('tab', 'Trade')).toBeVisible();
});

test('an old preview is made again, and nothing is placed until it is confirmed', async ({
  phone,
  harness,
}) => {
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('ticket/AAPL', trader);
  await reviewAmount(phone, '50');
  await harness.skip(61);
  await harness.quote('AAPL', '250');
  await phone.tap('Confirm');
  await phone.sees('The figures were out of date');
  expect(await trader.list('orders')).toEqual([]);

  await phone.tap('Confirm');
  await phone.sees('You bought 0.2 shares');
});

test('a double tap places one order, and its reply alone shows "Filled"', async ({
  phone,
  harness,
  page,
}) => {
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('ticket/AAPL', trader);
  await reviewAmount(phone, '10');
  await page.route(/\/(orders|instruments)\/|\/fills/, () => {});
  await phone.button('Confirm').evaluate((button) => [button.click(), button.click()]);

  await phone.seesHeading('Filled');
  expect(await trader.list('orders')).toHaveLength(1);
});

test('a retry after a lost reply places one order, however late', async ({
  phone,
  harness,
  page,
}) => {
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('ticket/AAPL', trader);
  await reviewAmount(phone, '10');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/orders', loseReply, { times: 1 });
  await phone.tap('Confirm');
  await phone.sees('No answer came');
  await expect(phone.button('Edit')).toBeDisabled();

  await harness.skip(120);
  await phone.tap('Retry');
  await phone.seesHeading('Filled');
  expect(await trader.list('orders')).toHaveLength(1);
});

test('a put leads to enabling options, then is written against cash', async ({
  phone,
  harness,
}) => {
  const put = contract({ underlying: 'AAPL', expiry: '2027-01-15', right: 'put', strike: '195' });
  await harness.list(put, '2.5');
  await phone.open(`ticket/${put.symbol}?side=sell`, await harness.trader());
  await phone.type('Contracts', '2');
  await cannotGoAhead(phone);
  await phone.tap('Enable options');
  await phone.tap('Accept and enable');

  await expect(phone.role('radio', 'Sell to open')).toBeChecked();
  await phone.sees('It sets aside USD 39,000.00 of your cash');
  await phone.sees('Break-even');
  await phone.tap('Review order');
  await phone.tap('Confirm');
  await phone.sees('You sold 2 contracts of AAPL 15 Jan 195 Put at 2.50.');
});
