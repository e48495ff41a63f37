import { formatMoney } from '@aliquot/core/format';
import { FigureRow } from '../kit';

/** Each named fee of a preview or an order. */
export const FeeLines = ({ of: { feeLines, currency } }) =>
  feeLines.map(({ name, amount }) => (
    <FigureRow key={name} label={name} value={formatMoney(amount, currency)} />
  ));
