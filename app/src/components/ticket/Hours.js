import { SESSION_LABELS } from '@aliquot/core/orders/labels';
import { memo } from 'react';
import { Button, Column } from '../kit';
import { MomentRow } from '../orders/MarketTime';

/** When an order's market next opens, if it is closed, and when the order would expire. */
export const Hours = memo(function Hours({ market, opensAt, expiresAt }) {
  return (
    <Column gap={8}>
      {opensAt && <MomentRow label="Market opens" at={opensAt} market={market} />}
      <MomentRow label="Order expires" at={expiresAt} market={market} />
    </Column>
  );
});

/** For an order that would wait for the open while another session is trading. */
export function SessionOffer({ session, onChoose }) {
  return (
    <Button
      small
      kind="quiet"
      icon="moon-outline"
      label={`Use ${SESSION_LABELS[session].toLowerCase()}, open now`}
      onPress={() => onChoose({ session })}
    />
  );
}
