import { ActivityIndicator, StyleSheet, TextInput } from 'react-native';
import { colors, fonts, space } from '../theme';
import { IconButton, Row } from './kit';

/** A line to write on and its send button, for a screen's footer. Other props go to TextInput. */
export const MessageBox = ({ label, sendLabel, onSend, canSend, isSending, ...input }) => (
  <Row gap={4}>
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.grey}
      maxFontSizeMultiplier={1.6}
      style={styles.input}
      {...input}
    />
    {isSending ? (
      <ActivityIndicator aria-label="Sending" color={colors.indigo} style={styles.sending} />
    ) : (
      <IconButton
        icon="arrow-up"
        label={sendLabel}
        filled={canSend}
        color="inactive"
        disabled={!canSend}
        onPress={onSend}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: space.target,
    maxHeight: 110,
    paddingVertical: 10,
    paddingHorizontal: 15,
    borderRadius: 20,
    backgroundColor: colors.mist,
    fontFamily: fonts[400],
    fontSize: 16,
    color: colors.ink,
  },
  sending: { width: space.target },
});
