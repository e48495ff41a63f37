import { FREQUENCY_LABELS } from '@aliquot/core/plans';
import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { date, decimal, figure, id, instant, symbol } from '../platform/http/shapes.js';
import { idempotencyOf } from '../platform/idempotency.js';
import { PLAN_RESULTS, RUN_RESULTS } from './present.js';

const frequency = z.enum(Object.keys(FREQUENCY_LABELS));
const status = z.enum(['active', 'paused']);

const Run = z.strictObject({
  id,
  planId: id,
  dueDate: date,
  amountUsd: figure,
  result: z.enum(RUN_RESULTS),
  reason: z.string().nullable(),
  orderId: id.nullable(),
  filledQty: figure,
  avgPrice: figure.nullable(),
  cost: figure,
  fee: figure,
  at: instant,
});

const Plan = z.strictObject({
  id,
  accountId: id,
  symbol,
  name: z.string(),
  amountUsd: figure,
  frequency,
  startDate: date,
  nextRunAt: instant.describe('For a paused plan, the run that it would have if resumed now'),
  status,
  lastResult: z.enum(PLAN_RESULTS).nullable(),
  lastRun: Run.nullable(),
  createdAt: instant,
});

export const planRoutes = (plans) => [
  {
    method: 'get',
    path: '/autoinvest',
    access: 'customer',
    summary: "An account's auto-invest plans",
    query: z.object({ accountId: id, ...PAGE_QUERY }),
    reply: z.array(Plan),
    handle: ({ user, query }) => plans.page(user, query),
  },
  {
    method: 'post',
    path: '/autoinvest',
    access: 'customer',
    summary: 'Start a plan. Takes an Idempotency-Key header',
    body: z.object({ accountId: id, symbol, amountUsd: decimal, frequency, startDate: date }),
    status: 201,
    reply: Plan,
    handle: (input) => plans.create(input.user, input.body, idempotencyOf(input)),
  },
  {
    method: 'get',
    path: '/autoinvest/schedule',
    access: 'customer',
    summary: 'The next three runs of a new plan, or of `planId` with these dates',
    query: z.object({ frequency, startDate: date.optional(), planId: id.optional() }),
    reply: z.array(z.strictObject({ dueDate: date, runAt: instant })),
    handle: ({ user, query }) => plans.preview(user, query),
  },
  {
    method: 'get',
    path: '/autoinvest/:id',
    access: 'customer',
    summary: 'A plan',
    reply: Plan,
    handle: ({ user, params }) => plans.get(user, params.id),
  },
  {
    method: 'patch',
    path: '/autoinvest/:id',
    access: 'customer',
    summary: 'Pause, resume or edit a plan',
    body: z.strictObject({ status, amountUsd: decimal, frequency, startDate: date }).partial(),
    reply: Plan,
    handle: ({ user, params, body }) => plans.change(user, params.id, body),
  },
  {
    method: 'delete',
    path: '/autoinvest/:id',
    access: 'customer',
    summary: 'Delete a plan and its history. Its orders and shares stay',
    handle: ({ user, params }) => plans.remove(user, params.id),
  },
  {
    method: 'get',
    path: '/autoinvest/:id/runs',
    access: 'customer',
    summary: "A plan's history",
    query: z.object(PAGE_QUERY),
    reply: z.array(Run),
    handle: ({ user, params, query }) => plans.runs(user, params.id, query),
  },
];
