import { ask, breakEarnings, holdEarnings, setScene } from '../server/test/assistant/scene.js';
import { test as base, expect } from './support/fixtures.js';

const EARNINGS = 'When does Apple report earnings?';

const test = base.extend({
  async mei({ harness }, provide) {
    const mei = await setScene(harness);
    // So that no step of a test waits for the classifier to be trained.
    await ask(await harness.trader(), 'Hello');
    await provide(mei);
  },
});

async function send(phone, question) {
  await phone.type('Your question', question);
  await phone.tap('Send');
  await expect(phone.field('Your question')).toHaveValue('');
}

test('acceptance 9, background AI answer: after leaving the screen, a notification opens the answer', async ({
  phone,
  harness,
  mei,
}) => {
  await phone.open('trade', mei);
  await phone.tap('Assistant');
  await phone.sees('Capital at risk. Not investment advice.');
  const release = holdEarnings(harness);
  await send(phone, EARNINGS);
  await phone.sees('Generating');
  await phone.tap('Back');
  await expect(phone.field('Your question')).toBeHidden();

  release();
  await expect(phone.page.getByRole('alert')).toContainText('Your answer is ready');
  await expect(phone.button('Assistant, 1 new')).toBeVisible();
  await phone.tap('View');
  await phone.sees('Done');
  await phone.sees(/next reports earnings on Thu 28 Jan 2027/);
  await expect.poll(() => mei.get('/notifications/unread')).not.toHaveProperty('ai_answer');
});

test('answers carry cards and sources, and a follow-up keeps the subject', async ({
  phone,
  harness,
  mei,
}) => {
  await phone.open('assistant', mei);
  await send(phone, 'apple price');
  await phone.sees(/Source: Latest quote · /);
  await harness.quote('AAPL', '203.45');
  await phone.sees('203.45');

  await phone.tap('How has AAPL done this year?');
  await expect(phone.page.getByLabel(/^AAPL this year/)).toBeVisible();
  await send(phone, 'how does it compare with nvidia');
  await expect(phone.role('table', 'This year')).toContainText('NVDA');
});

test('an action opens a filled-in ticket or a screen, and places nothing', async ({
  phone,
  mei,
}) => {
  const orders = await mei.list('orders');
  await phone.open('assistant', mei);
  await send(phone, 'buy 7 nvidia at 130');
  await phone.tap('Review in a ticket');
  await expect(phone.field('Quantity')).toHaveValue('7');
  await expect(phone.field('Limit price')).toHaveValue(/^130/);
  expect(await mei.list('orders')).toEqual(orders);

  await phone.open('assistant');
  await send(phone, 'how do i pause a plan');
  await phone.tap('Open your plans');
  await expect(phone.button('New plan')).toBeVisible();
});

test('a failed question says so, and Retry answers it', async ({ phone, harness, mei }) => {
  harness.context.log.level = 'silent';
  await phone.open('assistant', mei);
  const mend = breakEarnings(harness);
  await send(phone, EARNINGS);
  await phone.sees('Failed');
  mend();
  await phone.tap('Retry');
  await phone.sees(/Thu 28 Jan 2027/);
});

test('the stock page has a brief, and opens a chat about its stock', async ({ phone, mei }) => {
  await phone.open('stock/NVDA', mei);
  await phone.sees(/In the news: “NVIDIA delays its next chip”/);
  await phone.tap('Ask about NVDA');
  await expect(phone.button('Why is my NVDA order still waiting?')).toBeVisible();
  await send(phone, 'p/e?');
  await phone.sees(/NVDA\) has a P\/E ratio of 47\.00/);
});

test('a stock with nothing new has no brief', async ({ phone, harness, mei }) => {
  await harness.travelTo('2027-01-10T11:00:00-05:00');
  await phone.open('stock/NVDA', mei);
  await phone.sees('No brief today');
});

test('a waiting or rejected order opens the chat with its question', async ({ phone, mei }) => {
  await mei.tryPlacing({ symbol: 'AAPL', qty: '1000' });
  const rejected = (await mei.list('orders')).find(({ status }) => status === 'rejected');
  const stories = [
    [mei.waiting, /has not filled yet\. The ask is 141\.00; your limit is 137\.00/],
    [rejected, /was rejected on .*Insufficient funds/],
  ];
  for (const [order, story] of stories) {
    await phone.open(`order/${order.id}`, mei);
    await phone.tap('Ask the assistant');
    await phone.tap('Send');
    await phone.sees(story);
  }
});
