import { createRateLimits } from '../../platform/rate-limits.js';

/** The production limits with one-hour windows, so that no window resets during a slow test. */
export function createHourlyRateLimits() {
  const { take } = createRateLimits();
  return { take: (rate, key) => take({ ...rate, perSeconds: 3600 }, key) };
}
