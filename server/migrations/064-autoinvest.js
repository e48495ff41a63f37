import {
  date,
  decimal,
  instant,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('plans', {
    id: key(),
    accountId: reference('accounts'),
    userId: text(),
    symbol: text(),
    amountUsd: decimal(),
    frequency: text(),
    startDate: date(),
    status: text(),
    dueDate: date(),
    nextRunAt: instant(),
    lastRunId: optional(text()),
    createdAt: instant(),
  });
  await schema.addIndex('plans', ['accountId', 'id']);
  await schema.addIndex('plans', ['nextRunAt', 'id'], { where: { status: 'active' } });

  await schema.createTable('plan_runs', {
    id: key(),
    planId: reference('plans'),
    dueDate: date(),
    amountUsd: decimal(),
    orderId: optional(text()),
    reason: optional(text()),
    at: instant(),
  });
  await schema.addIndex('plan_runs', ['planId', 'id']);
}
