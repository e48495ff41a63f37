import { StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { Column, Icon, MenuRow, Text } from '../kit';

/** Chooses one of `options`, which are `[{value, label, icon?, detail?}]`. */
export const RadioRows = ({
  label,
  labelVariant = 'label',
  error,
  options,
  value: chosen,
  onChange,
}) => (
  <Column gap={6} role="radiogroup" aria-label={label}>
    <Text variant={labelVariant}>{label}</Text>
    {Boolean(error) && (
      <Text variant="caption" color="red">
        {error}
      </Text>
    )}
    {options.map(({ value, ...row }) => (
      <Column key={value} style={[styles.option, value === chosen && styles.chosen]}>
        <MenuRow
          {...row}
          role="radio"
          aria-checked={value === chosen}
          color={value === chosen ? 'indigo' : 'ink'}
          after={
            <Icon name={value === chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
          }
          onPress={() => onChange(value)}
        />
      </Column>
    ))}
  </Column>
);

const styles = StyleSheet.create({
  option: { paddingHorizontal: 14, borderRadius: 12, backgroundColor: colors.mist },
  chosen: { backgroundColor: colors.lavender },
});
