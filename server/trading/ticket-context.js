import { dec } from '@aliquot/core/decimal';
import { feeRulesFor } from '@aliquot/core/fees';
import { currencyOf, isOption } from '@aliquot/core/instruments';
import { reservedQty } from '@aliquot/core/orders/holdings';
import { ticksFor } from '@aliquot/core/ticks';
import { dateIn } from '../market/calendar/market-time.js';
import { hasEnded } from './hours.js';

/** While a venue considers an amendment, the order claims the larger of its two quantities. */
function claimOf(order) {
  const qty = order.request?.terms?.qty;
  return qty && dec(qty).gt(order.qty) ? { ...order, qty } : order;
}

/** What claims a position: `{byOrders, byCalls}`, and how much that leaves `free`. */
export function reservationsOf(market, book, symbol, orders = [...book.orders.values()]) {
  const { byOrders, byCalls } = reservedQty(symbol, {
    orders: orders.map(claimOf),
    positions: book.positions.values(),
    instrumentOf: market.instruments.get,
  });
  const held = dec(book.positions.get(symbol)?.qty ?? 0).abs();
  return { byOrders, byCalls, free: held.minus(byOrders).minus(byCalls) };
}

/**
 * Everything that `core` needs to check and price a ticket. The app fetches this same context, so
 * that the two cannot disagree. An amendment leaves its own order out, by `id`.
 */
export function ticketContext(market, book, { mode }, { symbol, session = 'regular', id }) {
  const instrument = market.instruments.require(symbol);
  const today = dateIn(instrument.market, book.nowMs);
  const others = [...book.orders.values()].filter((order) => order.id !== id);
  const freeOf = (held) => reservationsOf(market, book, held, others).free;
  return {
    instrument,
    quote: market.quotes.get(symbol),
    ticks: ticksFor(instrument, market.rulebook.tickTables, today),
    feeRules: feeRulesFor(instrument, market.rulebook.feeSchedule, today),
    today,
    hasEnded: hasEnded(market.calendar, instrument, session, book.nowMs),
    mode,
    optionsEnabled: book.account.optionsEnabled,
    holding: {
      qty: book.positions.get(symbol)?.qty ?? '0',
      free: freeOf(symbol),
      freeUnderlying: isOption(instrument) ? freeOf(instrument.underlying) : undefined,
    },
    workingOrders: others.filter((order) => order.symbol === symbol),
    availableCash: book.cash(currencyOf(instrument)).available,
  };
}
