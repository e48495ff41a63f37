import { formatWallTime } from '@aliquot/core/dates';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { formatISO } from 'date-fns/formatISO';
import { Row, Text } from '../kit';

/** An instant on the market's clock, if it carries the market's offset, and on the phone's if that differs. */
export function MarketTime({ at, market, ...text }) {
  const here = formatWallTime(formatISO(at));
  const there = at.endsWith('Z') ? null : formatWallTime(at);
  const lines = [
    there && `${there} ${MARKET_CITIES[market]}`,
    here !== there && `${here} your time`,
  ];
  return (
    <Text variant="caption" {...text}>
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}

/** A `MarketTime` opposite its label. */
export function MomentRow({ label, ...time }) {
  return (
    <Row top accessible>
      <Text variant="label">{label}</Text>
      <MarketTime grow align="right" {...time} />
    </Row>
  );
}
