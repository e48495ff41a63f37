import { StyleSheet } from 'react-native';
import { Button, Column, Overlay, Text } from '../components/kit';
import { useDialog } from '../store/dialog';
import { colors } from '../theme';

export function ConfirmDialog() {
  const question = useDialog((dialog) => dialog.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Not now', isDestructive, answer } = question;
  return (
    <Overlay label={title} position="center" onClose={() => answer(false)}>
      <Column gap={8} style={styles.dialog}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="grey" align="center" style={styles.message}>
          {message}
        </Text>
        <Button
          kind={isDestructive ? 'sell' : 'primary'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button kind="link" label={cancelLabel} onPress={() => answer(false)} />
      </Column>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '85%',
    alignSelf: 'center',
    padding: 22,
    paddingBottom: 12,
    borderRadius: 20,
    backgroundColor: colors.white,
  },
  message: { marginBottom: 12 },
});
