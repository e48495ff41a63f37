import { formatMoney } from '@aliquot/core/format';
import { memo } from 'react';
import { formatMoment } from '../../utils/time';
import { Column, IconDisc, Row, Rule, Text } from '../kit';

const ICONS = {
  trade: 'pie-chart-outline',
  fee: 'receipt-outline',
  deposit: 'arrow-down',
  withdrawal: 'arrow-up',
  fx: 'swap-horizontal',
  demo_cash: 'flask-outline',
};

/** One line of the ledger. */
export const ActivityEntry = memo(function ActivityEntry({ entry }) {
  const { kind, description, amount, currency, balanceAfter, at } = entry;
  const isCredit = !amount.startsWith('-');
  return (
    <Row top gap={12} accessible>
      <IconDisc name={ICONS[kind] ?? 'cash-outline'} tone={isCredit ? 'good' : 'neutral'} />
      <Column grow gap={10}>
        <Column>
          <Row spread wrap gap={0}>
            <Text variant="strong" color={isCredit ? 'green' : 'ink'}>
              {formatMoney(amount, currency, { signed: true })}
            </Text>
            <Text variant="fine">{formatMoment(at)}</Text>
          </Row>
          <Text>{description}</Text>
          <Text variant="fine">Balance {formatMoney(balanceAfter, currency)}</Text>
        </Column>
        <Rule />
      </Column>
    </Row>
  );
});
