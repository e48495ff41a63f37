import { formatWallTime } from '../dates.js';
import { formatCount, formatPrice } from '../format.js';
import { MARKET_CITIES, titleOf, unitOf } from '../instruments.js';
import { isCrossed, isStale, oppositePrice } from '../quotes.js';
import { SIMULATED, awaitsTrigger, levelsFor } from './matching.js';
import { withinLimit } from './prices.js';

function priceReason(order, instrument, quote) {
  const { side, limitPrice, stopPrice, displayQty } = order;
  if (awaitsTrigger(order)) {
    return `The last price is ${formatPrice(quote.last)}; your stop triggers at ${formatPrice(stopPrice)}.`;
  }
  const [[best] = []] = levelsFor(quote, side);
  if (!best) return `Nobody is offering to ${side === 'buy' ? 'sell' : 'buy'} right now.`;
  if (limitPrice != null && !withinLimit(side, best, limitPrice)) {
    const name = oppositePrice(quote, side) ? { buy: 'ask', sell: 'bid' }[side] : 'last price';
    return `The ${name} is ${formatPrice(best)}; your limit is ${formatPrice(limitPrice)}.`;
  }
  if (displayQty != null && order.venue === SIMULATED) {
    return `An iceberg fills one slice of ${formatCount(displayQty, unitOf(instrument))} on each quote.`;
  }
}

/** Why a working order has not filled. `opensAt` is its next window, or null inside one. */
export function waitingReason(order, { instrument, quote, opensAt, nowMs }) {
  if (instrument.halted) return `Trading in ${titleOf(instrument)} is halted.`;
  if (opensAt) {
    const when = `${formatWallTime(opensAt)} ${MARKET_CITIES[instrument.market]} time`;
    return `The market is closed for this order. It opens ${when}.`;
  }
  if (order.status === 'pending') return 'Waiting for the market to accept this order.';
  if (order.venue !== SIMULATED) {
    // An outside venue has prices of its own, and does not wait for our quotes.
    const isSound = quote && !isCrossed(quote) && !isStale(quote, nowMs);
    return (
      (isSound && priceReason(order, instrument, quote)) ||
      'Waiting for the market to fill this order.'
    );
  }
  if (!quote) return 'There is no price quote yet.';
  if (isCrossed(quote)) return 'The bid is above the ask, so the quote cannot be trusted.';

  const reason = priceReason(order, instrument, quote);
  if (!isStale(quote, nowMs)) return reason ?? 'Waiting for more to be offered on the next quote.';
  return `${reason ?? ''} The quote is delayed, and only a fresh one can fill an order.`.trim();
}
