import { StyleSheet } from 'react-native';
import { useUpdateUser, useUser } from '../hooks/useCustomer';
import { colors, space } from '../theme';
import { Card, Column, Icon, Row, Text } from './kit';

const MODES = [
  {
    mode: 'lite',
    name: 'Lite',
    icon: 'leaf-outline',
    summary: 'Plain words and a simple ticket. Buy by amount, from USD 1.',
  },
  {
    mode: 'pro',
    name: 'Pro',
    icon: 'pulse-outline',
    summary: 'Adds options, iceberg orders, the grey market and advanced charts.',
  },
];

export function ModeChoice() {
  const update = useUpdateUser();
  const saved = useUser().mode;
  const chosen = update.isPending ? update.variables.mode : saved;
  return (
    <Column gap={space.gap} role="radiogroup" aria-label="Mode">
      {MODES.map(({ mode, name, icon, summary }) => (
        <Card
          key={mode}
          role="radio"
          aria-checked={mode === chosen}
          onPress={() => update.mutate({ mode })}
          style={mode === chosen && styles.chosen}
        >
          <Row>
            <Icon name={icon} size={24} />
            <Text variant="heading" grow>
              {name}
            </Text>
            <Icon name={mode === chosen ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
          </Row>
          <Text color="grey">{summary}</Text>
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: colors.indigo, backgroundColor: colors.lavender },
});
