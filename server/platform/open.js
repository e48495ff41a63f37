import { createLocalBus } from './bus.js';
import { openDatabase } from './database/index.js';
import { migrate } from './database/migrate.js';
import { Property, claimDatabase } from './database/origin.js';
import { Lease, createDuties } from './duties.js';
import { IdempotencyKey } from './idempotency.js';
import { Job, createJobs } from './jobs.js';
import { createLog } from './log.js';
import { createRateLimits } from './rate-limits.js';
import { SettingsError } from './settings.js';

export const PLATFORM_MODELS = { Property, Job, Lease, IdempotencyKey };

async function connectToPeers({ REDIS_URL }, db, log) {
  if (!REDIS_URL) return { bus: createLocalBus(), rateLimits: createRateLimits(), close() {} };
  if (!db.isPostgres) throw new SettingsError('REDIS_URL needs a postgres:// DATABASE_URL');
  const { connectRedis } = await import('./redis.js');
  return connectRedis(REDIS_URL, log);
}

/** Opens the plumbing that every feature stands on. */
export async function openPlatform({ settings, origin, clock, models }) {
  const log = createLog(settings.LOG_LEVEL);
  const db = await openDatabase(settings, models);
  try {
    await migrate(db);
    await claimDatabase(db, origin);
    const { bus, rateLimits, close } = await connectToPeers(settings, db, log);
    // Over a network, a commit that reports failure may have taken effect.
    if (db.isPostgres) db.onHooksDropped(() => bus.publish('resync', {}));
    const parts = { origin, settings, clock, log, db, bus, rateLimits };
    const platform = { ...parts, jobs: createJobs(parts), duties: createDuties(parts) };
    return { platform, close: () => Promise.all([close(), db.close()]) };
  } catch (error) {
    await db.close();
    throw error;
  }
}
