import { ZERO, dec, max, min, sum, toCents } from '@aliquot/core/decimal';
import { formatPrice } from '@aliquot/core/format';
import { titleOf, valueOf } from '@aliquot/core/instruments';
import { midPrice } from '@aliquot/core/options/analysis';
import { intrinsicValue } from '@aliquot/core/options/payoff';
import { staysWhole } from '@aliquot/core/options/splits';
import { COST_DECIMALS, applyTrade } from '@aliquot/core/positions';
import { priceOrNull } from '@aliquot/core/quotes';
import { describeSplit, splitPrice, splitQty } from '@aliquot/core/splits';
import { CASH } from '../corporate/effects.js';
import { notifyOwner } from '../notifications/notify.js';
import { contractsIn, noteMovement } from './holdings.js';
import { describeCash, describeContracts } from './wording.js';

const causeOf = ({ id, kind, effectiveAt }) => ({ kind, sourceId: id, at: effectiveAt });

const describeAction = (action) =>
  `${action.symbol} ${action.kind === 'split' ? `split ${describeSplit(action)}` : 'was delisted'}`;

/** What is left of the contracts held going into the action, signed like `qty`. */
function olderPartOf(qty, gained = ZERO) {
  const before = qty.minus(gained);
  return qty.gt(ZERO) ? max(ZERO, min(qty, before)) : min(ZERO, max(qty, before));
}

function closingPriceOf(action, { contract, quote, settledAt, position }) {
  const finalPrice = settledAt ?? action.amount;
  if (finalPrice) return intrinsicValue(contract, finalPrice);
  return priceOrNull(quote?.last) ?? midPrice(quote) ?? position.avgCost;
}

/** Gives `adjust(book, action, changesBySymbol)`, which rescales or closes an account's contracts. */
export function createPositionAdjuster({ market, corporate }, settlement) {
  function tell(book, action, { contract }, headline, sentence) {
    notifyOwner(book, {
      kind: action.kind,
      title: `${titleOf(contract)} ${headline}`,
      body: `${describeAction(action)}. ${sentence}`,
      target: { symbol: action.symbol },
    });
  }

  /** Gives the ledger entry that pays for it. */
  function close(book, action, holding) {
    const { contract, qty } = holding;
    const price = closingPriceOf(action, holding);
    book.trade(contract, { qty: qty.neg(), price, date: action.exDate });
    noteMovement(book, contract.symbol, qty.neg(), causeOf(action));

    const amount = toCents(valueOf(contract, qty, price));
    const description = `${describeContracts(contract, qty)} closed at ${formatPrice(price)}`;
    tell(book, action, holding, 'was closed', `${description}. ${describeCash(amount)}`);
    return {
      kind: 'close_out',
      counterparty: 'market',
      symbol: contract.symbol,
      amount,
      description,
    };
  }

  function pay(book, { id, symbol, exDate }, entries) {
    const creditsFirst = entries.toSorted((a, b) => b.amount.cmp(a.amount));
    corporate.confirmations.bookOrAsk(book, {
      kind: CASH,
      key: `${id} options`,
      date: exDate,
      symbol,
      description: entries.map(({ description }) => description).join('; '),
      amount: sum(entries.map(({ amount }) => amount)).toFixed(2),
      currency: 'USD',
      payload: { entries: creditsFirst, currency: 'USD', symbol, sourceId: id },
    });
  }

  function withdraw(book, action, { contract, qty, position }) {
    book.savePosition(contract, { ...position, qty: dec(position.qty).minus(qty) });
    noteMovement(book, contract.symbol, qty.neg(), causeOf(action));
  }

  function reissue(book, action, holding) {
    const { contract, successor, position } = holding;
    const qty = splitQty(holding.qty, action);
    const cost = splitPrice(position.avgCost, action, COST_DECIMALS);
    const merged = applyTrade(successor, book.positions.get(successor.symbol), qty, cost);
    const openingQty = splitQty(position.lastDay.openingQty, action).toString();
    book.savePosition(successor, { ...merged, lastDay: { ...position.lastDay, openingQty } });
    noteMovement(book, successor.symbol, qty, causeOf(action));

    const [had, has] = [
      describeContracts(contract, holding.qty),
      describeContracts(successor, qty),
    ];
    tell(book, action, holding, 'was adjusted', `You had ${had} and now have ${has}.`);
  }

  return (book, action, changes) => {
    const holdings = contractsIn(book, market.instruments, ({ symbol }) => changes.has(symbol))
      .map(({ contract: { symbol }, qty }) => ({
        ...changes.get(symbol),
        position: book.positions.get(symbol),
        qty:
          action.kind === 'split'
            ? olderPartOf(qty, changes.get(symbol).gained[book.account.id])
            : qty,
      }))
      .filter(({ qty }) => !qty.eq(ZERO));
    const rescaled = holdings.filter(({ successor, qty }) => successor && staysWhole(qty, action));
    const closed = holdings.filter((holding) => !rescaled.includes(holding));

    // All leave before any returns, since one contract's new symbol may be another's old one.
    const entries = closed.map((holding) => close(book, action, holding));
    for (const holding of rescaled) withdraw(book, action, holding);
    for (const holding of rescaled) reissue(book, action, holding);
    if (entries.length > 0) pay(book, action, entries);

    for (const { successor, settledAt } of rescaled.filter((holding) => holding.settledAt)) {
      const price = splitPrice(settledAt, action).toString();
      settlement.askOperator(book, { expiry: successor.expiry, underlying: action.symbol, price });
    }
  };
}
