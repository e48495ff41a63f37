import { ORDER_TYPE_LABELS, SESSION_LABELS, TIF_LABELS } from '@aliquot/core/orders/labels';
import { ORDER_STATUSES } from '@aliquot/core/orders/states';
import { z } from 'zod';
import { Instrument, Quote } from '../market/shapes.js';
import {
  currency,
  date,
  decimal,
  figure,
  id,
  instant,
  symbol,
  text,
} from '../platform/http/shapes.js';

const side = z.enum(['buy', 'sell']);
const effect = z.enum(['open', 'close']);
const orderType = z.enum(Object.keys(ORDER_TYPE_LABELS));
const session = z.enum(Object.keys(SESSION_LABELS));
const tif = z.enum(Object.keys(TIF_LABELS));
const feeLines = z.array(z.strictObject({ name: z.string(), amount: figure }));
const absentOrDecimal = decimal.nullable().default(null);
const orElse = (shape, usual) =>
  shape
    .nullable()
    .default(usual)
    .overwrite((value) => value ?? usual);
const previewId = text(200).nullish();

export const stage = z.enum(['working', 'filled', 'ended']);

export const Ticket = z.object({
  accountId: id,
  symbol,
  side,
  orderType,
  qty: absentOrDecimal,
  notionalUsd: absentOrDecimal,
  limitPrice: absentOrDecimal,
  stopPrice: absentOrDecimal,
  displayQty: absentOrDecimal,
  session: orElse(session, 'regular'),
  tif: orElse(tif, 'day'),
  previewId,
});

const withoutNulls = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null));

/** As in a ticket, null is the same as leaving a field out. */
export const Amendment = z
  .strictObject({
    qty: absentOrDecimal,
    notionalUsd: absentOrDecimal,
    limitPrice: absentOrDecimal,
    stopPrice: absentOrDecimal,
    displayQty: absentOrDecimal,
    tif: tif.nullish(),
    previewId,
  })
  .transform(withoutNulls);

export const Order = z.strictObject({
  id,
  accountId: id,
  symbol,
  title: z.string(),
  currency,
  side,
  effect,
  orderType,
  session,
  tif,
  source: z.enum(['manual', 'auto_invest']),
  venue: z.string(),
  qty: figure.describe('For an order by amount, an estimate until it has filled'),
  notionalUsd: figure.nullable(),
  limitPrice: figure.nullable(),
  stopPrice: figure.nullable(),
  displayQty: figure.nullable(),
  expectedPrice: figure,
  ceilingPrice: figure.nullable(),
  fee: figure,
  feeLines,
  feePaid: figure,
  heldCash: figure,
  filledQty: figure,
  filledValue: figure,
  avgPrice: figure.nullable(),
  status: z.enum(ORDER_STATUSES),
  stage,
  rejectReason: z.string().nullable(),
  awaiting: z.enum(['cancel', 'amend']).nullable(),
  waitingReason: z.string().nullish(),
  opensAt: instant.nullish(),
  marketTimes: z.array(instant).optional().describe("The order's times, with the market's offset"),
  revision: z.int(),
  expiresAt: instant,
  openedAt: instant.nullable(),
  triggeredAt: instant.nullable(),
  amendedAt: instant.nullable(),
  remindedAt: instant.nullable(),
  createdAt: instant,
  updatedAt: instant,
});

export const Fill = z.strictObject({
  id,
  orderId: id,
  accountId: id,
  symbol,
  title: z.string(),
  side,
  currency,
  qty: figure,
  price: figure,
  amount: figure,
  fee: figure,
  realised: figure,
  isPartial: z.boolean(),
  isIcebergSlice: z.boolean(),
  at: instant,
});

export const Preview = z.strictObject({
  previewId: z.string(),
  effect,
  qty: figure,
  expectedPrice: figure,
  estimatedCost: figure,
  fee: figure,
  feeLines,
  heldCash: figure,
  shortfall: figure,
  buyingPowerAfter: figure,
  currency,
  opensAt: instant.nullable(),
  expiresAt: instant,
  warnings: z.array(z.string()),
});

const SessionHours = z.strictObject({
  opensAt: instant.nullable(),
  expiresAt: z.record(tif, instant),
});

export const TicketContext = z.strictObject({
  instrument: Instrument,
  quote: Quote.optional(),
  ticks: z.strictObject({ lowest: figure, bands: z.array(z.tuple([figure.nullable(), figure])) }),
  feeRules: z.array(z.looseObject({ name: z.string() })),
  today: date,
  hasEnded: z.boolean(),
  mode: z.enum(['lite', 'pro']),
  optionsEnabled: z.boolean(),
  holding: z.strictObject({ qty: figure, free: figure, freeUnderlying: figure.optional() }),
  workingOrders: z.array(Order),
  availableCash: figure,
  priceMargin: figure.nullable().describe('The fraction that a buy without a limit holds on top'),
  hours: z.partialRecord(session, SessionHours),
  lock: z.strictObject({ code: z.string(), message: z.string() }).nullable(),
});
