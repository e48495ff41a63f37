import { isIPv6 } from 'node:net';
import { LRUCache } from 'lru-cache';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { tooFast } from './refusal.js';

const MOST_KEYS = 50_000;

/** Counts in this process. Visitors choose some keys, so only the latest are remembered. */
export class BoundedLimiter extends RateLimiterMemory {
  #keys = new LRUCache({
    maxSize: MOST_KEYS,
    sizeCalculation: () => 1,
    dispose: (_value, key) => this.delete(key),
  });

  consume(key, ...rest) {
    this.#keys.set(key, true);
    return super.consume(key, ...rest);
  }
}

/** What an address is counted as. One IPv6 subscriber holds a whole /64. */
export function networkOf(address = '') {
  if (!isIPv6(address) || address.includes('.')) return address;
  const [head, tail = []] = address.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** `take(rate, key)` counts one use of `{name, most, perSeconds}`, and refuses past the limit. */
export function createRateLimits(createLimiter = (options) => new BoundedLimiter(options)) {
  const limiters = new Map();
  return {
    async take({ name, most, perSeconds }, key) {
      if (!limiters.has(name)) {
        limiters.set(name, createLimiter({ keyPrefix: name, points: most, duration: perSeconds }));
      }
      try {
        await limiters.get(name).consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw tooFast(Math.ceil(outcome.msBeforeNext / 1000));
      }
    },
  };
}
