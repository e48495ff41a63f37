import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { tooFast } from './refusal.js';

/** `take(rate, key)` counts one use of `{name, most, perSeconds}`, and refuses past the limit. */
export function createRateLimits(createLimiter = (options) => new RateLimiterMemory(options)) {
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
