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
  await schema.createTable('options_requests', {
    id: key(),
    accountId: reference('accounts'),
    state: text(),
    reason: optional(text()),
    createdAt: instant(),
    decidedAt: optional(instant()),
  });
  await schema.addIndex('options_requests', ['accountId', 'id']);
  await schema.addIndex('options_requests', ['state', 'id']);

  await schema.createTable('settlement_prices', {
    expiry: key(date()),
    underlying: key(),
    price: decimal(),
  });
}
