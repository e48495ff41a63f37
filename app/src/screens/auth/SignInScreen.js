import { checkEmail } from '@aliquot/core/credentials';
import { string } from 'yup';
import { api } from '../../api/client';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen, Intro } from '../../components/auth/FormScreen';
import { Button, Rule } from '../../components/kit';
import { useCapabilities } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

export function SignInScreen({ navigation }) {
  const { mail, sms } = useCapabilities();
  const form = useForm({
    initialValues: { email: '', password: '' },
    rules: { email: ruledBy(checkEmail), password: string().required('Enter your password') },
    onSubmit: async (login) => beginSession(await api.post('/auth/login', login)),
  });
  return (
    <FormScreen form={form} title="Sign in" action="Sign in" isDisposable>
      <Intro title="Welcome back" />
      <EmailField form={form} />
      <PasswordField form={form} />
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
