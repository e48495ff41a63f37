import {
  date,
  decimal,
  flag,
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('accounts', {
    id: key(),
    userId: reference('users'),
    kind: text(),
    optionsEnabled: flag(),
    version: integer(),
    resetMark: optional(text()),
    createdAt: instant(),
  });
  await schema.addIndex('accounts', ['userId', 'kind'], { unique: true });

  await schema.createTable('cash_balances', {
    accountId: key(reference('accounts')),
    currency: key(),
    available: decimal(),
    held: decimal(),
    realised: decimal(),
    feesPaid: decimal(),
  });

  await schema.createTable('ledger_entries', {
    id: key(),
    accountId: reference('accounts'),
    counterparty: text(),
    currency: text(),
    amount: decimal(),
    balanceAfter: decimal(),
    kind: text(),
    description: text(),
    symbol: optional(text()),
    sourceId: optional(text()),
    settlesOn: date(),
    at: instant(),
  });
  await schema.addIndex('ledger_entries', ['accountId', 'id']);

  await schema.createTable('positions', {
    accountId: key(reference('accounts')),
    symbol: key(),
    serial: text(),
    currency: text(),
    qty: decimal(),
    avgCost: decimal(),
    heldCash: decimal(),
    lastDay: json(),
  });
  await schema.addIndex('positions', ['symbol']);

  await schema.createTable('share_movements', {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    qty: decimal(),
    kind: text(),
    sourceId: text(),
    at: instant(),
  });
  await schema.addIndex('share_movements', ['accountId', 'id']);
}
