import { FormScreen } from '../../components/forms/FormScreen';
import { AMOUNT_RULE, AmountField, CurrencyChoice } from '../../components/funding/AmountField';
import { FundingGate } from '../../components/funding/FundingGate';
import { RadioRows } from '../../components/forms/RadioRows';
import { useStartTransfer } from '../../hooks/funding/transfers';
import { Text } from '../../components/kit';
import { useCapabilities } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';

const METHODS = [
  {
    value: 'bank',
    icon: 'business-outline',
    label: 'Bank transfer',
    detail: 'Ready once we see it arrive',
  },
  { value: 'card', icon: 'card-outline', label: 'Card', detail: 'Ready as soon as you have paid' },
];

const methodsOf = (capabilities) => METHODS.filter(({ value }) => capabilities[`${value}Deposits`]);

function DepositForm() {
  const methods = methodsOf(useCapabilities());
  const form = useForm({
    initialValues: { kind: 'deposit', method: methods[0].value, currency: 'USD', amount: '' },
    rules: { amount: AMOUNT_RULE },
    onSubmit: useStartTransfer(),
  });
  return (
    <FormScreen form={form} title="Deposit" action="Continue" movesMoney>
      <CurrencyChoice value={form.values.currency} onChange={form.handleChange('currency')} />
      <AmountField form={form} />
      <RadioRows
        label="Pay by"
        options={methods}
        value={form.values.method}
        onChange={form.handleChange('method')}
      />
      <Text variant="caption">
        We charge nothing for deposits. Pay from an account or card in your own name.
      </Text>
    </FormScreen>
  );
}

export const DepositScreen = () => (
  <FundingGate title="Deposit" isOffered={(capabilities) => methodsOf(capabilities).length > 0}>
    <DepositForm />
  </FundingGate>
);
