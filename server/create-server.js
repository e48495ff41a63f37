import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { FEATURES } from './features.js';
import { createLocalBus } from './platform/bus.js';
import { systemClock } from './platform/clock.js';
import { openDatabase } from './platform/database/index.js';
import { migrate } from './platform/database/migrate.js';
import { Property, claimDatabase } from './platform/database/origin.js';
import { createHttpApp } from './platform/http/app.js';
import { IdempotencyKey } from './platform/idempotency.js';
import { Job, createJobs } from './platform/jobs.js';
import { createLog } from './platform/log.js';
import { createRateLimits } from './platform/rate-limits.js';
import { PLATFORM_SETTINGS, readSettings } from './platform/settings.js';
import { createSocket } from './platform/socket/index.js';

const gather = (features, part) =>
  Object.assign({}, ...Object.values(features).map((feature) => feature[part]));

export const modelsOf = (features) => ({
  Property,
  Job,
  IdempotencyKey,
  ...gather(features, 'models'),
});
export const settingsOf = (features) => ({ ...PLATFORM_SETTINGS, ...gather(features, 'settings') });

/** Creates each feature in turn, and adds its service to the context under the feature's name. */
async function createFeatures(features, context) {
  const created = [];
  for (const [name, feature] of Object.entries(features)) {
    const parts = await feature.create(context);
    context[name] = parts.service;
    context.routes.push(...(parts.routes ?? []));
    Object.assign(context.guards, parts.guards);
    Object.assign(context.capabilities, parts.capabilities);
    created.push(parts);
  }
  return created;
}

/**
 * Builds the server, for production and the sandbox alike.
 *
 * `origin` is `production` or `sandbox`. `adapters` replace what features otherwise build from the
 * settings: `calendar`, `liveVenue`, `payments`, `sms` and `mail`. `moreFeatures` follow our own.
 */
export async function createServer({
  env,
  origin,
  clock = systemClock,
  bus = createLocalBus(),
  rateLimits = createRateLimits(),
  adapters = {},
  moreFeatures = {},
  checksReplies = false,
}) {
  const features = { ...FEATURES, ...moreFeatures };
  const settings = readSettings(settingsOf(features), env);
  const log = createLog(settings.LOG_LEVEL);
  const db = await openDatabase(settings, modelsOf(features));
  try {
    await migrate(db);
    await claimDatabase(db, origin);
  } catch (error) {
    await db.close();
    throw error;
  }

  const jobs = createJobs({ db, clock, log });
  const platform = { origin, settings, log, db, clock, bus, jobs, rateLimits, adapters };
  const api = { routes: [], guards: { public: () => ({}) }, capabilities: {}, checksReplies };
  const context = { ...platform, ...api };
  const created = await createFeatures(features, context);

  const mounts = created.flatMap((parts) => parts.mounts ?? []);
  const httpServer = createHttpServer(createHttpApp(context, mounts));
  context.socket = createSocket(httpServer, context);

  /** Resolves once all matching and all work that is due has been committed. */
  context.settle = async () => {
    do {
      await context.books.settle();
      await jobs.settle();
    } while (context.books.isBusy());
    for (const parts of created) await parts.settle?.();
  };

  return {
    context,

    /** Starts the features and listens. Gives the server's address. */
    async start() {
      for (const parts of created) await parts.start?.();
      await jobs.start();
      await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
      const { address, family, port } = httpServer.address();
      context.url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
      return context.url;
    },

    /** Finishes the requests and jobs under way, then lets go of everything. */
    async stop() {
      context.socket.stop();
      await new Promise((resolve) => httpServer.close(resolve));
      await jobs.stop();
      for (const parts of created.toReversed()) await parts.stop?.();
      await db.close();
    },
  };
}
