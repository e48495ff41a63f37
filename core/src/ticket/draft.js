// A draft is a ticket as the form holds it. It keeps what was typed in fields that its type does not
// use, and `sizeField` says whether `qty` or `notionalUsd` gives its size.
import { dec, roundDown } from '../decimal.js';
import { isFractionable, isGrey, isOption } from '../instruments.js';
import {
  FIELDS_OF_TYPE,
  durationsFor,
  lotOf,
  orderTypesFor,
  sessionsFor,
} from '../orders/choices.js';
import { unfilledAmount } from '../orders/costs.js';
import { effectOf, unfilledQty } from '../orders/holdings.js';
import { startingPrice } from './steps.js';

export const NUMBER_FIELDS = ['qty', 'notionalUsd', 'limitPrice', 'stopPrice', 'displayQty'];

/** The values with each number among them passed through `convert`. */
export function mapNumbers(values, convert) {
  const present = NUMBER_FIELDS.filter((name) => name in values);
  return {
    ...values,
    ...Object.fromEntries(present.map((name) => [name, convert(values[name], name)])),
  };
}

export const fieldsOf = ({ orderType, sizeField }) => [...FIELDS_OF_TYPE[orderType], sizeField];

/** The values that a draft may choose from, by field. */
export function choicesFor({ orderType, sizeField }, { instrument, mode }) {
  const sizing = sizeField === 'qty' ? 'whole' : 'amount';
  return {
    sizeField: isFractionable(instrument) ? ['notionalUsd', 'qty'] : ['qty'],
    orderType: orderTypesFor(instrument, { mode }),
    session: sessionsFor(instrument, { orderType, sizing }),
    tif: durationsFor(instrument, { orderType }),
  };
}

/** All that changes when the customer makes a choice: those that it rules out give way to it. */
export function changesFor(draft, chosen, context) {
  const changes = { ...chosen };
  const next = () => ({ ...draft, ...changes });
  // "Sell all" goes by shares, which must not take Lite's amount away from the next purchase.
  const isPlainBuy =
    chosen.side === 'buy' && context.mode === 'lite' && draft.orderType === 'market';
  if (isPlainBuy && draft.side === 'sell' && isFractionable(context.instrument))
    changes.sizeField = 'notionalUsd';
  const amountTypes = orderTypesFor(context.instrument, { sizing: 'amount' });
  if (next().sizeField !== 'qty' && !amountTypes.includes(next().orderType)) {
    Object.assign(changes, chosen.orderType ? { sizeField: 'qty' } : { orderType: 'limit' });
  }
  const choices = choicesFor(next(), context);
  for (const name of ['session', 'tif']) {
    if (!choices[name].includes(next()[name])) changes[name] = choices[name][0];
  }
  if (fieldsOf(next()).includes('limitPrice') && !next().limitPrice) {
    changes.limitPrice = startingPrice(next().side, context);
  }
  return changes;
}

/** One lot to open a position, all of an option's to close it, and no guess at a sale of shares. */
function startingQty(side, { instrument, holding }) {
  if (effectOf(instrument, side, holding) === 'open') return String(lotOf(instrument));
  return isOption(instrument) ? holding.free : null;
}

/** The draft that a ticket opens with. `wanted` is whatever the link to it asked for. */
export function newDraft(wanted, context) {
  const { instrument, mode } = context;
  const { side } = wanted;
  const isPlain = mode === 'lite' && !isOption(instrument) && !isGrey(instrument);
  const byAmount = isFractionable(instrument) && (wanted.notionalUsd || (isPlain && !wanted.qty));
  const usualType = (isPlain || byAmount) && !wanted.limitPrice ? 'market' : 'limit';
  const isOffered = orderTypesFor(instrument, { mode }).includes(wanted.orderType);

  const draft = {
    side,
    sizeField: byAmount ? 'notionalUsd' : 'qty',
    qty: wanted.qty ?? (byAmount ? null : startingQty(side, context)),
    notionalUsd: wanted.notionalUsd ?? null,
    limitPrice: wanted.limitPrice ?? null,
    stopPrice: wanted.stopPrice ?? null,
    displayQty: wanted.displayQty ?? null,
    session: wanted.session,
    tif: wanted.tif,
  };
  const orderType = isOffered ? wanted.orderType : usualType;
  return { ...draft, ...changesFor(draft, { orderType }, context) };
}

/** The draft that amends a working order. */
export function draftOf(order) {
  const { side, orderType, session, tif } = order;
  const numbers = Object.fromEntries(NUMBER_FIELDS.map((name) => [name, order[name]]));
  const sizeField = order.notionalUsd === null ? 'qty' : 'notionalUsd';
  return { side, orderType, session, tif, sizeField, ...numbers };
}

/** What a new ticket wants in order to ask again for all that an ended order left unfilled. */
export function remainderOf(order) {
  const { sizeField, ...terms } = draftOf(order);
  const size = sizeField === 'qty' ? unfilledQty(order) : roundDown(unfilledAmount(order), 2);
  const wanted = { ...terms, qty: null, [sizeField]: String(size) };
  return Object.fromEntries(Object.entries(wanted).filter(([, value]) => value !== null));
}

/** What a draft would order. An amendment also carries what its `order` has done so far. */
export function ticketOf(draft, order) {
  const { side, orderType, session, tif } = draft;
  const used = fieldsOf(draft);
  const numbers = NUMBER_FIELDS.map((name) => [name, used.includes(name) ? draft[name] : null]);
  const ticket = { side, orderType, session, tif, ...Object.fromEntries(numbers) };
  if (!order) return ticket;
  const { filledQty, filledValue, feePaid, heldCash, triggeredAt } = order;
  return { ...ticket, filledQty, filledValue, feePaid, heldCash, triggeredAt };
}

/** The fields in which a ticket differs from the order that it amends. */
export function amendmentOf(ticket, order) {
  const changed = NUMBER_FIELDS.filter(
    (name) => ticket[name] && !dec(ticket[name]).eq(order[name]),
  );
  if (ticket.tif !== order.tif) changed.push('tif');
  return Object.fromEntries(changed.map((name) => [name, ticket[name]]));
}
