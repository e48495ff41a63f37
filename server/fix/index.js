import { OperatorError } from '../platform/operator-error.js';
import { createLink } from './link.js';
import { FixReport, FixRequest, FixSession } from './models.js';
import { readPeer } from './settings.js';
import { FIX, createFixVenue } from './venue.js';

export { settings } from './settings.js';

export const models = { FixSession, FixRequest, FixReport };

/** The FIX engine is large, so only those who use it install it. */
const loadEngine = () =>
  import('./engine.js').catch((error) => {
    if (error.code !== 'ERR_MODULE_NOT_FOUND') throw error;
    throw new OperatorError(
      'FIX_URL needs two more packages: npm install jspurefix reflect-metadata',
    );
  });

async function assertNothingStranded({ db }) {
  if (await db.findOne(db.models.Order, { where: { stage: 'working', venue: FIX } })) {
    throw new OperatorError('FIX_URL must be set while live orders are working at the venue');
  }
}

export async function create(context) {
  const peer = readPeer(context.settings);
  if (!peer) return { start: () => assertNothingStranded(context) };

  const { createConnector } = await loadEngine();
  const link = createLink(context, peer, await createConnector(peer));
  context.trading.venues.live = createFixVenue(context);
  context.duties.define('fix', link);
  return { service: { isUp: link.isUp }, capabilities: { liveTrading: true } };
}
