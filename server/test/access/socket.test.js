import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { Message } from '../../platform/socket/index.js';
import { harnessFor } from '../support/harness.js';
import { sceneFor } from './scene.js';

const NOT_SIGNED_IN = 4401;

async function closeCodeAfter(harness, ...messages) {
  const socket = new WebSocket(`${harness.url.replace('http', 'ws')}/ws`);
  await once(socket, 'open');
  for (const message of messages) socket.send(JSON.stringify(message));
  return (await once(socket, 'close'))[0];
}

test('every message is for customers alone', async (t) => {
  const { harness, operator, feed, monitor } = await sceneFor(t);
  for (const token of ['', operator.cookie.split('=')[1], feed.token, monitor.token]) {
    const examples = { auth: { token }, subscribe: { symbols: ['AAPL'], token } };
    for (const type of Message.options.map(({ shape }) => shape.type.value)) {
      assert.equal(await closeCodeAfter(harness, { type, ...examples[type] }), NOT_SIGNED_IN, type);
    }
  }
});

test("a customer hears nothing of another's, and a socket never changes hands", async (t) => {
  const scene = await sceneFor(t);
  const { owner, other } = scene;
  const [ours, theirs] = [await owner.connect(), await other.connect()];
  theirs.send({ type: 'auth', token: owner.token });
  theirs.send({ type: 'subscribe', symbols: ['AAPL'] });
  await theirs.received('quote');

  await owner.buy('AAPL', '1');
  await scene.deposit();
  await owner.patch('/me', { displayName: 'Owner' });
  await ours.received('user.update');
  await other.patch('/me', { displayName: 'Other' });
  await theirs.received('user.update');
  assert.deepEqual(
    theirs.events.map(({ type, data }) => data.displayName ?? type),
    ['ready', 'quote', 'Other'],
  );
});

test('a sign-out ends a socket whose token was being looked up', async (t) => {
  const harness = await harnessFor(t);
  const customer = await harness.register();
  const { sessions } = harness.context.auth;
  const session = await sessions.find(customer.token);
  t.mock
    .method(sessions, 'find')
    .mock.mockImplementationOnce(() => customer.post('/auth/logout').then(() => session));
  assert.equal(
    await closeCodeAfter(harness, { type: 'auth', token: customer.token }),
    NOT_SIGNED_IN,
  );
});

test('a sign-out that the bus lost ends its socket once the bus is back', async (t) => {
  const harness = await harnessFor(t);
  const { db, bus } = harness.context;
  const customer = await harness.register();
  const closed = once((await customer.connect()).socket, 'close');
  await db.write((transaction) => db.models.SignIn.destroy({ where: {}, transaction }));
  bus.publish('resync', {});
  assert.equal((await closed)[0], NOT_SIGNED_IN);
  assert.equal((await customer.request('GET', '/me')).status, 401);
});
