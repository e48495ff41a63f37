import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../theme';

export const Icon = memo(function Icon({ name, size = 20, color = 'indigo' }) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
});

/** An icon in a circle `size` across. `tone` is a name from the theme. */
export function IconDisc({ name, size = 36, tone = 'neutral' }) {
  const { text, ground } = tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: ground }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
});
