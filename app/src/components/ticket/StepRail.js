import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Button, Icon, Row } from '../kit';

export const OFFLINE_REASON = 'You are offline. Reconnect to confirm an order';

/** The ticket's two steps on one rail, with the next to take filled in. Each takes Button's props. */
export function StepRail({ first, second }) {
  return (
    <Row gap={0} style={styles.rail}>
      <Button label="Review order" disabled style={styles.step} {...first} />
      <Icon name="chevron-forward" size={16} color="inactive" />
      <Button label="Confirm" disabled style={[styles.step, !second && styles.ahead]} {...second} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { borderRadius: 28, backgroundColor: colors.mist },
  step: { flexGrow: 1, flexShrink: 1 },
  ahead: { flexGrow: 0, paddingLeft: 8 },
});
