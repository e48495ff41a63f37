import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Notice } from './Notice';
import { Text } from './Text';

/** The outline of any input, with its label notched into the edge and its error or hint below. */
export function FieldFrame({ label, error, hint, isFocused, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.outline, isFocused && styles.focused, error && styles.invalid]}>
        {children}
      </View>
      <Text
        aria-hidden
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.notch}
      >
        {label}
      </Text>
      {error ? (
        <Row gap={4} role="alert">
          <Icon name="alert-circle" size={16} color="red" />
          <Text variant="caption" color="red" grow>
            {error}
          </Text>
        </Row>
      ) : (
        Boolean(hint) && <Text variant="caption">{hint}</Text>
      )}
    </View>
  );
}

/** A text input. `before` and `after` sit inside the outline; other props go to TextInput. */
export function Field({ label, error, hint, before, after, style, onBlur, ...input }) {
  const [isFocused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, isFocused, style }}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.grey}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, !input.value && styles.blank, input.multiline && styles.multiline]}
        {...input}
      />
      {after}
    </FieldFrame>
  );
}

/** A Field bound to one value of a formik `form`. */
export function FormField({ form, name, ...props }) {
  return (
    <Field
      value={form.values[name]}
      error={form.touched[name] && form.errors[name]}
      onChangeText={(text) => form.setFieldValue(name, text)}
      onBlur={() => form.values[name] && form.setFieldTouched(name)}
      {...props}
    />
  );
}

/** Why a form from `useForm` was not accepted, when no one field is at fault. */
export const FormError = ({ form }) =>
  form.status ? <Notice tone="bad">{form.status}</Notice> : null;

export const inputStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: 49,
  paddingLeft: 12,
  paddingRight: 12,
  fontFamily: fonts[600],
  fontSize: 16,
  color: colors.ink,
  // The frame shows the focus.
  outlineWidth: 0,
  outlineStyle: 'solid',
};

const styles = StyleSheet.create({
  frame: { gap: 4, paddingTop: 8 },
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.lavender,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.indigo },
  invalid: { borderColor: colors.red },
  notch: {
    position: 'absolute',
    top: 0,
    left: 10,
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: colors.white,
  },
  input: { ...inputStyle },
  // A placeholder is dark enough to read, so its weight tells it from a value.
  blank: { fontFamily: fonts[400] },
  multiline: {
    minHeight: 120,
    paddingVertical: 12,
    fontFamily: fonts[400],
    textAlignVertical: 'top',
  },
});
