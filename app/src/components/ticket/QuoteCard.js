import { formatDate } from '@aliquot/core/dates';
import { isOption, titleOf } from '@aliquot/core/instruments';
import { StyleSheet } from 'react-native';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { formatMoment } from '../../utils/time';
import { Card, Column, Row, Tag, Text } from '../kit';
import { MarketTag } from '../quotes/InstrumentRow';
import { PriceCell } from '../quotes/LivePrice';

function QuoteAge({ instrument }) {
  const quote = useQuote(instrument.symbol);
  const isDelayed = useIsDelayed(quote, instrument.market);
  const isOld = useIsOffline() || isDelayed;
  if (!quote || !isOld) return null;
  return (
    <Text variant="fine" align="right">
      As of {formatMoment(quote.asOf)}
    </Text>
  );
}

/** The instrument and its ticking price, over any `children`. */
export function QuoteCard({ instrument, isClosed, children }) {
  const about = isOption(instrument) ? `Expires ${formatDate(instrument.expiry)}` : instrument.name;
  return (
    <Card style={styles.card}>
      <Row>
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
        <Column>
          <PriceCell instrument={instrument} />
          <QuoteAge instrument={instrument} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingHorizontal: 12, borderRadius: 16 },
});
