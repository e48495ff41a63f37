import { DAY_MS } from '@aliquot/core/dates';
import { APPLE, usStock } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

const FRIDAY_OPEN = '2027-01-08T09:30:00-05:00';

const startPlan = (trader, amountUsd) =>
  trader.post('/autoinvest', {
    accountId: trader.accountId,
    symbol: 'AAPL',
    amountUsd,
    frequency: 'weekly',
    startDate: '2027-01-08',
  });

test.beforeEach(({ harness }) => harness.list(APPLE, '200'));

test('acceptance 6, auto-invest run: a weekly USD 10 plan fills and moves on seven days', async ({
  phone,
  harness,
}) => {
  await harness.list(usStock('APLE', 'Apple Hospitality', { autoInvestEligible: false }), '15');
  const trader = await harness.trader({ mode: 'lite' });
  await phone.open('trade?section=plans', trader);
  await phone.tap('New plan');
  await phone.tap('Stock or fund');
  await phone.type('Symbol or name', 'apple');
  await phone.sees('Apple Inc.');
  await expect(phone.text('Apple Hospitality')).toBeHidden();
  await phone.tap(/Apple Inc/);
  await phone.tap('USD 10');
  for (const shown of [
    'USD 10.10',
    'Fri 8 Jan 2027',
    'Fri 22 Jan 2027',
    'Capital at risk. Not investment advice.',
  ]) {
    await phone.sees(shown);
  }
  await phone.isAccessible();
  await phone.tap('Start plan');
  await phone.sees('Fri 8 Jan, 09:30 New York');
  const nextRunMs = async () => Date.parse((await trader.list('autoinvest'))[0].nextRunAt);
  const firstRunMs = await nextRunMs();

  await harness.travelTo(FRIDAY_OPEN);
  await harness.quote('AAPL', '200');
  await phone.sees('Fri 15 Jan, 09:30 New York');
  await phone.tap(/^History 8 Jan: 0.05 shares at 200.00/);
  await phone.sees('USD 10.00 and a fee of USD 0.10');
  expect(await trader.list('orders')).toMatchObject([{ source: 'auto_invest', status: 'filled' }]);
  expect(await nextRunMs()).toBe(firstRunMs + 7 * DAY_MS);
});

test('the editor names what is wrong, and asks before losing it', async ({ phone, harness }) => {
  await phone.open('plan', await harness.trader());
  await phone.type('Amount (USD)', '0,50');
  await phone.tap('Start plan');
  await phone.sees('Minimum USD 1');
  await phone.sees('Choose a stock or fund');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await expect(phone.field('Amount (USD)')).toHaveValue('0,50');
});

test('a plan is paused, resumed, edited and deleted', async ({ phone, harness }) => {
  const trader = await harness.trader();
  await startPlan(trader, '10');
  await phone.open('trade?section=plans', trader);
  await phone.tap('Pause');
  await phone.sees('Nothing is bought until you resume');
  await phone.tap('Resume');
  await phone.tap('Edit');
  await phone.type('Amount (USD)', '25');
  await phone.choose('Monthly');
  await phone.sees('Mon 8 Feb 2027');
  await phone.tap('Save changes');
  await expect(phone.role('group', 'AAPL plan')).toContainText(
    /Active.*USD 25.00.*Monthly on the 8th/,
  );

  await phone.tap('Edit');
  await phone.tap('Delete plan');
  await phone.tap('Delete');
  await phone.sees('Invest a little, regularly');
});

test('a skipped run alerts, and the alert opens the plans', async ({ phone, harness }) => {
  const trader = await harness.trader();
  await startPlan(trader, '100000');
  await phone.openForAlerts('me', trader);
  await harness.travelTo(FRIDAY_OPEN);
  await phone.sees('Auto-invest skipped AAPL');
  await phone.tap('View');
  await phone.sees('8 Jan: Insufficient funds');
});
