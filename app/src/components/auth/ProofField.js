import { checkCode } from '@aliquot/core/credentials';
import { string } from 'yup';
import { api } from '../../api/client';
import { useAction } from '../../hooks/useAction';
import { useCapabilities, useUser } from '../../hooks/useCustomer';
import { ruledBy } from '../../utils/forms';
import { Button, Column, Text } from '../kit';
import { CodeField } from './CodeField';
import { PasswordField } from './CredentialFields';

export const PROOF_VALUES = { password: '', code: '', codeSentTo: '' };

export const PROOF_RULES = {
  password: string().when('codeSentTo', ([to], rule) =>
    to ? rule : rule.required('Enter your password'),
  ),
  code: string().when('codeSentTo', ([to], rule) => (to ? ruledBy(checkCode) : rule)),
};

/** A form's values as a request body, with the one proof that was given. */
export const withProof = ({ password, code, codeSentTo, ...values }) =>
  codeSentTo ? { ...values, code } : { ...values, password };

/** Asks for the password again, or for a code in its place. */
export function ProofField({ form, label = 'Your password' }) {
  const { mail, sms } = useCapabilities();
  const canSend = useUser().phone ? sms : mail;
  const { codeSentTo } = form.values;
  const send = async () =>
    form.setFieldValue('codeSentTo', (await api.post('/me/proof-code')).sentTo);
  const sending = useAction(send, { onSuccess: () => form.setFieldTouched('code', false, false) });

  return codeSentTo ? (
    <Column gap={8}>
      <Text color="grey">Enter the code that we sent to {codeSentTo}.</Text>
      <CodeField form={form} resend={send} />
      <Button
        kind="link"
        label="Use my password instead"
        onPress={() => form.setFieldValue('codeSentTo', '')}
      />
    </Column>
  ) : (
    <Column>
      <PasswordField form={form} label={label} hint="To confirm that it is you" />
      {canSend && (
        <Button
          kind="link"
          label="Send me a code instead"
          busy={sending.isPending}
          onPress={() => sending.mutate()}
        />
      )}
    </Column>
  );
}
