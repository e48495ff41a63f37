import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from '../kit';

const ICONS = { deposit: 'arrow-down', withdrawal: 'arrow-up', fx: 'swap-horizontal' };

/** A kind of transfer, as an arrow in a circle. */
export const KindIcon = ({ kind, size, filled }) => (
  <View style={[styles.disc, filled && styles.filled, { width: size, height: size }]}>
    <Icon name={ICONS[kind]} size={size / 2} color={filled ? 'white' : 'indigo'} />
  </View>
);

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.lavender,
  },
  filled: { backgroundColor: colors.indigo },
});
