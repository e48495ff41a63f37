import { QTY_DECIMALS, ZERO, dec, max, min, roundHalfUp, toCents } from '../decimal.js';
import { feeLines, totalFee } from '../fees.js';
import { valueOf } from '../instruments.js';
import { qtyForAmount, unfilledAmount } from './costs.js';
import { unfilledQty } from './holdings.js';
import { nextStatus } from './states.js';

function feeSoFar(order, instrument, filledQty) {
  const value = valueOf(instrument, filledQty, order.expectedPrice);
  const lines = feeLines(order.feeFormulas, { side: order.side, qty: filledQty, value });
  return min(totalFee(lines), order.fee);
}

/** An order by amount learns its quantity as it fills. A sale may go on into `spareQty`. */
function qtyLeft(order, price, spareQty) {
  if (order.notionalUsd == null) return unfilledQty(order);
  const amount = unfilledAmount(order);
  if (toCents(amount).eq(ZERO)) return ZERO;
  const qty = qtyForAmount(amount, price);
  if (order.side === 'buy') return qty;
  return min(qty, max(ZERO, dec(order.qty).plus(spareQty).minus(order.filledQty)));
}

/**
 * An order after one execution, with the `amount` of cash that it moves and the `fee` that it pays.
 * Both are increases in the order's running totals, so no rounding adds up over partial fills.
 * `spareQty` is how much of the position no order claims.
 */
export function applyFill(order, instrument, { qty, price, availableCash, spareQty = ZERO }) {
  const filledQty = dec(order.filledQty).plus(qty);
  const filledValue = dec(order.filledValue).plus(valueOf(instrument, qty, price));
  const amount = toCents(filledValue).minus(toCents(order.filledValue));

  const filled = { ...order, filledQty: filledQty.toString(), filledValue: filledValue.toString() };
  const left = qtyLeft(filled, price, spareQty);
  const isLast = left.eq(ZERO);

  const due = isLast ? dec(order.fee) : feeSoFar(order, instrument, filledQty);
  const unpaid = max(ZERO, due.minus(order.feePaid));
  const proceedsLeft = min(toCents(filledValue).minus(order.feePaid), amount.plus(availableCash));
  const fee = order.side === 'sell' ? min(unpaid, proceedsLeft) : unpaid;

  const avgPrice = filledValue.div(valueOf(instrument, filledQty, 1));
  filled.qty = filledQty.plus(left).toString();
  filled.avgPrice = roundHalfUp(avgPrice, QTY_DECIMALS).toString();
  filled.feePaid = fee.plus(order.feePaid).toFixed(2);
  filled.status = nextStatus(order.status, isLast ? 'fillRest' : 'fillPart');
  return { order: filled, amount, fee };
}
