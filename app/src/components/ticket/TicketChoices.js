import { effectOf } from '@aliquot/core/orders/holdings';
import { ORDER_TYPE_LABELS, TIF_LABELS } from '@aliquot/core/orders/labels';
import { describeAction } from '@aliquot/core/ticket/wording';
import { memo } from 'react';
import { SIDE_COLORS } from '../../utils/colors';
import { Button, Chips, ChoiceRow, Segments, optionsFrom } from '../kit';

export const CHOICES = {
  orderType: { label: 'Order type', labels: ORDER_TYPE_LABELS, Look: Chips },
  sizeField: { label: 'Order by', labels: { notionalUsd: 'By amount', qty: 'By shares' } },
  session: {
    label: 'Hours',
    labels: { regular: 'Regular', extended: 'Extended', overnight: '24-hour' },
  },
  tif: { label: 'Time in force', labels: TIF_LABELS },
};

const Offered = memo(function Offered({ name, allowed, value, onChoose }) {
  const { label, labels, Look = ChoiceRow } = CHOICES[name];
  const onChange = (chosen) => onChoose({ [name]: chosen });
  return <Look options={optionsFrom(labels, allowed)} {...{ label, value, onChange }} />;
});

/** One of `CHOICES`, with only what this order allows. Nothing, if that leaves no choice. */
export function Choice({ form: { choices, draft, choose }, name }) {
  if (choices[name].length < 2) return null;
  return <Offered name={name} allowed={choices[name]} value={draft[name]} onChoose={choose} />;
}

/** Sits inside the size's field, and swaps it between shares and an amount. */
export function UnitSwitch({ form }) {
  const other = form.choices.sizeField.find((name) => name !== form.draft.sizeField);
  if (!other) return null;
  return (
    <Button
      kind="link"
      icon="swap-vertical"
      label={other === 'qty' ? 'USD' : 'Shares'}
      aria-label={`Order ${CHOICES.sizeField.labels[other].toLowerCase()}`}
      onPress={() => form.choose({ sizeField: other })}
    />
  );
}

export const SideChoice = memo(function SideChoice({ side: chosen, context, onChoose }) {
  const { instrument, holding } = context;
  const options = Object.entries(SIDE_COLORS).map(([side, color]) => ({
    value: side,
    label: describeAction({ side, effect: effectOf(instrument, side, holding) }, instrument),
    color,
  }));
  return (
    <Segments
      label="Side"
      options={options}
      value={chosen}
      onChange={(side) => onChoose({ side })}
    />
  );
});
