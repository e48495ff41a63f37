import { MISSING, formatAmount, formatCompact, formatPercent } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { FigureGrid } from './FigureGrid';

/** An instrument's size, P/E and yield, as `[{label, value}]`. */
export const valuationFigures = (instrument, { marketValue, peRatio, dividendYieldPct }) => [
  {
    label: 'Market value',
    value: marketValue ? `${currencyOf(instrument)} ${formatCompact(marketValue)}` : MISSING,
  },
  { label: 'P/E', value: formatAmount(peRatio) },
  { label: 'Dividend yield', value: formatPercent(dividendYieldPct) },
];

/** For an instrument that came with its figures, from the screener or a comparison. */
export const ValuationColumns = ({ instrument }) => (
  <FigureGrid figures={valuationFigures(instrument, instrument)} />
);
