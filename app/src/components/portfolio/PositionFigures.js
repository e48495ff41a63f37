import { ZERO } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { isOption, unitOf } from '@aliquot/core/instruments';
import { describeHolding } from '@aliquot/core/ticket/wording';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { revalue } from '../../hooks/portfolio/usePortfolio';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { Column, FigureColumns, Icon, Row, Text } from '../kit';
import { formatGain, gainFigure } from './gains';

function claimsOn(position) {
  const { reserved, heldCash, currency } = position;
  const count = (qty) => formatCount(qty, unitOf(position));
  return [
    ZERO.lt(reserved.byOrders) && `${count(reserved.byOrders)} reserved for open orders`,
    ZERO.lt(reserved.byCalls) && `${count(reserved.byCalls)} reserved to cover written calls`,
    ZERO.lt(heldCash) && `${formatMoney(heldCash, currency)} held to secure this put`,
  ].filter(Boolean);
}

const AtQuote = memo(function AtQuote({ position: valued, quote }) {
  const position = revalue(valued, quote);
  const { currency, unrealised, unrealisedPct } = position;
  const isDelayed = useIsDelayed(position.quote, position.market);
  const isOld = useIsOffline() || isDelayed;
  const figures = [
    { label: 'Average cost', value: formatPrice(position.avgCost) },
    {
      label: isDelayed ? 'Delayed' : 'Price',
      value: formatPrice(position.price),
      color: isOld ? 'grey' : 'ink',
    },
    gainFigure('Day', position.dayGain),
  ];
  return (
    <>
      <Row spread wrap gap={0}>
        <Text variant="heading" weight={600} color="ink">
          {formatMoney(position.marketValue, currency)}
        </Text>
        <Text variant="strong" color={changeColor(unrealised)}>
          {formatGain(unrealised, unrealisedPct)}
        </Text>
      </Row>
      <FigureColumns figures={figures} />
    </>
  );
});

function Ticking({ position }) {
  // Deferred, so that a whole portfolio ticking at once gives way to scrolling and taps.
  return <AtQuote position={position} quote={useDeferredValue(useQuote(position.symbol))} />;
}

/** What is held, what it is worth at the live price, and whatever has a claim on it. */
export function PositionFigures({ position }) {
  return (
    <Column gap={6}>
      <Row wrap={isOption(position)} spread gap={0}>
        <Text variant="heading">{position.title}</Text>
        {!isOption(position) && (
          <Text variant="caption" numberOfLines={1} grow style={styles.name}>
            {position.name}
          </Text>
        )}
        <Text variant="label" color="ink" align="right" style={styles.shrink}>
          {describeHolding(position.qty, position)}
        </Text>
      </Row>
      <Ticking position={position} />
      {claimsOn(position).map((claim) => (
        <Row key={claim} gap={6}>
          <Icon name="lock-closed" size={13} color="amber" />
          <Text variant="caption" color="amber" grow>
            {claim}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, name: { paddingHorizontal: 8 } });
