import {
  Operator,
  apply,
  codeSentTo,
  liveTrader,
  picture,
} from '../server/test/identity/people.js';
import { APPLE, ASIA_OPEN, CHINA_MOBILE } from '../server/test/support/listings.js';
import { Trader } from '../server/test/support/trader.js';
import { expect, test } from './support/fixtures.js';
import { Phone } from './support/phone.js';

const ANSWERS = ['Up to 3 years', 'In 1 to 5 years', 'Up to half', 'Up to 30%'];

async function addIdPhoto(phone) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Gallery');
  await (
    await chooser
  ).setFiles({ name: 'id.png', mimeType: 'image/png', buffer: await picture().png().toBuffer() });
  await expect(phone.field('Your ID photo')).toBeVisible();
  await phone.tap('Continue');
}

async function fillInApplication(phone) {
  await phone.type('Legal name', 'Tan Mei Ling');
  await phone.type('Date of birth', '1990-05-17');
  await phone.tap('Country of residence: Choose');
  await phone.type('Search countries', 'hong');
  await phone.tap('Hong Kong');
  await phone.type('Tax ID', 'a123456(7)');
  await phone.isAccessible();
  await phone.tap('Continue');
  await addIdPhoto(phone);
  for (const answer of ANSWERS) await phone.choose(answer);
  await phone.isAccessible();
  await phone.tap('Continue');
  await phone.tap('Submit application');
  await expect(phone.button('Practise in demo')).toBeVisible();
}

async function openOffice(browser, harness) {
  const { login } = await Operator.add(harness);
  const office = new Phone(
    await (await browser.newContext({ viewport: { width: 1200, height: 800 } })).newPage(),
    harness,
  );
  await office.page.goto(`${harness.url}/office`);
  await office.type('E-mail', login.email);
  await office.type('Password', login.password);
  await office.tap('Sign in');
  return Object.assign(office, { follow: (name) => office.role('link', name).click() });
}

test('acceptance 12, live lock: the ticket says "Account under review" and places no order', async ({
  phone,
  harness,
}) => {
  await harness.list(APPLE, '200');
  const applicant = await harness.register();
  await phone.open('', applicant);
  await phone.tap('Open live account');
  await fillInApplication(phone);

  await phone.open('ticket/AAPL?side=buy', applicant);
  await phone.sees('Account under review');
  await expect(phone.button('Review order')).toBeDisabled();
  applicant.accountId = (await applicant.get('/accounts'))[0].id;
  expect(await applicant.list('orders')).toEqual([]);
});

test('a rejected applicant sees why at once, and applies again without retyping', async ({
  phone,
  harness,
}) => {
  const applicant = await harness.trader();
  await apply(applicant);
  await phone.open('live-account', applicant);
  await phone.sees('Account under review');
  await harness.visitor.post('/dev/kyc', {
    userId: applicant.user.id,
    decision: 'rejected',
    reason: 'The photo is blurred',
  });
  await phone.sees('The photo is blurred');

  await phone.tap('Apply again');
  await expect(phone.field('Legal name')).toHaveValue('Tan Mei Ling');
  await phone.tap('Continue');
  await phone.sees('Enter a tax ID');
  await phone.type('Tax ID', 'S1234567D');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Continue');
  await addIdPhoto(phone);
  await phone.sees('Your investing');
  await phone.tap('Back');
  await phone.sees('A passport or identity card');
  await phone.tap('Continue');
  await phone.sees('Your investing');
  await phone.tap('Continue');
  await phone.tap('Edit Details');
  await phone.type('Legal name', 'Tan Mei Lin');
  await phone.tap('Continue');
  await phone.tap('Submit application');
  await phone.sees('Account under review');
  expect((await applicant.get('/kyc')).legalName).toBe('Tan Mei Lin');
});

test('an applicant verifies their address while they wait', async ({ phone, harness }) => {
  const applicant = await harness.trader();
  await apply(applicant);
  await phone.open('live-account', applicant);
  await phone.tap('Verify now');
  await phone.tap('Send code');
  await phone.sees('Enter your code');
  await phone.type('Code', await codeSentTo(harness, applicant.login.email));
  await phone.sees('In review');
  await expect(phone.button('Verify now')).toBeHidden();
});

test("a bank deposit's reference can be copied, and the deposit cancelled", async ({
  phone,
  harness,
}) => {
  const trader = await liveTrader(harness);
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.open('me', trader);
  await phone.tap('Deposit, withdraw and convert');
  await phone.tap('Deposit');
  await phone.type('Amount (USD)', '500');
  await phone.tap('Continue');
  await phone.tap('Copy Reference');
  await phone.sees('Reference copied');
  const [{ reference }] = await trader.list('transfers');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(reference);

  await phone.tap('Cancel deposit');
  await phone.sees('Cancel this deposit?');
  await phone.tap('Cancel deposit');
  await phone.sees('Not completed');
});

test('converting more than there is says so while it is typed', async ({ phone, harness }) => {
  await harness.publishRates();
  await phone.open('convert', await harness.trader());
  await phone.type('Amount (USD)', '100,000.01');
  await phone.sees('Insufficient funds. You have USD 100,000.00');
  await phone.tap('All');
  await phone.tap('Convert');
  await phone.sees('You got HKD 780,000.00');
});

test('a card deposit is paid on the card page and arrives at once', async ({ phone, harness }) => {
  const trader = await liveTrader(harness);
  await phone.open('deposit', trader);
  await phone.tap('Switch to live');
  await phone.type('Amount (USD)', '$1,250.50');
  await phone.page.getByRole('radio', { name: /^Card/ }).click();
  await phone.tap('Continue');
  await phone.page.frameLocator('iframe').getByRole('button', { name: 'Pay' }).click();
  await phone.sees('It is in your account');
  expect((await trader.cash()).available).toBe('1250.50');
});

test.describe(() => {
  test.use({ at: ASIA_OPEN });

  test('from sign-up to a live Hong Kong trade and a withdrawal, leaving the demo untouched', async ({
    phone,
    harness,
    browser,
  }) => {
    test.slow();
    await harness.list(CHINA_MOBILE, '80');
    await harness.publishRates();
    const login = { email: 'mei@example.com', password: crypto.randomUUID() };
    const office = await openOffice(browser, harness);

    await test.step('sign up and apply', async () => {
      await phone.open('sign-up');
      await phone.type('Your name', 'Mei Tan');
      await phone.type('E-mail', login.email);
      await phone.type('Password', login.password);
      await phone.tap('Sign up');
      await phone.tap('Try demo');
      await phone.choose('Live');
      await fillInApplication(phone);
    });

    await test.step('be approved', async () => {
      await office.follow('Identity checks');
      await office.follow('Review');
      await office.sees('A123456(7)');
      await office.isAccessible();
      await office.tap('Approve');
      await phone.tap('Make a deposit');
    });

    await test.step('verify the address and deposit', async () => {
      await phone.tap('Send code');
      await phone.sees('Enter your code');
      await phone.type('Code', await codeSentTo(harness, login.email));
      await phone.type('Amount (USD)', '10,000');
      await phone.tap('Continue');
      await phone.sees('Aliquot Client Money');
      await office.follow('Transfers');
      await office.sees(await phone.text(/^AQ\w{8}$/).textContent());
      await office.tap('Credit deposit');
      await phone.sees('It is in your account');
      await phone.tap('Done');
    });

    await test.step('convert and trade', async () => {
      await phone.goToTab('Trade');
      await phone.choose('Funding');
      await phone.tap('Convert');
      await phone.type('Amount (USD)', '6000');
      await phone.sees('HKD 46,800.00');
      await phone.tap('Convert');
      await phone.sees('USD to HKD');
      await phone.open('ticket/00941.HK?side=buy&orderType=market');
      await phone.type('Quantity', '500');
      await phone.tap('Review order');
      await phone.tap('Confirm');
      await phone.sees('Filled');
    });

    await test.step('withdraw', async () => {
      await phone.open('withdraw');
      await phone.tap('Add bank account');
      await phone.type('Bank', 'HSBC');
      await phone.type('SWIFT code', 'hsbchkhh');
      await phone.type('Account number or IBAN', '123-456789-001');
      await phone.type('Your password', login.password);
      await phone.tap('Save bank account');
      await phone.type('Amount (USD)', '1500');
      await phone.type('Your password', login.password);
      await phone.isAccessible();
      await phone.tap('Continue');
      await phone.tap('Withdraw');
      await phone.sees('The money is set aside');
      await office.follow('Transfers');
      await office.tap('Mark as paid');
      await phone.sees('We have sent it to your bank');
    });

    const customer = new Trader(harness, (await harness.visitor.post('/auth/login', login)).token);
    const [live, demo] = await customer.get('/accounts');
    customer.accountId = live.id;
    expect(await customer.cash()).toEqual({ available: '2500.00', held: '0.00' });
    expect((await customer.position('00941.HK')).qty).toBe('500');
    customer.accountId = demo.id;
    expect(demo.balances.map(({ available }) => available)).toEqual(['100000.00', '0.00', '0.00']);
    for (const name of ['orders', 'positions', 'transfers'])
      expect(await customer.list(name)).toEqual([]);
    await office.page.context().close();
  });
});
