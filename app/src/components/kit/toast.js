import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { colors, shadows } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** A passing message. `action` is `{label, onPress}`, such as Undo. */
export const showToast = (message, action) =>
  Toast.show({ type: 'info', text1: message, props: { action } });

export const showFailure = (error) => Toast.show({ type: 'error', text1: error.message });

function Strip({ type, isVisible, text1, props: { action } }) {
  if (!isVisible) return null;
  const act = () => {
    Toast.hide();
    action.onPress();
  };
  return (
    <View role="alert" style={[styles.strip, type === 'error' && styles.failure]}>
      <Text color="white" weight={500} grow style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touch onPress={act}>
          <Text variant="strong" color="orange">
            {action.label}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const renderStrip = (toast) => <Strip {...toast} />;
export const TOAST_LOOKS = { success: renderStrip, info: renderStrip, error: renderStrip };

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    width: '92%',
    paddingHorizontal: 16,
    borderRadius: 12,
    backgroundColor: colors.indigo,
    ...shadows.floating,
  },
  failure: { backgroundColor: colors.red },
  message: { paddingVertical: 12 },
});
