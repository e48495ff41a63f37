import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { useWidth } from '../charts/scales';
import { Card, Text } from '../kit';
import { DaySparkline } from '../quotes/DaySparkline';
import { openInstrument } from '../quotes/InstrumentRow';
import { PriceCell } from '../quotes/LivePrice';

const CHART_HEIGHT = 32;

function IndexCard({ index, closes }) {
  const navigation = useNavigation();
  const [width, onLayout] = useWidth();
  return (
    <Card onPress={() => openInstrument(navigation, index)} style={styles.card}>
      <Text variant="fine" weight={600} color="indigo" numberOfLines={2} style={styles.name}>
        {index.name}
      </Text>
      <PriceCell instrument={index} align="left" />
      {closes?.length > 1 && (
        <View onLayout={onLayout} style={styles.chart}>
          <View style={StyleSheet.absoluteFill}>
            <DaySparkline
              symbol={index.symbol}
              {...{ closes, width }}
              height={CHART_HEIGHT}
              isFilled
            />
          </View>
        </View>
      )}
    </Card>
  );
}

export function IndexCards({ indices, sparklines }) {
  if (indices.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {indices.map((index) => (
        <IndexCard key={index.symbol} index={index} closes={sparklines[index.symbol]} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  cards: { flexGrow: 1, gap: 8, paddingHorizontal: space.gutter, paddingBottom: 3 },
  card: { flexGrow: 1, gap: 2, width: 108, padding: 10, justifyContent: 'flex-start' },
  name: { flexGrow: 1 },
  chart: { height: CHART_HEIGHT, marginTop: 4 },
});
