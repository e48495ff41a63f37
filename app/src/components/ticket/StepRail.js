import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Button, Icon, Row } from '../kit';

export const OFFLINE_REASON = 'You are offline. Reconnect to confirm an order';

/** The ticket's two steps on one rail, with the next to take filled in. Each takes Button's props. */
export function StepRail({ first, second }) {
  return (
    <Row gap={2} style={styles.rail}>
      <Button label="Review order" disabled style={styles.step} {...first} />
      <Icon name="chevron-forward" size={16} color="inactive" />
      <Button label="Confirm" disabled style={styles.step} {...second} />
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: { borderRadius: 28, backgroundColor: colors.mist },
  // The halves never move, so a double tap on the first cannot land on the second.
  step: { flex: 1, paddingHorizontal: 8 },
});
