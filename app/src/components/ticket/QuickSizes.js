import { formatCount, formatMoney, formatQty } from '@aliquot/core/format';
import { currencyOf, unitOf } from '@aliquot/core/instruments';
import { effectOf } from '@aliquot/core/orders/holdings';
import { isPriced, portionOf } from '@aliquot/core/ticket/portions';
import { StyleSheet } from 'react-native';
import { withQuote } from '../../hooks/ticket/useTicketContext';
import { colors } from '../../theme';
import { Column, Row, Text, Touch, showToast } from '../kit';

const QUICK_USD = ['1', '10', '50', '100'];

/** What the order draws on: the holding, the shares that cover a call, or cash. */
function describeFree(side, closes, { instrument, holding, availableCash }) {
  if (closes) {
    return `${formatCount(holding.free, unitOf(instrument))} free to ${side === 'sell' ? 'sell' : 'buy back'}`;
  }
  if (side === 'sell' && instrument.right === 'call') {
    return `${formatQty(holding.freeUnderlying)} ${instrument.underlying} shares free as cover`;
  }
  return `${formatMoney(availableCash, currencyOf(instrument))} available`;
}

function Key({ label, spoken = label, onPress }) {
  return (
    <Touch aria-label={spoken} onPress={onPress} style={styles.key}>
      <Text variant="strong" color="indigo" align="center">
        {label}
      </Text>
    </Touch>
  );
}

/** Round amounts for Lite's buyer. For anyone else, parts of what is free, net of fees. */
export function QuickSizes({ form }) {
  const { context, ticket } = form;
  const { side, sizeField } = form.draft;
  const closes = effectOf(context.instrument, side, context.holding) === 'close';
  const free = describeFree(side, closes, context);

  function take(part) {
    const now = withQuote(context);
    const needsPrice = !closes || (sizeField !== 'qty' && part !== '1');
    if (needsPrice && !isPriced(ticket, now)) return showToast('Enter a price first');
    const changes = portionOf(ticket, sizeField, part, now);
    if (changes) form.choose(changes);
    else showToast(`That is too little to trade. You have ${free}`);
  }

  const mayConvert = !closes && currencyOf(context.instrument) !== 'USD';
  const offersAmounts = context.mode === 'lite' && side === 'buy' && sizeField !== 'qty';
  return (
    <Column gap={6}>
      <Row>
        {offersAmounts ? (
          QUICK_USD.map((notionalUsd) => (
            <Key
              key={notionalUsd}
              label={`$${notionalUsd}`}
              onPress={() => form.choose({ notionalUsd })}
            />
          ))
        ) : (
          <>
            <Key label="1/4" spoken="A quarter" onPress={() => take('0.25')} />
            <Key label="1/2" spoken="Half" onPress={() => take('0.5')} />
            <Key label={closes && side === 'sell' ? 'Sell all' : 'Max'} onPress={() => take('1')} />
          </>
        )}
      </Row>
      <Text variant="caption" align="center">
        {free}
        {mayConvert && '. You can convert more at the next step'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, borderRadius: 12, backgroundColor: colors.mist },
});
