import { choicesFor } from './draft.js';

/**
 * When a draft's market opens, if it is closed, and when the order would expire. `openSession` is
 * another session that it could trade in at once. Null for an order that would not wait.
 */
export function hoursOf(draft, context, order) {
  const { opensAt, expiresAt } = context.hours[draft.session] ?? {};
  if (!expiresAt || (!opensAt && draft.orderType === 'market')) return null;
  // An amendment cannot change the session.
  const others = opensAt && !order ? choicesFor(draft, context).session : [];
  return {
    opensAt,
    // An order that stands until cancelled counts its days from when it was placed.
    expiresAt: order?.tif === draft.tif ? order.expiresAt : expiresAt[draft.tif],
    openSession: others.find((session) => context.hours[session]?.opensAt === null) ?? null,
  };
}
