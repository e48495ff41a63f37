import { timelineOf } from '@aliquot/core/ticket/timeline';
import { isSameSecond } from 'date-fns/isSameSecond';
import { isSameMinute } from 'date-fns/isSameMinute';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Column, Section, Text } from '../kit';
import { MarketTime } from './MarketTime';

export function Timeline({ order, market }) {
  const steps = timelineOf(order);
  const inMarketTime = (at) => order.marketTimes?.find((time) => isSameSecond(time, at)) ?? at;
  return (
    <Section title="Timeline">
      <View role="list">
        {steps.map(({ title, at, isAhead }, index) => {
          const isLast = index === steps.length - 1;
          const isNewTime = at && !isSameMinute(at, steps[index - 1]?.at);
          return (
            <View key={title} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.dot, isAhead && styles.hollow]} />
                {!isLast && <View style={styles.line} />}
              </View>
              <Column grow style={!isLast && styles.spaced}>
                <Text variant="strong" color={isAhead ? 'grey' : 'ink'}>
                  {title}
                </Text>
                {isNewTime && <MarketTime at={inMarketTime(at)} market={market} />}
              </Column>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center', gap: 4, paddingTop: 4 },
  dot: { width: 12, height: 12, borderRadius: 6, backgroundColor: colors.indigo },
  hollow: { borderWidth: 2, borderColor: colors.mauve, backgroundColor: colors.white },
  line: { flex: 1, width: 2, backgroundColor: colors.lavender },
  spaced: { paddingBottom: 14 },
});
