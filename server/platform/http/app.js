import express from 'express';
import { ConnectionError } from 'sequelize';
import { Refusal, malformed, notFound, overloaded, tooLarge } from '../refusal.js';
import { JSON_HEADERS, handlerFor, roomFor } from './routes.js';

const ourFault = () =>
  new Refusal(500, 'server_error', 'Something went wrong on our side. Try again');

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 413) return tooLarge();
  if (error.status === 404) return notFound('Page');
  if (error.status >= 400 && error.status < 500) return malformed('The request could not be read');
}

/** `mounts` are `[path, ...middleware]` for static files. All else is a declared route. */
export function createHttpApp(context, mounts) {
  const { routes, settings, log } = context;
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', settings.TRUSTED_PROXIES);

  const rooms = new Map(Object.keys(context.guards).map((access) => [access, roomFor(access)]));
  for (const route of routes) {
    app[route.method](route.path, handlerFor(route, context, rooms.get(route.access)));
  }
  for (const mount of mounts) app.use(...mount);

  app.use(() => {
    throw notFound('Page');
  });
  app.use((error, request, response, _next) => {
    let refusal = refusalFor(error);
    if (!refusal) {
      log.error(
        { err: error, method: request.method, route: request.route?.path },
        'Request failed',
      );
      refusal = error instanceof ConnectionError ? overloaded() : ourFault();
    }
    if (response.headersSent) return response.destroy();
    if (refusal.retryAfterSeconds) response.set('Retry-After', refusal.retryAfterSeconds);
    response.set(JSON_HEADERS).status(refusal.status).json(refusal);
  });
  return app;
}
