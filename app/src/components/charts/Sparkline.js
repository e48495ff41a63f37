import { memo } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { Curve, Level, Wash } from './marks';
import { slotScale, trendColor, valueScale } from './scales';

const INSET = 2;

/**
 * A small chart of `values`, oldest first. It is coloured by the way from `baseline`, which it draws,
 * or else from its first value. With fewer than two values it keeps its room, empty.
 */
export const Sparkline = memo(function Sparkline({
  values: given = [],
  baseline,
  color,
  width = 60,
  height = 24,
  isFilled,
}) {
  if (given.length < 2) return <View style={{ width, height }} />;
  const values = given.map(Number);
  const level = baseline == null ? null : Number(baseline);
  const series = {
    values,
    x: slotScale(values.length, width),
    y: valueScale([...values, level], INSET, height - INSET),
    color: color ?? trendColor(level ?? values[0], values.at(-1)),
  };
  return (
    <Svg aria-hidden width={width} height={height}>
      {isFilled && <Wash {...series} floor={height} />}
      {level !== null && <Level {...series} value={level} />}
      <Curve {...series} thickness={1.5} />
    </Svg>
  );
});
