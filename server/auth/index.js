import { bearerTokenOf } from '../platform/http/bearer.js';
import { notSignedIn } from '../platform/refusal.js';
import { SignIn, User } from './models.js';
import { authRoutes } from './routes.js';
import { createSessions } from './sessions.js';
import { createUsers } from './users.js';

export const models = { User, SignIn };

export function create(context) {
  const sessions = createSessions(context);
  const service = { sessions, users: createUsers(context, sessions) };

  async function customer(request) {
    const token = bearerTokenOf(request);
    const session = token && (await sessions.find(token));
    if (!session) throw notSignedIn();
    return session;
  }

  return { service, guards: { customer }, routes: authRoutes(context, service) };
}
