import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** The stroke of colour that ties some words to a line. */
export const Swatch = ({ color }) => (
  <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
);

const styles = StyleSheet.create({ swatch: { width: 10, height: 4, borderRadius: 2 } });
