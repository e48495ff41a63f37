import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createQuoteFanout } from '../../platform/socket/quote-fanout.js';
import { waitUntil } from '../support/caller.js';
import { harnessFor } from '../support/harness.js';
import { usStock } from '../support/listings.js';
import { createHourlyRateLimits } from '../support/rates.js';

const SYMBOLS = Array.from({ length: 1000 }, (_, index) => `S${index}`);

const closeCodeOf = async ({ socket }) => (await once(socket, 'close'))[0];

test('a socket that reads nothing piles up no quotes, and then gets the latest', async (t) => {
  const harness = await harnessFor(t);
  await harness.feed(
    'instruments',
    SYMBOLS.map((symbol) => usStock(symbol, symbol)),
  );
  await harness.feed(
    'quotes',
    SYMBOLS.map((symbol) => ({ symbol, last: '5', volume: 0, asOf: harness.now })),
  );
  const { socket, send, received, events } = await (await harness.register()).connect();

  socket.pause();
  for (let round = 0; round < 1000; round += 1) {
    send({ type: 'subscribe', symbols: round % 2 ? [] : SYMBOLS });
  }
  send({ type: 'subscribe', symbols: ['S1', 'LAST'] });
  await waitUntil(() => [...harness.context.socket.watchedSymbols()].includes('LAST'));
  await harness.quote('S1', '6');
  socket.resume();
  await received('quote', ({ last }) => last === '6');
  assert.ok(events.length < (500 * SYMBOLS.length) / 2, `${events.length} quotes were kept for it`);
});

test('a socket too far behind on events is dropped, and a neighbour is served', async (t) => {
  const harness = await harnessFor(t);
  const [sleeper, neighbour] = [await harness.register(), await harness.register()];
  const [stuck, reading] = [await sleeper.connect(), await neighbour.connect()];
  stuck.socket.pause();
  const event = { userId: sleeper.user.id, type: 'bulky', data: 'x'.repeat(100_000) };
  for (let count = 0; count < 500; count += 1) harness.context.bus.publish('events', [event]);
  stuck.socket.resume();
  assert.equal(await closeCodeOf(stuck), 1006);
  await neighbour.patch('/me', { mode: 'pro' });
  assert.equal((await reading.received('user.update')).mode, 'pro');
});

test('too many symbols or messages close a socket with the reason', async (t) => {
  const customer = await (await harnessFor(t, { rateLimits: createHourlyRateLimits() })).register();
  const greedy = await customer.connect();
  greedy.send({ type: 'subscribe', symbols: [...SYMBOLS, 'MORE'] });
  assert.equal(await closeCodeOf(greedy), 4400);

  const chatty = await customer.connect();
  for (let count = 0; count < 3000; count += 1) chatty.send({ type: 'subscribe', symbols: [] });
  assert.equal(await closeCodeOf(chatty), 4429);
});

test("a server's subscriptions are limited, and a client that leaves makes room", () => {
  const { watch } = createQuoteFanout(() => []);
  const [late, ...early] = Array.from({ length: 501 }, () => ({ isSlow: () => false }));
  for (const client of early) watch(client, SYMBOLS);
  assert.throws(() => watch(late, ['S1']), { status: 503 });
  watch(early[0], []);
  assert.doesNotThrow(() => watch(late, SYMBOLS));
});
