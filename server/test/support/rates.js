import { createRateLimits } from '../../platform/rate-limits.js';

/** The real rates, in windows that outlast a test on the slowest machine. */
export function unhurriedRates() {
  const { take } = createRateLimits();
  return { take: (rate, key) => take({ ...rate, perSeconds: 3600 }, key) };
}
