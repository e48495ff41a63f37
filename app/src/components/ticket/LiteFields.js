import { explainType } from '@aliquot/core/ticket/wording';
import { useState } from 'react';
import { Button, Column, Text } from '../kit';
import { AmountField } from './AmountField';
import { NumberField, PriceFields } from './NumberField';
import { QuickSizes } from './QuickSizes';
import { Choice } from './TicketChoices';

/** How much, and nothing else until the customer asks for more. */
export function LiteFields({ form }) {
  const { draft } = form;
  const [wantsMore, setWantsMore] = useState(draft.orderType !== 'market');
  return (
    <Column gap={8}>
      {draft.sizeField === 'qty' ? (
        <NumberField form={form} name="qty" />
      ) : (
        <AmountField form={form} />
      )}
      <QuickSizes form={form} />
      {wantsMore || draft.orderType !== 'market' ? (
        <>
          <Choice form={form} name="sizeField" />
          <Choice form={form} name="orderType" />
          <Text variant="caption">{explainType(draft)}</Text>
          <PriceFields form={form} />
          <Column>
            <Choice form={form} name="tif" />
            <Choice form={form} name="session" />
          </Column>
        </>
      ) : (
        <Button
          kind="link"
          icon="options-outline"
          label="More options"
          onPress={() => setWantsMore(true)}
        />
      )}
    </Column>
  );
}
