import { parseTypedNumber } from '@aliquot/core/typed-number';
import { z } from 'zod';
import { FORM_ROUTE, PAGE_ROUTE } from '../../server/office/forms.js';
import { formatUtc } from '../../server/office/html.js';
import { toInstant } from '../../server/platform/clock.js';
import { symbol, text } from '../../server/platform/http/shapes.js';
import { againstRule } from '../../server/platform/refusal.js';
import { show } from './pages.js';

const SHOWN_MESSAGES = 8;
const SKIPS = { 1: '1 hour', 24: '1 day', 72: '3 days', 168: '1 week' };

/** The control page at `/dev`, and its two forms. */
export const controlRoutes = (context, messages) => [
  {
    ...PAGE_ROUTE,
    path: '/dev',
    access: 'local',
    summary: "The sandbox's control page",
    query: z.object({ symbol: symbol.default('AAPL') }),
    handle: async ({ response, query }) =>
      show(response, 'control', {
        title: 'Control page',
        logins: (await context.samples?.logins()) ?? [],
        messages: messages.slice(0, SHOWN_MESSAGES),
        quote: context.simulator && {
          ...query,
          last: '',
          ...context.market.quotes.get(query.symbol),
        },
        now: toInstant(context.clock.now()),
        skips: SKIPS,
        formatUtc,
      }),
  },
  {
    ...FORM_ROUTE,
    path: '/dev/price',
    access: 'local',
    summary: 'Move a simulated price',
    status: 303,
    body: z.object({ symbol, price: text(40) }),
    async handle({ body, response }) {
      if (!context.simulator) {
        throw againstRule({
          code: 'manual_market',
          message: 'A manual market takes its prices from the feed',
        });
      }
      await context.simulator.movePrice(body.symbol, parseTypedNumber(body.price));
      response.redirect(303, `/dev?${new URLSearchParams({ symbol: body.symbol })}`);
    },
  },
  {
    ...FORM_ROUTE,
    path: '/dev/skip',
    access: 'local',
    summary: 'Move the clock forward by some hours',
    status: 303,
    body: z.object({ hours: z.enum(Object.keys(SKIPS)) }),
    async handle({ body, response }) {
      await context.timeTravel.advanceTo(context.clock.now() + Number(body.hours) * 3_600_000);
      response.redirect(303, '/dev');
    },
  },
];
