import { formatCount } from '@aliquot/core/format';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useEstimate } from '../../hooks/ticket/useEstimate';
import { colors, fonts } from '../../theme';
import { Column, FieldFrame, Text } from '../kit';
import { inputStyle } from '../kit/Field';
import { NUMBER_INPUT } from './NumberField';
import { Fixes } from './Problems';

const LABEL = 'Amount (USD)';

function Shares({ form }) {
  const estimate = useEstimate(form);
  const isBuy = form.draft.side === 'buy';
  const prompt = isBuy ? 'Start with as little as USD 1' : 'How much would you like to sell?';
  return (
    <Text color="grey" align="center">
      {estimate
        ? `${isBuy ? 'Buys' : 'Sells'} about ${formatCount(estimate.qty, 'share')}`
        : prompt}
    </Text>
  );
}

/** Lite's one large field, over the shares that the amount comes to. */
export function AmountField({ form }) {
  const [isFocused, setFocused] = useState(false);
  const problem = form.problems.find(({ field }) => field === 'notionalUsd');
  return (
    <Column gap={6}>
      <FieldFrame label={LABEL} error={problem?.message} isFocused={isFocused}>
        <Column grow style={styles.body}>
          <TextInput
            {...NUMBER_INPUT}
            autoFocus={form.isUntouched && form.draft.side === 'buy' && !form.values.notionalUsd}
            aria-label={LABEL}
            aria-invalid={Boolean(problem)}
            placeholder={isFocused ? '' : '0'}
            placeholderTextColor={colors.inactive}
            maxFontSizeMultiplier={1.2}
            value={form.values.notionalUsd}
            onChangeText={(text) => form.type('notionalUsd', text)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
          <Shares form={form} />
        </Column>
      </FieldFrame>
      {problem && <Fixes form={form} problem={problem} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: 8, paddingBottom: 12 },
  input: {
    ...inputStyle,
    minHeight: 64,
    paddingVertical: 0,
    fontFamily: fonts[700],
    fontSize: 40,
    textAlign: 'center',
    color: colors.indigo,
  },
});
