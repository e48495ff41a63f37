import { ZERO, dec, isWhole } from '@aliquot/core/decimal';
import { marketPrice, priceOrNull } from '@aliquot/core/quotes';
import { useQuote } from '../../hooks/useQuote';
import { Card, Rule, Text } from '../kit';
import { Greeks } from './Greeks';
import { Payoff } from './Payoff';

/**
 * For the ticket. Until `qty` and `price` are typed it shows one contract at the market. An order
 * that closes takes on no new risk, so it has no payoff.
 */
export function ContractInsight({ instrument, side, effect, qty, price }) {
  const quote = useQuote(instrument.symbol);
  const premium = priceOrNull(price || null) ?? marketPrice(quote, side);
  const count = dec(qty && isWhole(qty) && ZERO.lt(qty) ? qty : 1);
  return (
    <Card>
      {effect !== 'close' && premium !== null && (
        <>
          <Text variant="heading">At expiry</Text>
          <Payoff
            instrument={instrument}
            qty={side === 'buy' ? count : count.neg()}
            premium={premium}
          />
          <Rule />
        </>
      )}
      <Greeks instrument={instrument} />
    </Card>
  );
}
