import { titleOf } from '@aliquot/core/instruments';
import { useAccount } from '../../hooks/useCustomer';
import { Screen } from '../kit';

/** The screen around each state of the ticket. Its title is `action` and the instrument. */
export function TicketFrame({ action, instrument, ...screen }) {
  const subtitle = useAccount().kind === 'live' ? 'Live account' : undefined;
  return (
    <Screen
      title={`${action} ${titleOf(instrument)}`}
      subtitle={subtitle}
      backIcon="close"
      {...screen}
    />
  );
}
