import { QTY_DECIMALS, ZERO, dec, max, roundDown, toCents } from '../decimal.js';
import { applicableFeeRules, feeLines, totalFee } from '../fees.js';
import { valueOf } from '../instruments.js';
import { cashCollateral, effectOf, isWriting, unfilledQty } from './holdings.js';
import { expectedPriceOf } from './prices.js';

export const qtyForAmount = (amount, price) => roundDown(dec(amount).div(price), QTY_DECIMALS);

/** A ticket's quantity. For an amount, it is what has filled and what the rest buys at `price`. */
export function totalQtyOf({ qty, notionalUsd, filledQty = ZERO, filledValue = ZERO }, price) {
  if (notionalUsd == null) return dec(qty);
  return qtyForAmount(dec(notionalUsd).minus(filledValue), price).plus(filledQty);
}

/** A fee row without the fields that chose it, which an order has no need to keep. */
function formulaOf(rule) {
  const { market, types, currency, side, from, replacedOn, valueFrom, valueBelow, ...formula } =
    rule;
  return formula;
}

/**
 * The terms that confirming a valid ticket fixes. `context` is the one that `checkOrder` takes, and
 * may add the `expectedPrice` of a preview.
 */
export function priceOrder(ticket, context) {
  const { instrument, quote, holding } = context;
  const { side, notionalUsd, limitPrice } = ticket;
  const expectedPrice = context.expectedPrice ?? expectedPriceOf(ticket, quote);
  const qty = totalQtyOf(ticket, expectedPrice);
  const value = notionalUsd ?? valueOf(instrument, qty, expectedPrice);
  const rules = applicableFeeRules(context.feeRules, side, value);
  const lines = feeLines(rules, { side, qty, value });
  const cost = notionalUsd ?? valueOf(instrument, qty, limitPrice ?? expectedPrice);
  return {
    effect: effectOf(instrument, side, holding),
    expectedPrice,
    qty: qty.toString(),
    estimatedCost: toCents(cost).toFixed(2),
    fee: totalFee(lines).toFixed(2),
    feeLines: lines,
    feeFormulas: rules.map(formulaOf),
  };
}

/** What an order by amount has yet to spend or raise. */
export const unfilledAmount = (order) => max(ZERO, dec(order.notionalUsd).minus(order.filledValue));

export const NOTHING_FILLED = { filledQty: '0', filledValue: '0', feePaid: '0.00', avgPrice: null };

/** What the rest of an order adds to its running total, at a price. */
function unfilledCost(order, instrument, price) {
  const { notionalUsd, filledValue } = order;
  const rest =
    notionalUsd == null ? valueOf(instrument, unfilledQty(order), price) : unfilledAmount(order);
  return toCents(rest.plus(filledValue)).minus(toCents(filledValue));
}

const unpaidFee = ({ fee, feePaid }) => max(ZERO, dec(fee).minus(feePaid));

/** The cash that a working order holds. `ceilingPrice` caps a buy that has no limit of its own. */
export function cashHoldOf(order, instrument) {
  const collateral = cashCollateral(instrument, unfilledQty(order));
  if (order.side === 'sell') return isWriting(order) ? collateral : ZERO;

  const price = order.limitPrice ?? order.ceilingPrice ?? order.expectedPrice;
  const needed = unfilledCost(order, instrument, price).plus(unpaidFee(order));
  // A written put's collateral pays for buying it back.
  return order.effect === 'close' ? max(ZERO, needed.minus(collateral)) : needed;
}

/** The available cash once a ticket with its terms has filled as expected. It may be negative. */
export function buyingPowerAfter(pricedTicket, instrument, available) {
  const order = { ...NOTHING_FILLED, heldCash: ZERO, ...pricedTicket };
  const isSale = order.side === 'sell';
  const isWritten = isSale === (order.effect === 'open');
  const collateral = isWritten ? cashCollateral(instrument, unfilledQty(order)) : ZERO;
  const traded = unfilledCost(order, instrument, order.limitPrice ?? order.expectedPrice);
  const raised = isSale ? traded.minus(collateral) : collateral.minus(traded);
  return raised.plus(available).plus(order.heldCash).minus(unpaidFee(order));
}
