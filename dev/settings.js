import { z } from 'zod';
import { instant } from '../server/platform/http/shapes.js';

export const SANDBOX_SETTINGS = {
  SANDBOX_HOURS: z.enum(['always', 'real']).default('always').describe('always or real'),
  SANDBOX_MARKET: z
    .enum(['simulated', 'manual'])
    .default('simulated')
    .describe('simulated or manual'),
  SANDBOX_CLOCK: instant.optional().describe('an ISO 8601 time with an offset'),
};

/** The sandbox guards nothing of value, so it needs no secret of the user's. */
export const SANDBOX_DEFAULTS = {
  SECRET_KEY: 'the sandbox has no secrets to keep',
  LOG_LEVEL: 'warn',
};
