import { ZERO, dec, max } from '@aliquot/core/decimal';
import { CURRENCIES, isOption } from '@aliquot/core/instruments';
import { cashCollateral, reservedQty } from '@aliquot/core/orders/holdings';
import { holdOf } from '../trading/reports.js';
import { Tally } from './tally.js';

/** Held cash equals what working orders, written puts and pending withdrawals need. */
export async function auditHolds({ book, pages, instrumentOf, expectEqual }) {
  const needed = new Tally();
  function expectHold(what, { currency, heldCash }, amount) {
    expectEqual('holds', `The hold for ${what}`, heldCash, amount);
    needed.add(currency, amount);
  }

  for (const order of book.orders.values()) {
    expectHold(`order ${order.id}`, order, holdOf(order, instrumentOf(order.symbol)));
  }
  for (const position of book.positions.values()) {
    const written = max(ZERO, dec(position.qty).neg());
    expectHold(position.symbol, position, cashCollateral(instrumentOf(position.symbol), written));
  }
  const where = { accountId: book.account.id, kind: 'withdrawal', status: 'pending' };
  for await (const withdrawals of pages('Transfer', { where })) {
    for (const row of withdrawals) expectHold(`withdrawal ${row.id}`, row, row.amount);
  }
  for (const currency of CURRENCIES) {
    const held = book.balances.get(currency)?.held ?? ZERO;
    expectEqual('holds', `The cash held in ${currency}`, held, needed.get(currency));
  }
}

/** No stock is short, and the shares that working sales and written calls count on are there. */
export function auditReserves({ book, instrumentOf, report }) {
  const positions = [...book.positions.values()];
  // A corporate action takes the shares at once, while an outside venue has yet to cancel.
  const orders = [...book.orders.values()].filter(({ request }) => request?.kind !== 'cancel');
  const symbols = [...positions, ...orders].flatMap(({ symbol }) => [
    symbol,
    instrumentOf(symbol).underlying ?? symbol,
  ]);

  for (const symbol of new Set(symbols)) {
    const held = dec(book.positions.get(symbol)?.qty ?? ZERO);
    const { byOrders, byCalls } = reservedQty(symbol, { orders, positions, instrumentOf });
    const reserved = byOrders.plus(byCalls);
    if (reserved.gt(held.abs()))
      report('reserves', `${reserved} ${symbol} are reserved, of ${held}`);
    if (held.lt(ZERO) && !isOption(instrumentOf(symbol))) report('reserves', `${symbol} is short`);
  }
}
