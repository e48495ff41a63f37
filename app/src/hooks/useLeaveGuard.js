import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../store/dialog';

const QUESTION = {
  message: 'It has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before a screen with unsent work closes, or calls `stepBack` instead while there is one.
 * Gives `leave(navigate)`, which does neither.
 */
export function useLeaveGuard(hasUnsentWork, title, stepBack) {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  usePreventRemove(hasUnsentWork, async ({ data: { action } }) => {
    if (isLeaving.current) navigation.dispatch(action);
    else if (stepBack) stepBack();
    else if (await confirm({ title, ...QUESTION })) navigation.dispatch(action);
  });
  return (navigate) => {
    isLeaving.current = true;
    if (navigation.isFocused()) navigate();
  };
}
