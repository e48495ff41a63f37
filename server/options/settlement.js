import { ZERO, dec, max, min, roundDown, toCents } from '@aliquot/core/decimal';
import { formatDate } from '@aliquot/core/dates';
import { formatPrice } from '@aliquot/core/format';
import { SHARES_PER_CONTRACT, valueOf } from '@aliquot/core/instruments';
import { intrinsicValue, isInTheMoney } from '@aliquot/core/options/payoff';
import { notifyOwner } from '../notifications/notify.js';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { settlementDateOf } from '../trading/hours.js';
import { reservationsOf } from '../trading/ticket-context.js';
import { contractsIn, expiresOn, noteMovement } from './holdings.js';
import { closeOf } from './times.js';
import { describeContracts, wordsFor } from './wording.js';

const DELIVERY = 'option_delivery';

/** What expiry does to one account's book. A holding is `{contract, qty, price}`. */
export function createSettlement({ market, corporate: { confirmations } }) {
  const { instruments, calendar } = market;

  /** Takes `qty` contracts off the books at `closingPrice`, and moves `shares` at the strike. */
  function end(book, holding, { kind, closingPrice = ZERO, shares = ZERO }) {
    const { contract, qty } = holding;
    const { symbol, underlying, strike, expiry } = contract;
    // Inside the expiry date, however late this is booked, since dividends count shares by it.
    const cause = { kind, sourceId: newId(), at: toInstant(closeOf(calendar, expiry) - 1) };
    const move = (instrument, change, price) => {
      const date = [expiry, book.positions.get(instrument.symbol)?.lastDay.date ?? ''].sort()[1];
      book.trade(instrument, { qty: change, price, date });
      noteMovement(book, instrument.symbol, change, cause);
    };
    move(contract, qty.neg(), closingPrice);
    if (!shares.eq(ZERO)) move(instruments.get(underlying), shares, strike);

    const amount = toCents(valueOf(contract, qty, closingPrice).minus(shares.times(strike)));
    const { description, notice } = wordsFor({ ...holding, kind, closingPrice, shares, amount });
    const settlesOn = settlementDateOf(calendar, contract, expiry);
    const entry = { kind, amount, description, symbol, settlesOn, sourceId: cause.sourceId };
    book.post({ ...entry, counterparty: 'market', currency: 'USD' });
    notifyOwner(book, notice);
  }

  function deliver(book, holding) {
    const { contract, qty } = holding;
    const shares = qty.times(SHARES_PER_CONTRACT).times(contract.right === 'call' ? 1 : -1);
    end(book, holding, { kind: qty.gt(ZERO) ? 'exercise' : 'assignment', shares });
  }

  const heldQty = (book, { symbol }) => dec(book.positions.get(symbol)?.qty ?? ZERO);

  /** Exercises as many contracts as cash or free shares cover. Gives whether there were any. */
  function exerciseCovered(book, holding) {
    const { contract } = holding;
    const room =
      contract.right === 'call'
        ? dec(book.cash('USD').available).div(valueOf(contract, 1, contract.strike))
        : reservationsOf(market, book, contract.underlying).free.div(SHARES_PER_CONTRACT);
    const qty = min(heldQty(book, contract), max(ZERO, roundDown(room, 0)));
    if (qty.gt(ZERO)) deliver(book, { ...holding, qty });
    return qty.gt(ZERO);
  }

  /**
   * Assignments come first: they are always covered, and they bring cash or shares. Then one exercise
   * may cover another, as a put's cash does a call, so they repeat until none can be added.
   */
  function settleInTheMoney(book, holdings) {
    for (const holding of holdings) if (holding.qty.lt(ZERO)) deliver(book, holding);

    const worthOf = ({ contract, price }) => intrinsicValue(contract, price);
    const held = holdings
      .filter(({ qty }) => qty.gt(ZERO))
      .sort((a, b) => worthOf(b).cmp(worthOf(a)));
    let exercised;
    do exercised = held.filter((holding) => exerciseCovered(book, holding));
    while (exercised.length > 0);

    for (const holding of held) {
      const qty = heldQty(book, holding.contract);
      if (qty.eq(ZERO)) continue;
      end(book, { ...holding, qty }, { kind: 'close_out', closingPrice: worthOf(holding) });
    }
  }

  function holdingsOf(book, { expiry, underlying, price }) {
    const isDue = (contract) => expiresOn(expiry)(contract) && contract.underlying === underlying;
    return contractsIn(book, instruments, isDue).map((holding) => ({ ...holding, price }));
  }

  /** Leaves `{expiry, underlying, price}` for the operator. Asking again replaces the question. */
  function askOperator(book, payload) {
    const { expiry, underlying, price } = payload;
    const held = holdingsOf(book, payload).map(({ contract, qty }) =>
      describeContracts(contract, qty),
    );
    confirmations.bookOrAsk(book, {
      kind: DELIVERY,
      key: underlying,
      date: expiry,
      symbol: underlying,
      description: `Exercise or assignment of ${held.join(', ')}. ${underlying} ended ${formatDate(expiry)} at ${formatPrice(price)}`,
      payload,
    });
  }

  /** Gives the holdings that are left, which are in the money. */
  function lapseWorthless(book, holdings) {
    const left = holdings.filter(({ contract, price }) => isInTheMoney(contract, price));
    for (const holding of holdings) {
      if (!left.includes(holding)) end(book, holding, { kind: 'lapse' });
    }
    return left;
  }

  confirmations.define(DELIVERY, (book, payload) =>
    settleInTheMoney(book, lapseWorthless(book, holdingsOf(book, payload))),
  );

  return {
    askOperator,

    /** Gives a test of whether an account's contracts on an underlying wait for the operator. */
    askedOn: (expiry) => confirmations.askedOn(DELIVERY, expiry),

    /** Settles an expiry's contracts on the underlyings for which `priceOf` gives a price. */
    settle(book, expiry, priceOf) {
      const priced = contractsIn(book, instruments, expiresOn(expiry))
        .map((holding) => ({ ...holding, price: priceOf(holding.contract.underlying) }))
        .filter(({ price }) => price);
      const inTheMoney = lapseWorthless(book, priced);
      if (!confirmations.needsOperator(book)) return settleInTheMoney(book, inTheMoney);

      for (const underlying of new Set(inTheMoney.map(({ contract }) => contract.underlying))) {
        askOperator(book, { expiry, underlying, price: priceOf(underlying) });
      }
    },
  };
}
