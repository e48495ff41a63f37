import {
  date,
  decimal,
  instant,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export const Plan = {
  table: 'plans',
  columns: {
    id: key(),
    accountId: reference('accounts'),
    userId: text(),
    symbol: text(),
    amountUsd: decimal(),
    frequency: text(),
    startDate: date(),
    status: text(),
    /** The next due date, and the open at which it runs. */
    dueDate: date(),
    nextRunAt: instant(),
    lastRunId: optional(text()),
    createdAt: instant(),
  },
};

/** One due date of a plan: the order that it placed, or else the reason that it placed none. */
export const PlanRun = {
  table: 'plan_runs',
  appendOnly: true,
  columns: {
    id: key(),
    planId: reference('plans'),
    dueDate: date(),
    amountUsd: decimal(),
    orderId: optional(text()),
    reason: optional(text()),
    at: instant(),
  },
};
