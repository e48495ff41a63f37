import { decimal, instant, key, optional, reference, text } from '../platform/database/columns.js';

export const Transfer = {
  table: 'transfers',
  columns: {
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
  },
};
