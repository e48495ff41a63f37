import { StyleSheet } from 'react-native';
import { Column, Row, Text } from '../kit';

const COLUMNS = ['39%', '27%', '34%'];

/** `figures` are `[{label, value}]`, three to a line, in columns that line up from card to card. */
export function FigureGrid({ figures }) {
  return (
    <Row wrap gap={0} style={styles.grid}>
      {figures.map(({ label, value }, place) => {
        const column = place % COLUMNS.length;
        const align = column === COLUMNS.length - 1 ? 'right' : undefined;
        return (
          <Column key={label} accessible style={[styles.cell, { width: COLUMNS[column] }]}>
            <Text variant="fine" align={align}>
              {label}
            </Text>
            <Text variant="strong" align={align}>
              {value}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', marginTop: -10 },
  cell: { paddingTop: 10 },
});
