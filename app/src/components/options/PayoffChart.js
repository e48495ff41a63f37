import { formatNumber, formatPrice } from '@aliquot/core/format';
import { payoffAt } from '@aliquot/core/options/payoff';
import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '../../theme';

const HEIGHT = 170;
const EDGE = { top: 20, right: 14, bottom: 22 };
const DIGIT_WIDTH = 7;
const LABEL = { fontFamily: fonts[400], fontSize: 11, fill: colors.grey };
const LEAST_MARGIN = 0.05;

/** The payoff is straight between these prices: the marked ones, and a margin on each side. */
function cornersOf(instrument, holding, marks) {
  const prices = marks.filter((price) => price != null).map(Number);
  const [low, high] = [Math.min(...prices), Math.max(...prices)];
  const margin = Math.max((high - low) * 0.75, high * LEAST_MARGIN);
  return [Math.max(low - margin, 0), ...prices, high + margin]
    .sort((a, b) => a - b)
    .map((price) => ({ price, gain: Number(payoffAt(instrument, holding, price.toFixed(6))) }));
}

function Plot({ width, corners, breakEven, spot }) {
  const floor = HEIGHT - EDGE.bottom;
  const gains = corners.map(({ gain }) => gain);
  const y = scaleLinear([Math.min(0, ...gains), Math.max(0, ...gains)], [floor, EDGE.top]).nice(4);
  const levels = y.ticks(4).map((gain) => [gain, formatNumber(gain, { most: 2, signed: true })]);
  const left = 8 + DIGIT_WIDTH * Math.max(...levels.map(([, label]) => label.length));
  const right = width - EDGE.right;
  const x = scaleLinear([corners[0].price, corners.at(-1).price], [left, right]);

  const atPrice = ({ price }) => x(price);
  const toZero = (keep) => area(atPrice, y(0), ({ gain }) => y(keep(gain, 0)))(corners);
  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={toZero(Math.max)} fill={colors.green} fillOpacity={0.16} />
      <Path d={toZero(Math.min)} fill={colors.red} fillOpacity={0.16} />
      <Line x1={left} x2={right} y1={y(0)} y2={y(0)} stroke={colors.grey} />
      {levels.map(([gain, label]) => (
        <SvgText key={gain} x={left - 8} y={y(gain) + 4} textAnchor="end" {...LABEL}>
          {label}
        </SvgText>
      ))}
      {x.ticks(4).map((price) => (
        <SvgText key={price} x={x(price)} y={HEIGHT - 3} textAnchor="middle" {...LABEL}>
          {formatNumber(price, { most: 2 })}
        </SvgText>
      ))}
      {spot != null && (
        <>
          <Path
            d={`M${x(spot)},${EDGE.top - 4}V${floor}`}
            stroke={colors.mauve}
            strokeDasharray="3 3"
          />
          <SvgText x={x(spot)} y={11} textAnchor="middle" {...LABEL} fill={colors.indigo}>
            {`Now ${formatPrice(spot)}`}
          </SvgText>
        </>
      )}
      <Path
        d={line(atPrice, ({ gain }) => y(gain))(corners)}
        fill="none"
        stroke={colors.indigo}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {breakEven != null && (
        <Circle
          cx={x(breakEven)}
          cy={y(0)}
          r={4}
          fill={colors.white}
          stroke={colors.indigo}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

/** Gain and loss at expiry against the underlying's price, which is now `spot`. */
export function PayoffChart({ instrument, holding, breakEven, spot }) {
  const [width, setWidth] = useState(0);
  const corners = cornersOf(instrument, holding, [instrument.strike, breakEven, spot]);
  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of gain and loss at expiry, by the price of ${instrument.underlying}`}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot width={width} corners={corners} breakEven={breakEven} spot={spot} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT } });
