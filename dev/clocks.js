/** Stands still until it is set. */
export function createStillClock(startMs) {
  let nowMs = startMs;
  return { now: () => nowMs, set: (ms) => void (nowMs = ms) };
}

/** Runs with the wall clock, from wherever it was last set. */
export function createRunningClock() {
  let aheadMs = 0;
  return { now: () => Date.now() + aheadMs, set: (ms) => void (aheadMs = ms - Date.now()) };
}
