import { amountToYield, convert, shownRate } from '../conversion.js';
import { ZERO, dec, min } from '../decimal.js';

// An order with no limit may cost more by the time it fills, and would fall short again.
const HEADROOM = '0.01';

/**
 * The conversion that covers a preview's shortfall from the first other balance that is large
 * enough, as `{amount, currency, toAmount, toCurrency, rate, hasHeadroom}`, or null.
 */
export function conversionFor(ticket, preview, { balances, rates }) {
  const { shortfall, estimatedCost, currency: toCurrency } = preview;
  const rateOf = (name) => rates.find((rate) => rate.currency === name);
  const mayCostMore = ticket.side === 'buy' && !ticket.limitPrice && !ticket.notionalUsd;
  const wanted = (mayCostMore ? dec(estimatedCost).times(HEADROOM) : ZERO).plus(shortfall);
  const to = rateOf(toCurrency);

  for (const { currency, available } of balances) {
    const from = rateOf(currency);
    if (!from || !to || from === to) continue;
    const least = amountToYield(shortfall, from, to);
    if (least.gt(available)) continue;
    const amount = min(amountToYield(wanted, from, to), available);
    return {
      amount: amount.toFixed(2),
      currency,
      toAmount: convert(amount, from, to).toFixed(2),
      toCurrency,
      rate: String(shownRate(from, to)),
      hasHeadroom: amount.gt(least),
    };
  }
  return null;
}
