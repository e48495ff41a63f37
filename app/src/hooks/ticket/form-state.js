// The ticket's text as formik holds it, and how a key or a choice changes it.
import { toCents } from '@aliquot/core/decimal';
import { NUMBER_FIELDS, changesFor, fieldsOf, mapNumbers } from '@aliquot/core/ticket/draft';
import { stepField } from '@aliquot/core/ticket/steps';
import { validateYupSchema, yupToFormErrors } from 'formik';
import { object, string } from 'yup';
import { readNumber, ruledBy, writeNumber } from '../../utils/forms';
import { withQuote } from './useTicketContext';

const A_NUMBER = ruledBy(
  (typed) => typed.trim() && readNumber(typed) === null && 'Enter a number, in digits',
);
export const RULES = Object.fromEntries(
  NUMBER_FIELDS.map((name) => [
    name,
    A_NUMBER.when(['orderType', 'sizeField'], ([orderType, sizeField], rule) =>
      fieldsOf({ orderType, sizeField }).includes(name) ? rule : string(),
    ),
  ]),
);
const SCHEMA = object(RULES);

/** A price keeps its cents, so that it holds its width while it is stepped. */
export const textOf = (value, name) =>
  writeNumber(
    value && name.endsWith('Price') && toCents(value).eq(value) ? toCents(value).toFixed(2) : value,
  );

// Formik's own check is asynchronous, which would draw the ticket twice for each key.
function errorsOf(values) {
  try {
    validateYupSchema(values, SCHEMA, true);
    return {};
  } catch (error) {
    return yupToFormErrors(error);
  }
}

/** Formik's state with new `texts`. `entered` names those that the customer gave. */
export function withTexts(state, texts, entered = Object.keys(texts)) {
  const values = { ...state.values, ...texts };
  const touched = { ...state.touched, ...Object.fromEntries(entered.map((name) => [name, true])) };
  return { ...state, values, touched, errors: errorsOf(values), status: undefined };
}

export function withChoice(state, chosen, context) {
  // A limit that the customer has not set follows the side.
  const reprices = chosen.side && !state.touched.limitPrice;
  const changes = changesFor(
    mapNumbers(state.values, readNumber),
    reprices ? { ...chosen, limitPrice: null } : chosen,
    withQuote(context),
  );
  return withTexts(state, mapNumbers(changes, textOf), Object.keys(chosen));
}

export function withStep(state, name, direction, context) {
  const value = stepField(
    mapNumbers(state.values, readNumber),
    name,
    direction,
    withQuote(context),
  );
  return withChoice(state, { [name]: value }, context);
}
