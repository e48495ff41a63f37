import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { FEATURES } from './features.js';
import { systemClock } from './platform/clock.js';
import { createHttpApp } from './platform/http/app.js';
import { drain } from './platform/http/drain.js';
import { PLATFORM_MODELS, openPlatform } from './platform/open.js';
import { reloadOnMessage } from './platform/resync.js';
import { PLATFORM_SETTINGS, readSettings } from './platform/settings.js';
import { createSocket } from './platform/socket/index.js';

// Longer than a proxy's usual minute, so that the proxy is the one to close an idle connection.
const KEEP_ALIVE_MS = 65_000;
const SILENCE_MS = 300_000;
const MOST_CONNECTIONS = 20_000;
// Room for a query that names a thousand option contracts.
const MOST_HEADER_BYTES = 32 * 1024;

function createListener() {
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, maxHeaderSize: MOST_HEADER_BYTES };
  const httpServer = createHttpServer(options).setTimeout(SILENCE_MS);
  httpServer.maxConnections = MOST_CONNECTIONS;
  return httpServer;
}

const gather = (features, part) =>
  Object.assign({}, ...Object.values(features).map((feature) => feature[part]));

export const modelsOf = (features) => ({ ...PLATFORM_MODELS, ...gather(features, 'models') });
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
 * settings, such as `calendar` and `liveVenue`. `moreFeatures` follow our own.
 */
export async function createServer({
  env,
  origin,
  clock = systemClock,
  rateLimits,
  adapters = {},
  moreFeatures = {},
  checksReplies = false,
}) {
  const features = { ...FEATURES, ...moreFeatures };
  const settings = readSettings(settingsOf(features), env);
  const { platform, close } = await openPlatform({
    settings,
    origin,
    clock,
    models: modelsOf(features),
  });
  const { jobs, duties } = platform;

  const httpServer = createListener();
  const api = { routes: [], guards: { public: () => ({}) }, capabilities: {}, checksReplies };
  const context = { ...platform, ...api, httpServer, adapters, ...(rateLimits && { rateLimits }) };
  const created = await createFeatures(features, context);
  const inEachFeature = async (step, order = created) => {
    for (const parts of order) await parts[step]?.();
  };

  const mounts = created.flatMap((parts) => parts.mounts ?? []);
  httpServer.on('request', createHttpApp(context, mounts));
  context.socket = createSocket(httpServer, context);
  const stopReloading = reloadOnMessage('resync', platform, () =>
    inEachFeature('resync').then(context.socket.announceGap),
  );

  /** Resolves once all matching and all work that is due has been committed. */
  context.settle = async () => {
    do {
      await context.books.settle();
      await jobs.settle();
    } while (context.books.isBusy());
    await inEachFeature('settle');
  };

  return {
    context,

    /** Starts the features and listens. Gives the server's address. */
    async start() {
      await inEachFeature('start');
      await duties.start();
      await jobs.start();
      await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
      const { address, family, port } = httpServer.address();
      context.url = `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
      return context.url;
    },

    /** Finishes the requests and jobs under way, then lets go of everything. */
    async stop() {
      context.socket.stop();
      await drain(httpServer);
      await stopReloading();
      await jobs.stop();
      await duties.stop();
      await inEachFeature('stop', created.toReversed());
      await close();
    },
  };
}
