import { StyleSheet } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { colors } from '../../theme';
import { Button, Icon, Row } from '../kit';
import { FooterLine } from './FooterLine';

const OFFLINE = 'You are offline. Reconnect to confirm an order';

/**
 * The ticket's two steps on one rail, with the next to take filled in. Each takes Button's props.
 * `line` stands above them, until it gives way to say that the phone is offline.
 */
export function StepRail({ line, first, second }) {
  return (
    <>
      {useIsOffline() ? <FooterLine>{OFFLINE}</FooterLine> : line}
      <Row gap={6} style={styles.rail}>
        <Button
          label="Review"
          aria-label={first?.label ?? 'Review order'}
          disabled
          style={styles.step}
          {...first}
        />
        <Icon name="chevron-forward" size={18} color="inactive" />
        <Button label="Confirm" disabled style={styles.step} {...second} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { borderRadius: 28, backgroundColor: colors.mist },
  // The halves never move, so a double tap on the first cannot land on the second.
  step: { flex: 1, paddingHorizontal: 8 },
});
