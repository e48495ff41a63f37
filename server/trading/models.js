import {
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

export const Order = {
  table: 'orders',
  columns: {
    id: key(),
    accountId: reference('accounts'),
    symbol: text(),
    currency: text(),
    side: text(),
    effect: text(),
    orderType: text(),
    session: text(),
    tif: text(),
    source: text(),
    venue: text(),
    /** For an order by amount, an estimate until it has filled. */
    qty: decimal(),
    notionalUsd: optional(decimal()),
    limitPrice: optional(decimal()),
    stopPrice: optional(decimal()),
    displayQty: optional(decimal()),
    expectedPrice: decimal(),
    /** The most that an outside venue may pay for a buy that has no limit. */
    ceilingPrice: optional(decimal()),
    fee: decimal(),
    feeLines: json(),
    /** The fee rows as they were confirmed, which partial fills are charged by. */
    feeFormulas: json(),
    feePaid: decimal(),
    heldCash: decimal(),
    filledQty: decimal(),
    filledValue: decimal(),
    avgPrice: optional(decimal()),
    status: text(),
    /** `working`, `filled` or `ended`: the list that it is in, as one indexed value. */
    stage: text(),
    rejectReason: optional(text()),
    /** `{kind: 'cancel'}` or `{kind: 'amend', terms}`, until the venue answers. */
    request: optional(json()),
    lastSliceQuote: optional(integer()),
    /** Rises with each change, so that a client can tell a late event from a new one. */
    revision: integer(),
    /** When it next opens or expires. */
    dueAt: optional(instant()),
    expiresAt: instant(),
    openedAt: optional(instant()),
    triggeredAt: optional(instant()),
    amendedAt: optional(instant()),
    remindedAt: optional(instant()),
    createdAt: instant(),
    updatedAt: instant(),
  },
};

export const Fill = {
  table: 'fills',
  appendOnly: true,
  columns: {
    id: key(),
    orderId: reference('orders'),
    accountId: text(),
    symbol: text(),
    side: text(),
    currency: text(),
    qty: decimal(),
    price: decimal(),
    amount: decimal(),
    fee: decimal(),
    realised: decimal(),
    isPartial: flag(),
    isIcebergSlice: flag(),
    at: instant(),
  },
};

export const TakenSize = {
  table: 'taken_sizes',
  columns: {
    accountId: key(),
    symbol: key(),
    sequence: integer(),
    buy: decimal(),
    sell: decimal(),
  },
};
