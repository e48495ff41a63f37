import { convert, isWorseThan, shownRate } from '@aliquot/core/conversion';
import { ZERO, dec } from '@aliquot/core/decimal';
import { againstRule } from '../platform/refusal.js';
import { insufficientFunds } from '../trading/desk.js';
import { freeCashByDate, sameSettlementIn, todayOf } from './settlement.js';
import { newTransfer } from './transfer-rows.js';

const LIVE_RATE_LIFE_MS = 60_000;

const refuse = (code, field, message) => againstRule({ code, field, message });

function usableRate(book, rate) {
  const isOld = rate && book.nowMs - Date.parse(rate.asOf) > LIVE_RATE_LIFE_MS;
  if (rate && !(isOld && book.account.kind === 'live')) return rate;
  throw refuse('no_rate', 'toCurrency', 'There is no current exchange rate. Try again shortly');
}

/** Both legs settle when the cash that is sold does, so converting frees no unsettled proceeds. */
function settlementDatesOf(book, unsettled, { amount, currency, toCurrency }) {
  const { date } = freeCashByDate(book, unsettled, currency).find(({ free }) => free.gte(amount));
  const isSettled = date === todayOf(book, currency);
  return [
    date,
    isSettled ? todayOf(book, toCurrency) : sameSettlementIn(toCurrency, currency, date),
  ];
}

/** Sells `amount` of one currency for another, inside a command. Gives the Transfer to record. */
export function convertCash(book, { rates, unsettled = [] }, request) {
  const { amount, currency, toCurrency, rate: promised } = request;
  if (currency === toCurrency) throw refuse('same_currency', 'toCurrency', 'Choose two currencies');
  const [from, to] = [currency, toCurrency].map((name) => usableRate(book, rates.get(name)));
  const rate = shownRate(from, to).toString();
  if (promised && isWorseThan(promised, from, to)) {
    throw refuse('rate_moved', 'rate', `The rate has moved to ${rate}. Review it and try again`);
  }
  const toAmount = convert(amount, from, to).toFixed(2);
  if (ZERO.eq(toAmount)) throw refuse('too_small', 'amount', 'That amount yields less than a cent');
  if (dec(amount).gt(book.cash(currency).available)) throw insufficientFunds();

  const terms = { amount, currency, toCurrency, toAmount, rate };
  const transfer = newTransfer(book, { kind: 'fx', status: 'completed', ...terms });
  const [soldOn, boughtOn] = settlementDatesOf(book, unsettled, terms);
  const description = `Converted ${currency} to ${toCurrency} at ${rate}`;
  const entry = { kind: 'fx', counterparty: 'fx', description, sourceId: transfer.id };
  book.post({ ...entry, currency, amount: dec(amount).neg(), settlesOn: soldOn });
  book.post({ ...entry, currency: toCurrency, amount: toAmount, settlesOn: boughtOn });
  return transfer;
}
