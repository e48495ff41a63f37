import { ZERO } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { effectOf } from '@aliquot/core/orders/holdings';
import {
  NUMBER_FIELDS,
  amendmentOf,
  choicesFor,
  draftOf,
  mapNumbers,
  newDraft,
  ticketOf,
} from '@aliquot/core/ticket/draft';
import { useCallback, useMemo, useState } from 'react';
import { readNumber } from '../../utils/forms';
import { useForm } from '../useForm';
import { RULES, textOf, withChoice, withStep, withTexts } from './form-state';
import { useProblems } from './useProblems';
import { withQuote } from './useTicketContext';

const NOTHING_TO_SELL = 'There is nothing to sell';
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
 * would order. `problems` are to be shown, and a `blocker` says why it cannot go ahead. `choose`,
 * `step` and `choices` outlast a keystroke, so that the parts which take only them are not redrawn.
 */
export function useTicketForm({ context, wanted, order, onSubmit }) {
  const [initialValues] = useState(() =>
    mapNumbers(order ? draftOf(order) : newDraft(wanted, withQuote(context)), textOf),
  );
  const { values, touched, errors, status, isSubmitting, submitForm, setFormikState } = useForm({
    initialValues,
    rules: RULES,
    onSubmit: (typed) => onSubmit(ticketOf(mapNumbers(typed, readNumber), order)),
  });
  const { side, orderType, sizeField } = values;
  const { instrument, holding } = context;
  const draft = mapNumbers(values, readNumber);
  const ticket = ticketOf(draft, order);
  const broken = useProblems(ticket, context);
  const refused = Object.entries(errors).map(([field, message]) => ({ field, message }));
  const hasNothingToSell =
    !order && side === 'sell' && !isOption(instrument) && ZERO.gte(holding.free);

  return {
    context,
    order,
    values,
    draft,
    ticket,
    effect: effectOf(instrument, side, holding),
    choices: useMemo(
      () => choicesFor({ orderType, sizeField }, context),
      [orderType, sizeField, context],
    ),
    // A field that is merely empty is not marked as wrong.
    problems: [...refused, ...broken.filter(({ code }) => code !== 'required')],
    hasNothingToSell,
    blocker: hasNothingToSell
      ? NOTHING_TO_SELL
      : reasonToWait({ draft, ticket, order, problems: broken }),
    failure: status,
    isUntouched: Object.keys(touched).length === 0,
    hasTyped: NUMBER_FIELDS.some(
      (name) => touched[name] && values[name] && values[name] !== initialValues[name],
    ),
    isSubmitting,
    type: (name, text) => setFormikState((state) => withTexts(state, { [name]: text })),
    choose: useCallback(
      (chosen) => setFormikState((state) => withChoice(state, chosen, context)),
      [setFormikState, context],
    ),
    step: useCallback(
      (name, direction) => setFormikState((state) => withStep(state, name, direction, context)),
      [setFormikState, context],
    ),
    submit: submitForm,
  };
}
