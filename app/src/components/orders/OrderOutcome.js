import { ZERO } from '@aliquot/core/decimal';
import { formatCount, formatPrice } from '@aliquot/core/format';
import { unitOf } from '@aliquot/core/instruments';
import { isWorking } from '@aliquot/core/orders/states';
import { StyleSheet } from 'react-native';
import { Column, IconDisc, Text } from '../kit';
import { WaitingReason } from './WaitingReason';
import { lookOf } from './status-looks';

function describeFills(order, instrument) {
  const verb = order.side === 'buy' ? 'bought' : 'sold';
  if (ZERO.eq(order.filledQty)) return isWorking(order) ? null : `Nothing was ${verb} or charged.`;
  const count = formatCount(order.filledQty, unitOf(instrument));
  return `You ${verb} ${count} of ${order.title} at ${formatPrice(order.avgPrice)}.`;
}

/** Where an order stands, in a word and then in a sentence. */
export function OrderOutcome({ order, instrument }) {
  const { label, icon, tone, color } = lookOf(order);
  const fills = describeFills(order, instrument);
  return (
    <Column gap={4} style={styles.outcome}>
      <IconDisc name={icon} size={70} tone={tone} />
      <Text variant="title" role="heading" aria-level={2} aria-live="polite" color={color}>
        {label}
      </Text>
      {order.rejectReason && (
        <Text variant="strong" align="center">
          {order.rejectReason}
        </Text>
      )}
      {fills && <Text align="center">{fills}</Text>}
      {isWorking(order) && <WaitingReason order={order} align="center" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', paddingTop: 4 },
});
