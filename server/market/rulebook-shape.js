// The operator's rulebook file, which docs/trading.md describes.
import { ZERO, dec, isMultipleOf } from '@aliquot/core/decimal';
import { TICK_TABLES } from '@aliquot/core/data/tick-tables';
import { z } from 'zod';
import { date, decimal, market, text } from '../platform/http/shapes.js';

const exchange = z.enum(['US', 'SG', 'HK']);
const name = text(80).trim().min(1);
const positive = decimal.pipe(z.string().refine((value) => ZERO.lt(value), 'must be above zero'));
const fraction = decimal.pipe(
  z.string().refine((value) => dec(value).lt(1), 'must be a fraction, such as "0.01" for 1%'),
);
const onlyIfValid = (error) => ({ error, when: ({ issues }) => issues.length === 0 });

const occasions = z.record(date, name.nullable()).default({});

const Years = z
  .record(z.string().regex(/^\d{4}$/), z.strictObject({ holidays: occasions, halfDays: occasions }))
  .superRefine((years, context) => {
    for (const [year, { holidays, halfDays }] of Object.entries(years)) {
      const stray = Object.keys({ ...holidays, ...halfDays }).find((day) => !day.startsWith(year));
      if (stray)
        context.addIssue({ code: 'custom', path: [year], message: `cannot hold ${stray}` });
    }
  });

const time = z
  .string()
  .regex(/^((eve )?([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'must be such as "09:30" or "eve 20:00"');

function risesInTime(windows) {
  const times = windows.flat().map((each) => (each.startsWith('eve') ? `-${each}` : each));
  return times.every((each, index) => index === 0 || times[index - 1] < each);
}

const windows = z
  .array(z.tuple([time, time]))
  .min(1)
  .refine(risesInTime, onlyIfValid('must be in order of time'));

const hoursOf = (markets, sessions) =>
  z.strictObject({ market: markets, from: date, full: sessions, half: sessions });

const Hours = z.discriminatedUnion('market', [
  hoursOf(
    z.literal('US'),
    z.strictObject({ regular: windows, extended: windows, overnight: windows }),
  ),
  hoursOf(market.exclude(['US']), z.strictObject({ regular: windows })),
]);

function risesOnTick(bands) {
  return bands.every(([top, tick], index) => {
    if (top === null) return index === bands.length - 1;
    return isMultipleOf(top, tick) && dec(top).gt(bands[index - 1]?.[0] ?? ZERO);
  });
}

const TickTable = z.strictObject({
  name: z.enum([...new Set(TICK_TABLES.map((table) => table.name))]),
  from: date,
  lowest: positive.optional(),
  bands: z
    .array(z.tuple([positive.nullable(), positive]))
    .min(1)
    .refine(risesOnTick, onlyIfValid('must rise, and each must end on its own tick')),
});

const FeeRule = z
  .strictObject({
    market: exchange,
    types: z.array(z.enum(['stock', 'etf', 'option'])).min(1),
    name,
    side: z.enum(['buy', 'sell', 'both']).default('both'),
    perShare: decimal.default('0'),
    pct: fraction.default('0'),
    min: decimal.default('0'),
    max: decimal.optional(),
    maxPct: fraction.optional(),
    valueFrom: decimal.optional(),
    valueBelow: decimal.optional(),
    roundUpToDollar: z.boolean().optional(),
  })
  .refine(
    ({ min, max }) => max === undefined || dec(min).lte(max),
    onlyIfValid('cannot have a min above its max'),
  );

const FeeChange = z.strictObject({
  from: date,
  replacesAll: z.boolean().default(false),
  rules: z.array(FeeRule),
});

export const RulebookFile = z.strictObject({
  calendars: z.partialRecord(exchange, Years).default({}),
  hours: z.array(Hours).default([]),
  tickTables: z.array(TickTable).default([]),
  fees: z.array(FeeChange).default([]),
});
