import { formatQty } from '@aliquot/core/format';
import { SHARES_PER_CONTRACT, isOption } from '@aliquot/core/instruments';
import { FIELDS_OF_TYPE, lotOf } from '@aliquot/core/orders/choices';
import { memo } from 'react';
import { Column, Field, IconButton } from '../kit';
import { Fixes } from './Problems';

export const NUMBER_INPUT = { inputMode: 'decimal', autoComplete: 'off', maxLength: 24 };

const LABELS = {
  qty: 'Quantity',
  notionalUsd: 'Amount (USD)',
  limitPrice: 'Limit price',
  stopPrice: 'Stop price',
  displayQty: 'Display quantity',
};

function hintFor(name, instrument) {
  if (name === 'displayQty') return 'The market sees only this much at a time';
  if (name !== 'qty') return null;
  if (isOption(instrument)) return `Each contract is for ${SHARES_PER_CONTRACT} shares`;
  return lotOf(instrument) > 1 ? `In lots of ${formatQty(lotOf(instrument))} shares` : null;
}

const Steppers = memo(function Steppers({ name, noun, onStep }) {
  return (
    <>
      <IconButton icon="remove" label={`Lower ${noun}`} onPress={() => onStep(name, -1)} />
      <IconButton icon="add" label={`Raise ${noun}`} onPress={() => onStep(name, 1)} />
    </>
  );
});

/** A number of the ticket, with steppers that move it by a tick or a lot. */
export function NumberField({ form, name, unit }) {
  const { context } = form;
  const label = name === 'qty' && isOption(context.instrument) ? 'Contracts' : LABELS[name];
  const problem = form.problems.find(({ field }) => field === name);
  return (
    <Column gap={6}>
      <Field
        {...NUMBER_INPUT}
        selectTextOnFocus
        label={label}
        value={form.values[name]}
        error={problem?.message}
        hint={hintFor(name, context.instrument)}
        onChangeText={(text) => form.type(name, text)}
        after={
          <>
            {unit}
            <Steppers name={name} noun={label.toLowerCase()} onStep={form.step} />
          </>
        }
      />
      {problem && <Fixes form={form} problem={problem} />}
    </Column>
  );
}

/** The prices that the order's type needs. A stop that has triggered can no longer change. */
export function PriceFields({ form }) {
  const { orderType, triggeredAt } = form.ticket;
  return FIELDS_OF_TYPE[orderType]
    .filter((name) => name === 'limitPrice' || (name === 'stopPrice' && !triggeredAt))
    .map((name) => <NumberField key={name} form={form} name={name} />);
}
