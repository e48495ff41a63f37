import { ZERO } from '@aliquot/core/decimal';
import { formatAmount, formatMoney } from '@aliquot/core/format';
import { useLiveTotals } from '../../hooks/portfolio/useLiveTotals';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Card, Column, FigureColumns, Notice, Rule, Text } from '../kit';
import { ValueChart } from './ValueChart';
import { formatGain, gainFigure } from './gains';

function whatIsMissing({ positions, cash }) {
  const unpriced = positions.find(({ price }) => price === null);
  if (unpriced) return `a price for ${unpriced.title}`;
  const isHeld = ({ currency, total }) =>
    !ZERO.eq(total) || positions.some((position) => position.currency === currency);
  const currencies = cash.filter((row) => !row.perUsd && isHeld(row)).map((row) => row.currency);
  return `an exchange rate for ${currencies.join(' and ')}`;
}

/** The whole account in USD, at live prices. */
export function ValueCard({ summary }) {
  const totals = useLiveTotals(summary);
  const isOffline = useIsOffline();
  const { accountId, asOf, positions, cash } = summary;
  const { valueUsd } = totals;
  const hasTraded = positions.length > 0 || cash.some(({ feesPaid }) => !ZERO.eq(feesPaid));
  const figures = [
    gainFigure('Unrealised', totals.unrealisedUsd),
    gainFigure('Realised', totals.realisedUsd),
    { label: 'Fees paid', value: formatAmount(totals.feesPaidUsd) },
  ];
  return (
    <Card raised>
      <Column accessible>
        <Text variant="caption">Account value{isOffline && ` as of ${formatMoment(asOf)}`}</Text>
        <Text
          variant={valueUsd?.length > 9 ? 'title' : 'display'}
          color={isOffline ? 'grey' : 'indigo'}
        >
          {formatMoney(valueUsd, 'USD')}
        </Text>
        {hasTraded && (
          <Text variant="strong" color={changeColor(totals.dayGainUsd)}>
            {formatGain(totals.dayGainUsd, totals.dayGainPct)}
            <Text color="grey"> on the day</Text>
          </Text>
        )}
      </Column>
      {valueUsd === null && (
        <Notice tone="warning">The total is waiting for {whatIsMissing(summary)}.</Notice>
      )}
      {hasTraded && (
        <>
          <ValueChart {...{ accountId, asOf, valueUsd }} />
          <Rule />
          <FigureColumns figures={figures} />
        </>
      )}
    </Card>
  );
}
