// Where the plus and minus buttons of a field lead.
import { ZERO, dec, floorToStep } from '../decimal.js';
import { lotOf } from '../orders/choices.js';
import { marketPrice } from '../quotes.js';
import { isOnTick, stepTicks } from '../ticks.js';

const AMOUNT_STEP_USD = 10;

/** The nearest price on the tick table that would trade now, or null without a quote. */
export function startingPrice(side, { quote, ticks }) {
  const price = marketPrice(quote, side);
  if (price === null || isOnTick(ticks, price)) return price;
  return String(stepTicks(ticks, price, side === 'buy' ? 1 : -1));
}

/** The next multiple of `step` up or down. It never goes down to nothing. */
function nextMultiple(value, step, direction) {
  const floor = floorToStep(value ?? ZERO, step);
  if (direction > 0) return String(floor.plus(step));
  const below = floor.eq(value ?? ZERO) ? floor.minus(step) : floor;
  return String(below.gt(ZERO) ? below : dec(value ?? step));
}

/** A field's value one tick, lot or round amount away. `direction` is 1 or -1. */
export function stepField(ticket, name, direction, context) {
  const value = ticket[name];
  if (name === 'notionalUsd') return nextMultiple(value, AMOUNT_STEP_USD, direction);
  if (name === 'qty' || name === 'displayQty') {
    return nextMultiple(value, lotOf(context.instrument), direction);
  }
  const from = value ?? startingPrice(ticket.side, context) ?? context.ticks.lowest;
  return String(stepTicks(context.ticks, from, direction));
}
