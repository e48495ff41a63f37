import { checkEmail } from '@aliquot/core/credentials';
import { useState } from 'react';
import { api } from '../../api/client';
import { CodeStep } from '../auth/CodeStep';
import { EmailField } from '../auth/CredentialFields';
import { FormScreen } from '../forms/FormScreen';
import { Intro } from '../forms/Intro';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../auth/ProofField';
import { Button } from '../kit';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';

/** Verifies the present address, or changes to another. `finish(request, news)` sees it through. */
export function EmailAddressForm({ title, finish }) {
  const { email, emailVerifiedAt } = useUser();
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
        scene="mail"
        title={title}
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
    <FormScreen form={form} title={title} action="Send code">
      {isChanging ? (
        <>
          <Intro scene="mail" title="Change your address">
            It is now {email}. We will mail a code to the new one.
          </Intro>
          <EmailField form={form} />
          <ProofField form={form} />
        </>
      ) : (
        <>
          <Intro scene="mail" title="Verify your e-mail address">
            Before real money moves, we make sure that we can reach you at {email}.
          </Intro>
          <Button kind="link" {...change} />
        </>
      )}
    </FormScreen>
  );
}
