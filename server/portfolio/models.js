import { date, decimal, instant, key, reference, text } from '../platform/database/columns.js';

/** The `lastDay` of a position that closed, so that the day's gain still counts it. */
export const ClosedPosition = {
  table: 'closed_positions',
  appendOnly: true,
  columns: {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    date: date(),
    openingQty: decimal(),
    netCost: decimal(),
  },
};

export const ValueSnapshot = {
  table: 'value_snapshots',
  columns: {
    accountId: key(reference('accounts')),
    date: key(date()),
    valueUsd: decimal(),
    at: instant(),
  },
};
