import { checkDisplayName } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { NameField } from '../../components/auth/CredentialFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from '../../hooks/useFinish';

export function DisplayNameScreen() {
  const finish = useFinish();
  const form = useForm({
    initialValues: { displayName: useUser().displayName },
    rules: { displayName: ruledBy(checkDisplayName) },
    onSubmit: (changes) => finish(api.patch('/me', changes), 'Your name is saved'),
  });
  return (
    <FormScreen form={form} title="Profile" action="Save">
      <NameField form={form} autoFocus onSubmitEditing={form.submitForm} />
    </FormScreen>
  );
}
