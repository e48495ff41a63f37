import { ZERO } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { Fragment } from 'react';
import { Column, Panel, Row, Rule, Text } from '../kit';

const CURRENCY_NAMES = { USD: 'US dollars', SGD: 'Singapore dollars', HKD: 'Hong Kong dollars' };
const HOLD_LABELS = {
  orders: 'Held for open orders',
  writtenPuts: 'Held for written puts',
  withdrawals: 'Held for withdrawals',
};

function Balance({ currency, available, holds }) {
  const inForce = Object.entries(holds).filter(([, amount]) => !ZERO.eq(amount));
  return (
    <Column accessible gap={2}>
      <Row>
        <Text grow>{CURRENCY_NAMES[currency]}</Text>
        <Text variant="strong">{formatMoney(available, currency)}</Text>
      </Row>
      {inForce.map(([holder, amount]) => (
        <Row key={holder}>
          <Text variant="caption" color="amber" grow>
            {HOLD_LABELS[holder]}
          </Text>
          <Text variant="caption" color="amber">
            {formatMoney(amount, currency)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** What can be spent in each currency that is in use, and what holds the rest. */
export function CashPanel({ cash }) {
  const inUse = cash.filter(({ currency, total }) => currency === 'USD' || !ZERO.eq(total));
  return (
    <Panel>
      <Text variant="label" weight={600} role="heading" aria-level={2}>
        Available cash
      </Text>
      {inUse.map((balance, index) => (
        <Fragment key={balance.currency}>
          {index > 0 && <Rule />}
          <Balance {...balance} />
        </Fragment>
      ))}
    </Panel>
  );
}
