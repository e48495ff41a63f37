import { checkEmail } from '@aliquot/core/credentials';
import { useRef } from 'react';
import { string } from 'yup';
import { api } from '../../api/client';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { Button, Rule } from '../../components/kit';
import { useCapabilities } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

export function SignInScreen({ navigation }) {
  const { mail, sms } = useCapabilities();
  const password = useRef(null);
  const form = useForm({
    initialValues: { email: '', password: '' },
    rules: { email: ruledBy(checkEmail), password: string().required('Enter your password') },
    onSubmit: async (login) => beginSession(await api.post('/auth/login', login)),
  });
  return (
    <FormScreen form={form} title="Sign in" action="Sign in" isDisposable>
      <Intro scene="lock" title="Welcome back" />
      <EmailField form={form} nextRef={password} />
      <PasswordField form={form} ref={password} />
      {mail && (
        <Button
          kind="link"
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      )}
      {sms && (
        <>
          <Rule />
          <Button
            kind="quiet"
            icon="phone-portrait-outline"
            label="Use a phone code"
            onPress={() => navigation.navigate('PhoneSignIn')}
          />
        </>
      )}
    </FormScreen>
  );
}
