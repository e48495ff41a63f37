import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MOST_KEPT } from '../../notifications/inbox.js';
import { notifyOwner } from '../../notifications/notify.js';
import { harnessFor } from '../support/harness.js';
import { APPLE, usStock } from '../support/listings.js';

const send = (harness, { accountId }, kinds) =>
  harness.context.books.run(accountId, (book) =>
    kinds.forEach((kind, index) => notifyOwner(book, { kind, title: `${index}`, body: '' })),
  );

test("unread counts fall as notifications are read, and only the customer's own", async (t) => {
  const harness = await harnessFor(t);
  const [trader, other] = [await harness.trader(), await harness.trader()];
  const otherPhone = await trader.connect();
  const unread = () => trader.get('/notifications/unread');
  await send(harness, trader, ['ai_answer', 'order_filled', 'order_filled']);
  const [{ id }] = await trader.get('/notifications');
  await other.post('/notifications/read', { ids: [id] });
  await trader.post('/notifications/read', { ids: [] });
  assert.deepEqual(await unread(), { ai_answer: 1, order_filled: 2 });

  await trader.post('/notifications/read', { ids: [id] });
  await trader.post('/notifications/read', { kind: 'ai_answer' });
  assert.deepEqual(await unread(), { order_filled: 1 });
  await otherPhone.received('inbox.read');
  await trader.post('/notifications/read', {});
  assert.deepEqual(await unread(), {});
});

test('a muted topic is remembered, and its notifications still reach the inbox', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  const trader = await harness.trader();
  await trader.patch('/alert-settings', { orders: false, assistant: false });
  await trader.patch('/alert-settings', { orders: false, assistant: true });
  const muted = Object.entries(await trader.get('/alert-settings')).filter(([, isOn]) => !isOn);
  assert.deepEqual(muted, [['orders', false]]);
  assert.equal((await trader.request('PATCH', '/alert-settings', { news: false })).status, 400);

  await trader.buy('AAPL', '1');
  assert.deepEqual(await trader.get('/notifications/unread'), { order_filled: 1 });
});

test('a device registers once, knows what came after it, and gives way to twenty newer', async (t) => {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  const register = (installationId) => trader.post('/devices', { installationId, platform: 'ios' });
  await send(harness, trader, ['before']);
  const device = await register('first');
  await send(harness, trader, ['after']);
  assert.deepEqual(await register('first'), device);
  const later = (await trader.get('/notifications')).filter(({ id }) => id > device.id);
  assert.deepEqual(
    later.map(({ kind }) => kind),
    ['after'],
  );

  for (let count = 0; count < 20; count += 1) await register(`phone-${count}`);
  assert.notEqual((await register('first')).id, device.id);
});

test('each day an inbox is cut down to its newest notifications', async (t) => {
  const harness = await harnessFor(t);
  const [busy, quiet] = [await harness.trader(), await harness.trader()];
  await send(harness, quiet, ['order_filled']);
  await send(harness, busy, Array(MOST_KEPT + 5).fill('order_filled'));
  await harness.skip(24 * 3600);

  const { db } = harness.context;
  const kept = await db.find(db.models.Notification, {
    where: { userId: busy.user.id },
    order: ['id'],
  });
  assert.deepEqual([kept.length, kept[0].title], [MOST_KEPT, '5']);
  assert.equal((await quiet.get('/notifications')).length, 1);
});

test('reminders are listed for the orders that will still be working on a final day', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  await harness.list(usStock('OLD', 'Old Co', { lastTradingDate: '2027-01-12' }), '200');
  const trader = await harness.trader();
  const resting = { limitPrice: '150', tif: 'gtc' };
  await trader.buy('AAPL', '1', resting);
  await trader.buy('OLD', '1', { ...resting, tif: 'day' });
  await trader.delete(`/orders/${(await trader.buy('OLD', '1', resting)).id}`);
  const order = await trader.buy('OLD', '1', resting);

  const [reminder, ...more] = await trader.get('/reminders');
  assert.deepEqual(
    [reminder.at, reminder.target.orderId, more],
    ['2027-01-12T14:00:00.000Z', order.id, []],
  );
  await harness.travelTo(reminder.at);
  assert.deepEqual(await trader.get('/reminders'), []);
  const [{ kind, target }] = await trader.get('/notifications');
  assert.deepEqual([kind, target.orderId], ['final_day', order.id]);
});
