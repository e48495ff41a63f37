import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Layout';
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

const Figure = memo(function Figure({ label, value, color, isLast, isFlexible, minWidth }) {
  const align = isLast ? 'right' : undefined;
  return (
    <View accessible style={isLast || isFlexible ? styles.flexible : { minWidth }}>
      <Text variant="fine" align={align}>
        {label}
      </Text>
      <Text variant="strong" color={color} align={align}>
        {value}
      </Text>
    </View>
  );
});

// A little more than an even share, since the first figure tends to be the longest.
const COLUMNS_PERCENT = 110;
// More fixed-width columns than this would wrap on a small phone.
const MAX_FIXED_COLUMNS = 3;

/** `figures` are `[{label, value, color?}]`, set side by side with each label over its value. */
export function FigureColumns({ figures }) {
  // Columns start at set places, so that they line up from card to card and hold still as they tick.
  const minWidth = `${COLUMNS_PERCENT / figures.length}%`;
  return (
    <Row top wrap>
      {figures.map((figure, index) => (
        <Figure
          key={figure.label}
          {...figure}
          isLast={index > 0 && index === figures.length - 1}
          isFlexible={figures.length > MAX_FIXED_COLUMNS}
          minWidth={index < figures.length - 2 ? minWidth : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  value: { flexShrink: 0, maxWidth: '68%' },
  flexible: { flexGrow: 1 },
});
