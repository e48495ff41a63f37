import { formatDate } from '@aliquot/core/dates';
import { formatMoney } from '@aliquot/core/format';
import { FormScreen } from '../../components/forms/FormScreen';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { AMOUNT_RULE, AmountField, CurrencyChoice } from '../../components/funding/AmountField';
import { FundingGate } from '../../components/funding/FundingGate';
import { RadioRows } from '../../components/forms/RadioRows';
import { useStartTransfer } from '../../hooks/funding/transfers';
import { Empty, Loaded, Notice, Screen } from '../../components/kit';
import { useApi } from '../../hooks/useApi';
import { useAccount } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { confirm } from '../../store/dialog';
import { readNumber } from '../../utils/forms';
import { NO_BANK_ACCOUNT } from './BankAccountsScreen';

const TITLE = 'Withdraw';

const optionOf = ({ id, bankName, lastDigits }) => ({
  value: id,
  icon: 'business-outline',
  label: bankName,
  detail: `Ending ${lastDigits}`,
});

const questionOf = ({ amount, currency }, { bankName, lastDigits }) => ({
  title: `Withdraw ${formatMoney(readNumber(amount), currency)}?`,
  message: `It goes to ${bankName} ending ${lastDigits}, with no fee from us. You cannot cancel it afterwards.`,
  confirmLabel: 'Withdraw',
});

function WithdrawalForm({ banks, cash }) {
  const start = useStartTransfer();
  const form = useForm({
    initialValues: {
      kind: 'withdrawal',
      currency: 'USD',
      amount: '',
      bankAccountId: banks[0].id,
      ...PROOF_VALUES,
    },
    rules: { amount: AMOUNT_RULE, ...PROOF_RULES },
    async onSubmit(values) {
      const bank = banks.find(({ id }) => id === values.bankAccountId);
      if (await confirm(questionOf(values, bank))) await start(withProof(values));
    },
  });
  const { currency, bankAccountId } = form.values;
  const { amount, unsettled, settlesOn } = cash.find((row) => row.currency === currency);

  return (
    <FormScreen form={form} title={TITLE} action="Continue" movesMoney>
      <CurrencyChoice value={currency} onChange={form.handleChange('currency')} />
      <AmountField
        form={form}
        most={amount}
        hint={`You can withdraw ${formatMoney(amount, currency)}`}
      />
      {Boolean(settlesOn) && (
        <Notice icon="time">
          Another {formatMoney(unsettled, currency)} from recent sales settles by{' '}
          {formatDate(settlesOn)}.
        </Notice>
      )}
      <RadioRows
        label="Send to"
        options={banks.map(optionOf)}
        value={bankAccountId}
        onChange={form.handleChange('bankAccountId')}
      />
      <ProofField form={form} />
    </FormScreen>
  );
}

function Withdrawal({ navigation }) {
  const banks = useApi('/bank-accounts');
  const cash = useApi('/withdrawable', { accountId: useAccount().id }, { staleTime: 0 });
  if (banks.data?.length > 0 && cash.data)
    return <WithdrawalForm banks={banks.data} cash={cash.data} />;

  const action = {
    label: 'Add bank account',
    onPress: () => navigation.navigate('NewBankAccount'),
  };
  return (
    <Screen title={TITLE}>
      <Loaded query={banks.data ? cash : banks}>
        {() => <Empty {...NO_BANK_ACCOUNT} action={action} />}
      </Loaded>
    </Screen>
  );
}

export const WithdrawScreen = ({ navigation }) => (
  <FundingGate title={TITLE}>
    <Withdrawal navigation={navigation} />
  </FundingGate>
);
