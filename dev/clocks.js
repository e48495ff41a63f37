/** Stands still until it is set. */
export function createStillClock(startMs) {
  let nowMs = startMs;
  return { now: () => nowMs, set: (ms) => void (nowMs = ms) };
}

/** Runs with the wall clock, from wherever it was last set. Setting it never turns it back. */
export function createRunningClock() {
  let aheadMs = 0;
  return {
    now: () => Date.now() + aheadMs,
    set: (ms) => void (aheadMs = Math.max(aheadMs, ms - Date.now())),
    aheadMs: () => aheadMs,
  };
}
