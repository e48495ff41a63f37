import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../kit';
import { MarketTime } from '../orders/MarketTime';

function Moment({ label, ...time }) {
  return (
    <Row spread accessible style={styles.top}>
      <Text variant="label">{label}</Text>
      <MarketTime grow align="right" {...time} />
    </Row>
  );
}

/** When an order's market next opens, if it is closed, and when the order would expire. */
export function Hours({ market, opensAt, expiresAt }) {
  return (
    <Column gap={8}>
      {opensAt && <Moment label="Market opens" at={opensAt} market={market} />}
      <Moment label="Order expires" at={expiresAt} market={market} />
    </Column>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
