import { dec, percentChange, sum } from '@aliquot/core/decimal';
import { formatPercent, formatPrice, formatQty } from '@aliquot/core/format';
import { StyleSheet } from 'react-native';
import { SIDE_COLORS, changeColor } from '../../utils/colors';
import { Swatch } from '../charts/Swatch';
import { Column, Row, Text } from '../kit';
import { RANGES } from './chart-data';

export const READOUT_HEIGHT = 38;

const SIGNED = { signed: true };
const PRICE_LETTERS = { open: 'O', high: 'H', low: 'L', close: 'C' };

function Change({ from, to }) {
  const percent = percentChange(from, to);
  return (
    <Text variant="label" weight={600} color={changeColor(percent)}>
      {formatPercent(percent, SIGNED)}
    </Text>
  );
}

function tradeWords({ side, fills }) {
  const qty = sum(fills.map((fill) => fill.qty));
  const price = sum(fills.map((fill) => dec(fill.qty).times(fill.price))).div(qty);
  return `You ${side === 'buy' ? 'bought' : 'sold'} ${formatQty(qty)} at ${formatPrice(price)}  `;
}

function RangeSummary({ chart: { candles, prevClose }, range }) {
  const { span, moment } = RANGES[range];
  return (
    <Row spread style={styles.readout}>
      <Row gap={6}>
        <Change from={prevClose ?? candles[0].open} to={candles.at(-1).close} />
        <Text variant="caption">{prevClose ? span : `From ${moment(candles[0].at)}`}</Text>
      </Row>
      {range === '1D' && prevClose && (
        <Text variant="fine">Prev. close {formatPrice(prevClose)}</Text>
      )}
    </Row>
  );
}

/** The words above a price chart: the candle at `index`, or with none the whole range's change. */
export function ChartReadout({ chart, range, index, trades, showsCandles }) {
  if (index === null) return <RangeSummary chart={chart} range={range} />;
  const candle = chart.candles[index];
  const own = trades.filter((trade) => trade.index === index);
  const prices = Object.entries(PRICE_LETTERS).map(
    ([name, letter]) => `${letter} ${formatPrice(candle[name])}`,
  );
  return (
    <Column style={[styles.readout, styles.centred]}>
      <Row gap={6}>
        <Text variant="strong">{formatPrice(candle.close)}</Text>
        <Change from={chart.prevClose ?? chart.candles[0].open} to={candle.close} />
        <Text variant="caption" align="right" numberOfLines={1} grow>
          {RANGES[range].moment(candle.at)}
        </Text>
      </Row>
      <Text variant="fine" numberOfLines={1} style={styles.detail}>
        {own.map((trade) => (
          <Text key={trade.side} variant="fine" weight={600} color={SIDE_COLORS[trade.side]}>
            {tradeWords(trade)}
          </Text>
        ))}
        {showsCandles && own.length === 0 && prices.join('  ')}
      </Text>
    </Column>
  );
}

/** A study's values at `index`, set over the drawing at `top`. */
export function StudyKey({ study, index, top }) {
  return (
    <Row gap={8} style={[styles.key, { top }]}>
      {study.series.map(({ name, color, values }) => (
        <Row key={name} gap={3}>
          {color && <Swatch color={color} />}
          <Text variant="fine" allowFontScaling={false} style={styles.small}>
            {`${name}: ${study.format(values[index])}`}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: READOUT_HEIGHT },
  centred: { justifyContent: 'center' },
  detail: { minHeight: 16 },
  key: { position: 'absolute', pointerEvents: 'none' },
  small: { fontSize: 10 },
});
