import { ZERO, dec } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { usePortfolio } from '../../hooks/portfolio/usePortfolio';
import { Button, Card, Section, Touch } from '../kit';
import { openInstrument } from '../quotes/InstrumentRow';
import { PositionFigures } from './PositionFigures';

/** Opens its stock or contract. An option also closes from here, which is Lite's way to the ticket. */
export const PositionCard = memo(function PositionCard({ position }) {
  const navigation = useNavigation();
  const { symbol, title, qty, reserved } = position;
  const free = dec(qty).abs().minus(reserved.byOrders);
  const side = ZERO.gt(qty) ? 'buy' : 'sell';
  return (
    <Card>
      <Touch onPress={() => openInstrument(navigation, position)}>
        <PositionFigures position={position} />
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
        <PositionFigures position={position} />
      </Card>
    </Section>
  );
}
