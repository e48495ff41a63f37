import pLimit from 'p-limit';
import { z } from 'zod';
import { toInstant } from '../server/platform/clock.js';
import { instant } from '../server/platform/http/shapes.js';
import { againstRule } from '../server/platform/refusal.js';

export function create(context) {
  const { clock, jobs } = context;
  const inTurn = pLimit(1);

  /** Moves the clock forward, running what falls due in order and each at its own time. */
  const advanceTo = (targetMs) =>
    inTurn(async () => {
      await context.settle();
      while (clock.now() < targetMs) {
        clock.set(Math.min(await jobs.nextDueAt(), targetMs));
        await context.settle();
      }
    });

  const route = {
    method: 'post',
    path: '/dev/clock',
    access: 'local',
    summary: 'Move the clock forward, and wait until all that is due has been committed',
    body: z.object({ now: instant.optional() }),
    reply: z.strictObject({ now: instant }),
    async handle({ body }) {
      const targetMs = body.now ? Date.parse(body.now) : -Infinity;
      if (body.now && targetMs < clock.now()) {
        throw againstRule({ code: 'clock', field: 'now', message: 'The clock only moves forward' });
      }
      await advanceTo(targetMs);
      return { now: toInstant(clock.now()) };
    },
  };
  return { service: { advanceTo }, routes: [route] };
}
