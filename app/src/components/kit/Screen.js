import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { useRefreshControl } from './useRefreshControl';

/** Padded content that scrolls, and keeps the focused field above the keyboard. */
export function Scroll({ onRefresh, clearance = 0, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={clearance + 32}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      tabIndex={0}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A phone's window keeps its size under the keyboard, so a list or web page must give way itself. */
function AboveKeyboard({ children }) {
  const { bottom } = useSafeAreaInsets();
  const covered = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <View style={[styles.fill, { marginBottom: Math.max(covered - bottom, 0) }]}>{children}</View>
  );
}

const TitleBar = memo(function TitleBar({ title, subtitle, backIcon = 'arrow-back', right }) {
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton
        icon={backIcon}
        label={backIcon === 'close' ? 'Close' : 'Back'}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.fill}>
        <Text variant="heading" role="heading" align="center" numberOfLines={1}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="fine" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.right}>{right}</View>
    </View>
  );
});

/**
 * A screen of the stack: title bar, content and a pinned `footer` that rides on the keyboard. Give
 * `scroll={false}` when the content is a list of its own.
 */
export function Screen({ scroll = true, onRefresh, footer, children, ...bar }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingBottom: bottom }]}>
      {bar.title !== undefined && <TitleBar {...bar} />}
      <View style={styles.fill}>
        {scroll ? (
          <Scroll onRefresh={onRefresh} clearance={footerHeight}>
            {children}
          </Scroll>
        ) : (
          <AboveKeyboard>{children}</AboveKeyboard>
        )}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 6,
    backgroundColor: colors.lavender,
  },
  right: { flexDirection: 'row', minWidth: space.target },
  content: { flexGrow: 1, gap: space.gutter, padding: space.gutter },
  footer: {
    gap: 8,
    paddingVertical: 10,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
  },
});
