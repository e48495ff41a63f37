import { ZERO, dec, min, percentChange, roundHalfUp, toCents } from './decimal.js';
import { valueOf } from './instruments.js';

// More than is ever shown, so that a long run of small buys does not drift.
export const COST_DECIMALS = 12;

/**
 * A position after a signed quantity changes hands at a price, and the gain that this realises.
 * The average cost moves when the position grows and stays when it shrinks.
 */
export function applyTrade(instrument, position, signedQty, price) {
  const before = dec(position?.qty ?? ZERO);
  const change = dec(signedQty);
  const qty = before.plus(change);

  if (before.times(change).gte(ZERO)) {
    const cost = before.times(position?.avgCost ?? ZERO).plus(change.times(price));
    return { qty, avgCost: roundHalfUp(cost.div(qty), COST_DECIMALS), realised: ZERO };
  }
  const closed = min(before.abs(), change.abs());
  const gain = valueOf(instrument, closed, dec(price).minus(position.avgCost));
  return {
    qty,
    avgCost: dec(qty.times(before).lt(ZERO) ? price : position.avgCost),
    realised: toCents(before.gt(ZERO) ? gain : gain.neg()),
  };
}

/** A position's worth and unrealised gain at a price. A written option is worth less than nothing. */
export function valuePosition(instrument, { qty, avgCost }, price) {
  const move = percentChange(avgCost, price);
  return {
    marketValue: toCents(valueOf(instrument, qty, price)),
    cost: toCents(valueOf(instrument, qty, avgCost)),
    unrealised: toCents(valueOf(instrument, qty, dec(price).minus(avgCost))),
    unrealisedPct: move && dec(qty).lt(ZERO) ? move.neg() : move,
  };
}
