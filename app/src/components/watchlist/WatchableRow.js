import { StyleSheet } from 'react-native';
import { Column, Row } from '../kit';
import { InstrumentRow } from '../quotes/InstrumentRow';
import { WatchButton } from './WatchButton';

/** An instrument's row with its star. */
export const WatchableRow = ({ instrument, onPress }) => (
  <Row gap={0} style={styles.row}>
    <Column grow>
      <InstrumentRow instrument={instrument} onPress={onPress} />
    </Column>
    <WatchButton symbol={instrument.symbol} isNamed />
  </Row>
);

const styles = StyleSheet.create({ row: { marginRight: -10 } });
