import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Text } from './Text';

/** A name's initial in an indigo circle. */
export function Avatar({ name, size = 40 }) {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Text variant={size > 44 ? 'title' : 'strong'} color="white" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.indigo },
});
