import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { serverNow } from '../api/server-clock';

// These give the phone's time. For a market's own, see `formatWallTime` in core.

/** "7 Jan, 15:04", with the year when it is another. */
export const formatMoment = (instant) =>
  format(instant, isSameYear(instant, serverNow()) ? 'd MMM, HH:mm' : 'd MMM yyyy, HH:mm');

/** "5 minutes ago". */
export function formatAgo(instant) {
  if (serverNow() - Date.parse(instant) < 60_000) return 'Just now';
  return formatDistanceStrict(instant, serverNow(), { addSuffix: true, roundingMethod: 'floor' });
}
