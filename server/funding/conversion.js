import { convert, isWorseThan, shownRate } from '@aliquot/core/conversion';
import { ZERO, dec } from '@aliquot/core/decimal';
import { newId } from '../platform/ids.js';
import { againstRule } from '../platform/refusal.js';
import { insufficientFunds } from '../trading/desk.js';

const LIVE_RATE_LIFE_MS = 60_000;

const refuse = (code, field, message) => againstRule({ code, field, message });

function usableRate(book, rate) {
  const isOld = rate && book.nowMs - Date.parse(rate.asOf) > LIVE_RATE_LIFE_MS;
  if (rate && !(isOld && book.account.kind === 'live')) return rate;
  throw refuse('no_rate', 'toCurrency', 'There is no current exchange rate. Try again shortly');
}

/** Sells `amount` of one currency for another, inside a command. Gives the Transfer. */
export function convertCash(book, rates, { amount, currency, toCurrency, rate: promised }) {
  if (currency === toCurrency) throw refuse('same_currency', 'toCurrency', 'Choose two currencies');
  const [from, to] = [currency, toCurrency].map((name) => usableRate(book, rates.get(name)));
  const rate = shownRate(from, to).toString();
  if (promised && isWorseThan(promised, from, to)) {
    throw refuse('rate_moved', 'rate', `The rate has moved to ${rate}. Review it and try again`);
  }
  const toAmount = convert(amount, from, to).toFixed(2);
  if (ZERO.eq(toAmount)) throw refuse('too_small', 'amount', 'That amount yields less than a cent');
  if (dec(amount).gt(book.cash(currency).available)) throw insufficientFunds();

  const id = newId();
  const description = `Converted ${currency} to ${toCurrency} at ${rate}`;
  const entry = { kind: 'fx', counterparty: 'fx', description, sourceId: id };
  book.post({ ...entry, currency, amount: dec(amount).neg() });
  book.post({ ...entry, currency: toCurrency, amount: toAmount });

  const transfer = book.save('Transfer', {
    id,
    accountId: book.account.id,
    kind: 'fx',
    amount: dec(amount).toFixed(2),
    currency,
    toCurrency,
    toAmount,
    rate,
    status: 'completed',
    providerRef: null,
    createdAt: book.now,
  });
  book.emit('transfer.update', transfer);
  return transfer;
}
