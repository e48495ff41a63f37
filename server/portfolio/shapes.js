import { z } from 'zod';
import { currency, date, figure, id, instant, market, symbol } from '../platform/http/shapes.js';

const ifKnown = figure.nullable();

export const Position = z.strictObject({
  accountId: id,
  symbol,
  title: z.string(),
  currency,
  qty: figure.describe('Negative for a written option'),
  avgCost: figure,
  heldCash: figure.describe('The cash that secures a written put'),
  lastDay: z.strictObject({ date, openingQty: figure, netCost: figure }),
});

const ValuedPosition = Position.extend({
  name: z.string(),
  market,
  type: z.string(),
  tradeDate: date.describe('The trade date that `dayGain` is for'),
  quote: z.looseObject({ last: figure, asOf: instant }).nullable(),
  reserved: z.strictObject({ byOrders: figure, byCalls: figure }),
  price: ifKnown,
  marketValue: ifKnown,
  cost: figure,
  unrealised: ifKnown,
  unrealisedPct: ifKnown,
  dayGain: ifKnown,
  dayGainPct: ifKnown,
});

const Cash = z.strictObject({
  currency,
  available: figure,
  held: figure,
  total: figure,
  holds: z.strictObject({ orders: figure, writtenPuts: figure, withdrawals: figure }),
  realised: figure,
  feesPaid: figure,
  perUsd: ifKnown,
});

export const Summary = z.strictObject({
  accountId: id,
  kind: z.enum(['live', 'demo']),
  asOf: instant,
  positions: z.array(ValuedPosition),
  closed: z.array(ValuedPosition).describe('Closed on the latest trade date, for their `dayGain`'),
  cash: z.array(Cash),
  totals: z.strictObject({
    valueUsd: ifKnown,
    cashUsd: ifKnown,
    positionsUsd: ifKnown,
    dayGainUsd: ifKnown,
    dayGainPct: ifKnown,
    unrealisedUsd: ifKnown,
    realisedUsd: ifKnown,
    feesPaidUsd: ifKnown,
  }),
});

export const ValuePoint = z.strictObject({ at: instant, valueUsd: figure });

export const ActivityEntry = z.strictObject({
  id,
  accountId: id,
  kind: z.string(),
  description: z.string(),
  symbol: symbol.nullable(),
  currency,
  amount: figure,
  balanceAfter: figure,
  settlesOn: date,
  at: instant,
});
