import { ZERO, dec, roundDown } from '../../decimal.js';
import { formatCount, formatQty } from '../../format.js';
import { SHARES_PER_CONTRACT, isOption, titleOf, unitOf } from '../../instruments.js';
import { totalQtyOf } from '../costs.js';
import { effectOf } from '../holdings.js';
import { problem } from './problem.js';

const ifAny = (qty) => (qty.gt(ZERO) ? [qty] : []);

function checkClosing(ticket, qty, { instrument, holding, expectedPrice }) {
  const [held, free] = [dec(holding.qty).abs(), dec(holding.free)];
  if (qty.lte(free)) return;
  const count = (value) => formatCount(value, unitOf(instrument));

  if (isOption(instrument) && qty.gt(held)) {
    const message = `One order cannot both close and open a position. Close your ${count(held)} first`;
    return problem('close_and_open', 'qty', message, ifAny(free));
  }
  const reserved = `Working orders or written calls reserve the other ${formatQty(held.minus(free))}`;
  const message = free.eq(held)
    ? `You have ${count(free)} of ${titleOf(instrument)} to sell`
    : `You have ${count(free)} free. ${reserved}`;
  return ticket.notionalUsd == null
    ? problem('insufficient_shares', 'qty', message, ifAny(free.plus(ticket.filledQty ?? ZERO)))
    : problem(
        'insufficient_shares',
        'notionalUsd',
        message,
        ifAny(roundDown(free.times(expectedPrice), 2)),
      );
}

function checkOpeningOption({ side }, qty, { instrument, holding, workingOrders }) {
  // Were both to fill, the second would close what the first opened, on terms made for opening.
  if (workingOrders.some((order) => order.side !== side && order.effect === 'open')) {
    const message =
      'You have a working order that opens this contract the other way. Cancel it first';
    return problem('opposite_order', 'side', message);
  }
  const needed = qty.times(SHARES_PER_CONTRACT);
  if (side === 'buy' || instrument.right === 'put' || needed.lte(holding.freeUnderlying)) return;

  const free = dec(holding.freeUnderlying);
  const message =
    `A written call must be covered. This needs ${formatQty(needed)} ${instrument.underlying} ` +
    `shares and you have ${formatQty(free)} free, ${formatQty(needed.minus(free))} too few`;
  return problem('uncovered', 'qty', message, ifAny(roundDown(free.div(SHARES_PER_CONTRACT), 0)));
}

export function checkCover(ticket, context) {
  const { instrument, holding, expectedPrice } = context;
  const closes = effectOf(instrument, ticket.side, holding) === 'close';
  if (!closes && !isOption(instrument)) return;

  const qty = totalQtyOf(ticket, expectedPrice).minus(ticket.filledQty ?? ZERO);
  return (closes ? checkClosing : checkOpeningOption)(ticket, qty, context);
}
