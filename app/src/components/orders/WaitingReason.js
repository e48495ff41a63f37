import { waitingReason } from '@aliquot/core/orders/waiting';
import { serverNow } from '../../api/server-clock';
import { useApi } from '../../hooks/useApi';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { Text } from '../kit';

const AWAITING = {
  cancel: 'The market has yet to confirm your cancellation. Until then the order can still fill.',
  amend: 'The market has yet to confirm your change. Until then the order stands as it was.',
};

/** Why a working order has not filled, on the live quote. Other props go to Text. */
export function WaitingReason({ order, ...text }) {
  const instrument = useApi(`/instruments/${order.symbol}`).data;
  const quote = useQuote(order.symbol);
  const isOffline = useIsOffline();
  // Redraws at the moment when the quote grows too old to fill anything.
  useIsDelayed(quote, instrument?.market);

  const reason =
    instrument && quote && !isOffline
      ? waitingReason(order, { instrument, quote, opensAt: order.opensAt, nowMs: serverNow() })
      : order.waitingReason;
  return <Text {...text}>{AWAITING[order.awaiting] ?? reason}</Text>;
}
