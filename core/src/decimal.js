import Big from 'big.js';

// A constructor of our own, so that these settings reach no other user of big.js.
const Decimal = Big();
Decimal.NE = -1e6;
Decimal.PE = 1e6;
// Quotients are cut, not rounded, so that rounding one afterwards is exact in every direction.
Decimal.DP = 14;
Decimal.RM = Decimal.roundDown;

export const QTY_DECIMALS = 6;
export const DECIMAL_PATTERN = /^\d{1,15}(\.\d{1,12})?$/;

/** An exact decimal. It prints, also in JSON, as a string with no exponent. */
export const dec = (value) => (value instanceof Decimal ? value : new Decimal(value));

export const ZERO = dec(0);

export const min = (a, b) => (dec(a).lte(b) ? dec(a) : dec(b));
export const max = (a, b) => (dec(a).gte(b) ? dec(a) : dec(b));
export const sum = (values) => values.reduce((total, value) => total.plus(value), ZERO);

export const roundHalfUp = (value, places) => dec(value).round(places, Decimal.roundHalfUp);
export const roundDown = (value, places) => dec(value).round(places, Decimal.roundDown);
export const roundUp = (value, places) => dec(value).round(places, Decimal.roundUp);
export const toCents = (value) => roundHalfUp(value, 2);

export const isWhole = (value) => roundDown(value, 0).eq(value);
export const isMultipleOf = (value, step) => dec(value).mod(step).eq(ZERO);
export const floorToStep = (value, step) => dec(value).minus(dec(value).mod(step));

/** The change from one value to another in percent, or null from zero. */
export function percentChange(from, to) {
  return dec(from).eq(ZERO) ? null : dec(to).minus(from).times(100).div(dec(from).abs());
}
