import { ZERO } from '@aliquot/core/decimal';
import { z } from 'zod';
import {
  date,
  decimal,
  decimalText,
  figure,
  instant,
  market,
  symbol,
  text,
} from '../platform/http/shapes.js';

export const orNull = (shape) => shape.nullable().default(null);
export const flag = z.boolean().nullish().transform(Boolean);
export const count = z.int().min(0);
const instrumentType = z.enum(['stock', 'etf', 'option', 'index']);
const right = z.enum(['call', 'put']);

export const positiveDecimal = decimal.refine((value) => ZERO.lt(value), 'must be above zero');

function requireFields(row, context) {
  const needed = [
    ...(row.type === 'option' ? ['underlying', 'strike', 'expiry', 'right'] : []),
    ...(row.market === 'HK_GREY' ? ['greyMarketDate', 'listingDate'] : []),
  ];
  for (const field of needed.filter((name) => row[name] === null)) {
    context.addIssue({ code: 'custom', path: [field], message: 'is required for this instrument' });
  }
}

export const InstrumentRow = z
  .object({
    symbol,
    market,
    type: instrumentType,
    name: text(200).trim().min(1),
    fractionable: flag,
    autoInvestEligible: flag,
    lotSize: z.int().min(1).max(1_000_000),
    halted: flag,
    tickSize: orNull(positiveDecimal),
    lastTradingDate: orNull(date),
    greyMarketDate: orNull(date),
    listingDate: orNull(date),
    underlying: orNull(symbol),
    strike: orNull(positiveDecimal),
    expiry: orNull(date),
    right: orNull(right),
    pennyProgram: flag,
  })
  .superRefine(requireFields)
  .refine((row) => row.type !== 'option' || row.market === 'US', {
    path: ['market'],
    error: 'must be US for an option',
  })
  .refine((row) => !(row.lastTradingDate > row.expiry), {
    path: ['lastTradingDate'],
    error: 'cannot be after the expiry',
  });

export const Instrument = z.looseObject({
  symbol,
  market,
  type: instrumentType,
  name: z.string(),
  fractionable: z.boolean(),
  autoInvestEligible: z.boolean(),
  lotSize: count,
  halted: z.boolean(),
  delisted: z.boolean(),
  lastTradingDate: date.nullable(),
  underlying: symbol.nullable(),
  strike: figure.nullable(),
  expiry: date.nullable(),
  right: right.nullable(),
});

const depth = z.array(z.tuple([decimalText, decimalText])).max(50);

export const QuoteRow = z.object({
  symbol,
  last: decimalText,
  bid: decimalText.nullish(),
  ask: decimalText.nullish(),
  volume: count,
  asOf: instant,
  prevClose: decimalText.nullish(),
  open: decimalText.nullish(),
  high: decimalText.nullish(),
  low: decimalText.nullish(),
  bidSize: decimalText.nullish(),
  askSize: decimalText.nullish(),
  bids: depth.nullish(),
  asks: depth.nullish(),
  openInterest: count.nullish(),
});

export const Quote = z.looseObject({ ...QuoteRow.shape, change: figure.nullable() });

export const MarketStatus = z.strictObject({
  market,
  today: date,
  occasion: z.string().nullable(),
  isOpen: z.boolean(),
  opensAt: instant.nullable(),
  closesAt: instant.nullable(),
});

export const RateRow = z.object({ currency: z.enum(['SGD', 'HKD']), perUsd: positiveDecimal });

export const FeedReply = z.strictObject({ accepted: count, skipped: count });
