import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';

/** A row that leads somewhere. `after` replaces its arrow. */
export function MenuRow({ icon, label, detail, color = 'indigo', after, ...touch }) {
  return (
    <Touch style={styles.row} {...touch}>
      {icon && <Icon name={icon} size={22} color={color} />}
      <Column grow>
        <Text variant="strong" color={color}>
          {label}
        </Text>
        {Boolean(detail) && <Text variant="caption">{detail}</Text>}
      </Column>
      {after ?? <Icon name="chevron-forward" size={18} color="grey" />}
    </Touch>
  );
}

/** A row that is one switch, so that all of it can be tapped. */
export function SwitchRow({ value, onChange, ...row }) {
  const track = (
    <View style={[styles.track, value && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      after={track}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, paddingVertical: 6 },
  track: { width: 46, padding: 3, borderRadius: 14, backgroundColor: colors.inactive },
  on: { alignItems: 'flex-end', backgroundColor: colors.indigo },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.white },
});
