import {
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export const FixSession = {
  table: 'fix_sessions',
  columns: {
    name: key(),
    /** The newest connection. No other may record or send anything. */
    connectionId: text(),
    nextOut: integer(),
    nextIn: integer(),
    resetAt: instant(),
  },
};

/** The outbox. A row commits with the change of the order that it tells the venue of. */
export const FixRequest = {
  table: 'fix_requests',
  columns: {
    /** The ClOrdID. */
    id: key(),
    orderId: reference('orders'),
    accountId: text(),
    /** The order's revision, which puts its requests in sequence whichever server made them. */
    revision: integer(),
    /** `new`, `amend`, `cancel` or `status`. */
    kind: text(),
    /** `queued` and `sent`, and then `accepted` or `refused`. */
    state: text(),
    fields: json(),
    seqNum: optional(integer()),
    sentAt: optional(instant()),
  },
};

/** What the venue said, word for word, for reconciliation. */
export const FixReport = {
  table: 'fix_reports',
  appendOnly: true,
  columns: { id: key(), orderId: optional(text()), text: text(), receivedAt: instant() },
};
