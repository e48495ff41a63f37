import { isFractionable, isGrey, isOption, titleOf } from '../../instruments.js';
import { FIELDS_OF_TYPE, durationsFor, orderTypesFor, sessionsFor, sizingOf } from '../choices.js';
import { ORDER_TYPE_LABELS, SESSION_LABELS } from '../labels.js';
import { either, problem } from './problem.js';

const FIELD_NAMES = Object.entries({
  stopPrice: 'stop price',
  limitPrice: 'limit price',
  displayQty: 'display quantity',
});

const spellOut = (labels, keys) => either(keys.map((key) => labels[key].toLowerCase()));

/** What it is about this order that narrows its choices. */
function subjectOf(instrument, sizing) {
  if (isGrey(instrument)) return 'Grey-market orders';
  if (isOption(instrument)) return 'Option orders';
  if (sizing === 'amount') return 'Orders by amount';
  if (sizing === 'fraction') return 'Orders for fractions';
}

export function checkSizing({ qty, notionalUsd }, { instrument }) {
  if (qty == null && notionalUsd == null) return problem('required', 'qty', 'Enter a quantity');
  if (notionalUsd == null) return;
  if (qty != null) return problem('not_allowed', 'qty', 'Give a quantity or an amount, not both');
  if (!isFractionable(instrument)) {
    const message = `${titleOf(instrument)} is not traded in fractions. Enter a whole quantity`;
    return problem('not_fractionable', 'notionalUsd', message);
  }
}

export function checkChoices(ticket, { instrument }) {
  const { orderType, session, tif } = ticket;
  const sizing = sizingOf(ticket);
  const subject = subjectOf(instrument, sizing);
  const forInstrument = `Orders for ${instrument.symbol}`;
  const ofType = `${ORDER_TYPE_LABELS[orderType]} orders`;

  const types = orderTypesFor(instrument, { sizing });
  if (!types.includes(orderType)) {
    const message = `${subject ?? forInstrument} must be ${spellOut(ORDER_TYPE_LABELS, types)} orders`;
    return problem('order_type', 'orderType', message, types);
  }
  const sessions = sessionsFor(instrument, { orderType, sizing });
  if (!sessions.includes(session)) {
    const who = subject ?? (instrument.market === 'US' ? ofType : forInstrument);
    const message = `${who} trade only in ${spellOut(SESSION_LABELS, sessions)}`;
    return problem('session', 'session', message, sessions);
  }
  if (!durationsFor(instrument, { orderType }).includes(tif)) {
    const message = `${isGrey(instrument) ? subject : ofType} are day orders`;
    return problem('time_in_force', 'tif', message, ['day']);
  }
}

export function checkFields(ticket) {
  const needed = FIELDS_OF_TYPE[ticket.orderType];
  for (const [field, name] of FIELD_NAMES) {
    const isGiven = ticket[field] != null;
    if (needed.includes(field) === isGiven) continue;
    return isGiven
      ? problem(
          'not_allowed',
          field,
          `${ORDER_TYPE_LABELS[ticket.orderType]} orders take no ${name}`,
        )
      : problem('required', field, `Enter a ${name}`);
  }
}
