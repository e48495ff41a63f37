import { ORDER_TYPE_LABELS, SESSION_LABELS, TIF_LABELS } from '@aliquot/core/orders/labels';
import { describeOrder, describePrice } from '@aliquot/core/ticket/wording';
import { useAccounts } from '../../hooks/useCustomer';
import { Card, Column, Row, Tag, Text } from '../kit';

/** What an order, or a ticket with its `effect`, asks for. Other props go to Card. */
export function OrderTerms({ order, instrument, accountId, variant = 'heading', ...card }) {
  const isDemo = useAccounts().some(({ id, kind }) => id === accountId && kind === 'demo');
  return (
    <Card {...card}>
      <Column>
        <Text variant={variant}>{describeOrder(order, instrument)}</Text>
        <Text>{describePrice(order)}</Text>
      </Column>
      <Row gap={6} wrap>
        <Tag label={isDemo ? 'Demo' : 'Live'} tone={isDemo ? 'warning' : 'good'} />
        <Tag label={ORDER_TYPE_LABELS[order.orderType]} />
        <Tag label={TIF_LABELS[order.tif]} />
        <Tag label={SESSION_LABELS[order.session]} />
      </Row>
    </Card>
  );
}
