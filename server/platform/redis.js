import { once } from 'node:events';
import { Redis } from 'ioredis';
import { RateLimiterRedis } from 'rate-limiter-flexible';
import { createLocalBus } from './bus.js';
import { newId } from './ids.js';
import { BoundedLimiter, createRateLimits } from './rate-limits.js';
import { SettingsError } from './settings.js';

const CHANNEL = 'aliquot';
// Nothing waits for an absent Redis: messages are dropped, and `resync` makes up for them.
const OPTIONS = { enableOfflineQueue: false, autoResubscribe: false, commandTimeout: 2000 };

/** The bus and rate limits that several servers share. */
export async function connectRedis(url, log) {
  const self = newId();
  const local = createLocalBus();
  const [sender, listener] = [new Redis(url, OPTIONS), new Redis(url, OPTIONS)];
  const connections = [sender, listener];
  const close = () => connections.forEach((connection) => connection.disconnect());
  try {
    await Promise.all(connections.map((connection) => once(connection, 'ready')));
    await listener.subscribe(CHANNEL);
  } catch (error) {
    close();
    throw new SettingsError(`REDIS_URL must name a Redis server that answers (${error.message})`);
  }

  let hasLostMessages = false;
  function noteLoss(error) {
    if (!hasLostMessages) log.error({ err: error }, 'Redis is out of reach');
    hasLostMessages = true;
  }

  function publish(topic, message) {
    sender.publish(CHANNEL, JSON.stringify({ from: self, topic, message })).catch(noteLoss);
    local.publish(topic, message);
  }

  async function recover() {
    if (!hasLostMessages) return;
    await Promise.all([listener.subscribe(CHANNEL), sender.ping()]);
    hasLostMessages = false;
    publish('resync', {});
  }

  listener.on('message', (_channel, json) => {
    if (json.startsWith(`{"from":"${self}"`)) return;
    try {
      const { topic, message } = JSON.parse(json);
      local.publish(topic, message);
    } catch (error) {
      log.error({ err: error }, "Another server's message was not handled");
    }
  });
  for (const connection of connections) {
    connection
      .on('error', noteLoss)
      .on('reconnecting', () => noteLoss(new Error('Connection lost')));
  }
  const timer = setInterval(() => recover().catch(noteLoss), 1000);

  return {
    bus: { publish, subscribe: local.subscribe },
    rateLimits: createRateLimits(
      (options) =>
        new RateLimiterRedis({
          ...options,
          storeClient: sender,
          insuranceLimiter: new BoundedLimiter(options),
        }),
    ),
    async close() {
      clearInterval(timer);
      await sender.quit().catch(noteLoss);
      close();
    },
  };
}
