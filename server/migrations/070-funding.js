import { decimal, instant, key, optional, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('transfers', {
    id: key(),
    accountId: reference('accounts'),
    kind: text(),
    amount: decimal(),
    currency: text(),
    toCurrency: optional(text()),
    toAmount: optional(decimal()),
    rate: optional(decimal()),
    status: text(),
    providerRef: optional(text()),
    createdAt: instant(),
  });
  await schema.addIndex('transfers', ['accountId', 'id']);
}
