import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { titleOf, unitOf } from '@aliquot/core/instruments';

/** "Bought 0.005 shares of AAPL at 200.00". */
export function describeTrade(instrument, { side, qty, price }) {
  const what = `${formatCount(qty, unitOf(instrument))} of ${titleOf(instrument)}`;
  return `${side === 'buy' ? 'Bought' : 'Sold'} ${what} at ${formatPrice(price)}`;
}

function outcomeOf(order, instrument, reason) {
  const { side, filledQty, avgPrice, feePaid, currency } = order;
  if (order.status === 'filled') {
    const trade = describeTrade(instrument, { side, qty: filledQty, price: avgPrice });
    return `${trade}. Fees: ${formatMoney(feePaid, currency)}.`;
  }
  const filled = dec(filledQty).gt(0)
    ? `${formatQty(filledQty)} of ${formatCount(order.qty, unitOf(instrument))} had filled.`
    : `Nothing was ${side === 'buy' ? 'bought' : 'sold'}.`;
  return reason ? `${reason}. ${filled}` : filled;
}

/** The inbox row for an order that has just ended. */
export const endingNotice = (order, instrument, reason) => ({
  kind: `order_${order.status}`,
  title: `${titleOf(instrument)} ${order.side} order ${order.status}`,
  body: outcomeOf(order, instrument, reason),
  target: { orderId: order.id },
});
