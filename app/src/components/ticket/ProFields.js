import { Column } from '../kit';
import { NumberField, PriceFields } from './NumberField';
import { QuickSizes } from './QuickSizes';
import { Choice, UnitSwitch } from './TicketChoices';

/** Every term of the order in view. An amendment shows only those that can change. */
export function ProFields({ form }) {
  const { sizeField, orderType } = form.draft;
  const isNew = !form.order;
  return (
    <Column gap={6}>
      {isNew && <Choice form={form} name="orderType" />}
      <PriceFields form={form} />
      <NumberField form={form} name={sizeField} unit={isNew && <UnitSwitch form={form} />} />
      {isNew && <QuickSizes form={form} />}
      {orderType === 'iceberg' && <NumberField form={form} name="displayQty" />}
      <Column>
        <Choice form={form} name="tif" />
        {isNew && <Choice form={form} name="session" />}
      </Column>
    </Column>
  );
}
