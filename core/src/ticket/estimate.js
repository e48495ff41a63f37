// What the ticket can say while it is typed, by the rules that the server will apply.
import { dec } from '../decimal.js';
import { checkOrder } from '../orders/check.js';
import { buyingPowerAfter, priceOrder } from '../orders/costs.js';
import { warningsFor } from '../orders/warnings.js';

const SIZE_FIELDS = ['qty', 'notionalUsd', 'displayQty'];
const PRICE_FIELDS = ['limitPrice', 'stopPrice'];

/** A ticket's first problem and, so that an unfinished size hides no bad price, one with a price. */
export function problemsOf(ticket, context) {
  const first = checkOrder(ticket, context);
  if (!first) return [];
  if (!SIZE_FIELDS.includes(first.field)) return [first];

  const lot = dec(context.instrument.lotSize);
  const displayQty = ticket.orderType === 'iceberg' ? lot : null;
  const next = checkOrder({ ...ticket, qty: lot.times(2), notionalUsd: null, displayQty }, context);
  return PRICE_FIELDS.includes(next?.field) ? [first, next] : [first];
}

/** The figures that a preview would give on this quote, or null for a ticket with a problem. */
export function estimateOf(ticket, context) {
  if (checkOrder(ticket, context)) return null;
  const { instrument, availableCash } = context;
  const terms = priceOrder(ticket, context);
  const left = buyingPowerAfter({ ...ticket, ...terms }, instrument, availableCash);
  return { ...terms, buyingPowerAfter: left.toFixed(2), warnings: warningsFor(ticket, context) };
}

/** What a buy pays or a sale receives, with fees. */
export const totalOf = (side, { estimatedCost, fee }) =>
  side === 'buy' ? dec(estimatedCost).plus(fee) : dec(estimatedCost).minus(fee);

/** Whether a ticket's total is worked out at its limit, the worst price that it can get. */
export const isPricedAtLimit = ({ limitPrice, notionalUsd }) => Boolean(limitPrice) && !notionalUsd;
