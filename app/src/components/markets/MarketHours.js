import { formatWallTime } from '@aliquot/core/dates';
import { MARKET_CITIES } from '@aliquot/core/instruments';
import { formatISO } from 'date-fns/formatISO';
import { StyleSheet, View } from 'react-native';
import { useMarketStatus } from '../../hooks/useMarketStatus';
import { colors } from '../../theme';
import { Row, Text } from '../kit';

const clockTimeOf = (instant) => instant.slice(11, 16);

/** "16:00 New York (05:00 your time)", with the day when it is not the market's today. */
function timeThereAndHere(at, { market, today }) {
  const there = at.startsWith(today) ? clockTimeOf(at) : formatWallTime(at);
  const here = clockTimeOf(formatISO(at));
  const yours = here === clockTimeOf(at) ? '' : ` (${here} your time)`;
  return `${clockTimeOf(at) === '00:00' ? 'midnight' : there} ${MARKET_CITIES[market]}${yours}`;
}

/** Whether a market is open or closed, and until when. */
export function MarketHours({ market }) {
  const status = useMarketStatus(market);
  if (!status) return null;
  const { isOpen, opensAt, closesAt, occasion } = status;
  const until = isOpen ? closesAt : opensAt;
  const color = isOpen ? 'green' : 'grey';
  return (
    <Row gap={6} style={styles.line}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="caption" grow>
        <Text variant="caption" weight={600} color={color}>
          {isOpen ? 'Open' : 'Closed'}
        </Text>
        {until && ` until ${timeThereAndHere(until, status)}`}
        {occasion && ` · ${occasion}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  dot: { width: 8, height: 8, marginTop: 4, borderRadius: 4 },
});
