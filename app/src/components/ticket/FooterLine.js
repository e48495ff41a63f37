// The one line above the ticket's buttons, which stays in view over the keyboard.
import { formatMoney } from '@aliquot/core/format';
import { isPricedAtLimit, totalOf } from '@aliquot/core/ticket/estimate';
import { Text } from '../kit';

export const FooterLine = (props) => (
  <Text variant="caption" align="center" numberOfLines={2} {...props} />
);

const WORDS = {
  buy: { verb: 'pay', bound: 'at most', fees: 'with fees' },
  sell: { verb: 'receive', bound: 'at least', fees: 'after fees' },
};

/** The total of an estimate or a preview. */
export function TotalLine({ ticket, terms, currency }) {
  const { side } = ticket;
  const { verb, bound, fees } = WORDS[side];
  return (
    <FooterLine>
      {`You ${verb} ${isPricedAtLimit(ticket) ? bound : 'about'} `}
      <Text variant="label" weight={700}>
        {formatMoney(terms && totalOf(side, terms), currency)}
      </Text>
      {` ${fees}`}
    </FooterLine>
  );
}
