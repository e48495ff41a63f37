import { daysBetween, formatDate } from '@aliquot/core/dates';
import { MISSING, formatNumber, formatPercent } from '@aliquot/core/format';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect, Svg } from 'react-native-svg';
import { instrumentPath } from '../../hooks/markets';
import { useApi } from '../../hooks/useApi';
import { useMarketStatus } from '../../hooks/useMarketStatus';
import { colors } from '../../theme';
import { changeColor } from '../../utils/colors';
import { Label } from '../charts/marks';
import { slotScale, useWidth, valueScale } from '../charts/scales';
import { Card, FigureColumns, Loaded, Section, Text } from '../kit';
import { SampleTag } from '../markets/SampleTag';

const HEIGHT = 150;
const FLOOR = 122;
const LABEL_ROOM = 18;
const BAR_WIDTH = 16;

const formatMove = (movePct) => `${formatNumber(movePct, { fewest: 1, signed: true })}%`;

function MoveBar({ event: { reportDate, movePct }, x, y }) {
  const [zero, end] = [y(0), y(Number(movePct))];
  const [, month, year] = formatDate(reportDate).split(' ');
  const color = changeColor(movePct);
  return (
    <G textAnchor="middle">
      <Rect
        x={x - BAR_WIDTH / 2}
        y={Math.min(zero, end)}
        width={BAR_WIDTH}
        height={Math.max(Math.abs(end - zero), 1)}
        rx={3}
        fill={colors[color]}
      />
      <Label x={x} y={end > zero ? end + 12 : end - 5} color={color} weight={600} fontSize={9.5}>
        {formatMove(movePct)}
      </Label>
      <Label x={x} y={FLOOR + 12}>
        {month}
      </Label>
      <Label x={x} y={FLOOR + 25}>
        {year}
      </Label>
    </G>
  );
}

function MoveBars({ events }) {
  const [width, onLayout] = useWidth();
  const x = slotScale(events.length, width);
  const y = valueScale(
    [0, ...events.map(({ movePct }) => Number(movePct))],
    LABEL_ROOM,
    FLOOR - LABEL_ROOM,
  );
  const spoken = events.map(
    (event) => `${formatDate(event.reportDate)} ${formatMove(event.movePct)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Moves after earnings: ${spoken.join(', ')}`}
      onLayout={onLayout}
      style={styles.bars}
    >
      <Svg width={width} height={HEIGHT}>
        <Line x1={0} x2={width} y1={y(0)} y2={y(0)} stroke={colors.line} />
        {events.map((event, index) => (
          <MoveBar key={event.reportDate} event={event} x={x(index)} y={y} />
        ))}
      </Svg>
    </View>
  );
}

function nextReportFigure(next, today) {
  if (!next) return { label: 'Next report', value: 'Not announced' };
  const days = today && daysBetween(today, next.reportDate);
  const wait = days >= 0 ? `, ${['today', 'tomorrow'][days] ?? `in ${days} days`}` : '';
  return { label: `Next report${wait}`, value: formatDate(next.reportDate) };
}

function Moves({ earnings: { next, past, averageMovePct }, today }) {
  const moves = past.filter(({ movePct }) => movePct !== null).reverse();
  if (!next && moves.length === 0) return <Text color="grey">No earnings reports yet.</Text>;
  const average = averageMovePct === null ? MISSING : `±${formatPercent(averageMovePct)}`;
  return (
    <Card>
      <FigureColumns
        figures={[nextReportFigure(next, today), { label: 'Average move', value: average }]}
      />
      {moves.length > 0 && (
        <>
          <MoveBars events={moves} />
          <Text variant="fine">
            How the price moved after each report. The next move may differ.
          </Text>
        </>
      )}
    </Card>
  );
}

export function EarningsCard({ instrument }) {
  const query = useApi(`${instrumentPath(instrument.symbol)}/earnings`);
  const today = useMarketStatus(instrument.market)?.today;
  const { next, past = [] } = query.data ?? {};
  return (
    <Section title="Earnings moves" action={<SampleTag of={[next, ...past]} />}>
      <Loaded query={query}>{(earnings) => <Moves earnings={earnings} today={today} />}</Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({ bars: { height: HEIGHT } });
