import { checkDisplayName } from '@aliquot/core/credentials';
import { api } from '../../api/client';
import { FormScreen } from '../../components/auth/FormScreen';
import { FormField } from '../../components/kit';
import { useUser } from '../../hooks/useCustomer';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { useFinish } from './useFinish';

export function DisplayNameScreen() {
  const finish = useFinish();
  const form = useForm({
    initialValues: { displayName: useUser().displayName },
    rules: { displayName: ruledBy(checkDisplayName) },
    onSubmit: (changes) => finish(api.patch('/me', changes), 'Your name is saved'),
  });
  return (
    <FormScreen form={form} title="Profile" action="Save">
      <FormField
        form={form}
        name="displayName"
        label="Your name"
        hint="Shown on your posts in the community"
        autoComplete="name"
      />
    </FormScreen>
  );
}
