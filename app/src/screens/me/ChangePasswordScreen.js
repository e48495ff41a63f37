import { checkPassword } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen, Intro } from '../../components/auth/FormScreen';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from './useFinish';

export function ChangePasswordScreen() {
  const finish = useFinish();
  const form = useForm({
    initialValues: { newPassword: '', ...PROOF_VALUES },
    rules: { newPassword: ruledBy(checkPassword), ...PROOF_RULES },
    onSubmit: (values) =>
      finish(api.put('/me/password', withProof(values)), 'Your password is changed'),
  });
  return (
    <FormScreen form={form} title="Password" action="Save password">
      <Intro title="Choose a new password">
        Your other phones and browsers will be signed out.
      </Intro>
      <ProofField form={form} label="Current password" />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
    </FormScreen>
  );
}
