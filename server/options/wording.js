// What the activity list and the inbox say when contracts end.
import { dec } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { titleOf } from '@aliquot/core/instruments';

const countContracts = (qty) =>
  formatCount(dec(qty).abs(), dec(qty).lt(0) ? 'written contract' : 'contract');

/** "2 written contracts of AAPL 15 Jan 200 Call". */
export const describeContracts = (contract, qty) =>
  `${countContracts(qty)} of ${titleOf(contract)}`;

export const describeCash = (amount) =>
  `You ${amount.lt(0) ? 'paid' : 'received'} ${formatMoney(amount.abs(), 'USD')}.`;

function delivered(word, { contract, shares, amount }) {
  const what = `${formatCount(shares.abs(), 'share')} of ${contract.underlying}`;
  const trade = `${shares.gt(0) ? 'bought' : 'sold'} ${what} at ${formatPrice(contract.strike)}`;
  return { headline: `was ${word}`, outcome: `${word}: ${trade}`, more: describeCash(amount) };
}

function closed({ contract, closingPrice, amount }) {
  const lacking = contract.right === 'call' ? 'too little cash' : 'too few free shares';
  return {
    headline: 'was closed at expiry',
    outcome: `closed at the intrinsic value of ${formatPrice(closingPrice)}`,
    more: `You had ${lacking} to use it. ${describeCash(amount)}`,
  };
}

function lapsed({ contract, qty }) {
  const cover = contract.right === 'call' ? 'shares are' : 'cash is';
  return {
    headline: 'expired',
    outcome: 'lapsed with no value',
    more: qty.lt(0)
      ? `You keep the premium, and your ${cover} free again.`
      : 'You owe nothing more.',
  };
}

const ENDINGS = {
  exercise: (ending) => delivered('exercised', ending),
  assignment: (ending) => delivered('assigned', ending),
  close_out: closed,
  lapse: lapsed,
};

/** The ledger's `description` of an ending, and its `notice`. */
export function wordsFor(ending) {
  const { kind, contract, qty, price } = ending;
  const { headline, outcome, more } = ENDINGS[kind](ending);
  const description = `${describeContracts(contract, qty)} ${outcome}`;
  const notice = {
    kind: `option_${kind}`,
    title: `${titleOf(contract)} ${headline}`,
    body: `${contract.underlying} ended at ${formatPrice(price)}. ${description}. ${more}`,
    target: { symbol: contract.underlying },
  };
  return { description, notice };
}

function outlookOf({ right, underlying, strike }, qty) {
  const side = right === 'call' ? 'above' : 'below';
  const deal = (right === 'call') === qty.gt(0) ? 'buy' : 'sell';
  const price = formatPrice(strike);
  return `If ${underlying} ends ${side} ${price}, you will ${deal} the shares at that price.`;
}

export const reminderFor = (contract, qty) => ({
  kind: 'option_reminder',
  title: `Last day for ${titleOf(contract)}`,
  body: `You have ${countContracts(qty)}. ${outlookOf(contract, qty)} To avoid that, trade out before the close.`,
  target: { symbol: contract.symbol },
});
