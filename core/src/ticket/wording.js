// Orders and tickets in a customer's words.
import { formatCount, formatMoney, formatPrice, formatQty } from '../format.js';
import { SHARES_PER_CONTRACT, currencyOf, isOption, titleOf, unitOf } from '../instruments.js';
import { dec } from '../decimal.js';
import { cashCollateral, effectOf, isWriting } from '../orders/holdings.js';
import { SIDE_LABELS } from '../orders/labels.js';

const TYPE_MEANINGS = {
  buy: {
    market: 'Buys at the best price on offer.',
    limit: 'Buys only at your price or lower.',
    stop: 'Once the price rises to your stop, buys at the best price on offer.',
    stop_limit: 'Once the price rises to your stop, buys at your limit or lower.',
    iceberg: 'Buys at your price or lower, showing one slice at a time.',
    enhanced_limit: 'Buys through up to ten price levels, and the rest waits at your limit.',
  },
  sell: {
    market: 'Sells at the best price on offer.',
    limit: 'Sells only at your price or higher.',
    stop: 'Once the price falls to your stop, sells at the best price on offer.',
    stop_limit: 'Once the price falls to your stop, sells at your limit or higher.',
    iceberg: 'Sells at your price or higher, showing one slice at a time.',
    enhanced_limit: 'Sells through up to ten price levels, and the rest waits at your limit.',
  },
};

export const explainType = ({ side, orderType }) => TYPE_MEANINGS[side][orderType];

/** "Buy", or for an option "Buy to open". */
export const describeAction = ({ side, effect }, instrument) =>
  isOption(instrument) ? `${SIDE_LABELS[side]} to ${effect}` : SIDE_LABELS[side];

/** "Buy USD 1.00 of AAPL". */
export function describeOrder(order, instrument) {
  const size =
    order.notionalUsd == null
      ? formatCount(order.qty, unitOf(instrument))
      : formatMoney(order.notionalUsd, 'USD');
  return `${describeAction(order, instrument)} ${size} of ${titleOf(instrument)}`;
}

/** "At 137.00 or lower, once the price rises to 136.00". */
export function describePrice({ side, limitPrice, stopPrice, displayQty }) {
  const isBuy = side === 'buy';
  return [
    limitPrice == null
      ? 'At the market price'
      : `At ${formatPrice(limitPrice)} or ${isBuy ? 'lower' : 'higher'}`,
    stopPrice && `once the last price ${isBuy ? 'rises' : 'falls'} to ${formatPrice(stopPrice)}`,
    displayQty && `showing ${formatQty(displayQty)} at a time`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What an order on this side draws on: the holding, the shares that cover a call, or cash. */
export function describeFree(side, { instrument, holding, availableCash }) {
  if (effectOf(instrument, side, holding) === 'close') {
    const verb = side === 'sell' ? 'sell' : 'buy back';
    return `${formatCount(holding.free, unitOf(instrument))} free to ${verb}`;
  }
  if (side === 'sell' && instrument.right === 'call') {
    return `${formatQty(holding.freeUnderlying)} ${instrument.underlying} shares free as cover`;
  }
  return `${formatMoney(availableCash, currencyOf(instrument))} available`;
}

/** "40 shares", "2 contracts written". */
export function describeHolding(qty, instrument) {
  const count = formatCount(dec(qty).abs(), unitOf(instrument));
  return dec(qty).lt(0) ? `${count} written` : count;
}

/** What writing an option sets aside, or buying one back frees. Null for any other order. */
export function describeCover(order, instrument) {
  const buysBack = order.side === 'buy' && order.effect === 'close';
  if (!isWriting(order) && !buysBack) return null;
  const cover =
    instrument.right === 'put'
      ? `${formatMoney(cashCollateral(instrument, order.qty), 'USD')} of your cash`
      : `${formatQty(dec(order.qty).times(SHARES_PER_CONTRACT))} of your ${instrument.underlying} shares`;
  if (buysBack) return `Buying this back frees ${cover}.`;
  const kind = instrument.right === 'put' ? 'cash-secured put' : 'covered call';
  return `This writes a ${kind}. It sets aside ${cover} until it is closed or expires.`;
}
