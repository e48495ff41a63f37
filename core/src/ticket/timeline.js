import { formatPrice, formatQty } from '../format.js';
import { STATUS_LABELS } from '../orders/labels.js';
import { isWorking } from '../orders/states.js';

/** What has happened to an order as `{title, at?, isAhead?}`, oldest first, then what lies ahead. */
export function timelineOf(order) {
  const placed = order.source === 'auto_invest' ? 'Placed by your auto-invest plan' : 'Placed';
  const past = [
    { title: placed, at: order.createdAt },
    { title: 'Reached the market', at: order.openedAt },
    { title: `Stop of ${formatPrice(order.stopPrice)} triggered`, at: order.triggeredAt },
    { title: 'Amended', at: order.amendedAt },
  ]
    .filter(({ at }) => at)
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  if (!isWorking(order)) {
    return [...past, { title: STATUS_LABELS[order.status], at: order.updatedAt }];
  }
  const progress = `${formatQty(order.filledQty)} of ${formatQty(order.qty)} filled so far`;
  return [
    ...past,
    order.status === 'partially_filled' && { title: progress },
    order.opensAt && { title: 'The market opens', at: order.opensAt, isAhead: true },
    { title: 'Expires if still waiting', at: order.expiresAt, isAhead: true },
  ].filter(Boolean);
}

/** Two sightings of an order as one. Events and replies arrive in any order; the later state wins. */
export const latestOf = (held, arrived) =>
  held?.revision > arrived.revision ? held : { ...held, ...arrived };
