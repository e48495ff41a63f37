import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../store/dialog';

const QUESTION = {
  message: 'What you wrote has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep writing',
  isDestructive: true,
};

/** Asks before a screen with unsent work closes. Gives `leave(navigate)`, which does not ask. */
export function useLeaveGuard(hasUnsentWork, title) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  usePreventRemove(hasUnsentWork, async ({ data: { action } }) => {
    if (isLeaving.current || (await confirm({ title, ...QUESTION }))) navigation.dispatch(action);
  });
  return (navigate) => {
    isLeaving.current = true;
    if (navigation.isFocused()) navigate();
  };
}
