import { checkDisplayName, checkEmail, checkPassword } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { EmailField, PasswordField } from '../../components/auth/CredentialFields';
import { Button, Column, FormError, FormField, Screen, Text } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

const RULES = {
  displayName: ruledBy(checkDisplayName),
  email: ruledBy(checkEmail),
  password: ruledBy(checkPassword),
};

export function SignUpScreen() {
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    rules: RULES,
    onSubmit: async (details) => beginSession(await api.post('/auth/register', details)),
  });
  return (
    <Screen
      title="Create account"
      footer={<Button label="Sign up" busy={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Column>
        <Text variant="title">Start with practice money</Text>
        <Text color="grey">You need no ID and no deposit to try Aliquot.</Text>
      </Column>
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        hint="Shown on your posts in the community"
        autoComplete="name"
      />
      <EmailField form={form} />
      <PasswordField form={form} isNew />
      <FormError form={form} />
    </Screen>
  );
}
