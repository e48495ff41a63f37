import { ZERO, dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { isOption, unitOf } from '@aliquot/core/instruments';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { revalue, usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { Button, Card, Column, FigureColumns, Icon, Row, Section, Text, Touch } from '../kit';
import { MarketTag } from '../quotes/InstrumentRow';
import { formatGain, gainFigure } from './gains';

const isWritten = ({ qty }) => ZERO.gt(qty);

function claimsOn(position) {
  const { reserved, heldCash, currency } = position;
  const count = (qty) => formatCount(qty, unitOf(position));
  return [
    ZERO.lt(reserved.byOrders) && `${count(reserved.byOrders)} reserved for open orders`,
    ZERO.lt(reserved.byCalls) && `${count(reserved.byCalls)} reserved to cover written calls`,
    ZERO.lt(heldCash) && `${formatMoney(heldCash, currency)} held to secure this put`,
  ].filter(Boolean);
}

/** The part of a card that ticks. */
function LivePosition({ position: valued }) {
  const position = revalue(valued, useQuote(valued.symbol));
  const { title, qty, currency, unrealised, unrealisedPct } = position;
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
    <Column gap={8}>
      <Row style={styles.top}>
        <Column grow>
          <Row gap={6} wrap>
            <Text variant="heading">{title}</Text>
            {!isOption(position) && <MarketTag market={position.market} />}
          </Row>
          <Text variant="caption">
            {formatCount(dec(qty).abs(), unitOf(position))}
            {isWritten(position) && ' written'}
          </Text>
        </Column>
        <Column>
          <Text variant="heading" weight={600} color="ink" align="right">
            {formatMoney(position.marketValue, currency)}
          </Text>
          <Text variant="label" weight={600} color={changeColor(unrealised)} align="right">
            {formatGain(unrealised, unrealisedPct)}
          </Text>
        </Column>
      </Row>
      <FigureColumns figures={figures} />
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

/** Opens its stock or contract. An option also closes from here, which is Lite's way to the ticket. */
export const PositionCard = memo(function PositionCard({ position }) {
  const navigation = useNavigation();
  const { symbol, title, qty, reserved } = position;
  const open = () =>
    navigation.navigate(isOption(position) ? 'OptionContract' : 'Stock', { symbol });
  const free = dec(qty).abs().minus(reserved.byOrders);
  const side = isWritten(position) ? 'buy' : 'sell';
  return (
    <Card>
      <Touch onPress={open}>
        <LivePosition position={position} />
      </Touch>
      {isOption(position) && free.gt(ZERO) && (
        <Button
          small
          kind="quiet"
          label="Close position"
          aria-label={`Close position in ${title}`}
          onPress={() => navigation.navigate('Ticket', { symbol, side, qty: String(free) })}
        />
      )}
    </Card>
  );
});

/** The chosen account's position in a symbol, for that symbol's own page. */
export function HeldPosition({ symbol }) {
  const position = usePortfolio().data?.positions.find((each) => each.symbol === symbol);
  if (!position) return null;
  return (
    <Section title="Your position">
      <Card>
        <LivePosition position={position} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ top: { alignItems: 'flex-start' } });
