import { formatAmount, formatPercent } from '@aliquot/core/format';
import { changeColor } from '../../utils/colors';

const SIGNED = { signed: true };

/** "+12.50 (+1.25%)". */
export function formatGain(amount, percent) {
  const gain = formatAmount(amount, SIGNED);
  return percent == null ? gain : `${gain} (${formatPercent(percent, SIGNED)})`;
}

/** A gain as one of the kit's figures. */
export const gainFigure = (label, amount, percent) => ({
  label,
  value: formatGain(amount, percent),
  color: changeColor(amount),
});
