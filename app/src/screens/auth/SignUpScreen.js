import { checkDisplayName, checkEmail, checkPassword } from '@aliquot/core/credentials';
import { useRef } from 'react';
import { api } from '../../api/client';
import { EmailField, NameField, PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { Button } from '../../components/kit';
import { useForm } from '../../hooks/useForm';
import { beginSession } from '../../store/session';
import { ruledBy } from '../../utils/forms';

const RULES = {
  displayName: ruledBy(checkDisplayName),
  email: ruledBy(checkEmail),
  password: ruledBy(checkPassword),
};

export function SignUpScreen({ navigation }) {
  const email = useRef(null);
  const password = useRef(null);
  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    rules: RULES,
    onSubmit: async (details) => beginSession(await api.post('/auth/register', details)),
  });
  return (
    <FormScreen form={form} title="Create account" action="Sign up" isDisposable>
      <Intro scene="sprout" title="Start with practice money">
        You need no ID and no deposit to try Aliquot.
      </Intro>
      <NameField form={form} nextRef={email} />
      <EmailField form={form} ref={email} nextRef={password} />
      <PasswordField form={form} ref={password} isNew />
      <Button
        kind="link"
        label="I already have an account"
        onPress={() => navigation.replace('SignIn')}
      />
    </FormScreen>
  );
}
