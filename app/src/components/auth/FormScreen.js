import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useIsOffline } from '../../store/connection';
import { confirm } from '../../store/dialog';
import { Button, Column, FormError, Screen, Text } from '../kit';

const DISCARD = {
  title: 'Discard what you entered?',
  message: 'It has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export const Intro = ({ title, children }) => (
  <Column gap={2}>
    <Text variant="title">{title}</Text>
    {Boolean(children) && <Text color="grey">{children}</Text>}
  </Column>
);

/**
 * A screen that is one formik `form`, with its `action` pinned at the foot. Leaving asks before
 * anything typed is lost, unless it `isDisposable`. While there is an `onBack`, leaving calls that.
 */
export function FormScreen({
  form,
  action,
  onAction = form.submitForm,
  onBack,
  isDisposable,
  movesMoney,
  ...screen
}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isGuarded = Boolean(onBack) || (form.dirty && !isDisposable);
  usePreventRemove(isGuarded && !form.isSubmitting, async ({ data }) => {
    if (onBack) onBack();
    else if (await confirm(DISCARD)) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      <FormError form={form} />
      <Button
        label={action}
        busy={form.isSubmitting}
        disabled={movesMoney && isOffline}
        onPress={onAction}
      />
    </>
  );
  return <Screen footer={footer} {...screen} />;
}
