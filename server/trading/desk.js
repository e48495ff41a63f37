import { ZERO, dec } from '@aliquot/core/decimal';
import { formatMoney, formatQty } from '@aliquot/core/format';
import { NOTHING_FILLED } from '@aliquot/core/orders/costs';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { againstRule, conflict } from '../platform/refusal.js';
import { firstWindowOf } from './hours.js';
import { keepTimed } from './reports.js';

export const INSUFFICIENT_FUNDS = 'Insufficient funds';
const MOST_WORKING_ORDERS = 2000;

const NEW_ORDER = {
  ...NOTHING_FILLED,
  status: 'pending',
  stage: 'working',
  revision: 0,
  rejectReason: null,
  request: null,
  lastSliceQuote: null,
  openedAt: null,
  triggeredAt: null,
  amendedAt: null,
  remindedAt: null,
};

export const insufficientFunds = () =>
  againstRule({ code: 'insufficient_funds', message: INSUFFICIENT_FUNDS });

function unsecuredPut({ hold, shortfall }) {
  const [needed, missing] = [hold, shortfall].map((amount) => formatMoney(amount, 'USD'));
  const message = `${INSUFFICIENT_FUNDS}: a written put must be covered by ${needed} in cash, and ${missing} is missing`;
  return againstRule({ code: 'uncovered', field: 'qty', message });
}

/** The ticket that an order would have been, had it been placed with these changes. */
export function amendedTicket(order, changes) {
  if (order.triggeredAt && changes.stopPrice && !dec(changes.stopPrice).eq(order.stopPrice)) {
    const message = 'This stop has triggered, so its stop price cannot change';
    throw againstRule({ code: 'not_amendable', field: 'stopPrice', message });
  }
  return { ...order, qty: order.notionalUsd === null ? order.qty : null, ...changes };
}

/**
 * Decisions on orders, each for use inside a command. An order waits here until its first window
 * opens, and then belongs to its venue, which is `{name, priceMargin?}` and four requests:
 * `submit(book, order)`, `amend(book, order, terms)`, `cancel(book, order, reason)` and
 * `expire(book, order)`. A venue answers through the reports, at once or in a later command, and
 * each request gives the order as it then stands.
 */
export function createDesk({ market, venues, reports, gate }) {
  const venueOf = (book) => venues[book.account.kind];
  const isWithVenue = (order) => order.status !== 'pending' || order.dueAt === order.expiresAt;

  function assertNoRequest(order) {
    if (!order.request) return;
    throw conflict(
      'request_pending',
      'The market has yet to confirm your last change to this order',
    );
  }

  /** Opens or expires an order whose time has come. */
  function advance(book, order) {
    if (order.dueAt === null || order.dueAt > book.now) return order;
    if (order.expiresAt <= book.now) {
      return (isWithVenue(order) ? venueOf(book).expire : reports.expired)(book, order);
    }
    const released = reports.changed(book, order, { dueAt: order.expiresAt });
    return keepTimed(book, venueOf(book).submit(book, released));
  }

  return {
    advance,

    /** Takes a whole `Ticket`. A buy that cash cannot cover is kept, and given back as rejected. */
    place(book, user, ticket, source = 'manual') {
      if (book.orders.size >= MOST_WORKING_ORDERS) {
        const message = `An account can have ${formatQty(MOST_WORKING_ORDERS)} working orders. Cancel some first`;
        throw againstRule({ code: 'too_many_orders', message });
      }
      const checked = gate(book, user, ticket);
      const { context, terms, shortfall } = checked;
      const { open } = firstWindowOf(
        market.calendar,
        context.instrument,
        ticket.session,
        book.nowMs,
      );
      const dueAt = open > book.nowMs ? toInstant(open) : terms.expiresAt;
      const { previewId, ...fields } = ticket;
      const identity = { id: newId(), source, venue: venueOf(book).name, createdAt: book.now };
      // Object.assign avoids V8's slow path for object literals with several spreads.
      const draft = Object.assign({ dueAt }, identity, NEW_ORDER, fields, terms);

      if (shortfall.gt(ZERO)) {
        if (ticket.side === 'sell') throw unsecuredPut(checked);
        return reports.changed(book, draft, {
          status: 'rejected',
          rejectReason: INSUFFICIENT_FUNDS,
        });
      }
      const order = reports.changed(book, draft);
      return keepTimed(book, isWithVenue(order) ? venueOf(book).submit(book, order) : order);
    },

    amend(book, user, order, amendment) {
      const { previewId, ...changes } = amendment;
      if (Object.keys(changes).length === 0) return order;
      assertNoRequest(order);
      const checked = gate(book, user, amendedTicket(order, amendment));
      if (checked.shortfall.gt(ZERO)) {
        throw order.side === 'sell' ? unsecuredPut(checked) : insufficientFunds();
      }
      const terms = { ...changes, ...checked.terms };
      if (!isWithVenue(order)) return reports.amended(book, order, terms);
      return venueOf(book).amend(
        book,
        order,
        keepTimed(book, { ...terms, dueAt: terms.expiresAt }),
      );
    },

    /** A `reason` marks a cancellation that the customer did not ask for. */
    cancel(book, order, reason) {
      if (order.request?.kind === 'cancel') return order;
      return (isWithVenue(order) ? venueOf(book).cancel : reports.cancelled)(book, order, reason);
    },

    /** Moves an order's end, which may be now. */
    expireAt(book, order, expiresAt) {
      if (expiresAt === order.expiresAt) return order;
      if (isWithVenue(order)) {
        const moved = reports.changed(book, order, { expiresAt, dueAt: expiresAt });
        return keepTimed(book, advance(book, moved));
      }
      const moved = reports.changed(book, order, { expiresAt });
      return expiresAt <= book.now ? reports.expired(book, moved) : moved;
    },
  };
}
