import { checkAccountNumber, checkBankName, checkSwiftCode } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { FormScreen } from '../../components/forms/FormScreen';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { FundingGate } from '../../components/funding/FundingGate';
import { FormField, Notice } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from '../../hooks/useFinish';

const TITLE = 'Add bank account';
const AS_TYPED = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };
const RULES = {
  bankName: ruledBy(checkBankName),
  swiftCode: ruledBy(checkSwiftCode),
  accountNumber: ruledBy(checkAccountNumber),
  ...PROOF_RULES,
};

function BankAccountForm() {
  const finish = useFinish('/bank-accounts');
  const form = useForm({
    initialValues: { bankName: '', swiftCode: '', accountNumber: '', ...PROOF_VALUES },
    rules: RULES,
    onSubmit: (values) =>
      finish(api.post('/bank-accounts', withProof(values)), 'Your bank account is saved'),
  });
  return (
    <FormScreen form={form} title={TITLE} action="Save bank account">
      <Notice>The account must be in your name, as it is on your ID.</Notice>
      <FormField form={form} name="bankName" label="Bank" autoCapitalize="words" />
      <FormField
        form={form}
        name="swiftCode"
        label="SWIFT code"
        hint="Also called a BIC"
        {...AS_TYPED}
      />
      <FormField form={form} name="accountNumber" label="Account number or IBAN" {...AS_TYPED} />
      <ProofField form={form} />
    </FormScreen>
  );
}

export const NewBankAccountScreen = () => (
  <FundingGate title={TITLE} inAnyAccount>
    <BankAccountForm />
  </FundingGate>
);
