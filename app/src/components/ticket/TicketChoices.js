import { effectOf } from '@aliquot/core/orders/holdings';
import { ORDER_TYPE_LABELS, TIF_LABELS } from '@aliquot/core/orders/labels';
import { describeAction } from '@aliquot/core/ticket/wording';
import { SIDE_COLORS } from '../../utils/colors';
import { Button, Chips, Segments, optionsFrom } from '../kit';

export const CHOICES = {
  orderType: { label: 'Order type', labels: ORDER_TYPE_LABELS, Look: Chips },
  sizeField: { label: 'Order by', labels: { notionalUsd: 'By amount', qty: 'By shares' } },
  session: {
    label: 'Trading hours',
    labels: { regular: 'Regular', extended: 'Extended', overnight: '24-hour' },
  },
  tif: { label: 'Time in force', labels: TIF_LABELS },
};

/** One of `CHOICES`, with only what this order allows. Nothing, if that leaves no choice. */
export function Choice({ form, name }) {
  const { label, labels, Look = Segments } = CHOICES[name];
  if (form.choices[name].length < 2) return null;
  return (
    <Look
      label={label}
      options={optionsFrom(labels, form.choices[name])}
      value={form.draft[name]}
      onChange={(value) => form.choose({ [name]: value })}
    />
  );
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

export function SideChoice({ form }) {
  const { instrument, holding } = form.context;
  const options = Object.entries(SIDE_COLORS).map(([side, color]) => ({
    value: side,
    label: describeAction({ side, effect: effectOf(instrument, side, holding) }, instrument),
    color,
  }));
  return (
    <Segments
      label="Side"
      options={options}
      value={form.draft.side}
      onChange={(side) => form.choose({ side })}
    />
  );
}
