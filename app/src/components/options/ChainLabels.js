import { formatPrice } from '@aliquot/core/format';
import { StyleSheet, View } from 'react-native';
import { useQuote } from '../../hooks/useQuote';
import { colors } from '../../theme';
import { Column, Row, Text } from '../kit';
import { DENSE_TEXT, MARKER_HEIGHT, columns } from './chain-layout';

const FIGURES = [
  ['Bid', 'Volume'],
  ['Ask', 'Open int.'],
];

function SideHeadings({ title }) {
  return (
    <Column grow>
      <Text variant="strong" color="indigo" align="center" {...DENSE_TEXT}>
        {title}
      </Text>
      <Row gap={0} style={styles.figures}>
        {FIGURES.map(([price, tally]) => (
          <View key={price} style={columns.figure}>
            <Text variant="fine" weight={600} color="ink" {...DENSE_TEXT}>
              {price}
            </Text>
            <Text variant="fine" {...DENSE_TEXT}>
              {tally}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

export function ChainHeadings() {
  return (
    <Row gap={0} style={styles.headings}>
      <SideHeadings title="Calls" />
      <View style={columns.strike}>
        <Text variant="fine" weight={600} color="ink" {...DENSE_TEXT}>
          Strike
        </Text>
      </View>
      <SideHeadings title="Puts" />
    </Row>
  );
}

/** The line between the strikes below the underlying's price and those above it. */
export function PriceMarker({ chain }) {
  const price = useQuote(chain.underlying)?.last ?? chain.spot;
  return (
    <Row gap={0} style={styles.marker}>
      <View style={styles.line} />
      <View style={styles.bubble}>
        <Text variant="label" weight={600} color="white" {...DENSE_TEXT}>
          {chain.underlying} {formatPrice(price)}
        </Text>
      </View>
      <View style={styles.line} />
    </Row>
  );
}

export function ChainLegend() {
  return (
    <Row spread wrap gap={0} style={styles.legend}>
      <Row gap={6}>
        <View style={[styles.swatch, columns.inTheMoney]}>
          <View style={columns.moneyBar} />
        </View>
        <Text variant="fine">In the money</Text>
      </Row>
      <Text variant="fine">Tap to trade, hold for details</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  headings: { paddingVertical: 6, backgroundColor: colors.stone },
  figures: { paddingHorizontal: 4 },
  marker: { height: MARKER_HEIGHT },
  line: { flex: 1, height: 1.5, backgroundColor: colors.indigo },
  bubble: {
    paddingVertical: 2,
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.indigo,
  },
  legend: {
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  swatch: { width: 18, height: 14 },
});
