import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { SIDE_LABELS } from '@aliquot/core/orders/labels';
import { ZERO } from '@aliquot/core/decimal';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { usePages } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { changeColor } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Card, FigureColumns, List, Row, Tag, Text } from '../kit';

const FillCard = memo(function FillCard({ fill, isDemo }) {
  const navigation = useNavigation();
  const { orderId, side, currency, realised } = fill;
  return (
    <Card onPress={() => navigation.navigate('OrderStatus', { orderId })}>
      <Row gap={6} wrap>
        <Text variant="heading">{fill.title}</Text>
        <Tag label={SIDE_LABELS[side]} tone={side === 'buy' ? 'good' : 'bad'} />
        {fill.isPartial && <Tag label="Partial fill" tone="quiet" />}
        {fill.isIcebergSlice && <Tag label="Iceberg slice" />}
        {isDemo && <Tag label="Demo" tone="warning" />}
      </Row>
      <FigureColumns
        figures={[
          { label: 'Quantity', value: formatQty(fill.qty) },
          { label: 'Price', value: formatPrice(fill.price) },
          { label: 'Value', value: formatMoney(fill.amount, currency) },
        ]}
      />
      <Row spread wrap gap={0}>
        <Text variant="caption">
          {formatMoment(fill.at)} · Fees {formatMoney(fill.fee, currency)}
        </Text>
        {!ZERO.eq(realised) && (
          <Text variant="label" color={changeColor(realised)}>
            Realised {formatMoney(realised, currency, { signed: true })}
          </Text>
        )}
      </Row>
    </Card>
  );
});

/** The current account's fills, newest first. */
export function TradeFeed() {
  const navigation = useNavigation();
  const account = useAccount();
  const query = usePages('/fills', { accountId: account.id });
  return (
    <List
      query={query}
      renderRow={(fill) => <FillCard fill={fill} isDemo={account.kind === 'demo'} />}
      empty={{
        icon: 'pulse-outline',
        title: 'No trades yet',
        message: 'Each purchase and sale appears here the moment it happens.',
        action: { label: 'Find a stock', onPress: () => navigation.navigate('Search') },
      }}
    />
  );
}
