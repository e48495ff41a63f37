import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { text } from '../platform/http/shapes.js';
import { againstRule } from '../platform/refusal.js';

const COUNTED = { limit: 99 };

export const SEARCH_QUERY = z.object({ ...PAGE_QUERY, q: text(300).trim().default('') });

export const pathOf = (queue) => `/office/${queue.name}`;

/** Gives `decide(operator, id, verdict)`, whose entry in the log commits with its decision. */
export const deciderFor =
  (queue, audit) =>
  async (operator, id, { decision, reason, amount }) => {
    const isRejection = decision === 'rejected';
    if (isRejection && !reason) {
      throw againstRule({
        code: 'invalid',
        field: 'reason',
        message: 'Give the customer a reason',
      });
    }
    const about = { subject: id, detail: isRejection ? reason : amount };
    const within = audit.entry(operator, queue.actions[decision], about);
    await queue.decide(id, { decision, reason, amount, within });
  };

/**
 * A queue has a `name`, a `title`, `pending(page)`, `cards(page)` for what that gives, and
 * `decide(id, {decision, reason, amount, within})`. Its `actions` name each decision for the log.
 */
export const queueRoutes = (desk, audit, queue) => [
  desk.page({
    path: pathOf(queue),
    summary: `${queue.title} that wait for an operator`,
    query: SEARCH_QUERY,
    view: 'queue',
    async load({ query: { q, ...page } }) {
      const { title, searchLabel } = queue;
      return {
        title,
        searchLabel,
        base: pathOf(queue),
        page: await queue.cards(await queue.pending(page, q)),
      };
    },
  }),
  desk.form({
    path: `${pathOf(queue)}/:id`,
    summary: `Decide one of the ${queue.title.toLowerCase()}`,
    fields: {
      decision: z.enum(Object.keys(queue.actions)),
      reason: text(500).trim().optional(),
      amount: text(40).optional(),
    },
    act: ({ operator, params, body }) => deciderFor(queue, audit)(operator, params.id, body),
    leadsTo: pathOf(queue),
  }),
];

export const overviewRoute = (desk, queues) =>
  desk.page({
    path: '/office',
    summary: 'How much waits in each queue',
    view: 'overview',
    async load() {
      const tiles = queues.map(async (queue) => {
        const { rows, cursor } = await queue.pending(COUNTED);
        return {
          title: queue.title,
          path: pathOf(queue),
          count: `${rows.length}${cursor ? '+' : ''}`,
        };
      });
      return { title: 'Waiting for you', tiles: await Promise.all(tiles) };
    },
  });
