import { APPLE } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 1, demo start: "Try demo" gives USD 100,000.00', async ({ phone }) => {
  await phone.open();
  await phone.tap('Create account');
  await phone.type('Your name', 'Mei Tan');
  await phone.type('E-mail', 'mei@example.com');
  await phone.type('Password', crypto.randomUUID());
  await phone.isAccessible();
  await phone.tap('Sign up');
  await phone.tap('Try demo');
  await phone.goToTab('Trade');

  await phone.sees('Demo account');
  await phone.sees('USD 100,000.00');
});

test('a price ticks, and is marked once it is over 15 seconds old', async ({ phone, harness }) => {
  await harness.list(APPLE, '200');
  await phone.open('stock/AAPL', await harness.trader());
  await phone.sees('200.00');
  await harness.quote('AAPL', '201.25');
  await phone.sees('201.25');

  await harness.skip(16);
  await phone.page.reload();
  await phone.sees('Delayed');
  await harness.quote('AAPL', '202');
  await expect(phone.text('Delayed')).toBeHidden();
});
