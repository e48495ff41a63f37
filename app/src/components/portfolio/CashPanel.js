import { ZERO } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Panel, Row, Rule, Text } from '../kit';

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
      <Row spread wrap gap={0}>
        <Text>{CURRENCY_NAMES[currency]}</Text>
        <Text variant="strong">{formatMoney(available, currency)}</Text>
      </Row>
      {inForce.map(([holder, amount]) => (
        <Row key={holder} spread wrap gap={0}>
          <Text variant="caption" color="amber">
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
  const navigation = useNavigation();
  const inUse = cash.filter(({ currency, total }) => currency === 'USD' || !ZERO.eq(total));
  return (
    <Panel>
      <Row spread style={styles.head}>
        <Text variant="label" weight={600} role="heading" aria-level={2}>
          Available cash
        </Text>
        <Button
          kind="link"
          label="Manage"
          aria-label="Manage cash"
          onPress={() => navigation.setParams({ section: 'funding' })}
        />
      </Row>
      {inUse.map((balance, index) => (
        <Fragment key={balance.currency}>
          {index > 0 && <Rule />}
          <Balance {...balance} />
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ head: { marginTop: -12, marginBottom: -8 } });
