import { formatDate } from '@aliquot/core/dates';
import { formatPrice } from '@aliquot/core/format';
import { StyleSheet } from 'react-native';
import { LineChart } from '../charts/LineChart';
import { Card, Column, Row, Text } from '../kit';
import { InstrumentRow } from '../quotes/InstrumentRow';

const CHART_HEIGHT = 120;

const QuoteCard = ({ instrument }) => <InstrumentRow instrument={instrument} />;

const ChartCard = ({ title, points }) => (
  <Card>
    <Text variant="label">{title}</Text>
    <LineChart
      label={title}
      points={points}
      height={CHART_HEIGHT}
      formatValue={formatPrice}
      formatAt={formatDate}
    />
  </Card>
);

const Cells = ({ cells, isHeading }) => (
  <Row role="row" style={styles.row}>
    {cells.map((cell, index) => (
      <Text
        key={index}
        role={isHeading ? 'columnheader' : 'cell'}
        variant={isHeading ? 'fine' : 'label'}
        color={isHeading ? 'grey' : 'ink'}
        align={index > 0 ? 'right' : undefined}
        grow
      >
        {cell}
      </Text>
    ))}
  </Row>
);

const TableCard = ({ title, columns, rows }) => (
  <Card>
    <Text variant="label">{title}</Text>
    <Column role="table" aria-label={title} gap={6}>
      <Cells cells={columns} isHeading />
      {rows.map((cells, index) => (
        <Cells key={index} cells={cells} />
      ))}
    </Column>
  </Card>
);

const CARDS = { quote: QuoteCard, chart: ChartCard, table: TableCard };

export function AnswerCard({ card }) {
  const Kind = CARDS[card.kind];
  return <Kind {...card} />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
