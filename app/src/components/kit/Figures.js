import { StyleSheet } from 'react-native';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A label opposite its value. `strong` marks a total. */
export function FigureRow({ label, value, color, strong }) {
  return (
    <Row spread accessible gap={12}>
      <Text
        variant={strong ? 'heading' : 'body'}
        color={strong ? 'indigo' : 'grey'}
        style={styles.shrink}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'strong'}
        color={color}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

/** `figures` are `[{label, value, color?}]`, set side by side with each label over its value. */
export function FigureColumns({ figures }) {
  return (
    <Row spread wrap style={styles.top}>
      {figures.map(({ label, value, color }, index) => {
        const align = index > 0 && index === figures.length - 1 ? 'right' : undefined;
        return (
          <Column key={label} accessible>
            <Text variant="fine" align={align}>
              {label}
            </Text>
            <Text variant="strong" color={color} align={align}>
              {value}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '68%' },
  top: { alignItems: 'flex-start' },
});
