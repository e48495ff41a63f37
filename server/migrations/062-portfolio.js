import { date, decimal, instant, key, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('closed_positions', {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    date: date(),
    openingQty: decimal(),
    netCost: decimal(),
  });
  await schema.addIndex('closed_positions', ['accountId', 'date']);

  await schema.createTable('value_snapshots', {
    accountId: key(reference('accounts')),
    date: key(date()),
    valueUsd: decimal(),
    at: instant(),
  });
}
