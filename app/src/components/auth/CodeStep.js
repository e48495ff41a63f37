import { checkCode } from '@aliquot/core/credentials';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { Button } from '../kit';
import { CodeField } from './CodeField';
import { FormScreen, Intro } from './FormScreen';

/**
 * The screen that asks for a code once it has been sent. `more` adds `{values, rules, render(form)}`
 * to its form, and `change` is the `{label, onPress}` that goes back to where it was sent.
 */
export function CodeStep({ title, message, action, resend, onSubmit, change, more }) {
  const form = useForm({
    initialValues: { code: '', ...more?.values },
    rules: { code: ruledBy(checkCode), ...more?.rules },
    onSubmit,
  });
  return (
    <FormScreen {...{ form, title, action }} isDisposable>
      <Intro title="Enter your code">{message}</Intro>
      <CodeField form={form} resend={resend} />
      {more?.render(form)}
      <Button kind="link" {...change} />
    </FormScreen>
  );
}
