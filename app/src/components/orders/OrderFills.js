import { formatMoney, formatPrice, formatQty } from '@aliquot/core/format';
import { usePages } from '../../hooks/useApi';
import { formatMoment } from '../../utils/time';
import { Button, Column, Loaded, Row, Section, Tag, Text } from '../kit';

const PAGE_SIZE = 10;

function FillRow({ fill }) {
  return (
    <Row accessible>
      <Column grow>
        <Row gap={6} wrap>
          <Text variant="strong">
            {formatQty(fill.qty)} at {formatPrice(fill.price)}
          </Text>
          {fill.isIcebergSlice && <Tag label="Slice" />}
        </Row>
        <Text variant="caption">{formatMoment(fill.at)} your time</Text>
      </Column>
      <Column>
        <Text variant="strong" align="right">
          {formatMoney(fill.amount, fill.currency)}
        </Text>
        <Text variant="caption" align="right">
          Fees {formatMoney(fill.fee, fill.currency)}
        </Text>
      </Column>
    </Row>
  );
}

export function OrderFills({ order }) {
  const query = usePages('/fills', {
    accountId: order.accountId,
    orderId: order.id,
    limit: PAGE_SIZE,
  });
  // The outcome above already says what was traded, and a spinner would cast doubt on it.
  if (query.isPending) return null;
  return (
    <Section title="Fills">
      <Loaded query={query}>
        {(fills) => fills.map((fill) => <FillRow key={fill.id} fill={fill} />)}
      </Loaded>
      {query.hasNextPage && (
        <Button
          kind="link"
          label="Show earlier fills"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Section>
  );
}
