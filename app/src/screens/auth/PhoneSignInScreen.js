import { useState } from 'react';
import { api } from '../../api/client';
import { CodeStep } from '../../components/auth/CodeStep';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { PHONE_RULES, PHONE_VALUES, PhoneFields } from '../../components/auth/PhoneFields';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';

const sendCode = (number) => api.post('/auth/phone-code', number);

export function PhoneSignInScreen() {
  const [isSent, setSent] = useState(false);
  const form = useForm({
    initialValues: PHONE_VALUES,
    rules: PHONE_RULES,
    onSubmit: (number) => sendCode(number).then(() => setSent(true)),
  });

  return isSent ? (
    <CodeStep
      scene="phone"
      title="Sign in"
      message={`If ${form.values.phone.trim()} is linked to an account, we have texted it a code.`}
      action="Sign in"
      resend={() => sendCode(form.values)}
      onSubmit={async ({ code }) =>
        beginSession(await api.post('/auth/login', { ...form.values, code }))
      }
      change={{ label: 'Use another number', onPress: () => setSent(false) }}
    />
  ) : (
    <FormScreen form={form} title="Sign in" action="Send code" isDisposable>
      <Intro scene="phone" title="Sign in by phone">
        Use the number linked to your account.
      </Intro>
      <PhoneFields form={form} />
    </FormScreen>
  );
}
