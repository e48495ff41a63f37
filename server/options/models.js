import {
  date,
  decimal,
  instant,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

/** A live account's request to trade options: `pending`, `approved` or `rejected`. */
export const OptionsRequest = {
  table: 'options_requests',
  columns: {
    id: key(),
    accountId: reference('accounts'),
    state: text(),
    reason: optional(text()),
    createdAt: instant(),
    decidedAt: optional(instant()),
  },
};

/** Written once, before any account settles, so that all settle at the same price. */
export const SettlementPrice = {
  table: 'settlement_prices',
  columns: { expiry: key(date()), underlying: key(), price: decimal() },
};
