import {
  QTY_DECIMALS,
  ZERO,
  dec,
  floorToStep,
  isMultipleOf,
  isWhole,
  roundDown,
  roundUp,
  toCents,
} from '../../decimal.js';
import { formatQty } from '../../format.js';
import { currencyOf, isFractionable, titleOf, unitOf } from '../../instruments.js';
import { lotOf } from '../choices.js';
import { totalQtyOf } from '../costs.js';
import { either, problem } from './problem.js';

const MINIMUM_USD = '1';
export const MOST_HK_LOTS = 3000;

const belowMinimum = (field, suggestion) =>
  problem('below_minimum', field, `Minimum USD ${MINIMUM_USD}`, [suggestion]);

function checkCents(amount, field) {
  const cents = roundDown(amount, 2);
  if (!cents.eq(amount)) return problem('decimals', field, 'Use whole cents', [cents]);
}

/** The rule for any amount of US dollars to invest. */
export function checkUsdAmount(amount, field = 'notionalUsd') {
  if (dec(amount).lt(MINIMUM_USD)) return belowMinimum(field, MINIMUM_USD);
  return checkCents(amount, field);
}

export function checkAboveFilled({ qty, notionalUsd, filledQty = ZERO, filledValue }) {
  if (ZERO.eq(filledQty)) return;
  if (qty != null && dec(qty).lte(filledQty)) {
    const message = `${formatQty(filledQty)} have filled. The total must be above that`;
    return problem('not_amendable', 'qty', message);
  }
  if (notionalUsd != null && toCents(filledValue).gte(notionalUsd)) {
    return problem('not_amendable', 'notionalUsd', 'The amount must be above what has filled');
  }
}

function checkLots(field, qty, instrument) {
  const lotSize = lotOf(instrument);
  if (isMultipleOf(qty, lotSize)) return;
  const below = floorToStep(qty, lotSize);
  const nearest = [below, below.plus(lotSize)].filter((value) => value.gt(ZERO));
  const rule =
    lotSize === 1
      ? `${field === 'qty' ? titleOf(instrument) : 'An iceberg'} trades in whole ${unitOf(instrument)}s`
      : `Lot size is ${formatQty(lotSize)}`;
  return problem('lot_size', field, `${rule}. Try ${either(nearest.map(formatQty))}`, nearest);
}

function sellsOddRemainder({ side, qty, filledQty = ZERO }, { instrument, holding }) {
  const unfilled = dec(qty).minus(filledQty);
  if (side !== 'sell' || unfilled.gt(holding.qty)) return false;
  const leavesWholeLots = (held) => isMultipleOf(dec(held).minus(unfilled), lotOf(instrument));
  return leavesWholeLots(holding.qty) && leavesWholeLots(holding.free);
}

export function checkQuantity(ticket, context) {
  const { instrument, holding } = context;
  if (ticket.notionalUsd != null) {
    // Whether a small sale takes the whole position depends on the price, so `checkWorth` decides.
    const maySellAll = ticket.side === 'sell' && ZERO.lt(holding.qty);
    return (maySellAll ? checkCents : checkUsdAmount)(ticket.notionalUsd, 'notionalUsd');
  }

  const qty = dec(ticket.qty);
  if (qty.lte(ZERO)) return problem('required', 'qty', 'Enter a quantity above zero');
  if (isFractionable(instrument)) {
    const cut = roundDown(qty, QTY_DECIMALS);
    if (cut.eq(qty)) return;
    return problem('decimals', 'qty', 'Use at most six decimals', cut.gt(ZERO) ? [cut] : []);
  }
  const most = MOST_HK_LOTS * instrument.lotSize;
  if (currencyOf(instrument) === 'HKD' && floorToStep(qty, instrument.lotSize).gt(most)) {
    const message = `An order is at most ${formatQty(MOST_HK_LOTS)} lots. Try ${formatQty(most)}`;
    return problem('too_many_lots', 'qty', message, [most]);
  }
  if (!sellsOddRemainder(ticket, context)) return checkLots('qty', qty, instrument);
}

export function checkDisplayQty({ displayQty, qty }, { instrument }) {
  if (displayQty == null) return;
  if (dec(displayQty).lte(ZERO) || dec(displayQty).gte(qty)) {
    const message = 'Display quantity must be above zero and less than the total quantity';
    return problem('display_qty', 'displayQty', message);
  }
  return checkLots('displayQty', displayQty, instrument);
}

export function checkWorth(ticket, { holding, expectedPrice }) {
  const { side, qty, notionalUsd, filledQty = ZERO } = ticket;
  const unfilled = totalQtyOf(ticket, expectedPrice).minus(filledQty);
  if (side === 'sell' && unfilled.gt(ZERO) && unfilled.eq(holding.qty)) return;

  if (notionalUsd == null) {
    if (isWhole(qty) || dec(qty).times(expectedPrice).gte(MINIMUM_USD)) return;
    return belowMinimum('qty', roundUp(dec(MINIMUM_USD).div(expectedPrice), QTY_DECIMALS));
  }
  if (dec(notionalUsd).lt(MINIMUM_USD)) return belowMinimum('notionalUsd', MINIMUM_USD);
  if (unfilled.gt(ZERO)) return;
  const message = 'That amount is less than a millionth of a share, so it would trade nothing';
  return problem('below_minimum', 'notionalUsd', message);
}
