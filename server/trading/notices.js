import { formatWallTime } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { MARKET_CITIES, isOption, titleOf, unitOf } from '@aliquot/core/instruments';
import { unfilledQty } from '@aliquot/core/orders/holdings';
import { instantIn } from '../market/calendar/market-time.js';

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
export function endingNotice(order, instrument, reason) {
  const { id: orderId, side, status, source, filledQty } = order;
  const isSkippedPlan = source === 'auto_invest' && dec(filledQty).eq(0);
  const heading = isSkippedPlan
    ? { kind: 'auto_invest_skipped', title: `Auto-invest skipped ${titleOf(instrument)}` }
    : { kind: `order_${status}`, title: `${titleOf(instrument)} ${side} order ${status}` };
  return { ...heading, body: outcomeOf(order, instrument, reason), target: { orderId } };
}

/** The inbox row for an order that is still working on its instrument's last trading day. */
export function finalDayNotice(order, instrument) {
  const { market, symbol } = instrument;
  const name = isOption(instrument) ? titleOf(instrument) : instrument.name;
  const size = formatCount(unfilledQty(order), unitOf(instrument));
  const end = formatWallTime(instantIn(market, Date.parse(order.expiresAt)));
  return {
    kind: 'final_day',
    title: `Last trading day for ${titleOf(instrument)}`,
    body:
      `${name} (${symbol}) stops trading today. Your order to ${order.side} ${size} ` +
      `expires on ${end} ${MARKET_CITIES[market]} time unless it fills.`,
    target: { orderId: order.id },
  };
}
