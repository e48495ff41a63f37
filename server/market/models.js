import {
  date,
  decimal,
  flag,
  instant,
  integer,
  json,
  key,
  optional,
  text,
} from '../platform/database/columns.js';

export const Instrument = {
  table: 'instruments',
  columns: {
    symbol: key(),
    market: text(),
    type: text(),
    name: text(),
    fractionable: flag(),
    autoInvestEligible: flag(),
    lotSize: integer(),
    halted: flag(),
    tickSize: optional(decimal()),
    lastTradingDate: optional(date()),
    greyMarketDate: optional(date()),
    listingDate: optional(date()),
    underlying: optional(text()),
    strike: optional(decimal()),
    expiry: optional(date()),
    right: optional(text()),
    pennyProgram: flag(),
    /** Set by a corporate action, and kept when the feed sends the instrument again. */
    delisted: flag(),
  },
};

export const SavedQuote = { table: 'saved_quotes', columns: { symbol: key(), quote: json() } };

export const ExchangeRate = {
  table: 'exchange_rates',
  columns: { currency: key(), perUsd: decimal(), asOf: instant() },
};
