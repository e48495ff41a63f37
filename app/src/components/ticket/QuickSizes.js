import { ZERO } from '@aliquot/core/decimal';
import { currencyOf } from '@aliquot/core/instruments';
import { isPriced, portionOf } from '@aliquot/core/ticket/portions';
import { describeFree, describeHolding } from '@aliquot/core/ticket/wording';
import { withQuote } from '../../hooks/ticket/useTicketContext';
import { Column, Keys, Notice, Row, Text, showToast } from '../kit';

export const QUICK_AMOUNTS = ['1', '10', '50', '100'].map((value) => ({
  value,
  label: `USD ${value}`,
}));

const partsUpTo = (label) => [
  { value: '0.25', label: '1/4', spoken: 'A quarter' },
  { value: '0.5', label: '1/2', spoken: 'Half' },
  { value: '1', label },
];

/** Round amounts for Lite's buyer. For anyone else, parts of what is free, net of fees. */
export function QuickSizes({ form }) {
  const { context, ticket } = form;
  const { instrument, holding, availableCash } = context;
  const { side, sizeField } = form.draft;
  const closes = form.effect === 'close';
  const free = describeFree(side, context);
  const currency = currencyOf(instrument);

  function take(part) {
    const now = withQuote(context);
    const needsPrice = !closes || (sizeField !== 'qty' && part !== '1');
    if (needsPrice && !isPriced(ticket, now)) return showToast('Enter a price first');
    const changes = portionOf(ticket, sizeField, part, now);
    if (changes) form.choose(changes);
    else showToast(`That is too little to trade. You have ${free}`);
  }

  if (!closes && currency !== 'USD' && ZERO.eq(availableCash)) {
    return (
      <Notice tone="quiet" icon="swap-horizontal">
        You have no {currency} available. You can convert what this order needs at the next step.
      </Notice>
    );
  }
  return (
    <Column gap={6}>
      {context.mode === 'lite' && side === 'buy' && sizeField !== 'qty' ? (
        <Keys options={QUICK_AMOUNTS} onPress={(notionalUsd) => form.choose({ notionalUsd })} />
      ) : (
        <Keys options={partsUpTo(closes && side === 'sell' ? 'Sell all' : 'Max')} onPress={take} />
      )}
      <Row spread wrap gap={0}>
        <Text variant="caption">{free}</Text>
        {!closes && !ZERO.eq(holding.qty) && (
          <Text variant="caption">You have {describeHolding(holding.qty, instrument)}</Text>
        )}
      </Row>
    </Column>
  );
}
