import { ORDER_TYPE_LABELS, SESSION_LABELS, TIF_LABELS } from '@aliquot/core/orders/labels';
import { describeOrder, describePrice } from '@aliquot/core/ticket/wording';
import { useAccounts } from '../../hooks/useCustomer';
import { Column, Row, Tag, Text } from '../kit';

/** What an order, or a ticket with its `accountId` and `effect`, asks for. It goes inside a card. */
export function OrderTerms({ order, instrument }) {
  const isDemo = useAccounts().some(({ id, kind }) => id === order.accountId && kind === 'demo');
  const { orderType, tif, session } = order;
  // A market order has no choice of duration or hours to report.
  const terms =
    orderType === 'market'
      ? []
      : [ORDER_TYPE_LABELS[orderType], TIF_LABELS[tif], SESSION_LABELS[session]];
  return (
    <>
      <Column>
        <Text variant="heading">{describeOrder(order, instrument)}</Text>
        <Text>{describePrice(order)}</Text>
      </Column>
      <Row gap={6} wrap>
        <Tag label={isDemo ? 'Demo' : 'Live'} tone={isDemo ? 'warning' : 'good'} />
        {terms.map((label) => (
          <Tag key={label} label={label} />
        ))}
      </Row>
    </>
  );
}
