import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, shadows, space } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

const KINDS = {
  primary: { ground: colors.indigo, ink: 'white' },
  quiet: { ground: colors.lavender, ink: 'indigo' },
  link: { ground: 'transparent', ink: 'indigo' },
  buy: { ground: colors.green, ink: 'white' },
  sell: { ground: colors.red, ink: 'white' },
  danger: { ground: colors.redWash, ink: 'red' },
};
const DISABLED = { ground: colors.mist, ink: 'grey' };

/** `small` suits cards and rows. A `busy` button shows a spinner and takes no second tap. */
export function Button({
  label,
  kind = 'primary',
  icon,
  small,
  grow,
  busy,
  disabled,
  style,
  ...props
}) {
  const { ground, ink } = disabled ? DISABLED : KINDS[kind];
  const size = [styles.button, small && styles.small, kind === 'link' && styles.link];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[size, grow && styles.grow, { backgroundColor: ground }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={small || kind === 'link' ? 'strong' : 'heading'}
        color={ink}
        weight={disabled ? 500 : 600}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touch>
  );
}

/** An icon with a spoken `label`. `filled` puts it in an indigo circle; `count` adds a badge. */
export function IconButton({ icon, label, color, filled, count = 0, ...props }) {
  return (
    <Touch
      aria-label={count > 0 ? `${label}, ${count} new` : label}
      style={styles.centred}
      {...props}
    >
      <View style={filled && [styles.circle, styles.centred]}>
        <Icon name={icon} size={filled ? 18 : 24} color={filled ? 'white' : color} />
      </View>
      {count > 0 && (
        <View style={[styles.badge, styles.centred]}>
          <Text variant="fine" color="white" weight={700} allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </Touch>
  );
}

/** The add circle that floats at the bottom right. `List` leaves room beneath its last row. */
export function FloatingButton({ icon = 'add', label, onPress }) {
  return (
    <Touch aria-label={label} onPress={onPress} style={[styles.floating, styles.centred]}>
      <Icon name={icon} size={26} color="white" />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 20,
    borderRadius: 28,
  },
  small: { minHeight: space.target, paddingHorizontal: 16 },
  link: { minHeight: space.target, paddingHorizontal: 4 },
  grow: { flex: 1, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  circle: { width: 34, height: 34, borderRadius: 17, backgroundColor: colors.indigo },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 17,
    height: 17,
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.red,
  },
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.gutter,
    width: 54,
    height: 54,
    borderRadius: 27,
    backgroundColor: colors.indigo,
    ...shadows.floating,
  },
});
