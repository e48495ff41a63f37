import { useState } from 'react';
import { FieldFrame, inputStyle } from './Field';

export function DateField({ value, onChange, earliest, latest, ...frame }) {
  const [isFocused, setFocused] = useState(false);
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
        style={{ ...inputStyle, border: 0, background: 'none' }}
      />
    </FieldFrame>
  );
}
