import {
  date,
  decimal,
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('corporate_actions', {
    id: key(),
    symbol: text(),
    kind: text(),
    exDate: date(),
    payDate: optional(date()),
    amount: optional(decimal()),
    from: optional(integer()),
    to: optional(integer()),
    state: text(),
    memory: json(),
    effectiveAt: instant(),
    dueAt: instant(),
    announcedAt: instant(),
  });
  await schema.addIndex('corporate_actions', ['symbol', 'id']);

  await schema.createTable('corporate_effects', { id: key(), at: instant() });

  await schema.createTable('confirmations', {
    id: key(),
    accountId: reference('accounts'),
    userId: text(),
    kind: text(),
    symbol: text(),
    description: text(),
    amount: optional(decimal()),
    currency: optional(text()),
    payload: json(),
    confirmedAt: optional(instant()),
    createdAt: instant(),
  });
  await schema.addIndex('confirmations', ['id'], { where: { confirmedAt: null } });

  // For the shares that were held going into an ex-date.
  await schema.addIndex('fills', ['symbol', 'at']);
  await schema.addIndex('share_movements', ['symbol', 'at']);
}
