import { CODE_DIGITS, compact } from '@aliquot/core/credentials';
import { useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors } from '../../theme';
import { Button, Column, Text, showToast } from '../kit';

const RESEND_SECONDS = 30;

function Resend({ send }) {
  const [seconds, setSeconds] = useState(RESEND_SECONDS);
  const again = useAction(async () => {
    await send();
    setSeconds(RESEND_SECONDS);
    showToast('A new code is on its way');
  });
  useEffect(() => {
    const timer = seconds > 0 && setTimeout(() => setSeconds(seconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [seconds]);

  return seconds > 0 ? (
    <Text variant="caption" align="center" style={styles.wait}>
      You can ask for a new code in {seconds} s
    </Text>
  ) : (
    <Button
      kind="link"
      label="Send a new code"
      busy={again.isPending}
      onPress={() => again.mutate()}
    />
  );
}

/** Boxes for the `code` of a formik `form`. One input lies over them, so that paste and autofill work. */
export function CodeField({ form, resend, onComplete }) {
  const [isFocused, setFocused] = useState(false);
  const { code } = form.values;
  const error = form.touched.code && form.errors.code;
  const cursor = isFocused ? Math.min(code.length, CODE_DIGITS - 1) : -1;

  async function take(typed) {
    const digits = compact(typed).replace(/\D/g, '').slice(0, CODE_DIGITS);
    await form.setFieldValue('code', digits);
    if (digits.length === CODE_DIGITS && digits !== code) onComplete?.();
  }

  return (
    <Column gap={6}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_DIGITS }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.box, index === cursor && styles.current, error && styles.invalid]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </Text>
          </View>
        ))}
        <TextInput
          aria-label="Code"
          aria-invalid={Boolean(error)}
          value={code}
          onChangeText={take}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSubmitEditing={form.submitForm}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={styles.input}
        />
      </View>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="red" align="center">
          {error}
        </Text>
      )}
      <Resend send={resend} />
    </Column>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 8 },
  box: {
    flex: 1,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.lavender,
    backgroundColor: colors.mist,
  },
  current: { borderColor: colors.indigo, backgroundColor: colors.white },
  invalid: { borderColor: colors.red },
  // iOS gives no touches to a view that is wholly clear.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 16 },
  wait: { paddingVertical: 13 },
});
