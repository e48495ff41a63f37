import { formatNumber, formatPercent } from '@aliquot/core/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Icon, Row, Text, Touch } from '../kit';
import { useAnalysis } from './useContract';

const FIGURES = [
  ['volatility', 'Implied vol.', 'The yearly swing in the stock that this price assumes.'],
  ['delta', 'Delta', 'How far the price moves when the stock rises by USD 1.'],
  ['gamma', 'Gamma', 'How far delta moves when the stock rises by USD 1.'],
  ['theta', 'Theta', 'How far the price moves as one day passes.'],
  ['vega', 'Vega', 'How far the price moves when volatility rises by one point.'],
  ['rho', 'Rho', 'How far the price moves when interest rates rise by one point.'],
];

const formatFigure = (name, value) =>
  name === 'volatility' ? formatPercent(value) : formatNumber(value, { fewest: 4 });

/** Implied volatility and the Greeks, with dashes where the price implies none. */
export function Greeks({ instrument }) {
  const analysis = useAnalysis(instrument);
  const [isExplained, setExplained] = useState(false);
  return (
    <Column>
      <View style={styles.grid}>
        {FIGURES.map(([name, label, meaning]) => (
          <Column key={name} accessible style={isExplained ? styles.whole : styles.third}>
            <Text variant="fine">{label}</Text>
            <Text variant="strong">{formatFigure(name, analysis?.[name])}</Text>
            {isExplained && <Text variant="caption">{meaning}</Text>}
          </Column>
        ))}
      </View>
      <Touch
        aria-expanded={isExplained}
        onPress={() => setExplained(!isExplained)}
        style={styles.toggle}
      >
        <Row gap={4}>
          <Text variant="label">What these estimates mean</Text>
          <Icon name={isExplained ? 'chevron-up' : 'chevron-down'} size={14} />
        </Row>
      </Touch>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  third: { width: '33.3%' },
  whole: { width: '100%' },
  toggle: { marginBottom: -10 },
});
