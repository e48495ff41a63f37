import { bearerTokenOf } from '../platform/http/bearer.js';
import { notSignedIn } from '../platform/refusal.js';
import { createClosing } from './closing.js';
import { createCodes } from './codes.js';
import { createContacts } from './contacts.js';
import { createEntry } from './entry.js';
import { contactRoutes, profileRoutes } from './me-routes.js';
import { Code, SignIn, User } from './models.js';
import { authRoutes } from './routes.js';
import { createSecurity } from './security.js';
import { createSessions } from './sessions.js';
import { createUsers } from './users.js';

export const models = { User, SignIn, Code };

export function create(context) {
  const sessions = createSessions(context);
  const users = createUsers(context);
  const codes = createCodes(context);
  const security = createSecurity(context, { users, sessions, codes });
  const entry = createEntry(context, { users, sessions, codes, security });
  const contacts = createContacts(context, { users, codes, security });
  const closing = createClosing(context, { users, sessions });
  const service = { sessions, users, security, entry, ...closing };

  async function customer(request) {
    const token = bearerTokenOf(request);
    const session = token && (await sessions.find(token));
    if (!session) throw notSignedIn();
    return session;
  }

  return {
    service,
    resync: sessions.forgetCached,
    guards: { customer },
    routes: [
      ...authRoutes(context, service),
      ...profileRoutes(context, service),
      ...contactRoutes(contacts),
    ],
  };
}
