import { Column, Icon, MenuRow, Text } from '../kit';
import { MenuGroup } from '../me/MenuGroup';

/** Chooses one of `options`, which are `[{value, icon, label, detail}]`. */
export const RadioRows = ({ label, options, value: chosen, onChange }) => (
  <Column gap={4} role="radiogroup" aria-label={label}>
    <Text variant="label" aria-hidden>
      {label}
    </Text>
    <MenuGroup>
      {options.map(({ value, ...row }) => (
        <MenuRow
          key={value}
          {...row}
          role="radio"
          aria-checked={value === chosen}
          after={
            <Icon name={value === chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
          }
          onPress={() => onChange(value)}
        />
      ))}
    </MenuGroup>
  </Column>
);
