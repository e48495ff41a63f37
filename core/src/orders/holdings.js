// What an account's positions and working orders leave free for one more order.
import { ZERO, dec, max } from '../decimal.js';
import { SHARES_PER_CONTRACT, isOption, valueOf } from '../instruments.js';

export const unfilledQty = (order) => max(ZERO, dec(order.qty).minus(order.filledQty));

/**
 * Whether an order opens or closes a position. `holding` is `{qty, free, freeUnderlying}`: the signed
 * position, how much of it no other order or written call claims, and the same for an option's shares.
 */
export function effectOf(instrument, side, holding) {
  if (!isOption(instrument)) return side === 'buy' ? 'open' : 'close';
  const closes = side === 'buy' ? dec(holding.qty).lt(ZERO) : dec(holding.qty).gt(ZERO);
  return closes ? 'close' : 'open';
}

export const isWriting = ({ side, effect }) => side === 'sell' && effect === 'open';

/** The cash that secures written contracts. Calls are covered by shares instead. */
export function cashCollateral(instrument, contracts) {
  return instrument.right === 'put' ? valueOf(instrument, contracts, instrument.strike) : ZERO;
}

/**
 * How much of a symbol's position is claimed: by working orders that close it, and as cover for
 * calls that are written or being written. `instrumentOf` looks a symbol up.
 */
export function reservedQty(symbol, { orders, positions, instrumentOf }) {
  const isCallOnIt = (row) => {
    const { right, underlying } = instrumentOf(row.symbol);
    return right === 'call' && underlying === symbol;
  };
  let byOrders = ZERO;
  let calls = ZERO;
  for (const order of orders) {
    if (order.symbol === symbol && order.effect === 'close') {
      byOrders = byOrders.plus(unfilledQty(order));
    } else if (isWriting(order) && isCallOnIt(order)) {
      calls = calls.plus(unfilledQty(order));
    }
  }
  for (const position of positions) {
    if (position.qty.startsWith('-') && isCallOnIt(position)) calls = calls.minus(position.qty);
  }
  return { byOrders, byCalls: calls.times(SHARES_PER_CONTRACT) };
}
