import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { SHARES_PER_CONTRACT } from '@aliquot/core/instruments';
import { payoffSummary } from '@aliquot/core/options/payoff';
import { priceOrNull } from '@aliquot/core/quotes';
import { useQuote } from '../../hooks/useQuote';
import { Column, FigureRow, Text } from '../kit';
import { PayoffChart } from './PayoffChart';

const formatLimit = (amount) => (amount === null ? 'Unlimited' : formatMoney(amount, 'USD'));

function describeBasis({ qty, premium, shareCost }) {
  const count = dec(qty).abs();
  const how = dec(qty).lt(0) ? 'written' : 'bought';
  const shares = formatCount(count.times(SHARES_PER_CONTRACT), 'share');
  const cover = shareCost ? `, with ${shares} at ${formatPrice(shareCost)}` : '';
  return `For ${formatCount(count, 'contract')} ${how} at ${formatPrice(premium)}${cover}. Before fees.`;
}

/**
 * What `qty` contracts, negative when written, at a `premium` can gain and lose by expiry. The shares
 * that cover a written call count too, at their `shareCost` or else at today's price.
 */
export function Payoff({ instrument, qty, premium, shareCost }) {
  const spot = priceOrNull(useQuote(instrument.underlying)?.last);
  const isCoveredCall = instrument.right === 'call' && dec(qty).lt(0);
  if (isCoveredCall && !shareCost && !spot) {
    return <Text variant="caption">This shows once {instrument.underlying} has a price.</Text>;
  }

  const holding = { qty, premium, shareCost: isCoveredCall ? (shareCost ?? spot) : null };
  const { breakEven, greatestGain, greatestLoss } = payoffSummary(instrument, holding);
  return (
    <Column gap={8}>
      <FigureRow label="Break-even" value={formatPrice(breakEven)} />
      <FigureRow label="Greatest gain" value={formatLimit(greatestGain)} color="green" />
      <FigureRow label="Greatest loss" value={formatLimit(greatestLoss)} color="red" />
      <PayoffChart instrument={instrument} holding={holding} breakEven={breakEven} spot={spot} />
      <Text variant="fine">{describeBasis(holding)}</Text>
    </Column>
  );
}
