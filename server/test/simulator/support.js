import { createStillClock } from '../../../dev/clocks.js';
import { harnessFor } from '../support/harness.js';

/** A simulated market whose clock starts at `at`, and moves only when the test moves it. */
export const simulatedFor = (t, hours, at) =>
  harnessFor(t, {
    env: { SANDBOX_MARKET: 'simulated', SANDBOX_HOURS: hours },
    clock: { ...createStillClock(Date.parse(at)), aheadMs: () => 0 },
  });
