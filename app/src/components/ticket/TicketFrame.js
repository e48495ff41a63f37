import { titleOf } from '@aliquot/core/instruments';
import { SIDE_LABELS } from '@aliquot/core/orders/labels';
import { useAccount } from '../../hooks/useCustomer';
import { Screen } from '../kit';

export const titleFor = (instrument, { side, orderId }) =>
  `${orderId ? 'Amend' : SIDE_LABELS[side]} ${titleOf(instrument)}`;

/** The screen around each state of the ticket. */
export function TicketFrame(screen) {
  const subtitle = useAccount().kind === 'live' ? 'Live account' : undefined;
  return <Screen subtitle={subtitle} backIcon="close" {...screen} />;
}
