import { ASSISTANT_RULES } from './assistant.js';
import { COMMUNITY_RULES } from './community.js';
import { IDENTITY_RULES } from './identity.js';
import { MARKET_RULES } from './markets.js';
import { OPERATIONS_RULES } from './operations.js';
import { TRADING_RULES } from './trading.js';

const SANDBOX_PATH = /^\/(dev|sandbox)(\/|$)/;

const RULES = {
  ...IDENTITY_RULES,
  ...TRADING_RULES,
  ...MARKET_RULES,
  ...COMMUNITY_RULES,
  ...ASSISTANT_RULES,
  ...OPERATIONS_RULES,
};

/** Production's routes, each with its `name` and its rule's `audience` and `examples`. */
export const routesOf = ({ harness }) =>
  harness.context.routes
    .filter(({ path }) => !SANDBOX_PATH.test(path))
    .map((route) => {
      const name = `${route.method.toUpperCase()} ${route.path}`;
      return { ...route, name, examples: [], ...RULES[name] };
    });

const RIGHTFUL = { anyone: 'visitor', customers: 'owner' };

/** The caller from whom a route accepts an example. */
export const rightfulCaller = (scene, { audience }, example) =>
  example.as ?? scene[RIGHTFUL[audience] ?? audience];
