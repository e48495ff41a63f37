import { percentChange } from '@aliquot/core/decimal';
import { MISSING, formatPercent, formatPrice } from '@aliquot/core/format';
import { StyleSheet } from 'react-native';
import { useIsDelayed, useQuote } from '../../hooks/useQuote';
import { useIsOffline } from '../../store/connection';
import { changeColor } from '../../utils/colors';
import { formatMoment } from '../../utils/time';
import { Column, Row, Tag, Text } from '../kit';

const SIGNED = { signed: true };

function usePriceText({ symbol, market }) {
  const quote = useQuote(symbol);
  const isDelayed = useIsDelayed(quote, market);
  const isOld = useIsOffline() || isDelayed;
  const hasChange = quote?.change != null;
  return {
    quote,
    isDelayed,
    isOld,
    price: formatPrice(quote?.last),
    percent: hasChange
      ? formatPercent(percentChange(quote.prevClose, quote.last), SIGNED)
      : MISSING,
    color: isOld ? 'grey' : changeColor(quote?.change),
  };
}

/** The ticking price at the end of a row. Its width is fixed, since Poppins's digits vary. */
export function PriceCell({ instrument }) {
  const { price, percent, color, isDelayed, isOld } = usePriceText(instrument);
  return (
    <Column style={styles.cell}>
      <Text variant="strong" color={isOld ? 'grey' : 'ink'} align="right">
        {price}
      </Text>
      <Text variant="fine" weight={600} color={color} align="right">
        {isDelayed ? 'Delayed' : percent}
      </Text>
    </Column>
  );
}

/** The large ticking price at the top of a page, with its time whenever it is not live. */
export function PriceHeadline({ instrument }) {
  const { quote, price, percent, color, isDelayed, isOld } = usePriceText(instrument);
  return (
    <Column>
      <Row>
        <Text variant="display" color={isOld ? 'grey' : 'indigo'}>
          {price}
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
