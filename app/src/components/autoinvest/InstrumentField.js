import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, Icon, Text, Touch } from '../kit';
import { InstrumentPicker } from '../markets/InstrumentPicker';

const LABEL = 'Stock or fund';
const ELIGIBLE = { autoInvestEligible: true };

/** The form's `symbol`, chosen from those that a plan can buy. */
export function InstrumentField({ form, name }) {
  const [isPicking, setPicking] = useState(false);
  const { symbol } = form.values;

  function pick(instrument) {
    form.setFieldValue('symbol', instrument.symbol);
    setPicking(false);
  }

  return (
    <>
      <FieldFrame label={LABEL} error={form.touched.symbol && form.errors.symbol}>
        <Touch
          aria-label={symbol ? `${LABEL}: ${symbol}` : LABEL}
          onPress={() => setPicking(true)}
          style={styles.value}
        >
          <Text variant="heading" weight={600} color={symbol ? 'ink' : 'grey'}>
            {symbol || 'Choose one'}
          </Text>
          <Text variant="caption" numberOfLines={1} grow>
            {name}
          </Text>
          <Icon name="search" size={18} />
        </Touch>
      </FieldFrame>
      {isPicking && (
        <InstrumentPicker params={ELIGIBLE} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 49,
    paddingHorizontal: 12,
  },
});
