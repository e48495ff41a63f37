import { checkAmount } from '@aliquot/core/conversion';
import { dec } from '@aliquot/core/decimal';
import { CURRENCIES } from '@aliquot/core/instruments';
import { StyleSheet } from 'react-native';
import { readNumber, ruledBy, writeNumber } from '../../utils/forms';
import { Button, Column, FormField, Segments, Text } from '../kit';

const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({ value, label: value }));

export const AMOUNT_RULE = ruledBy((typed) => checkAmount(readNumber(typed)));

export const CurrencyChoice = ({ label = 'Currency', ...choice }) => (
  <Column gap={4}>
    <Text variant="label" aria-hidden>
      {label}
    </Text>
    <Segments label={label} options={CURRENCY_OPTIONS} {...choice} />
  </Column>
);

/** The `amount` of a formik `form`, in its `currency`. `most` can be filled in, and warns above it. */
export function AmountField({ form, most, hint }) {
  const fill = () => form.setFieldValue('amount', writeNumber(most));
  const amount = readNumber(form.values.amount);
  // Once a transfer has been sent, `most` may already be without it.
  const isUnsent = !form.isSubmitting && !form.status;
  const isTooMuch = isUnsent && most && amount && dec(amount).gt(most);
  return (
    <FormField
      form={form}
      name="amount"
      label={`Amount (${form.values.currency})`}
      hint={hint}
      {...(isTooMuch && { error: `Insufficient funds. ${hint}` })}
      inputMode="decimal"
      after={
        dec(most ?? 0).gt(0) && <Button kind="link" label="All" onPress={fill} style={styles.all} />
      }
    />
  );
}

const styles = StyleSheet.create({ all: { marginRight: 6 } });
