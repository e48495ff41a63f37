import { APPLE, usStock } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

const alertOf = (phone) => phone.page.getByRole('alert');

test('acceptance 8, final day reminder: at 09:00 an alert names the instrument', async ({
  phone,
  harness,
}) => {
  await harness.list(usStock('OLD', 'Old Mills', { lastTradingDate: '2027-01-08' }), '20');
  const trader = await harness.trader();
  const order = await trader.buy('OLD', '10', { limitPrice: '15', tif: 'gtc' });
  await harness.travelTo('2027-01-08T08:59:59-05:00');
  await phone.openForAlerts('trade', trader);
  await expect(phone.button('Inbox')).toBeVisible();

  await harness.skip(1);
  await expect(alertOf(phone)).toContainText('Old Mills (OLD) stops trading today');
  await phone.tap('Inbox, 1 new');
  await phone.tap(/^Last trading day for OLD/);
  await expect(phone.page).toHaveURL(new RegExp(`order/${order.id}`));
  await expect.poll(() => trader.get('/notifications/unread')).toEqual({});
});

test('an order that the customer is watching raises no alert and no badge', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader({ mode: 'lite' });
  await phone.openForAlerts('ticket/AAPL?side=buy', trader);
  await phone.type('Amount (USD)', '5');
  await phone.tap('Review order');
  await phone.tap('Confirm');

  await expect.poll(() => trader.get('/notifications')).toMatchObject([{ readAt: harness.now }]);
  await expect(phone.button('View')).toBeHidden();
});

test('a topic that is turned off goes only to the inbox', async ({ phone, harness }) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await phone.openForAlerts('inbox', trader);
  await phone.sees('Nothing here yet');
  await phone.tap('Notification settings');
  await phone.role('switch', /^Orders/).click();
  await expect.poll(() => trader.get('/alert-settings')).toMatchObject({ orders: false });
  await phone.isAccessible();
  await phone.tap('Back');

  await trader.buy('AAPL', '1');
  await phone.sees('1 unread');
  expect(await alertOf(phone).count()).toBe(0);
  await phone.isAccessible();
  await phone.tap('Mark all as read');
  await expect(phone.text('1 unread')).toBeHidden();
  await phone.sees('AAPL buy order filled');
});

test('what came while the app was closed is shown on return, and only once', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await phone.openForAlerts('trade', trader);
  await phone.page.goto('about:blank');
  for (let count = 0; count < 4; count += 1) await trader.buy('AAPL', '1');
  await phone.open('trade');
  await expect(alertOf(phone)).toContainText('4 new notifications');

  await phone.page.goto('about:blank');
  await trader.sell('AAPL', '1');
  await phone.open('trade');
  await expect(alertOf(phone)).toContainText('Sold 1 share of AAPL');
});

test('a demo notification says so beside a live account, and opens in the demo', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  const { db, accounts } = harness.context;
  await db.write((transaction) => accounts.ensure(trader.user.id, 'live', transaction));
  await trader.buy('AAPL', '1');
  await phone.open('trade', trader);
  await phone.choose('Live');
  await phone.sees('USD 0.00');
  await expect(phone.text('Demo account')).toBeHidden();

  await phone.tap('Inbox, 1 new');
  await phone.tap(/^Demo · AAPL buy order filled/);
  await phone.sees('Demo account');
});
