import { dec } from '../decimal.js';
import { marketPrice, oppositePrice } from '../quotes.js';

/** Whether `price` is at the limit or better for this side. */
export const withinLimit = (side, price, limit) =>
  side === 'buy' ? dec(price).lte(limit) : dec(price).gte(limit);

export const reachesStop = (side, last, stopPrice) => withinLimit(side, stopPrice, last);

const betterOf = (side, limit, other) =>
  other != null && withinLimit(side, other, limit) ? other : limit;

/** The price at which an order's fee is fixed. Null for a market order with no quote. */
export function expectedPriceOf({ side, orderType, limitPrice, stopPrice }, quote) {
  if (orderType === 'market') return marketPrice(quote, side);
  if (orderType === 'stop') return stopPrice;
  if (orderType === 'stop_limit') return betterOf(side, limitPrice, stopPrice);
  return betterOf(side, limitPrice, oppositePrice(quote, side));
}
