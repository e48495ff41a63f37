import { StyleSheet, View } from 'react-native';
import { colors, shadows, space } from '../../theme';
import { Text } from './Text';
import { Touch } from './Touch';

/** Children side by side. `spread` pushes them apart, and `top` lines up their first lines. */
export function Row({ gap = 8, spread, top, wrap, grow, style, ...props }) {
  const options = [
    spread && styles.spread,
    top && styles.top,
    wrap && styles.wrap,
    grow && styles.grow,
  ];
  return <View style={[styles.row, { gap }, options, style]} {...props} />;
}

/** Children one under another. */
export function Column({ gap = 0, grow, style, ...props }) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

/** White and outlined, or `raised` with a shadow. With `onPress` it is a button. */
export function Card({ raised, style, ...props }) {
  const Surface = props.onPress ? Touch : View;
  return <Surface style={[styles.card, raised && styles.raised, style]} {...props} />;
}

/** A stone ground for figures. */
export function Panel({ style, ...props }) {
  return <View style={[styles.panel, style]} {...props} />;
}

export const Rule = () => <View style={styles.rule} />;

/** A heading over its content, with an optional `action` opposite. */
export function Section({ title, action, children }) {
  return (
    <Column gap={10}>
      <Row spread wrap gap={0}>
        <Text variant="heading" role="heading" aria-level={2} style={styles.shrink}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  card: {
    gap: 8,
    padding: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.white,
    ...shadows.row,
  },
  raised: { padding: 16, borderRadius: 16, ...shadows.card },
  panel: { gap: 10, padding: space.gutter, borderRadius: 15, backgroundColor: colors.stone },
  rule: { height: 1, backgroundColor: colors.rule },
});
