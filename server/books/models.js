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

export const Account = {
  table: 'accounts',
  columns: {
    id: key(),
    userId: reference('users'),
    kind: text(),
    optionsEnabled: flag(),
    /** Rises with every change to the account's book. */
    version: integer(),
    /** Ledger entries up to this id came before the last demo reset. */
    resetMark: optional(text()),
    createdAt: instant(),
  },
};

export const CashBalance = {
  table: 'cash_balances',
  columns: {
    accountId: key(reference('accounts')),
    currency: key(),
    available: decimal(),
    held: decimal(),
    realised: decimal(),
    feesPaid: decimal(),
  },
};

/** Both legs of one movement: `amount` goes to the customer, and its opposite to `counterparty`. */
export const LedgerEntry = {
  table: 'ledger_entries',
  appendOnly: true,
  columns: {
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
  },
};

export const Position = {
  table: 'positions',
  columns: {
    accountId: key(reference('accounts')),
    symbol: key(),
    /** An id made when it opened, which orders the list. */
    serial: text(),
    currency: text(),
    qty: decimal(),
    avgCost: decimal(),
    heldCash: decimal(),
    /** `{date, openingQty, netCost}` of the last day that it traded, for that day's gain. */
    lastDay: json(),
  },
};

/** A change of a position that is no fill: a split, an exercise, a delisting. */
export const ShareMovement = {
  table: 'share_movements',
  appendOnly: true,
  columns: {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    qty: decimal(),
    kind: text(),
    sourceId: text(),
    at: instant(),
  },
};
