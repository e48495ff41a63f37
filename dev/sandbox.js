import { createServer } from '../server/create-server.js';
import { readSettings } from '../server/platform/settings.js';
import { createAlwaysOpenCalendar } from './always-open.js';
import { createRunningClock, createStillClock } from './clocks.js';
import { SANDBOX_DEFAULTS, SANDBOX_SETTINGS } from './settings.js';
import * as optionChains from './option-chains/index.js';
import * as samples from './samples/index.js';
import * as simulator from './simulator/index.js';
import { createStandIns } from './stand-ins/index.js';
import * as timeTravel from './time-travel.js';

const NO_RATE_LIMITS = { take: () => {} };

/** The server with every stand-in. `options` go to `createServer`. */
export function createSandbox(env, options) {
  const { SANDBOX_HOURS, SANDBOX_MARKET, SANDBOX_CLOCK } = readSettings(SANDBOX_SETTINGS, env);
  const isManual = SANDBOX_MARKET === 'manual';
  const isAlwaysOpen = !isManual && SANDBOX_HOURS === 'always';
  const startMs = SANDBOX_CLOCK ? Date.parse(SANDBOX_CLOCK) : Date.now();
  const standIns = createStandIns();

  return createServer({
    origin: 'sandbox',
    env: { ...SANDBOX_DEFAULTS, ...env },
    clock: isManual ? createStillClock(startMs) : createRunningClock(),
    rateLimits: isManual ? NO_RATE_LIMITS : undefined,
    ...options,
    moreFeatures: {
      timeTravel,
      standIns: standIns.feature,
      ...(!isManual && { simulator, optionChains, samples }),
      ...options?.moreFeatures,
    },
    adapters: {
      ...standIns.adapters,
      calendar: isAlwaysOpen ? createAlwaysOpenCalendar() : undefined,
      liveVenue: (simulatedVenue) => simulatedVenue,
      ...options?.adapters,
    },
  });
}
