import { formatDate } from '@aliquot/core/dates';
import { currencyOf, isOption, titleOf } from '@aliquot/core/instruments';
import { StyleSheet } from 'react-native';
import { useQuote } from '../../hooks/useQuote';
import { formatMoment } from '../../utils/time';
import { Card, Column, Row, Tag, Text } from '../kit';
import { MarketTag } from '../quotes/InstrumentRow';
import { usePriceText } from '../quotes/LivePrice';

function Price({ instrument }) {
  const quote = useQuote(instrument.symbol);
  const { price, percent, color, isDelayed, isOld } = usePriceText(quote, instrument.market);
  return (
    <Column style={styles.price}>
      <Row gap={4} style={styles.baseline}>
        <Text variant="fine">{currencyOf(instrument)}</Text>
        <Text variant="heading" color={isOld ? 'grey' : 'indigo'}>
          {price}
        </Text>
      </Row>
      <Text variant="fine" weight={600} color={color}>
        {isDelayed ? 'Delayed' : percent}
      </Text>
      {isOld && quote && <Text variant="fine">As of {formatMoment(quote.asOf)}</Text>}
    </Column>
  );
}

/** The instrument and its ticking price, over any `children`. */
export function QuoteCard({ instrument, isClosed, children }) {
  const about = isOption(instrument) ? `Expires ${formatDate(instrument.expiry)}` : instrument.name;
  return (
    <Card style={styles.card}>
      <Row top>
        <Column grow>
          <Row gap={6} wrap>
            <Text variant="heading">{titleOf(instrument)}</Text>
            {!isOption(instrument) && <MarketTag market={instrument.market} />}
            {isClosed && <Tag label="Closed" tone="warning" />}
          </Row>
          <Text variant="fine" numberOfLines={1}>
            {about}
          </Text>
        </Column>
        <Price instrument={instrument} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingHorizontal: 12, borderRadius: 16 },
  price: { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
});
