// How a quote fills an order on the simulated venue.
import { ZERO, dec, floorToStep, max, min } from '../decimal.js';
import { isFractionable, isGrey } from '../instruments.js';
import { oppositePrice, priceOrNull } from '../quotes.js';
import { lotOf, sizingOf } from './choices.js';
import { qtyForAmount, unfilledAmount } from './costs.js';
import { unfilledQty } from './holdings.js';
import { reachesStop, withinLimit } from './prices.js';

export const SIMULATED = 'simulated';

export const awaitsTrigger = (order) => order.stopPrice != null && !order.triggeredAt;

/** The last price, unless it is so far outside the bid and ask that it must be a bad print. */
function triggerPrice({ last, bid, ask }) {
  const isBelow = bid != null && dec(last).lt(dec(bid).times('0.95'));
  const isAbove = ask != null && dec(last).gt(dec(ask).times('1.05'));
  return isBelow || isAbove ? null : priceOrNull(last);
}

export function triggersStop(order, quote) {
  const last = triggerPrice(quote);
  return last !== null && reachesStop(order.side, last, order.stopPrice);
}

/** What a quote offers to one side, as `[price, size]`, best first. A null size has no end. */
export function levelsFor(quote, side) {
  const depth = side === 'buy' ? quote.asks : quote.bids;
  if (depth?.length > 0) return depth;
  const price = oppositePrice(quote, side);
  if (price !== null) return [[price, (side === 'buy' ? quote.askSize : quote.bidSize) ?? null]];
  const isLastOnly = quote.bid == null && quote.ask == null && priceOrNull(quote.last) !== null;
  return isLastOnly ? [[quote.last, null]] : [];
}

function reachableLevels(order, instrument, quote) {
  const levels = levelsFor(quote, order.side);
  // The grey market sweeps ten price levels at most.
  const reachable = isGrey(instrument) ? levels.slice(0, 10) : levels;
  if (order.limitPrice == null) return reachable;
  return reachable.filter(([price]) => withinLimit(order.side, price, order.limitPrice));
}

/**
 * The next execution that a quote gives an order, as `{qty, price, taken}`, or null. `taken` is how
 * far into the quote's sizes the account has eaten, and `most` bounds the quantity.
 */
export function nextExecution(order, instrument, quote, { taken, most }) {
  const takesFractions = isFractionable(instrument) && sizingOf(order) !== 'whole';
  let levelStart = ZERO;

  for (const [price, size] of reachableLevels(order, instrument, quote)) {
    const byAmount = order.notionalUsd != null;
    const unfilled = byAmount ? qtyForAmount(unfilledAmount(order), price) : unfilledQty(order);
    const wanted = most == null ? unfilled : min(unfilled, most);
    if (size === null) return wanted.gt(ZERO) ? { qty: wanted, price, taken } : null;

    const from = max(levelStart, taken);
    levelStart = levelStart.plus(size);
    const offered = max(ZERO, levelStart.minus(from));
    const partial = takesFractions ? offered : floorToStep(offered, lotOf(instrument));
    const qty = wanted.lte(offered) ? wanted : partial;
    if (qty.gt(ZERO)) return { qty, price, taken: from.plus(qty) };
  }
  return null;
}
