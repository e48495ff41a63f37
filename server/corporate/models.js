import {
  date,
  decimal,
  instant,
  integer,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export const CorporateAction = {
  table: 'corporate_actions',
  columns: {
    /** Begins with the ex-date, so that ids sort by it. */
    id: key(),
    symbol: text(),
    kind: text(),
    exDate: date(),
    payDate: optional(date()),
    amount: optional(decimal()),
    from: optional(integer()),
    to: optional(integer()),
    /** `announced`, `started` or `done`. Only an announced action can be replaced. */
    state: text(),
    /** What a first run found, so that a run after a crash goes on from the same facts. */
    memory: json(),
    /** When trading for the ex-date begins. */
    effectiveAt: instant(),
    /** When accounts change: the pay date for a dividend, else `effectiveAt`. */
    dueAt: instant(),
    announcedAt: instant(),
  },
};

/** Written in the command that applies an action to an account, so that none is applied twice. */
export const CorporateEffect = {
  table: 'corporate_effects',
  appendOnly: true,
  columns: { id: key(), at: instant() },
};

export const Confirmation = {
  table: 'confirmations',
  columns: {
    id: key(),
    accountId: reference('accounts'),
    userId: text(),
    kind: text(),
    symbol: text(),
    description: text(),
    amount: optional(decimal()),
    currency: optional(text()),
    payload: json(),
    confirmedAt: optional(instant()),
    createdAt: instant(),
  },
};
