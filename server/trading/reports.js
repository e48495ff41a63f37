import { ZERO, dec, max } from '@aliquot/core/decimal';
import { titleOf } from '@aliquot/core/instruments';
import { cashHoldOf } from '@aliquot/core/orders/costs';
import { applyFill } from '@aliquot/core/orders/fills';
import { isWorking, nextStatus } from '@aliquot/core/orders/states';
import { dateIn } from '../market/calendar/market-time.js';
import { notifyOwner } from '../notifications/notify.js';
import { newId } from '../platform/ids.js';
import { settlementDateOf } from './hours.js';
import { describeTrade, endingNotice } from './notices.js';
import { presentFill, presentOrder } from './present.js';

export const ORDERS_DUE_JOB = 'orders.due';

/** While a venue considers an amendment, the order holds enough for either answer. */
export function holdOf(order, instrument) {
  const hold = cashHoldOf(order, instrument);
  const terms = order.request?.terms;
  return terms ? max(hold, cashHoldOf({ ...order, ...terms }, instrument)) : hold;
}

/**
 * All that can happen to an order. Venues report through these, inside a command. Each takes the
 * book and the order, keeps cash, position and inbox in step, and gives the order as it now stands.
 */
export function createReports({ instruments, calendar }) {
  function changed(book, before, changes) {
    const instrument = instruments.get(before.symbol);
    const order = { ...before, ...changes, revision: before.revision + 1, updatedAt: book.now };
    if (isWorking(order)) {
      order.heldCash = holdOf(order, instrument).toFixed(2);
    } else {
      order.stage = order.status === 'filled' ? 'filled' : 'ended';
      order.heldCash = '0.00';
      order.dueAt = order.request = null;
    }
    book.emit('order.update', presentOrder(order, instrument));
    return book.saveOrder(order);
  }

  function ended(book, before, event, reason) {
    const status = nextStatus(before.status, event);
    const order = changed(book, before, { status, rejectReason: reason ?? null });
    const isOwnDoing = event === 'cancel' && !reason;
    if (!isOwnDoing) notifyOwner(book, endingNotice(order, instruments.get(order.symbol), reason));
    return order;
  }

  function postFill(book, instrument, fill, tradeDate) {
    const { id: sourceId, symbol, side, currency } = fill;
    const settlesOn = settlementDateOf(calendar, instrument, tradeDate);
    const post = (kind, counterparty, amount, description) =>
      book.post({ kind, counterparty, amount, description, currency, symbol, sourceId, settlesOn });

    const amount = side === 'buy' ? dec(fill.amount).neg() : fill.amount;
    post('trade', 'market', amount, describeTrade(instrument, fill));
    if (ZERO.eq(fill.fee)) return;
    post('fee', 'fees', dec(fill.fee).neg(), `Fees to ${side} ${titleOf(instrument)}`);
  }

  /** Books an execution of `{qty, price}`. A sale by amount may go on into its `spareQty`. */
  function executed(book, before, execution, changes) {
    const { qty, price } = execution;
    const { id: orderId, accountId, symbol, side, currency } = before;
    const instrument = instruments.get(symbol);
    const availableCash = max(ZERO, book.cash(currency).available);
    const filling = applyFill(before, instrument, { ...execution, availableCash });
    const { order: after, amount, fee } = filling;

    const { market } = instrument;
    const date = calendar.tradeDateAt(market, book.nowMs) ?? dateIn(market, book.nowMs);
    const realised = book.trade(instrument, {
      qty: side === 'buy' ? qty : dec(qty).neg(),
      price,
      date,
    });
    const fill = book.save('Fill', {
      id: newId(),
      orderId,
      accountId,
      symbol,
      side,
      currency,
      qty: String(qty),
      price: dec(price).toString(),
      amount: amount.toFixed(2),
      fee: fee.toFixed(2),
      realised: realised.toFixed(2),
      isPartial: !dec(qty).eq(after.qty),
      isIcebergSlice: before.orderType === 'iceberg',
      at: book.now,
    });
    postFill(book, instrument, fill, date);
    book.emit('fill', presentFill(fill, instrument));

    const order = changed(book, after, changes);
    if (order.status === 'filled') notifyOwner(book, endingNotice(order, instrument));
    return order;
  }

  return {
    changed,
    executed,
    accepted: (book, order) =>
      changed(book, order, { status: nextStatus(order.status, 'accept'), openedAt: book.now }),
    triggered: (book, order) => changed(book, order, { triggeredAt: book.now }),
    amended: (book, order, terms) =>
      changed(book, order, { ...terms, request: null, amendedAt: book.now }),
    /** With a `reason`, the customer did not ask for it and is told. */
    cancelled: (book, order, reason) => ended(book, order, 'cancel', reason),
    rejected: (book, order, reason) => ended(book, order, 'reject', reason),
    expired: (book, order) => ended(book, order, 'expire'),
  };
}

/** Makes sure that a job will look at a working order when it is next due. */
export function keepTimed(book, order) {
  if (order.dueAt) book.schedule({ kind: ORDERS_DUE_JOB, key: order.dueAt, runAt: order.dueAt });
  return order;
}
