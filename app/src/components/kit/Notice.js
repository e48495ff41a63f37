import { DISCLOSURE } from '@aliquot/core/orders/labels';
import { StyleSheet, View } from 'react-native';
import { tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { good: 'checkmark-circle', warning: 'warning', bad: 'alert-circle' };

/** A sentence that must be noticed. `tone` is a name from the theme. */
export function Notice({ tone = 'neutral', icon = ICONS[tone] ?? 'information-circle', children }) {
  const { text, ground } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: ground }]}
    >
      <Icon name={icon} size={18} color={text} />
      <Text variant="label" color={text} grow>
        {children}
      </Text>
    </View>
  );
}

export function Tag({ label, tone = 'neutral' }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].ground }]}>
      <Text variant="fine" weight={600} color={tones[tone].text}>
        {label}
      </Text>
    </View>
  );
}

export const Disclosure = () => (
  <Text variant="fine" align="center">
    {DISCLOSURE}
  </Text>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 8, padding: 12, borderRadius: 12 },
  tag: { paddingHorizontal: 6, paddingVertical: 1, borderRadius: 4 },
});
