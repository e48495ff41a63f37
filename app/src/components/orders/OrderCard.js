import { ZERO } from '@aliquot/core/decimal';
import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import {
  ORDER_TYPE_LABELS,
  SESSION_LABELS,
  SIDE_LABELS,
  TIF_LABELS,
} from '@aliquot/core/orders/labels';
import { isWorking } from '@aliquot/core/orders/states';
import { useNavigation } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrderActions } from '../../hooks/orders/useOrderActions';
import { colors } from '../../theme';
import { SIDE_COLORS } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Card, Column, FigureColumns, Row, Text, Touch } from '../kit';
import { OrderButtons } from './OrderButtons';
import { OrderSwipe } from './OrderSwipe';
import { WaitingReason } from './WaitingReason';
import { lookOf } from './status-looks';

const termsOf = ({ orderType, tif, session, source }) =>
  [
    source === 'auto_invest' ? 'Auto-invest' : ORDER_TYPE_LABELS[orderType],
    tif !== 'day' && TIF_LABELS[tif],
    session !== 'regular' && SESSION_LABELS[session],
  ]
    .filter(Boolean)
    .join(' · ');

function priceFigure({ avgPrice, limitPrice, stopPrice, stage }) {
  if (avgPrice && stage !== 'working')
    return { label: 'Average price', value: formatPrice(avgPrice) };
  if (limitPrice) return { label: 'Limit', value: formatPrice(limitPrice) };
  if (stopPrice) return { label: 'Stop', value: formatPrice(stopPrice) };
  return { label: 'Price', value: 'Market' };
}

const figuresOf = (order) => [
  order.notionalUsd === null
    ? { label: 'Quantity', value: formatQty(order.qty) }
    : { label: 'Amount', value: formatMoney(order.notionalUsd, 'USD') },
  {
    label: order.side === 'buy' ? 'Bought' : 'Sold',
    value: formatQty(order.filledQty),
    color: ZERO.eq(order.filledQty) ? 'grey' : 'ink',
  },
  priceFigure(order),
];

function Summary({ order, ...touch }) {
  const look = lookOf(order);
  return (
    <Touch {...touch} style={styles.summary}>
      <Column>
        <Row gap={6}>
          <Text variant="strong" weight={700} grow>
            {order.title}
          </Text>
          <View style={[styles.dot, { backgroundColor: colors[look.color] }]} />
          <Text variant="label" weight={600} color={look.color}>
            {look.label}
          </Text>
        </Row>
        <Row spread wrap gap={0}>
          <Text variant="caption" style={styles.terms}>
            <Text variant="label" weight={700} color={SIDE_COLORS[order.side]}>
              {SIDE_LABELS[order.side]}
            </Text>
            {` · ${termsOf(order)}`}
          </Text>
          <Text variant="caption">{formatMoment(order.createdAt)}</Text>
        </Row>
      </Column>
      <FigureColumns figures={figuresOf(order)} />
      {isWorking(order) && <WaitingReason order={order} variant="caption" />}
      {order.rejectReason && (
        <Text variant="caption" color={look.color}>
          {order.rejectReason}
        </Text>
      )}
    </Touch>
  );
}

function WorkingCard({ order, onPress }) {
  const actions = useOrderActions(order);
  // A mouse ends its drag with a click, which must not open the order.
  const isTap = useRef(true);
  return (
    <OrderSwipe
      actions={actions}
      onDrag={() => {
        isTap.current = false;
      }}
      onRest={() => {
        isTap.current = true;
      }}
    >
      <Card style={styles.card}>
        <Summary order={order} onPress={() => isTap.current && onPress()} />
        <OrderButtons small actions={actions} style={styles.buttons} />
      </Card>
    </OrderSwipe>
  );
}

export const OrderCard = memo(function OrderCard({ order }) {
  const navigation = useNavigation();
  const open = () => navigation.navigate('OrderStatus', { orderId: order.id });
  if (isWorking(order)) return <WorkingCard order={order} onPress={open} />;
  return (
    <Card style={styles.card}>
      <Summary order={order} onPress={open} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: 8, padding: 14 },
  terms: { flexShrink: 1, paddingRight: 8 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  buttons: { paddingHorizontal: 14, paddingBottom: 14 },
});
