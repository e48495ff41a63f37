import { codeSentTo } from '../server/test/identity/people.js';
import { APPLE } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

async function typeCode(phone, harness, to) {
  await expect(phone.field('Code')).toBeVisible();
  await phone.isAccessible();
  await phone.type('Code', await codeSentTo(harness, to));
}

test('a number that is linked in Me then signs in by code', async ({ phone, harness }) => {
  const customer = await harness.trader();
  await phone.open('me', customer);
  await phone.tap(/^Phone number/);
  await phone.sees('Singapore (+65)');
  await phone.type('Phone number', '9123 4567');
  await phone.type('Your password', 'not the one');
  await phone.tap('Send code');
  await phone.sees('Wrong password');
  await phone.type('Your password', customer.login.password);
  await phone.tap('Send code');
  await typeCode(phone, harness, '+6591234567');
  await phone.tap('Sign out');

  await phone.tap('Sign in');
  await phone.tap('Use a phone code');
  await phone.type('Phone number', '+65 9123-4567');
  await phone.tap('Send code');
  await typeCode(phone, harness, '+6591234567');
  await phone.sees('Demo account');
});

test('a forgotten password is reset with a mailed code', async ({ phone, harness }) => {
  const { login } = await harness.trader();
  await phone.open('sign-in');
  await phone.tap('Forgot password?');
  await phone.type('E-mail', login.email);
  await phone.tap('Send code');
  await typeCode(phone, harness, login.email);
  await phone.type('New password', 'a new password');
  await phone.tap('Save and sign in');
  await phone.sees('Demo account');
});

test('Me shows the fees and the risks, changes the name and resets the demo', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  const customer = await harness.trader();
  await customer.buy('AAPL', '3');
  await phone.open('me', customer);
  await phone.tap('Fee schedule');
  await expect(phone.page.frameLocator('iframe').getByText('Stamp duty').first()).toBeVisible();
  await phone.tap('Close');
  await phone.tap('Risk disclosures');
  await phone.sees('You can lose money');
  await phone.tap('Back');

  await phone.tap('Change your name');
  await phone.type('Your name', 'Mei Ling');
  await phone.tap('Save');
  await expect(phone.role('heading', 'Mei Ling')).toBeVisible();
  await phone.tap('Reset demo account');
  await phone.tap('Reset');
  await phone.sees('back at USD 100,000');
  expect(await customer.list('positions')).toEqual([]);
});

test('an account is closed with a code in place of the password', async ({ phone, harness }) => {
  const customer = await harness.trader();
  await phone.open('me', customer);
  await phone.tap('Close your account');
  await phone.tap('Send me a code instead');
  await typeCode(phone, harness, customer.login.email);
  await phone.tap('Close account');
  await phone.tap('Close for good');
  await expect(phone.button('Create account')).toBeVisible();
  expect((await harness.visitor.request('POST', '/auth/login', customer.login)).status).toBe(401);
});
