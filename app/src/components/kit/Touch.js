import { Pressable, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touch({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, minWidth: space.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});
