import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { Caller, waitUntil } from '../support/caller.js';
import { aliquot } from '../support/command.js';
import { APPLE, NEW_YORK_OPEN } from '../support/listings.js';
import { spawnServer } from '../support/process.js';
import { startRedis } from '../support/services.js';
import { createStorage } from '../support/storage.js';
import { Trader } from '../support/trader.js';

const skip = !process.env.TEST_DATABASE_URL?.startsWith('postgres') && 'needs PostgreSQL and Redis';

/** Two server processes. The first to start holds the matching duty. */
async function startCluster(t, instrument = APPLE) {
  const [storage, redis] = await Promise.all([createStorage(), startRedis()]);
  const manual = { SANDBOX_MARKET: 'manual', SANDBOX_CLOCK: NEW_YORK_OPEN, LOG_LEVEL: 'silent' };
  const env = { ...storage.env, ...manual, REDIS_URL: redis.url, FEED_TOKEN: randomUUID() };
  const [first, second] = [await spawnServer(env), await spawnServer(env)];
  t.after(async () => {
    await Promise.all([first.stop('SIGKILL'), second.stop('SIGKILL')]);
    await Promise.all([storage.remove(), redis.remove()]);
  });

  const feed = (server, name, row) =>
    new Caller(server, env.FEED_TOKEN).post(`/feed/${name}`, [row]);
  const quote = (server, last, asOf = NEW_YORK_OPEN) =>
    feed(server, 'quotes', { symbol: 'AAPL', last, volume: 0, asOf });
  await feed(first, 'instruments', instrument);
  await quote(first, '200');

  const trader = await Trader.register(second);
  trader.accountId = (await trader.post('/accounts', { kind: 'demo' })).id;
  await waitUntil(async () => (await trader.get('/quotes?symbols=AAPL')).length);
  const audit = async () =>
    assert.equal((await aliquot(['audit'], env)).output, 'The books add up.');
  return { first, second, redis, trader, quote, audit };
}

test(
  'an order placed on one server fills on a quote sent to the other, and reaches both sockets',
  { skip },
  async (t) => {
    const { first, trader, quote } = await startCluster(t);
    const sockets = [
      await trader.connect(['AAPL']),
      await new Caller(first, trader.token).connect(),
    ];
    const { id } = await trader.buy('AAPL', '2', { limitPrice: '195' });
    await quote(first, '194');

    for (const { received } of sockets) assert.equal((await received('fill')).orderId, id);
    await sockets[0].received('quote', ({ last }) => last === '194');
    assert.equal((await trader.list('fills')).length, 1);
  },
);

test(
  'two servers cannot spend the same cash twice, or place one request twice',
  { skip },
  async (t) => {
    const { first, trader, audit } = await startCluster(t);
    const twin = Object.assign(new Trader(first, trader.token), { accountId: trader.accountId });
    const sendToBoth = (_, key) =>
      [trader, twin].map((each) =>
        each.tryPlacing({ symbol: 'AAPL', qty: '50' }, { 'idempotency-key': `k${key}` }),
      );
    await Promise.all(Array.from({ length: 20 }, sendToBoth).flat());

    assert.equal((await trader.list('orders')).length, 20);
    assert.deepEqual(await twin.cash(), { available: '9991.00', held: '0.00' });
    await audit();
  },
);

test(
  'when a server is killed, no fill, plan run or reminder is lost or doubled',
  { skip },
  async (t) => {
    const { first, second, trader, quote, audit } = await startCluster(t, {
      ...APPLE,
      lastTradingDate: '2027-01-08',
    });
    const { accountId } = trader;
    await trader.buy('AAPL', '2', { limitPrice: '195', tif: 'gtc' });
    await trader.post('/autoinvest', {
      accountId,
      symbol: 'AAPL',
      amountUsd: '10',
      frequency: 'weekly',
      startDate: '2027-01-08',
    });

    // The first server dies in the middle of the morning's work.
    const now = '2027-01-08T09:30:00-05:00';
    const { received } = await trader.connect();
    const dying = new Caller(first).post('/dev/clock', { now }).catch(() => {});
    await received('notification', ({ kind }) => kind === 'final_day');
    await Promise.all([first.stop('SIGKILL'), dying]);

    await new Caller(second).post('/dev/clock', { now });
    await quote(second, '190', now);
    await waitUntil(async () => (await trader.list('fills')).length >= 2);
    await new Caller(second).post('/dev/clock', {});

    assert.deepEqual((await trader.list('fills')).map(({ qty }) => qty).sort(), ['0.052631', '2']);
    assert.equal(
      (await trader.get('/notifications')).filter(({ kind }) => kind === 'final_day').length,
      1,
    );
    await audit();
  },
);

test(
  'orders are taken through a Redis outage, and fills and quotes catch up after it',
  { skip },
  async (t) => {
    const { first, redis, trader, quote, audit } = await startCluster(t);
    await redis.stop();
    const order = await trader.buy('AAPL', '2', { limitPrice: '195' });
    await quote(first, '194');
    await redis.start();

    await waitUntil(async () => (await trader.order(order)).status === 'filled');
    assert.equal((await trader.list('fills')).length, 1);
    await waitUntil(async () => (await trader.get('/quotes?symbols=AAPL'))[0].last === '194');
    await audit();
  },
);
