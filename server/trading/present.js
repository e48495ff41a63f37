import { titleOf } from '@aliquot/core/instruments';
import { isWorking } from '@aliquot/core/orders/states';
import { waitingReason } from '@aliquot/core/orders/waiting';
import { instantIn } from '../market/calendar/market-time.js';
import { opensAtOf } from './hours.js';

export function presentOrder(row, instrument) {
  const { feeFormulas, lastSliceQuote, dueAt, request, ...order } = row;
  order.title = titleOf(instrument);
  order.awaiting = request?.kind ?? null;
  return order;
}

/** An order as it stands now. A working one says why it waits, with its times in market time. */
export function explainOrder({ market, clock }, row) {
  const instrument = market.instruments.get(row.symbol);
  const order = presentOrder(row, instrument);
  if (!isWorking(order)) return order;

  const nowMs = clock.now();
  const quote = market.quotes.get(order.symbol);
  const opensAt = opensAtOf(market.calendar, instrument, order.session, nowMs);
  return {
    ...order,
    opensAt,
    expiresAt: instantIn(instrument.market, Date.parse(order.expiresAt)),
    waitingReason: waitingReason(order, { instrument, quote, opensAt, nowMs }),
  };
}

/** Each of an order's times with the market's offset, since the app knows no time zones. */
export function marketTimesOf(order, { market }) {
  const { createdAt, openedAt, triggeredAt, amendedAt, updatedAt, expiresAt } = order;
  return [createdAt, openedAt, triggeredAt, amendedAt, updatedAt, expiresAt]
    .filter(Boolean)
    .map((at) => instantIn(market, Date.parse(at)));
}

export const presentFill = (fill, instrument) => ({ ...fill, title: titleOf(instrument) });
