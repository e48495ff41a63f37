import { checkEmail } from '@aliquot/core/credentials';
import { string } from 'yup';
import { api } from '../../api/client';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields';
import { Button, FormError, Screen, Text } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

export function SignInScreen() {
  const form = useForm({
    initialValues: { email: '', password: '' },
    rules: { email: ruledBy(checkEmail), password: string().required('Enter your password') },
    onSubmit: async (login) => beginSession(await api.post('/auth/login', login)),
  });
  return (
    <Screen
      title="Sign in"
      footer={<Button label="Sign in" busy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text variant="title">Welcome back</Text>
      <EmailField form={form} />
      <PasswordField form={form} />
      <FormError form={form} />
    </Screen>
  );
}
