import { formatPrice } from '@aliquot/core/format';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Column, Row, Text } from '../kit';

const MARKER_WIDTH = 20;

/** Where a price stands between a low and a high. */
export function RangeTrack({ label, low, high, price }) {
  const share = high - low > 0 ? Math.min(Math.max((price - low) / (high - low), 0), 1) : 0.5;
  return (
    <Column gap={6} accessible>
      <Row spread>
        <Text variant="strong" grow>
          {formatPrice(low)}
        </Text>
        <Text variant="caption">{label}</Text>
        <Text variant="strong" align="right" grow>
          {formatPrice(high)}
        </Text>
      </Row>
      <View style={styles.track}>
        {low && price && (
          <View style={styles.run}>
            <View style={[styles.marker, { left: `${share * 100}%` }]} />
          </View>
        )}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, marginBottom: 4, borderRadius: 2, backgroundColor: colors.white },
  run: { marginRight: MARKER_WIDTH },
  marker: {
    position: 'absolute',
    top: -2,
    width: MARKER_WIDTH,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.indigo,
  },
});
