import { z } from 'zod';
import { refusalsAsPages } from '../../server/office/forms.js';
import { pagesOf } from '../../server/office/html.js';
import { id, instant, text } from '../../server/platform/http/shapes.js';
import { notFound } from '../../server/platform/refusal.js';
import { controlRoutes } from './control.js';
import { PAYMENTS, cardPageRoutes } from './payments.js';
import { createSinks } from './sinks.js';
import { onlyThisMachine } from './this-machine.js';

const Message = z.strictObject({
  channel: z.enum(['mail', 'sms']),
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  code: z.string().nullable(),
  at: instant,
});

const scriptRoutes = ({ kyc, office, jobs }, messages) => [
  {
    method: 'get',
    path: '/dev/messages',
    access: 'local',
    summary: 'The latest mail and text messages, once those on their way have arrived',
    query: z.object({ to: text(300).optional() }),
    reply: z.array(Message),
    async handle({ query }) {
      await jobs.settle();
      return messages.filter(({ to }) => !query.to || to === query.to);
    },
  },
  {
    method: 'post',
    path: '/dev/kyc',
    access: 'local',
    summary: "Decide a user's identity check, as the back office does",
    body: z.object({
      userId: id,
      decision: z.enum(['approved', 'rejected']),
      reason: text(500).trim().default('We could not confirm your identity'),
    }),
    async handle({ body: { userId, decision, reason } }) {
      const submission = await kyc.latestOf(userId);
      if (!submission) throw notFound('Application');
      await office.decideIdentity({ email: 'sandbox' }, submission.id, { decision, reason });
    },
  },
];

const showOfficeView = pagesOf('Sandbox');
const showRefusal = ({ message }, response) =>
  showOfficeView(response, 'problem', {
    title: 'That did not work',
    problem: message,
    home: '/dev',
  });

/** The `adapters` that take the place of the operator's systems, and the `feature` that shows them. */
export function createStandIns() {
  const { mail, sms, messages, stop } = createSinks();
  const create = (context) => ({
    guards: { local: onlyThisMachine },
    routes: [
      ...controlRoutes(context, messages),
      ...scriptRoutes(context, messages),
      ...cardPageRoutes(context),
    ],
    mounts: [['/dev', refusalsAsPages(showRefusal)]],
    stop,
  });
  return {
    adapters: { mail, sms, payments: PAYMENTS, officeGate: onlyThisMachine },
    feature: { create },
  };
}
