import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useIsOffline } from '../../store/connection';
import { Button, FormError, Screen } from '../kit';

/**
 * A screen that is one formik `form`, with its `action` pinned at the foot. Leaving asks before
 * anything typed is lost, unless it `isDisposable`. While there is an `onBack`, leaving calls that.
 */
export function FormScreen({
  form,
  action,
  actionKind,
  onAction = form.submitForm,
  onBack,
  isDisposable,
  movesMoney,
  ...screen
}) {
  const isOffline = useIsOffline();
  const isGuarded = Boolean(onBack) || (form.dirty && !isDisposable);
  useLeaveGuard(isGuarded && !form.isSubmitting, 'Discard what you entered?', onBack);

  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={action}
        kind={actionKind}
        busy={form.isSubmitting}
        disabled={movesMoney && isOffline}
        onPress={onAction}
      />
    </>
  );
  return <Screen footer={footer} {...screen} />;
}
