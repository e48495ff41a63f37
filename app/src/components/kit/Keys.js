import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

/** Shortcuts that fill in the field above them. `options` are `[{value, label, spoken?}]`. */
export function Keys({ options, onPress }) {
  return (
    <Row wrap>
      {options.map(({ value, label, spoken = label }) => (
        <Touch key={value} aria-label={spoken} onPress={() => onPress(value)} style={styles.key}>
          <Text variant="strong" color="indigo" align="center">
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: 4,
    borderRadius: 12,
    backgroundColor: colors.mist,
  },
});
