import { percentChange } from '@aliquot/core/decimal';
import { MISSING, formatPercent, formatPrice } from '@aliquot/core/format';
import { priceOrNull } from '@aliquot/core/quotes';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Column, Row, Tag, Text } from '../kit';

const SIGNED = { signed: true };

/** A quote's price and change as they are shown, grey when they are not live. */
export function usePriceText(quote, market) {
  const isDelayed = useIsDelayed(quote, market);
  const isOld = useIsOffline() || isDelayed;
  const hasChange = quote?.change != null;
  return {
    isDelayed,
    isOld,
    price: formatPrice(priceOrNull(quote?.last)),
    percent: hasChange
      ? formatPercent(percentChange(quote.prevClose, quote.last), SIGNED)
      : MISSING,
    color: isOld ? 'grey' : changeColor(quote?.change),
  };
}

const QuotedPrice = memo(function QuotedPrice({ quote, market, align }) {
  const { price, percent, color, isDelayed, isOld } = usePriceText(quote, market);
  return (
    <Column style={styles.cell}>
      <Text variant="strong" color={isOld ? 'grey' : 'ink'} align={align}>
        {price}
      </Text>
      <Text variant="fine" weight={600} color={color} align={align}>
        {isDelayed ? 'Delayed' : percent}
      </Text>
    </Column>
  );
});

/** The ticking price at the end of a row. Its width is fixed, since Poppins's digits vary. */
export function PriceCell({ instrument, align = 'right' }) {
  // Deferred, so that a whole list ticking at once gives way to scrolling and taps.
  const quote = useDeferredValue(useQuote(instrument.symbol));
  return <QuotedPrice quote={quote} market={instrument.market} align={align} />;
}

/** The large ticking price at the top of a page, with its time whenever it is not live. */
export function PriceHeadline({ instrument, unit }) {
  const quote = useQuote(instrument.symbol);
  const { price, percent, color, isDelayed, isOld } = usePriceText(quote, instrument.market);
  return (
    <Column>
      <Row wrap>
        <Text variant="display" color={isOld ? 'grey' : 'indigo'}>
          {price}
          {unit && <Text variant="caption"> {unit}</Text>}
        </Text>
        {isDelayed && <Tag label="Delayed" tone="quiet" />}
      </Row>
      {quote?.change != null && (
        <Text variant="strong" color={color}>
          {formatPrice(quote.change, SIGNED)} ({percent})
        </Text>
      )}
      {isOld && quote && <Text variant="caption">As of {formatMoment(quote.asOf)}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: 76 } });
