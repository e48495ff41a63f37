import { watchlistRoutes } from './routes.js';
import { createWatchlist } from './service.js';

export * as models from './models.js';

export function create(context) {
  const service = createWatchlist(context);
  context.auth.onClose(service.clear);
  return { service, routes: watchlistRoutes(service) };
}
