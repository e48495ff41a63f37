import { dec, roundDown, roundUp } from './decimal.js';

const RATE_DECIMALS = 6;
const LARGEST_TRANSFER = '1000000000';

// `from` and `to` are each `{perUsd}`.

/** What selling `amount` of one currency yields in another, with no spread. */
export const convert = (amount, from, to) =>
  roundDown(dec(amount).times(to.perUsd).div(from.perUsd), 2);

/** The least amount to sell that yields `wanted`. */
export const amountToYield = (wanted, from, to) =>
  roundUp(dec(wanted).times(from.perUsd).div(to.perUsd), 2);

/** The rate that customers see. It is cut short, so it never promises more than is paid. */
export const shownRate = (from, to) => roundDown(dec(to.perUsd).div(from.perUsd), RATE_DECIMALS);

export const isWorseThan = (rate, from, to) => dec(rate).times(from.perUsd).gt(to.perUsd);

/** The message for an amount that cannot be deposited, withdrawn or converted. Null is no number. */
export function checkAmount(amount) {
  if (amount === null || dec(amount).lte(0)) return 'Enter an amount';
  if (!roundDown(amount, 2).eq(amount)) return 'Use whole cents';
  if (dec(amount).gt(LARGEST_TRANSFER)) return 'One transfer can be at most 1,000,000,000';
}
