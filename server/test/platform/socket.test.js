import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import WebSocket from 'ws';
import { createQuoteFanout } from '../../platform/socket/quote-fanout.js';
import { harnessFor } from '../support/harness.js';
import { APPLE, usStock } from '../support/listings.js';

test('a subscription gives the current quote, and replaces the one before', async (t) => {
  const harness = await harnessFor(t);
  await harness.list(APPLE, '200');
  await harness.list(usStock('KO', 'Coca-Cola'), '60');
  const { events, send, received } = await (await harness.trader()).connect(['AAPL']);
  assert.equal((await received('quote')).last, '200');

  send({ type: 'subscribe', symbols: ['KO'] });
  await received('quote', ({ symbol }) => symbol === 'KO');
  await harness.quote('AAPL', '201');
  await harness.quote('KO', '61');
  await received('quote', ({ last }) => last === '61');
  assert.deepEqual(
    events.filter(({ type }) => type === 'quote').map(({ data }) => data.last),
    ['200', '60', '61'],
  );
});

test('a socket that is not signed in, or that talks nonsense, is closed with the reason', async (t) => {
  const harness = await harnessFor(t);
  const cases = [
    ['{"type":"auth","token":"unknown"}', 4401],
    ['{"type":"subscribe","symbols":["AAPL"]}', 4401],
    ['{"type":"auth"}', 4400],
    ['not JSON', 4400],
    ['['.repeat(30_000) + ']'.repeat(30_000), 4400],
    ['x'.repeat(70_000), 1009],
  ];
  for (const [message, code] of cases) {
    const socket = new WebSocket(`${harness.url.replace('http', 'ws')}/ws`);
    await once(socket, 'open');
    socket.send(message);
    assert.equal((await once(socket, 'close'))[0], code, message.slice(0, 40));
  }
});

test("signing out closes that token's socket and no other", async (t) => {
  const harness = await harnessFor(t);
  const trader = await harness.trader();
  const staying = await trader.connect();
  trader.token = (await harness.visitor.post('/auth/login', trader.login)).token;
  const closed = once((await trader.connect()).socket, 'close');
  await trader.post('/auth/logout');
  assert.equal((await closed)[0], 4401);
  assert.equal(staying.socket.readyState, WebSocket.OPEN);
});

test('a slow client skips batches, and then gets the latest quote', (t) => {
  t.mock.timers.enable({ apis: ['setInterval', 'setTimeout'] });
  let quote = { symbol: 'AAPL', last: '1' };
  let isSlow = false;
  const prices = [];
  const fanout = createQuoteFanout(() => [quote]);
  const send = (frame) => prices.push(JSON.parse(frame).map(({ data }) => data.last));
  fanout.watch({ send, isSlow: () => isSlow }, ['AAPL']);

  isSlow = true;
  for (const last of ['2', '3', '4']) {
    quote = { ...quote, last };
    fanout.publish([quote]);
    t.mock.timers.tick(100);
  }
  isSlow = false;
  t.mock.timers.tick(100);
  assert.deepEqual(prices, [['1'], ['4']]);
});
