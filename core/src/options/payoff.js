// What contracts are worth at expiry, in exact decimals and before fees. A `holding` is
// `{qty, premium, shareCost?}`: contracts, negative when written; their price a share; and, for a
// covered call, the price of the shares that cover it, which then count too.
import { ZERO, dec, max, toCents } from '../decimal.js';
import { valueOf } from '../instruments.js';

const EXERCISE_THRESHOLD = '0.01';

/** What exercising would gain on each share, with the underlying at `spot`. */
export const intrinsicValue = ({ right, strike }, spot) =>
  max(ZERO, right === 'call' ? dec(spot).minus(strike) : dec(strike).minus(spot));

/** Whether a contract would be exercised if it expired with the underlying at `spot`. */
export const isInTheMoney = (contract, spot) =>
  intrinsicValue(contract, spot).gte(EXERCISE_THRESHOLD);

function gainPerShare(contract, { qty, premium, shareCost }, spot) {
  const gain = intrinsicValue(contract, spot).minus(premium);
  const onShares = shareCost == null ? ZERO : dec(spot).minus(shareCost);
  return (ZERO.gt(qty) ? gain.neg() : gain).plus(onShares);
}

/** The gain, negative for a loss, if the underlying ends at `spot`. */
export const payoffAt = (contract, holding, spot) =>
  toCents(valueOf(contract, dec(holding.qty).abs(), gainPerShare(contract, holding, spot)));

/**
 * `{breakEven, greatestGain, greatestLoss}`. The last two are zero or more, and null when they have
 * no limit. `breakEven` is null when no price turns a loss into a gain.
 */
export function payoffSummary(contract, holding) {
  const strike = dec(contract.strike);
  const gainAt = (spot) => gainPerShare(contract, holding, spot);
  // The payoff is two straight lines that meet at the strike, each with a slope of -1, 0 or 1.
  const atStrike = gainAt(strike);
  const slopeBelow = atStrike.cmp(gainAt(ZERO));
  const slopeAbove = gainAt(strike.plus(1)).cmp(atStrike);
  const [below, above] = [slopeBelow, slopeAbove].map((slope) =>
    slope === 0 ? null : strike.minus(atStrike.times(slope)),
  );
  const crossings = [below?.gte(ZERO) && below.lte(strike) && below, above?.gte(strike) && above];

  const corners = [ZERO, strike].map((spot) => payoffAt(contract, holding, spot));
  const greatest = (amounts) => amounts.reduce(max, ZERO).toFixed(2);
  return {
    breakEven: crossings.find(Boolean)?.toString() ?? null,
    greatestGain: slopeAbove > 0 ? null : greatest(corners),
    greatestLoss: slopeAbove < 0 ? null : greatest(corners.map((gain) => gain.neg())),
  };
}
