import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Row, Text } from '../kit';
import { Scrubber } from './Scrubber';
import { TimeAxis, Trend, ValueAxis } from './marks';
import {
  TIME_AXIS_HEIGHT,
  pointScale,
  trendColor,
  useWidth,
  valueScale,
  valueTicks,
} from './scales';

const READOUT_HEIGHT = 22;
const INSET = 10;

function Plot({ points, width, height, leastSpan, label, ...formats }) {
  const { formatAt, formatValue, formatTick = formatValue } = formats;
  const values = points.map(({ value }) => Number(value));
  const color = trendColor(values[0], values.at(-1));
  const floor = height - TIME_AXIS_HEIGHT;
  const y = valueScale(values, INSET, floor - INSET, leastSpan);
  const { ticks, gutter } = valueTicks(y, formatTick);
  const x = pointScale(points.length, width - gutter);
  const timeAt = (index) => formatAt(points[index].at);
  const valueAt = (index) => formatValue(points[index].value);

  const readout = (index) => (
    <Row style={{ minHeight: READOUT_HEIGHT }}>
      {index !== null && <Text variant="strong">{valueAt(index)}</Text>}
      {index !== null && <Text variant="caption">{timeAt(index)}</Text>}
    </Row>
  );
  return (
    <Scrubber
      {...{ x, label, readout }}
      count={points.length}
      height={floor}
      speak={(index) => `${timeAt(index)}: ${valueAt(index)}`}
      dotsAt={(index) => [{ y: y(values[index]), color }]}
    >
      <Svg width={width} height={height}>
        <ValueAxis {...{ ticks, x, y, width }} />
        <Trend {...{ values, x, y, color, floor }} />
        <TimeAxis x={x} top={floor} labelAt={timeAt} />
      </Svg>
    </Scrubber>
  );
}

/**
 * `points` are `[{at, value}]`, oldest first, and `label` is spoken. `formatTick` may give the axis
 * shorter labels than `formatValue` does, and `leastSpan` keeps a tiny change from filling it.
 */
export function LineChart({ height = 180, ...props }) {
  const [width, onLayout] = useWidth();
  return (
    <View onLayout={onLayout} style={{ minHeight: height }}>
      {width > 0 && props.points.length > 0 && (
        <Plot width={width} height={height - READOUT_HEIGHT} {...props} />
      )}
    </View>
  );
}
