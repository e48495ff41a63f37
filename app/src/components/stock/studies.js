import { formatAmount, formatCompact, formatNumber } from '@aliquot/core/format';
import { macd, rsi, sma } from '@aliquot/core/indicators';

const AVERAGE_COLORS = { 5: 'orange', 20: 'mauve', 50: 'indigo' };
const RSI_LEVELS = [30, 70];

const formatFine = (value) => formatNumber(value, { fewest: Math.abs(value) < 10 ? 3 : 2 });
const barTo = (value, isUp) => (value === null ? null : { from: 0, to: value, isUp });

/**
 * What Pro can add to a chart. Each takes the candles as numbers and `over(indicator)`, which runs an
 * indicator from before the first candle. It gives `series` to name and, where they have a colour, to
 * draw, and may add `bars` and dashed `levels`. All but an overlay have a pane of their own.
 */
export const STUDIES = {
  MA: (_, over) => ({
    isOverlay: true,
    format: formatFine,
    series: Object.entries(AVERAGE_COLORS).map(([period, color]) => ({
      name: `MA${period}`,
      color,
      values: over((closes) => sma(closes, Number(period))),
    })),
  }),

  Volume: (candles) => ({
    format: formatCompact,
    series: [{ name: 'Volume', values: candles.map(({ volume }) => volume) }],
    bars: candles.map(({ volume, isUp }) => barTo(volume || null, isUp)),
  }),

  RSI: (_, over) => ({
    format: formatAmount,
    series: [{ name: 'RSI 14', color: 'mauve', values: over(rsi) }],
    levels: RSI_LEVELS,
  }),

  MACD(_, over) {
    const part = (name) => over((closes) => macd(closes)[name]);
    return {
      format: formatFine,
      series: [
        { name: 'MACD 12, 26', color: 'indigo', values: part('line') },
        { name: 'Signal 9', color: 'orange', values: part('signal') },
      ],
      bars: part('histogram').map((value) => barTo(value, value >= 0)),
    };
  },
};
