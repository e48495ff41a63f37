// What charts are drawn from. `x` and `y` are scales, values are numbers or null, and a colour is a
// name from the theme. A whole series is one path, since each SVG element is a native view.
import { area, line } from 'd3-shape';
import { useId } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { colors, fonts } from '../../theme';
import { widthOf } from './scales';

const TIME_LABEL_PLACES = { start: 0, middle: 0.5, end: 1 };
const WIDEST_BAR = 12;

const isKnown = (value) => value !== null;
const barWidth = (x) => Math.min(Math.max((x(1) - x(0)) * 0.7, 1), WIDEST_BAR);

export function Curve({ values, x, y, color, thickness = 2 }) {
  const trace = line((_, index) => x(index), y)
    .defined(isKnown)
    .digits(1);
  return (
    <Path
      d={trace(values) ?? ''}
      fill="none"
      stroke={colors[color]}
      strokeWidth={thickness}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}

/** A fill that fades from a curve down to `floor`. */
export function Wash({ values, x, y, color, floor }) {
  const id = useId();
  const trace = area((_, index) => x(index), floor, y)
    .defined(isKnown)
    .digits(1);
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors[color]} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={trace(values) ?? ''} fill={`url(#${id})`} />
    </>
  );
}

/** A curve over its wash, with a dot on the latest value. */
export function Trend(series) {
  const { values, x, y, color } = series;
  const end = { cx: x(values.length - 1), cy: y(values.at(-1)), fill: colors[color] };
  return (
    <>
      <Wash {...series} />
      <Curve {...series} />
      <Circle {...end} r={7} opacity={0.18} />
      <Circle {...end} r={3} />
    </>
  );
}

/** Upright bars from `spans`, which are `{from, to, isUp}` or null: green if up, and otherwise red. */
export function Bars({ spans, x, y, width = barWidth(x), opacity }) {
  function strokeOf({ from, to }, index) {
    const length = Math.max(Math.abs(y(to) - y(from)), 0.8);
    return `M${x(index).toFixed(1)} ${Math.min(y(from), y(to)).toFixed(1)}v${length.toFixed(1)}`;
  }
  return [true, false].map((isUp) => (
    <Path
      key={String(isUp)}
      d={spans.map((span, index) => (span?.isUp === isUp ? strokeOf(span, index) : '')).join('')}
      stroke={isUp ? colors.green : colors.red}
      strokeWidth={width}
      opacity={opacity}
    />
  ));
}

/** A dashed line across the plot. */
export function Level({ value, x, y }) {
  const height = y(value);
  return (
    <Line
      x1={0}
      x2={widthOf(x)}
      y1={height}
      y2={height}
      stroke={colors.inactive}
      strokeDasharray="3 4"
    />
  );
}

export function Label({ color = 'grey', weight = 400, ...props }) {
  return <Text fontFamily={fonts[weight]} fontSize={10} fill={colors[color]} {...props} />;
}

/** Labels at the right edge, each on a faint rule. */
export function ValueAxis({ ticks, x, y, width }) {
  return ticks.map(({ value, label }) => (
    <G key={value}>
      <Line x1={0} x2={widthOf(x)} y1={y(value)} y2={y(value)} stroke={colors.mist} />
      <Label x={width} y={y(value) + 3.5} textAnchor="end">
        {label}
      </Label>
    </G>
  ));
}

/** Names the first, middle and last slots, where `labelAt(index)` has a name for them. */
export function TimeAxis({ x, top, labelAt }) {
  const lastSlot = Math.floor(x.domain()[1]);
  const anchors = new Map(
    Object.entries(TIME_LABEL_PLACES).map(([anchor, place]) => [
      Math.round(lastSlot * place),
      anchor,
    ]),
  );
  return [...anchors].map(([index, anchor]) => (
    <Label key={index} x={x(index)} y={top + 14} textAnchor={lastSlot === 0 ? 'middle' : anchor}>
      {labelAt(index)}
    </Label>
  ));
}
