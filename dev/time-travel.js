import pLimit from 'p-limit';
import { z } from 'zod';
import { toInstant } from '../server/platform/clock.js';
import { instant } from '../server/platform/http/shapes.js';
import { againstRule, forbidden } from '../server/platform/refusal.js';

const LOOPBACK_ADDRESS = /^(127\.|::1$|::ffff:127\.)/;
const LOOPBACK_NAME = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/** Admits this machine only. The name and origin keep out other sites open in its browser. */
export function onlyThisMachine({ socket, hostname, headers }) {
  const isOwnPage = !headers.origin || headers.origin === `http://${headers.host}`;
  if (LOOPBACK_ADDRESS.test(socket.remoteAddress) && LOOPBACK_NAME.test(hostname) && isOwnPage) {
    return {};
  }
  throw forbidden('not_local', 'This answers only on the machine that runs the sandbox');
}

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
  return { service: { advanceTo }, guards: { local: onlyThisMachine }, routes: [route] };
}
