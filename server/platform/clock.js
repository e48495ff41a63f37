export const toInstant = (ms) => new Date(ms).toISOString();

/** Business time. Features read it from here and never from `Date`, so that tests can move it. */
export const systemClock = { now: () => Date.now() };
