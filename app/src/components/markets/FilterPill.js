import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import { Icon, MenuRow, Row, Sheet, Text, Touch } from '../kit';

/** A pill that opens its `choices` in a sheet. It fills once `chosen` is other than the first. */
export function FilterPill({ name, hint, choices, chosen = choices[0], onChoose }) {
  const [isOpen, setOpen] = useState(false);
  const isSet = chosen !== choices[0];
  const ink = isSet ? 'white' : 'indigo';

  function choose(choice) {
    setOpen(false);
    onChoose(choice);
  }

  return (
    <>
      <Touch aria-label={`${name}: ${chosen.label}`} onPress={() => setOpen(true)}>
        <Row gap={4} style={[styles.pill, isSet && styles.set]}>
          <Text variant="label" color={ink}>
            {isSet ? chosen.label : name}
          </Text>
          <Icon name="chevron-down" size={14} color={ink} />
        </Row>
      </Touch>
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          {hint && <Text variant="caption">{hint}</Text>}
          <View role="radiogroup" aria-label={name}>
            {choices.map((choice) => (
              <MenuRow
                key={choice.label}
                role="radio"
                aria-checked={choice === chosen}
                label={choice.label}
                after={<Icon name={choice === chosen ? 'radio-button-on' : 'radio-button-off'} />}
                onPress={() => choose(choice)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginRight: 8,
    paddingVertical: 7,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: 40,
    borderWidth: 1,
    borderColor: colors.line,
  },
  set: { borderColor: colors.indigo, backgroundColor: colors.indigo },
});
