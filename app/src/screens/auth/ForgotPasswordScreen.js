import { checkEmail, checkPassword } from '@aliquot/core/credentials';
import { useState } from 'react';
import { api } from '../../api/client';
import { CodeStep } from '../../components/auth/CodeStep';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

const NEW_PASSWORD = {
  values: { password: '' },
  rules: { password: ruledBy(checkPassword) },
  render: (form) => <PasswordField form={form} label="New password" isNew />,
};

const sendCode = (address) => api.post('/auth/reset-code', address);

export function ForgotPasswordScreen() {
  const [isSent, setSent] = useState(false);
  const form = useForm({
    initialValues: { email: '' },
    rules: { email: ruledBy(checkEmail) },
    onSubmit: (address) => sendCode(address).then(() => setSent(true)),
  });

  return isSent ? (
    <CodeStep
      scene="mail"
      title="Reset password"
      message={`If ${form.values.email.trim()} has an account, we have mailed it a code.`}
      action="Save and sign in"
      more={NEW_PASSWORD}
      resend={() => sendCode(form.values)}
      onSubmit={async (reset) =>
        beginSession(await api.post('/auth/reset', { ...form.values, ...reset }))
      }
      change={{ label: 'Use another address', onPress: () => setSent(false) }}
    />
  ) : (
    <FormScreen form={form} title="Reset password" action="Send code" isDisposable>
      <Intro scene="mail" title="Forgot your password?">
        We will mail you a code, so that you can choose a new one.
      </Intro>
      <EmailField form={form} onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
