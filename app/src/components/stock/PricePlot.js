import { formatNumber, formatPrice } from '@aliquot/core/format';
import { Circle, G, Line, Svg } from 'react-native-svg';
import { colors } from '../../theme';
import { SIDE_COLORS } from '../../utils/colors';
import { Scrubber } from '../charts/Scrubber';
import { Bars, Curve, Label, Level, TimeAxis, Trend, ValueAxis } from '../charts/marks';
import { TIME_AXIS_HEIGHT, slotScale, trendColor, valueScale, valueTicks } from '../charts/scales';
import { ChartReadout, READOUT_HEIGHT, StudyKey } from './ChartReadout';
import { RANGES, asNumbers, studiesOf } from './chart-data';

const FLOOR = 196;
const INSET = 22;
const PANE_HEIGHT = 76;
const BADGE_RADIUS = 7;
const BADGE_REACH = 14;
// A day in progress leaves room for the rest of its session, but no more than an exchange's day has.
const MOST_SESSION_SLOTS = 84;

const paneTop = (place) => FLOOR + TIME_AXIS_HEIGHT + place * PANE_HEIGHT;
const formatTick = (value) => formatNumber(value, { fewest: value < 1000 ? 2 : 0, most: 4 });

/** The room that a plot will take, so that the page keeps still while another range loads. */
export function plotHeightWith(studyNames) {
  const panes = studiesOf(studyNames, [], []).filter(({ isOverlay }) => !isOverlay);
  return READOUT_HEIGHT + paneTop(panes.length);
}

function Candles({ candles, x, y }) {
  const spans = (from, to) =>
    candles.map((each) => ({ from: each[from], to: each[to], isUp: each.isUp }));
  return (
    <>
      <Bars spans={spans('low', 'high')} x={x} y={y} width={0.8} />
      <Bars spans={spans('open', 'close')} x={x} y={y} />
    </>
  );
}

const StudyLines = ({ study, x, y }) =>
  study.series.map(
    ({ name, color, values }) =>
      color && <Curve key={name} {...{ values, color, x, y }} thickness={1.2} />,
  );

function Pane({ study, top, x, width }) {
  const { series, bars, levels } = study;
  const values = [
    ...levels,
    ...series.flatMap((each) => each.values),
    ...bars.flatMap((bar) => (bar ? [bar.from, bar.to] : [])),
  ];
  const y = valueScale(values, top + INSET, top + PANE_HEIGHT - 6);
  return (
    <>
      <Line x1={0} x2={width} y1={top} y2={top} stroke={colors.line} />
      {levels.map((level) => (
        <G key={level}>
          <Level value={level} x={x} y={y} />
          <Label x={width} y={y(level) + 3.5} textAnchor="end">
            {level}
          </Label>
        </G>
      ))}
      <Bars spans={bars} x={x} y={y} opacity={0.55} />
      <StudyLines study={study} x={x} y={y} />
    </>
  );
}

/** A B under the price for the customer's buys, or an S over it for their sales. */
function TradeBadge({ side, x, y }) {
  const fill = colors[SIDE_COLORS[side]];
  const centre = {
    x: Math.max(x, BADGE_RADIUS),
    y: y + (side === 'buy' ? BADGE_REACH : -BADGE_REACH),
  };
  return (
    <>
      <Line x1={x} y1={y} x2={centre.x} y2={centre.y} stroke={fill} />
      <Circle cx={centre.x} cy={centre.y} r={BADGE_RADIUS} fill={fill} stroke={colors.white} />
      <Label
        x={centre.x}
        y={centre.y + 3.2}
        fontSize={9}
        color="white"
        weight={700}
        textAnchor="middle"
      >
        {side === 'buy' ? 'B' : 'S'}
      </Label>
    </>
  );
}

/** The price as a line or as candles, with the customer's trades, and a pane beneath for each study. */
export function PricePlot({ symbol, chart, range, trades, studyNames, showsCandles, width }) {
  const candles = chart.candles.map(asNumbers);
  const count = candles.length;
  const closes = candles.map(({ close }) => close);
  const studies = studiesOf(studyNames, candles, chart.earlierCloses);
  const overlay = studies.find(({ isOverlay }) => isOverlay);
  const panes = studies.filter(({ isOverlay }) => !isOverlay);

  const level = range === '1D' && chart.prevClose ? Number(chart.prevClose) : null;
  const prices = showsCandles ? candles.flatMap(({ high, low }) => [high, low]) : closes;
  const averages = overlay?.series.flatMap(({ values }) => values) ?? [];
  const y = valueScale([level, ...prices, ...averages], INSET, FLOOR - INSET);
  const { ticks, gutter } = valueTicks(y, formatTick);
  const slots = Math.max(count, Math.min(count + chart.stepsLeft, MOST_SESSION_SLOTS));
  const x = slotScale(slots, width - gutter);

  const color = trendColor(chart.prevClose ?? candles[0].open, closes.at(-1));
  const { tick, moment } = RANGES[range];
  const height = paneTop(panes.length);
  const edgeOf = (side) => (showsCandles ? { buy: 'low', sell: 'high' }[side] : 'close');
  const keyTop = (study) => (study.isOverlay ? 0 : paneTop(panes.indexOf(study)) + 3);

  return (
    <Scrubber
      {...{ x, count }}
      height={panes.length > 0 ? height : FLOOR}
      label={`${symbol} price chart, ${range}`}
      speak={(index) =>
        `${moment(chart.candles[index].at)}: ${formatPrice(chart.candles[index].close)}`
      }
      readout={(index) => <ChartReadout {...{ chart, range, index, trades, showsCandles }} />}
      dotsAt={(index) => [{ y: y(closes[index]), color: showsCandles ? 'indigo' : color }]}
      keysAt={(index) =>
        studies.map((study) => (
          <StudyKey key={study.name} {...{ study, index }} top={keyTop(study)} />
        ))
      }
    >
      <Svg width={width} height={height}>
        <ValueAxis {...{ ticks, x, y, width }} />
        {level !== null && <Level value={level} x={x} y={y} />}
        {showsCandles ? (
          <Candles {...{ candles, x, y }} />
        ) : (
          <Trend values={closes} floor={FLOOR} {...{ x, y, color }} />
        )}
        {overlay && <StudyLines study={overlay} x={x} y={y} />}
        {trades.map(({ index, side }) => (
          <TradeBadge
            key={`${index} ${side}`}
            side={side}
            x={x(index)}
            y={y(candles[index][edgeOf(side)])}
          />
        ))}
        <TimeAxis
          x={x}
          top={FLOOR}
          labelAt={(index) => (index < count ? tick(chart.candles[index].at) : '')}
        />
        {panes.map((study, place) => (
          <Pane key={study.name} top={paneTop(place)} {...{ study, x, width }} />
        ))}
      </Svg>
    </Scrubber>
  );
}
