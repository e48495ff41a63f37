import { formatWallTime } from '@aliquot/core/dates';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { sessionsFor } from '@aliquot/core/orders/choices';
import { buyingPowerAfter } from '@aliquot/core/orders/costs';
import { warningsFor } from '@aliquot/core/orders/warnings';
import { instantIn } from '../market/calendar/market-time.js';
import { expiryOf, opensAtOf } from './hours.js';
import { presentOrder } from './present.js';
import { lockOf } from './terms.js';
import { ticketContext } from './ticket-context.js';

const closedWarning = ({ market }, opensAt) =>
  `The market is closed. Your order waits until it opens on ${formatWallTime(opensAt)} ${MARKET_CITIES[market]} time.`;

/** What the ticket shows before an order exists. Neither function writes anything. */
export function createPreviews({ market, venues, gate, previewIds }) {
  const { calendar } = market;

  function hoursOf(instrument, session, nowMs) {
    const expiry = (tif) =>
      instantIn(instrument.market, expiryOf(calendar, instrument, { session, tif }, nowMs));
    const opensAt = opensAtOf(calendar, instrument, session, nowMs);
    return { opensAt, expiresAt: { day: expiry('day'), gtc: expiry('gtc') } };
  }

  return {
    preview(book, user, ticket) {
      const { context, terms, estimatedCost, hold, shortfall } = gate(book, user, ticket);
      const { instrument, availableCash } = context;
      const { feeFormulas, ceilingPrice, expiresAt, ...shown } = terms;
      const opensAt = opensAtOf(calendar, instrument, ticket.session, book.nowMs);
      const order = { ...ticket, ...terms };
      return {
        ...shown,
        previewId: previewIds.issue(ticket, terms.expectedPrice, book.nowMs),
        estimatedCost,
        heldCash: hold.toFixed(2),
        shortfall: shortfall.toFixed(2),
        buyingPowerAfter: buyingPowerAfter(order, instrument, availableCash).toFixed(2),
        opensAt,
        expiresAt: instantIn(instrument.market, Date.parse(expiresAt)),
        warnings: warningsFor(ticket, context).concat(
          opensAt ? closedWarning(instrument, opensAt) : [],
        ),
      };
    },

    contextFor(book, user, { symbol, orderId }) {
      const context = ticketContext(market, book, user, { symbol, id: orderId });
      const { instrument } = context;
      const sessions = context.hasEnded ? [] : sessionsFor(instrument, { orderType: 'limit' });
      return {
        ...context,
        workingOrders: context.workingOrders.map((order) => presentOrder(order, instrument)),
        hours: Object.fromEntries(
          sessions.map((name) => [name, hoursOf(instrument, name, book.nowMs)]),
        ),
        priceMargin: venues[book.account.kind]?.priceMargin ?? null,
        lock: lockOf(venues, book.account, user),
      };
    },
  };
}
