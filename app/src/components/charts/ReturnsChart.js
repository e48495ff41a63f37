import { formatDate } from '@aliquot/core/dates';
import { formatNumber, formatPercent } from '@aliquot/core/format';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Column, Row, Text } from '../kit';
import { Scrubber } from './Scrubber';
import { Swatch } from './Swatch';
import { Curve, Level, TimeAxis, ValueAxis } from './marks';
import { TIME_AXIS_HEIGHT, pointScale, useWidth, valueScale, valueTicks } from './scales';

export const SERIES_COLORS = ['indigo', 'orange', 'mauve', 'green'];

const FLOOR = 200;
const INSET = 8;

const formatTick = (value) => `${formatNumber(value, { most: 2, signed: true })}%`;

function Plot({ dates, series, width }) {
  const lines = series.map(({ instrument, returnsPct }, place) => ({
    symbol: instrument.symbol,
    color: SERIES_COLORS[place],
    values: returnsPct.map((value) => (value === null ? null : Number(value))),
    textAt: (index) => `${instrument.symbol} ${formatPercent(returnsPct[index], { signed: true })}`,
  }));
  const y = valueScale([0, ...lines.flatMap(({ values }) => values)], INSET, FLOOR - INSET);
  const { ticks, gutter } = valueTicks(y, formatTick);
  const x = pointScale(dates.length, width - gutter);
  const dateAt = (index) => formatDate(dates[index]);

  const readout = (touched) => {
    const index = touched ?? dates.length - 1;
    return (
      <Column>
        <Text variant="caption">{`${dateAt(0)} to ${dateAt(index)}`}</Text>
        <Row wrap gap={0}>
          {lines.map(({ symbol, color, textAt }) => (
            <Row key={symbol} gap={5} style={styles.key}>
              <Swatch color={color} />
              <Text variant="label">{textAt(index)}</Text>
            </Row>
          ))}
        </Row>
      </Column>
    );
  };
  const dotsAt = (index) =>
    lines.flatMap(({ values, color }) =>
      values[index] === null ? [] : { y: y(values[index]), color },
    );

  return (
    <Scrubber
      {...{ x, readout, dotsAt }}
      count={dates.length}
      height={FLOOR}
      label="Chart of returns"
      speak={(index) => `${dateAt(index)}: ${lines.map(({ textAt }) => textAt(index)).join(', ')}`}
    >
      <Svg width={width} height={FLOOR + TIME_AXIS_HEIGHT}>
        <ValueAxis {...{ ticks, x, y, width }} />
        <Level value={0} x={x} y={y} />
        {lines.map(({ symbol, values, color }) => (
          <Curve key={symbol} {...{ values, color, x, y }} />
        ))}
        <TimeAxis x={x} top={FLOOR} labelAt={dateAt} />
      </Svg>
    </Scrubber>
  );
}

/** The lines of a comparison, all starting from zero. */
export function ReturnsChart({ comparison }) {
  const [width, onLayout] = useWidth();
  return (
    <View onLayout={onLayout} style={styles.frame}>
      {width > 0 && <Plot {...comparison} width={width} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: FLOOR + TIME_AXIS_HEIGHT },
  key: { width: '50%', paddingVertical: 2 },
});
