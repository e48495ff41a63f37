import { dec } from '@aliquot/core/decimal';
import { z } from 'zod';
import { Instrument, count, flag, orNull, positiveDecimal } from '../market/shapes.js';
import { date, decimal, figure, instant, market, symbol, text } from '../platform/http/shapes.js';

const PRICES = ['open', 'high', 'low', 'close'];
const NOT_SIGNED = 'must be a decimal in a string, such as "-3.7"';

const eachPrice = (shape) => Object.fromEntries(PRICES.map((name) => [name, shape]));
const words = (most) => text(most).trim().min(1);
const link = text(2000).pipe(z.url({ protocol: /^https?$/, error: 'must be a web address' }));
const maybe = figure.nullable();
const maybeText = z.string().nullable();

export const signedDecimal = z
  .string(NOT_SIGNED)
  .regex(/^[-+]?\d{1,15}(\.\d{1,20})?$/, NOT_SIGNED)
  .transform((value) => dec(value.replace('+', '')).plus(0).toString());

function requireAllPricesOrNone(row, context) {
  const missing = PRICES.filter((name) => row[name] === null);
  if (missing.length === 0 || missing.length === PRICES.length) return;
  context.addIssue({ code: 'custom', path: [missing[0]], message: 'is required' });
}

export const CandleRow = z
  .object({
    date,
    ...eachPrice(orNull(positiveDecimal)),
    volume: count.nullish().transform((volume) => volume ?? 0),
  })
  .superRefine(requireAllPricesOrNone);

export const IntradayRow = z.object({ at: instant, ...eachPrice(positiveDecimal), volume: count });

export const ArticleRow = z.object({
  id: words(160),
  symbols: z.array(symbol).max(100),
  market: market.nullish(),
  headline: words(500),
  summary: text(5000).trim(),
  body: orNull(text(100_000)),
  url: orNull(link),
  source: words(200),
  publishedAt: instant,
  isSample: flag,
});

export const EarningsRow = z.object({
  symbol,
  reportDate: date,
  movePct: orNull(signedDecimal),
  upcoming: z.boolean(),
  isSample: flag,
});

export const FilingRow = z.object({
  id: words(160),
  symbol,
  form: words(40),
  title: words(500),
  summary: orNull(text(5000)),
  url: orNull(link),
  filedOn: date,
  isSample: flag,
});

export const KeyFiguresRow = z.object({
  symbol,
  sector: orNull(words(100)),
  about: orNull(text(5000)),
  sharesOutstanding: orNull(positiveDecimal),
  eps: orNull(signedDecimal),
  dividendPerShare: orNull(decimal),
  isSample: flag,
});

export const Candle = z.strictObject({ date, ...eachPrice(figure), volume: count });

export const Chart = z.strictObject({
  candles: z.array(
    z.strictObject({ at: z.union([date, instant]), ...eachPrice(figure), volume: count }),
  ),
  stepMs: count.describe('The time that one candle spans'),
  stepsLeft: count.describe('How many more candles the day will have'),
  prevClose: maybe.describe('The close before the first candle'),
  earlierCloses: z.array(figure).describe('Closes before the first candle, for indicators'),
});

export const Sparkline = z.strictObject({ symbol, closes: z.array(figure) });

export const Article = z.strictObject({
  ...ArticleRow.omit({ market: true }).shape,
  url: maybeText,
  isSample: z.boolean(),
});
export const Headline = Article.omit({ body: true });

const EarningsEvent = z.strictObject({
  ...EarningsRow.shape,
  movePct: maybe,
  isSample: z.boolean(),
});

export const Earnings = z.strictObject({
  next: EarningsEvent.nullable(),
  past: z.array(EarningsEvent),
  averageMovePct: maybe,
});

export const Filing = z.strictObject({ ...FilingRow.shape, url: maybeText, isSample: z.boolean() });

const VALUATION = {
  sector: maybeText,
  marketValue: maybe,
  peRatio: maybe,
  dividendYieldPct: maybe,
};

export const KeyFigures = z.strictObject({
  symbol,
  ...VALUATION,
  about: maybeText,
  sharesOutstanding: maybe,
  eps: maybe,
  dividendPerShare: maybe,
  yearHigh: maybe,
  yearLow: maybe,
  averageVolume: count.nullable(),
  isSample: z.boolean(),
});

export const Ranked = z.array(
  Instrument.extend({
    ...VALUATION,
    last: maybe,
    change: maybe,
    changePct: maybe,
    volume: count.nullable(),
  }),
);

export const Comparison = z.strictObject({
  dates: z.array(date),
  series: z.array(
    z.strictObject({
      instrument: Ranked.element,
      since: date.nullable().describe('Its first day, if its history is shorter than the period'),
      returnsPct: z.array(maybe).describe('The return up to each of the dates'),
    }),
  ),
});
