import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopEdge } from '../../layout/Banners';
import { colors, phoneColumn, space } from '../../theme';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** Dims the app behind its content, all but the status bar and the Demo banner. */
export function Overlay({ label, position, onClose, children }) {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View style={styles.column}>
        <TopEdge aria-hidden />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.stage, { justifyContent: position }]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

/** A panel at the bottom of the screen. Render it while it is open. */
export function Sheet({ title, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} position="flex-end" onClose={onClose}>
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <Row style={styles.head}>
          <Text variant="heading" role="heading" grow>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  column: { ...phoneColumn, pointerEvents: 'box-none' },
  stage: { flex: 1, pointerEvents: 'box-none' },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.white,
  },
  head: { paddingTop: 8, paddingLeft: space.gutter, paddingRight: 6 },
  content: { gap: space.gap, padding: space.gutter, paddingTop: 4 },
});
