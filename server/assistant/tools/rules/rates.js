import { amountToYield, convert, shownRate } from '@aliquot/core/conversion';
import { formatAmount, formatMoney } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { noData, openScreen, source } from '../findings.js';

export const noRate = () => noData('I have no exchange rate for that at the moment.');

/** "That is SGD 250.00 …", if the question names another currency. */
export function inAskedCurrency(amount, currency, { currencies = [] }, view) {
  const asked = currencies.find((each) => each !== currency);
  const [from, to] = [currency, asked].map(view.rateOf);
  return (
    from && to && `That is ${formatMoney(convert(amount, from, to), asked)} at the current rate.`
  );
}

const rateTold = (from, to) =>
  `1 ${from.currency} buys ${formatAmount(shownRate(from, to), { most: 6 })} ${to.currency}`;

/** The pairs of currencies that a question means. With an amount, its currency comes first. */
function pairsOf({ money, currencies = [], markets = [] }) {
  const named = [...currencies, ...markets.map((market) => currencyOf({ market }))];
  const [one, other] = new Set(money ? [money.currency ?? 'USD', ...named] : named);
  if (other) return [[one, other]];
  if (!one || one === 'USD')
    return [
      ['USD', 'SGD'],
      ['USD', 'HKD'],
    ];
  return [money ? [one, 'USD'] : ['USD', one]];
}

export function exchangeRates(step, view) {
  const pairs = pairsOf(step)
    .map((pair) => pair.map(view.rateOf))
    .filter((pair) => pair.every(Boolean));
  if (pairs.length === 0) return noRate();
  const amount = step.money?.amount ?? step.number;
  const conversionOf = ([from, to]) =>
    /\bneed|to get\b/.test(step.text)
      ? `To get ${formatMoney(amount, from.currency)} you would convert ${formatMoney(amountToYield(amount, to, from), to.currency)}.`
      : `${formatMoney(amount, from.currency)} converts to ${formatMoney(convert(amount, from, to), to.currency)}.`;
  return {
    facts: [
      ...(amount ? pairs.map(conversionOf) : []),
      ...pairs.map(([from, to]) => `${rateTold(from, to)}, and ${rateTold(to, from)}.`),
      'Conversion is at the shown rate, with no spread and no fee.',
    ],
    sources: [
      source(
        'Exchange rates',
        pairs
          .flat()
          .map(({ asOf }) => asOf)
          .sort()[0],
      ),
    ],
    actions: [openScreen('Convert currency', 'Convert', { toCurrency: pairs[0][1].currency })],
    followUps: ['What is my currency exposure?'],
  };
}
