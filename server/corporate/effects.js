// What each kind of action does to one account's book.
import { ZERO, dec, max, min, sum, toCents } from '@aliquot/core/decimal';
import { formatCount, formatMoney, formatPrice } from '@aliquot/core/format';
import { currencyOf } from '@aliquot/core/instruments';
import { describeSplit, splitPosition, splitQty } from '@aliquot/core/splits';
import { notifyOwner } from '../notifications/notify.js';
import { newId } from '../platform/ids.js';

export const CASH = 'corporate_cash';

const shares = (qty) => formatCount(qty, 'share');

/** Posts an action's entries. What the account cannot pay is the firm's loss. */
function bookCash(book, { entries, notice, ...source }) {
  const available = max(ZERO, book.cash(source.currency).available);
  const uncovered = min(ZERO, sum(entries.map(({ amount }) => amount)).plus(available)).neg();
  const description = `Waived for ${source.symbol}`;
  const waiver = { kind: 'write_off', counterparty: 'losses', amount: uncovered, description };
  for (const entry of [waiver, ...entries]) {
    if (!ZERO.eq(entry.amount)) book.post({ ...source, ...entry });
  }
  if (notice) notifyOwner(book, notice);
}

function noticeOf({ kind, symbol }, title, body) {
  return { kind, title, body, target: { symbol } };
}

function moveShares(book, action, position) {
  const { id: sourceId, instrument, symbol, kind, effectiveAt: at } = action;
  const qty = dec(position.qty).minus(book.positions.get(symbol)?.qty ?? ZERO);
  book.savePosition(instrument, position);
  if (qty.eq(ZERO)) return;
  const accountId = book.account.id;
  book.save('ShareMovement', { id: newId(), accountId, symbol, qty, kind, sourceId, at });
}

const CLOSED = { qty: ZERO, avgCost: ZERO };

/** Each effect takes the book and the action with its `instrument`. */
export function createEffects(confirmations) {
  confirmations.define(CASH, bookCash);

  /** The last entry names the payment. A `notice` goes out when the cash is booked. */
  function pay(book, { id, symbol, instrument, payDate, exDate }, entries, notice) {
    if (entries.every(({ amount }) => ZERO.eq(amount))) return;
    const currency = currencyOf(instrument);
    confirmations.bookOrAsk(book, {
      kind: CASH,
      key: id,
      date: payDate ?? exDate,
      symbol,
      description: entries.at(-1).description,
      amount: sum(entries.map(({ amount }) => amount)).toFixed(2),
      currency,
      payload: { entries, notice, currency, symbol, sourceId: id },
    });
  }

  const fromIssuer = ({ kind }, amount, description) => [
    { kind, counterparty: 'issuer', amount, description },
  ];

  return {
    dividend(book, action, qty) {
      const { symbol, instrument, amount } = action;
      const cash = toCents(qty.times(amount));
      const basis = `${shares(qty)} of ${symbol} at ${formatPrice(amount, { most: 6 })}`;
      const body = `${formatMoney(cash, currencyOf(instrument))} was paid on ${basis}.`;
      const notice = noticeOf(action, `${symbol} paid a dividend`, body);
      pay(book, action, fromIssuer(action, cash, `Dividend on ${basis}`), notice);
    },

    /** `gained` shares were traded after the split, so they are new shares already. */
    split(book, action, { gained, lastPrice }) {
      const { symbol, instrument } = action;
      const before = book.positions.get(symbol);
      const oldQty = dec(before?.qty ?? ZERO).minus(gained);
      if (oldQty.lte(ZERO)) return;

      const split = splitPosition(instrument, before, action, { oldQty, lastPrice });
      const { date = action.exDate, openingQty = oldQty, netCost = '0' } = before?.lastDay ?? {};
      const lastDay = { date, openingQty: splitQty(openingQty, action).toString(), netCost };
      moveShares(book, action, { qty: split.qty, avgCost: split.avgCost, lastDay });

      const currency = currencyOf(instrument);
      book.realise(currency, split.realised);
      const description = `Cash for a fraction of ${symbol} after its split`;
      pay(book, action, fromIssuer(action, split.cash, description));
      const inLieu = split.cash.gt(ZERO)
        ? ` A fraction of a share is paid in cash: ${formatMoney(split.cash, currency)}.`
        : '';
      const body = `You had ${shares(before?.qty ?? ZERO)} and now have ${shares(split.qty)}.${inLieu}`;
      notifyOwner(book, noticeOf(action, `${symbol} split ${describeSplit(action)}`, body));
    },

    delisting(book, action) {
      const { symbol, instrument, amount } = action;
      if (!book.positions.has(symbol)) return;
      const { qty, avgCost } = book.positions.get(symbol);
      const currency = currencyOf(instrument);
      const cash = toCents(dec(qty).times(amount));
      moveShares(book, action, CLOSED);
      book.realise(currency, toCents(dec(amount).minus(avgCost).times(qty)));

      const closing = `${shares(qty)} of ${symbol} closed at ${formatPrice(amount, { most: 6 })}`;
      pay(book, action, fromIssuer(action, cash, `Delisting: ${closing}`));
      const body = `Your ${closing}, for ${formatMoney(cash, currency)}.`;
      notifyOwner(book, noticeOf(action, `${symbol} was delisted`, body));
    },

    cancelledListing(book, action, fills) {
      if (fills.length === 0) return;
      const { symbol, instrument, kind } = action;
      const currency = currencyOf(instrument);
      const fees = sum(fills.map(({ fee }) => fee));
      const spent = sum(
        fills.map(({ side, amount }) => dec(amount).times(side === 'buy' ? 1 : -1)),
      );
      moveShares(book, action, CLOSED);
      book.realise(currency, sum(fills.map(({ realised }) => realised)).neg());

      pay(book, action, [
        { kind, counterparty: 'fees', amount: fees, description: `Fees returned for ${symbol}` },
        {
          kind,
          counterparty: 'market',
          amount: spent,
          description: `Trades in ${symbol} reversed`,
        },
      ]);
      const net = formatMoney(spent.plus(fees), currency, { signed: true });
      const body = `Your grey-market trades and their fees are reversed: ${net}.`;
      notifyOwner(book, noticeOf(action, `The listing of ${symbol} was cancelled`, body));
    },
  };
}
