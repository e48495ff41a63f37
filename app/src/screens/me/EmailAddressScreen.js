import { checkEmail } from '@aliquot/core/credentials';
import { useState } from 'react';
import { api } from '../../api/client';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailField } from '../../components/auth/CredentialFields';
import { FormScreen, Intro } from '../../components/auth/FormScreen';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { Button } from '../../components/kit';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from './useFinish';

const TITLE = 'E-mail address';

/** Verifies the present address, or changes to another. */
export function EmailAddressScreen() {
  const { email, emailVerifiedAt } = useUser();
  const finish = useFinish();
  const [isChanging, setChanging] = useState(Boolean(emailVerifiedAt));
  const [sentTo, setSentTo] = useState(null);

  const sendCode = async (values) =>
    setSentTo((await api.post('/me/email-code', isChanging ? withProof(values) : {})).sentTo);
  const form = useForm({
    initialValues: { email: '', ...PROOF_VALUES },
    rules: isChanging ? { email: ruledBy(checkEmail), ...PROOF_RULES } : {},
    onSubmit: sendCode,
  });
  const change = {
    label: 'Use another address',
    onPress() {
      form.setTouched({});
      setChanging(true);
      setSentTo(null);
    },
  };

  if (sentTo) {
    return (
      <CodeStep
        title={TITLE}
        message={`We have mailed it to ${sentTo}.`}
        action="Verify"
        resend={() => sendCode(form.values)}
        onSubmit={({ code }) =>
          finish(api.put('/me/email', { email: sentTo, code }), 'Your e-mail address is verified')
        }
        change={change}
      />
    );
  }
  return (
    <FormScreen form={form} title={TITLE} action="Send code">
      {isChanging ? (
        <>
          <Intro title="Change your address">
            It is now {email}. We will mail a code to the new one.
          </Intro>
          <EmailField form={form} />
          <ProofField form={form} />
        </>
      ) : (
        <>
          <Intro title="Verify your address">We will mail a code to {email}.</Intro>
          <Button kind="link" {...change} />
        </>
      )}
    </FormScreen>
  );
}
