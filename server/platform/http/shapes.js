// The zod shapes that routes build their requests and replies from.
import { DECIMAL_PATTERN, dec } from '@aliquot/core/decimal';
import { CURRENCIES, MARKETS } from '@aliquot/core/instruments';
import { SYMBOL_PATTERN } from '@aliquot/core/symbols';
import { z } from 'zod';

const NOT_DECIMAL = 'must be a decimal in a string, such as "12.5"';

/** Text that both databases store unchanged. */
export const text = (most) =>
  z
    .string()
    .max(most)
    .refine((value) => value.isWellFormed() && !value.includes('\0'), 'must be ordinary text');

/** Adds a `core` rule, which gives the message for a bad value. */
export const ruled = (shape, rule) =>
  shape.superRefine((value, context) => {
    const message = rule(value);
    if (message) context.addIssue({ code: 'custom', message, params: { isRule: true } });
  });

export const id = z.string().regex(/^[\w-]{1,64}$/, 'must be an id');
export const symbol = z.string().trim().toUpperCase().regex(SYMBOL_PATTERN, 'must be a symbol');
export const market = z.enum(MARKETS);
export const currency = z.enum(CURRENCIES);

const isOurEra = (value) => value >= '1900' && value < '3000';
export const date = z.iso
  .date('must be a date, such as "2027-01-15"')
  .refine(isOurEra, 'is out of range');
export const instant = z.iso
  .datetime({ offset: true, error: 'must be an ISO 8601 time with an offset' })
  .refine(isOurEra, 'is out of range');

/** A decimal of zero or more, kept as it was written. */
export const decimalText = z.string(NOT_DECIMAL).regex(DECIMAL_PATTERN, NOT_DECIMAL);
/** A decimal of zero or more, without spare zeros. */
export const decimal = decimalText.transform((value) => dec(value).toString());
/** A decimal in a reply, which may be negative. */
export const figure = z.string().regex(/^-?\d+(\.\d+)?$/);

/** "AAPL,00700.HK" in a query. */
export const symbolList = (most) =>
  z
    .string()
    .transform((list) => list.split(',').filter(Boolean))
    .pipe(z.array(symbol).max(most));

export const RefusalShape = z.object({
  error: z.looseObject({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
