// The one line above the ticket's buttons, which stays in view over the keyboard.
import { formatMoney } from '@aliquot/core/format';
import { totalOf } from '@aliquot/core/ticket/estimate';
import { Text } from '../kit';

export const FooterLine = (props) => (
  <Text variant="caption" align="center" numberOfLines={2} {...props} />
);

/** The total of an estimate or a preview. */
export function TotalLine({ side, terms, currency }) {
  return (
    <FooterLine>
      {side === 'buy' ? 'You pay about ' : 'You receive about '}
      <Text variant="label" weight={700}>
        {formatMoney(terms && totalOf(side, terms), currency)}
      </Text>
      {side === 'buy' ? ' with fees' : ' after fees'}
    </FooterLine>
  );
}
