import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { id, market, symbol } from '../platform/http/shapes.js';
import { idempotencyOf } from '../platform/idempotency.js';
import { AiQuestion, DailyBrief, NewQuestion } from './shapes.js';

const ASKING_RATE = { name: 'questions', most: 60, perSeconds: 60 };

export const questionRoutes = (questions, suggest) => [
  {
    method: 'post',
    path: '/ai/questions',
    access: 'customer',
    summary: 'Ask the assistant. The answer comes as `ai.done`. Takes an Idempotency-Key header',
    rate: ASKING_RATE,
    body: NewQuestion,
    status: 202,
    reply: AiQuestion,
    handle: (input) => questions.ask(input.user, input.body, idempotencyOf(input)),
  },
  {
    method: 'get',
    path: '/ai/questions',
    access: 'customer',
    summary: 'Questions asked, with their answers',
    query: z.object({ accountId: id.optional(), ...PAGE_QUERY }),
    reply: z.array(AiQuestion),
    handle: ({ user, query }) => questions.list(user, query),
  },
  {
    method: 'get',
    path: '/ai/questions/:id',
    access: 'customer',
    summary: 'One question',
    reply: AiQuestion,
    handle: ({ user, params }) => questions.get(user, params.id),
  },
  {
    method: 'post',
    path: '/ai/questions/:id/retry',
    access: 'customer',
    summary: 'Try a failed question again',
    rate: ASKING_RATE,
    status: 202,
    reply: AiQuestion,
    handle: ({ user, params }) => questions.retry(user, params.id),
  },
  {
    method: 'get',
    path: '/ai/suggestions',
    access: 'customer',
    summary: 'Questions that fit an account and a stock page',
    query: z.object({ accountId: id, symbol: symbol.optional() }),
    reply: z.array(z.string()),
    handle: ({ user, query }) => suggest(user, query),
  },
];

export const briefRoutes = (briefs) => [
  {
    method: 'get',
    path: '/instruments/:symbol/brief',
    access: 'customer',
    summary: "An instrument's daily brief",
    params: z.object({ symbol }),
    reply: DailyBrief,
    handle: ({ params }) => briefs.ofInstrument(params.symbol),
  },
  {
    method: 'get',
    path: '/markets/:market/brief',
    access: 'customer',
    summary: "A market's daily brief",
    params: z.object({ market }),
    reply: DailyBrief,
    handle: ({ params }) => briefs.ofMarket(params.market),
  },
];
