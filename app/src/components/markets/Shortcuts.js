import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Icon, Row, Text, Touch } from '../kit';

/** Tiles that share a row. Each of `shortcuts` is `{label, icon, screen, params?}`, or false for none. */
export function Shortcuts({ shortcuts }) {
  const navigation = useNavigation();
  const shown = shortcuts.filter(Boolean);
  return (
    <Row style={styles.row}>
      {shown.map(({ label, icon, screen, params }) => (
        <Touch
          key={label}
          aria-label={label}
          onPress={() => navigation.navigate(screen, params)}
          style={[styles.tile, shown.length <= 2 && styles.wide]}
        >
          <Icon name={icon} />
          <Text
            variant={shown.length <= 2 ? 'strong' : 'fine'}
            weight={600}
            color="indigo"
            align="center"
          >
            {label}
          </Text>
        </Touch>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    paddingVertical: 10,
    paddingHorizontal: 2,
    borderRadius: 14,
    backgroundColor: colors.mist,
  },
  wide: { flexDirection: 'row', justifyContent: 'center', gap: 8 },
});
