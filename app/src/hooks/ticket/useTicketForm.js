import { toCents } from '@aliquot/core/decimal';
import {
  NUMBER_FIELDS,
  amendmentOf,
  changesFor,
  choicesFor,
  draftOf,
  fieldsOf,
  mapNumbers,
  newDraft,
  ticketOf,
} from '@aliquot/core/ticket/draft';
import { useState } from 'react';
import { string } from 'yup';
import { readNumber, ruledBy, writeNumber } from '../../utils/forms';
import { useForm } from '../useForm';
import { useProblems } from './useProblems';
import { withQuote } from './useTicketContext';

const A_NUMBER = ruledBy(
  (typed) => typed.trim() && readNumber(typed) === null && 'Enter a number, in digits',
);
const RULES = Object.fromEntries(
  NUMBER_FIELDS.map((name) => [
    name,
    A_NUMBER.when(['orderType', 'sizeField'], ([orderType, sizeField], rule) =>
      fieldsOf({ orderType, sizeField }).includes(name) ? rule : string(),
    ),
  ]),
);

// A price keeps its cents, so that it holds its width while it is stepped.
const textOf = (value, name) =>
  writeNumber(
    value && name.endsWith('Price') && toCents(value).eq(value) ? toCents(value).toFixed(2) : value,
  );

const NO_AMOUNT = 'Enter an amount';
const NO_CHANGE = 'Change something to amend this order';

function reasonToWait({ draft, ticket, order, problems }) {
  const wrong = problems.find(({ code }) => code !== 'required');
  if (wrong) return wrong.message;
  if (draft.sizeField === 'notionalUsd' && draft.notionalUsd === null) return NO_AMOUNT;
  if (problems.length > 0) return problems[0].message;
  return order && Object.keys(amendmentOf(ticket, order)).length === 0 ? NO_CHANGE : null;
}

/**
 * The ticket as it is typed. `values` hold the text, `draft` what it reads as, and `ticket` what it
 * would order. `problems` are to be shown, and a `blocker` says why it cannot go ahead.
 */
export function useTicketForm({ context, wanted, order, onSubmit }) {
  const [initialValues] = useState(() =>
    mapNumbers(order ? draftOf(order) : newDraft(wanted, withQuote(context)), textOf),
  );
  const formik = useForm({
    initialValues,
    rules: RULES,
    onSubmit: (typed) => onSubmit(ticketOf(mapNumbers(typed, readNumber), order)),
  });
  const { values, touched, errors, status } = formik;
  const draft = mapNumbers(values, readNumber);
  const ticket = ticketOf(draft, order);
  const broken = useProblems(ticket, context);
  const refused = Object.entries(errors).map(([field, message]) => ({ field, message }));

  function apply(texts, entered) {
    const marks = Object.fromEntries(entered.map((name) => [name, true]));
    formik.setStatus(undefined);
    formik.setTouched({ ...touched, ...marks }, false);
    formik.setValues({ ...values, ...texts });
  }

  function choose(chosen) {
    // A limit that the customer has not set follows the side.
    const reprices = chosen.side && !touched.limitPrice;
    const changes = changesFor(
      draft,
      reprices ? { ...chosen, limitPrice: null } : chosen,
      withQuote(context),
    );
    apply(mapNumbers(changes, textOf), Object.keys(chosen));
  }

  return {
    context,
    order,
    values,
    draft,
    ticket,
    choices: choicesFor(draft, context),
    // A field that is merely empty is not marked as wrong.
    problems: [...refused, ...broken.filter(({ code }) => code !== 'required')],
    blocker: reasonToWait({ draft, ticket, order, problems: broken }),
    failure: status,
    hasTyped: NUMBER_FIELDS.some(
      (name) => touched[name] && values[name] && values[name] !== initialValues[name],
    ),
    isSubmitting: formik.isSubmitting,
    type: (name, text) => apply({ [name]: text }, [name]),
    choose,
    submit: formik.submitForm,
  };
}
