import { LONGEST_QUESTION } from '@aliquot/core/questions';
import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';
import { useIsOffline } from '../../store/connection';
import { colors, space, type } from '../../theme';
import { Disclosure, FormError, IconButton, Row, Text } from '../kit';

/** The question field of a `form`, with its send button and the disclosure. */
export function Composer({ form, placeholder }) {
  const isOffline = useIsOffline();
  const { question } = form.values;
  const canSend = question.trim() !== '' && !isOffline && !form.isSubmitting;
  const send = () => canSend && form.submitForm();
  const error = question.trim() !== '' && form.errors.question;

  return (
    <>
      <FormError form={form} />
      <Row gap={4}>
        <TextInput
          aria-label="Your question"
          placeholder={isOffline ? 'Reconnect to ask' : placeholder}
          placeholderTextColor={colors.grey}
          value={question}
          onChangeText={form.handleChange('question')}
          onSubmitEditing={send}
          enterKeyHint="send"
          maxFontSizeMultiplier={1.6}
          style={styles.input}
        />
        {form.isSubmitting ? (
          <ActivityIndicator aria-label="Sending" color={colors.indigo} style={styles.sending} />
        ) : (
          <IconButton
            icon="arrow-up"
            label="Send"
            filled={canSend}
            color="inactive"
            disabled={!canSend}
            onPress={send}
          />
        )}
      </Row>
      {Boolean(error) && (
        <Text role="alert" variant="caption" color="red">
          {error} ({question.length}/{LONGEST_QUESTION})
        </Text>
      )}
      <Disclosure />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: space.target,
    paddingHorizontal: 16,
    borderRadius: 22,
    backgroundColor: colors.mist,
  },
  sending: { width: space.target },
});
