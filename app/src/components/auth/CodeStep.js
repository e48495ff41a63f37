import { checkCode } from '@aliquot/core/credentials';
import { useForm } from '../../hooks/useForm';
import { ruledBy } from '../../utils/forms';
import { FormScreen } from '../forms/FormScreen';
import { Intro } from '../forms/Intro';
import { Button } from '../kit';
import { CodeField } from './CodeField';

/**
 * The screen that asks for a code once it has been sent. `more` adds `{values, rules, render(form)}`
 * to its form, and `change` is the `{label, onPress}` that goes back to where it was sent.
 */
export function CodeStep({ title, scene, message, action, resend, onSubmit, change, more }) {
  const form = useForm({
    initialValues: { code: '', ...more?.values },
    rules: { code: ruledBy(checkCode), ...more?.rules },
    onSubmit,
  });
  return (
    <FormScreen {...{ form, title, action }} isDisposable>
      <Intro scene={scene} title="Enter your code">
        {message}
      </Intro>
      <CodeField form={form} resend={resend} onComplete={more ? undefined : form.submitForm} />
      {more?.render(form)}
      <Button kind="link" {...change} />
    </FormScreen>
  );
}
