import { createAudit } from './audit.js';
import { createDesk, show } from './desk.js';
import { SIGN_IN_PATH, doorRoutes } from './door-routes.js';
import { refusalsAsPages } from './forms.js';
import { AuditEntry, Operator, OperatorSignIn } from './models.js';
import { createOperatorSessions } from './operators.js';
import { deciderFor, overviewRoute, pathOf, queueRoutes } from './queue-routes.js';
import { confirmationQueue } from './queues/confirmations.js';
import { applicationRoute, identityQueue } from './queues/identity.js';
import { optionsQueue } from './queues/options.js';
import { pictureRoute, postQueue } from './queues/posts.js';
import { transferQueue } from './queues/transfers.js';
import { recordRoutes } from './record-routes.js';

export const models = { Operator, OperatorSignIn, AuditEntry };

const QUEUES = [identityQueue, optionsQueue, transferQueue, postQueue, confirmationQueue];

const showRefusal = ({ code, message }, response) =>
  code === 'not_signed_in'
    ? response.redirect(303, SIGN_IN_PATH)
    : show(response, 'problem', { title: 'That did not work', problem: message, home: '/office' });

export function create(context) {
  const audit = createAudit(context);
  const sessions = createOperatorSessions(context, audit);
  const queues = QUEUES.map((createQueue) => createQueue(context));
  const sections = [
    ...queues.map((queue) => ({ title: queue.title, path: pathOf(queue) })),
    { title: 'Orders', path: '/office/orders' },
    { title: 'Audit log', path: '/office/audit' },
  ];
  const desk = createDesk(context, { sessions, sections });

  return {
    service: { decideIdentity: deciderFor(identityQueue(context), audit) },
    guards: { operator: desk.guard },
    routes: [
      ...doorRoutes(desk, sessions),
      overviewRoute(desk, queues),
      ...queues.flatMap((queue) => queueRoutes(desk, audit, queue)),
      applicationRoute(context, desk, audit),
      pictureRoute(context),
      ...recordRoutes(context, desk, audit),
    ],
    mounts: [['/office', refusalsAsPages(showRefusal)]],
  };
}
