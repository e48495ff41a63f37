import { checkPassword } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { PasswordField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { Intro } from '../../components/forms/Intro';
import { PROOF_RULES, PROOF_VALUES, ProofField, withProof } from '../../components/auth/ProofField';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from '../../hooks/useFinish';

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
      <Intro scene="lock" title="Choose a new password">
        Your other phones and browsers will be signed out.
      </Intro>
      <ProofField form={form} label="Current password" />
      <PasswordField form={form} name="newPassword" label="New password" isNew />
    </FormScreen>
  );
}
