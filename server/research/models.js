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

export const DailyCandle = {
  table: 'daily_candles',
  columns: {
    symbol: key(),
    date: key(date()),
    open: decimal(),
    high: decimal(),
    low: decimal(),
    close: decimal(),
    volume: integer(),
    /** The feed sent it after its day had closed, so one built from quotes never replaces it. */
    isOfficial: flag(),
  },
};

/** An hour of five-minute candles to a row, which keeps rows few and rewrites small. */
export const IntradayHour = {
  table: 'intraday_hours',
  columns: { symbol: key(), hour: key(instant()), market: text(), date: date(), candles: json() },
};

export const KeyFigures = {
  table: 'key_figures',
  columns: {
    symbol: key(),
    sector: optional(text()),
    about: optional(text()),
    sharesOutstanding: optional(decimal()),
    eps: optional(decimal()),
    dividendPerShare: optional(decimal()),
    isSample: flag(),
  },
};

export const EarningsEvent = {
  table: 'earnings_events',
  columns: {
    symbol: key(),
    reportDate: key(date()),
    movePct: optional(decimal()),
    upcoming: flag(),
    isSample: flag(),
  },
};

export const Filing = {
  table: 'filings',
  columns: {
    symbol: key(),
    id: key(),
    form: text(),
    title: text(),
    summary: optional(text()),
    url: optional(text()),
    filedOn: date(),
    isSample: flag(),
  },
};

export const Article = {
  table: 'articles',
  columns: {
    id: key(),
    symbols: json(),
    headline: text(),
    summary: text(),
    body: optional(text()),
    url: optional(text()),
    source: text(),
    publishedAt: instant(),
    isSample: flag(),
  },
};

/** Lists an article under a symbol or a market. Its `id` begins with the time, to page by. */
export const ArticleTopic = {
  table: 'article_topics',
  columns: { topic: key(), id: key(), articleId: text() },
};
