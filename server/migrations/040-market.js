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

export async function up(schema) {
  await schema.createTable('instruments', {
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
    delisted: flag(),
  });

  await schema.createTable('saved_quotes', { symbol: key(), quote: json() });

  await schema.createTable('exchange_rates', {
    currency: key(),
    perUsd: decimal(),
    asOf: instant(),
  });
}
