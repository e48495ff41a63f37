// A quarter, a half or all of what an account can trade.
import { QTY_DECIMALS, ZERO, dec, floorToStep, isWhole, min, roundDown } from '../decimal.js';
import { SHARES_PER_CONTRACT, currencyOf, isFractionable } from '../instruments.js';
import { MOST_HK_LOTS } from '../orders/checks/quantity.js';
import { NOTHING_FILLED, cashHoldOf, priceOrder } from '../orders/costs.js';
import { effectOf } from '../orders/holdings.js';
import { FIELDS_OF_TYPE, lotOf } from '../orders/choices.js';
import { expectedPriceOf } from '../orders/prices.js';
import { priceOrNull } from '../quotes.js';

const CENT = '0.01';

/** The largest count that `fits`, where every smaller one fits too. */
function largestCount(fits) {
  let [low, high] = [0, 1];
  while (fits(high)) [low, high] = [high, high * 2];
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle;
  }
  return low;
}

/** The largest size whose cost and fees, or collateral, a part of the cash covers. */
function affordable(ticket, sizeField, part, context) {
  const { instrument, availableCash, expectedPrice, priceMargin } = context;
  const budget = dec(availableCash).times(part);
  const ceilingPrice = priceMargin && dec(priceMargin).plus(1).times(expectedPrice);
  const step = dec(sizeField === 'qty' ? lotOf(instrument) : CENT);
  const fits = (count) => {
    const sized = { ...ticket, [sizeField]: step.times(count) };
    const order = { ...NOTHING_FILLED, ...sized, ...priceOrder(sized, context), ceilingPrice };
    return cashHoldOf(order, instrument).lte(budget);
  };
  return step.times(largestCount(fits));
}

function partOfHolding(sizeField, part, { instrument, holding, expectedPrice }) {
  const share = dec(holding.free).times(part);
  // An amount would leave dust when the price moves, so everything is always sold by quantity.
  if (share.eq(holding.free)) return ['qty', share];
  if (sizeField !== 'qty') return [sizeField, roundDown(share.times(expectedPrice), 2)];
  const inFractions = isFractionable(instrument) && (share.lt(1) || !isWhole(holding.free));
  return [
    'qty',
    inFractions ? roundDown(share, QTY_DECIMALS) : floorToStep(share, lotOf(instrument)),
  ];
}

function sizeOf(ticket, sizeField, part, context) {
  const { instrument, holding } = context;
  if (effectOf(instrument, ticket.side, holding) === 'close') {
    return partOfHolding(sizeField, part, context);
  }
  if (ticket.side === 'sell' && instrument.right === 'call') {
    return ['qty', roundDown(dec(holding.freeUnderlying).times(part).div(SHARES_PER_CONTRACT), 0)];
  }
  return [sizeField, affordable(ticket, sizeField, part, context)];
}

/** Whether a ticket has the prices from which a size can be worked out. */
export function isPriced(ticket, { quote, ticks }) {
  const prices = FIELDS_OF_TYPE[ticket.orderType].filter((name) => name !== 'displayQty');
  const areGiven = prices.every((name) => dec(ticket[name] ?? ZERO).gte(ticks.lowest));
  return areGiven && priceOrNull(expectedPriceOf(ticket, quote)) !== null;
}

/**
 * The changes that size a priced ticket to a `part` (such as "0.25") of the cash, shares or cover
 * that is free, net of fees. Null when that is too little to trade.
 */
export function portionOf(ticket, sizeField, part, context) {
  const { instrument, quote } = context;
  const expectedPrice = isPriced(ticket, context) ? expectedPriceOf(ticket, quote) : null;
  const [field, size] = sizeOf(ticket, sizeField, part, { ...context, expectedPrice });
  if (size.lte(ZERO)) return null;
  const most = currencyOf(instrument) === 'HKD' ? MOST_HK_LOTS * lotOf(instrument) : size;
  return { sizeField: field, [field]: String(min(size, most)) };
}
