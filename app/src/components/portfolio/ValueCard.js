import { ZERO } from '@aliquot/core/decimal';
import { formatAmount, formatMoney } from '@aliquot/core/format';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLiveTotals } from '../../hooks/portfolio/useLiveTotals';
import { useApi } from '../../hooks/useApi';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Card, Column, FigureColumns, IconButton, Notice, Rule, Text } from '../kit';
import { ValueChart } from './ValueChart';
import { formatGain, gainFigure } from './gains';

// With fewer days than this the chart is a straight line, so it waits to be asked for.
const POINTS_WORTH_SHOWING = 3;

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
  const { accountId, asOf, positions, cash } = summary;
  const totals = useLiveTotals(summary);
  const history = useApi('/portfolio/history', { accountId }).data;
  const isOffline = useIsOffline();
  const [wantsChart, setWantsChart] = useState(null);
  const showsChart = wantsChart ?? history?.length >= POINTS_WORTH_SHOWING;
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
        <Text variant="caption" style={styles.label}>
          Account value{isOffline && ` as of ${formatMoment(asOf)}`}
        </Text>
        <Text
          variant={valueUsd?.length > 9 ? 'title' : 'display'}
          color={isOffline ? 'grey' : 'indigo'}
        >
          {formatMoney(valueUsd, 'USD')}
        </Text>
        {hasTraded && (
          <Text variant="strong" color={changeColor(totals.dayGainUsd)}>
            {formatGain(totals.dayGainUsd, totals.dayGainPct)}
            <Text color="grey"> on&nbsp;the&nbsp;day</Text>
          </Text>
        )}
      </Column>
      {hasTraded && history?.length > 0 && (
        <Column style={styles.corner}>
          <IconButton
            icon={showsChart ? 'chevron-up' : 'analytics-outline'}
            label={showsChart ? 'Hide chart' : 'Show chart'}
            onPress={() => setWantsChart(!showsChart)}
          />
        </Column>
      )}
      {valueUsd === null && (
        <Notice tone="warning">The total is waiting for {whatIsMissing(summary)}.</Notice>
      )}
      {hasTraded && (
        <>
          {showsChart && <ValueChart {...{ history, asOf }} valueUsd={summary.totals.valueUsd} />}
          <Rule />
          <FigureColumns figures={figures} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { marginRight: 28 },
  corner: { position: 'absolute', top: 2, right: 4 },
});
