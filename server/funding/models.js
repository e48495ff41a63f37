import { decimal, instant, key, optional, reference, text } from '../platform/database/columns.js';

export const BankAccount = {
  table: 'bank_accounts',
  columns: {
    id: key(),
    userId: reference('users'),
    holderName: text(),
    bankName: text(),
    swiftCode: text(),
    sealedNumber: text(),
    lastDigits: text(),
    /** A removed account stays for the withdrawals that went to it. */
    removedAt: optional(instant()),
    createdAt: instant(),
  },
};

export const Transfer = {
  table: 'transfers',
  columns: {
    id: key(),
    accountId: reference('accounts'),
    kind: text(),
    /** `bank` or `card`. A conversion has none. */
    method: optional(text()),
    amount: decimal(),
    currency: text(),
    toCurrency: optional(text()),
    toAmount: optional(decimal()),
    rate: optional(decimal()),
    /** What a bank transfer is marked with, on its way in or out. */
    reference: optional(text()),
    bankAccountId: optional(reference('bank_accounts')),
    /** The bank account in words. */
    destination: optional(text()),
    heldCash: decimal(),
    status: text(),
    failReason: optional(text()),
    providerRef: optional(text()),
    createdAt: instant(),
  },
};
