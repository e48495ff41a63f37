import { accountRoutes } from './routes.js';
import { createAccounts } from './service.js';

export function create(context) {
  const service = createAccounts(context);
  return { service, routes: accountRoutes(context, service) };
}
