import { decimal, instant, key, optional, reference, text } from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('bank_accounts', {
    id: key(),
    userId: reference('users'),
    holderName: text(),
    bankName: text(),
    swiftCode: text(),
    sealedNumber: text(),
    lastDigits: text(),
    removedAt: optional(instant()),
    createdAt: instant(),
  });
  await schema.addIndex('bank_accounts', ['userId']);

  await schema.createTable('transfers', {
    id: key(),
    accountId: reference('accounts'),
    kind: text(),
    method: optional(text()),
    amount: decimal(),
    currency: text(),
    toCurrency: optional(text()),
    toAmount: optional(decimal()),
    rate: optional(decimal()),
    reference: optional(text()),
    bankAccountId: optional(reference('bank_accounts')),
    destination: optional(text()),
    heldCash: decimal(),
    status: text(),
    failReason: optional(text()),
    providerRef: optional(text()),
    createdAt: instant(),
  });
  await schema.addIndex('transfers', ['accountId', 'id']);
  await schema.addIndex('transfers', ['method', 'id'], { where: { status: 'pending' } });
}
