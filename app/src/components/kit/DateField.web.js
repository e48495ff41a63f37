import { formatDate } from '@aliquot/core/dates';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldFrame, inputStyle } from './Field';
import { Text } from './Text';

/** The browser's own input. At rest it is covered by the date as the app writes it, since 01/07 is ambiguous. */
export function DateField({ value, onChange, earliest, latest, ...frame }) {
  const [isFocused, setFocused] = useState(false);
  const color = isFocused ? inputStyle.color : 'transparent';
  return (
    <FieldFrame isFocused={isFocused} {...frame}>
      <input
        type="date"
        aria-label={frame.label}
        value={value ?? ''}
        min={earliest}
        max={latest}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...inputStyle, color, border: 0, background: 'none' }}
      />
      {!isFocused && (
        <Text
          aria-hidden
          variant="heading"
          weight={value ? 600 : 400}
          color={value ? 'ink' : 'grey'}
          style={styles.cover}
        >
          {value ? formatDate(value) : 'Choose a date'}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', left: inputStyle.paddingLeft, pointerEvents: 'none' },
});
