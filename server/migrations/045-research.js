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
  await schema.createTable('daily_candles', {
    symbol: key(),
    date: key(date()),
    open: decimal(),
    high: decimal(),
    low: decimal(),
    close: decimal(),
    volume: integer(),
    isOfficial: flag(),
  });

  await schema.createTable('intraday_hours', {
    symbol: key(),
    hour: key(instant()),
    market: text(),
    date: date(),
    candles: json(),
  });
  await schema.addIndex('intraday_hours', ['market', 'date']);

  await schema.createTable('key_figures', {
    symbol: key(),
    sector: optional(text()),
    about: optional(text()),
    sharesOutstanding: optional(decimal()),
    eps: optional(decimal()),
    dividendPerShare: optional(decimal()),
    isSample: flag(),
  });

  await schema.createTable('earnings_events', {
    symbol: key(),
    reportDate: key(date()),
    movePct: optional(decimal()),
    upcoming: flag(),
    isSample: flag(),
  });

  await schema.createTable('filings', {
    symbol: key(),
    id: key(),
    form: text(),
    title: text(),
    summary: optional(text()),
    url: optional(text()),
    filedOn: date(),
    isSample: flag(),
  });

  await schema.createTable('articles', {
    id: key(),
    symbols: json(),
    headline: text(),
    summary: text(),
    body: optional(text()),
    url: optional(text()),
    source: text(),
    publishedAt: instant(),
    isSample: flag(),
  });

  await schema.createTable('article_topics', { topic: key(), id: key(), articleId: text() });
  await schema.addIndex('article_topics', ['articleId']);
}
