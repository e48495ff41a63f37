import { formatDate, weekdayOf } from '@aliquot/core/dates';
import { formatCount, formatPrice } from '@aliquot/core/format';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const SKIPPED = { label: 'Skipped', tone: 'warning' };
export const RESULT_TAGS = {
  ok: { label: 'Bought', tone: 'good' },
  waiting: { label: 'Waiting', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'quiet' },
  insufficient_funds: SKIPPED,
  market_closed: SKIPPED,
};

/** "Fri 8 Jan 2027", from a date or from an instant in market time. */
export const formatDay = (when) => `${weekdayOf(when.slice(0, 10))} ${formatDate(when)}`;

export function describeRhythm({ frequency, startDate }) {
  if (frequency === 'daily') return 'Every trading day';
  return format(
    parseISO(startDate),
    frequency === 'weekly' ? "'Every' EEEE" : "'Monthly on the' do",
  );
}

export function describeRun({ result, reason, filledQty, avgPrice }) {
  if (result === 'ok') return `${formatCount(filledQty, 'share')} at ${formatPrice(avgPrice)}`;
  if (result === 'waiting') return 'The order is placed, and waits for a price';
  return reason ?? 'You cancelled the order';
}
