import { ZERO, dec, max } from '@aliquot/core/decimal';
import { currencyOf } from '@aliquot/core/instruments';
import { checkOrder } from '@aliquot/core/orders/check';
import { NOTHING_FILLED, cashHoldOf, priceOrder } from '@aliquot/core/orders/costs';
import { isOnTick, tickBelow } from '@aliquot/core/ticks';
import { toInstant } from '../platform/clock.js';
import { Refusal, againstRule, conflict, forbidden } from '../platform/refusal.js';
import { expiryOf } from './hours.js';
import { ticketContext } from './ticket-context.js';

const ACCESS_CODES = ['pro_required', 'options_not_enabled'];

const KYC_LOCKS = {
  none: { code: 'kyc_none', message: 'Open a live account to trade with real money' },
  pending: { code: 'kyc_pending', message: 'Account under review' },
  rejected: {
    code: 'kyc_rejected',
    message: 'Your application was not approved. Apply again in Me',
  },
};
const NO_VENUE = { code: 'no_live_venue', message: 'Live trading is not available yet' };

/** Why an account can place no order at all, as `{code, message}`, or null. */
export function lockOf(venues, { kind }, { kycState }) {
  if (kind === 'demo') return null;
  return KYC_LOCKS[kycState] ?? (venues.live ? null : NO_VENUE);
}

function ceilingOf({ priceMargin }, { side, limitPrice }, expectedPrice, ticks) {
  if (!priceMargin || side !== 'buy' || limitPrice !== null) return null;
  const ceiling = dec(expectedPrice).times(priceMargin).plus(expectedPrice);
  return String(isOnTick(ticks, ceiling) ? ceiling : (tickBelow(ticks, ceiling) ?? ticks.lowest));
}

/**
 * The one gate that previews, new orders and amendments pass. It refuses a ticket, or gives the
 * `terms` that confirming it fixes, the cash that it would `hold` and the `shortfall` of that cash.
 */
export function createGate({ market, venues, previewIds, isPaused }) {
  return (book, user, ticket) => {
    const lock = lockOf(venues, book.account, user);
    if (lock) throw forbidden(lock.code, lock.message);

    const context = ticketContext(market, book, user, ticket);
    if (isPaused(context.instrument, book.nowMs)) {
      const message = 'A corporate action is being applied to this stock. Try again in a moment';
      throw conflict('corporate_action', message, 'symbol');
    }
    if (ticket.previewId) {
      context.expectedPrice = previewIds.expectedPriceIn(ticket.previewId, ticket, book.nowMs);
    }
    const problem = checkOrder(ticket, context);
    if (ACCESS_CODES.includes(problem?.code)) {
      throw new Refusal(403, problem.code, problem.message, { field: problem.field });
    }
    if (problem) throw againstRule(problem);

    const { instrument, ticks, availableCash } = context;
    const { estimatedCost, ...terms } = priceOrder(ticket, context);
    terms.currency = currencyOf(instrument);
    terms.ceilingPrice = ceilingOf(venues[book.account.kind], ticket, terms.expectedPrice, ticks);
    terms.expiresAt = toInstant(expiryOf(market.calendar, instrument, ticket, book.nowMs));

    const hold = cashHoldOf(Object.assign({}, NOTHING_FILLED, ticket, terms), instrument);
    const spendable = max(ZERO, availableCash).plus(ticket.heldCash ?? ZERO);
    return { context, terms, estimatedCost, hold, shortfall: max(ZERO, hold.minus(spendable)) };
  };
}
