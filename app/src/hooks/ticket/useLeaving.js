import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../../store/dialog';
import { receiveOrder } from '../orders/useOrder';

const DISCARD = {
  title: 'Discard this ticket?',
  message: 'What you entered has not been sent.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};
const LEAVE_UNANSWERED = {
  title: 'Leave without an answer?',
  message: 'Your order may have gone through. Look in Orders before you place it again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

/** Gives `showStatus(order)`, which leaves the ticket for the order that it has sent. */
export function useExit() {
  const navigation = useNavigation();
  const isSent = useRef(false);

  function showStatus(order) {
    receiveOrder(order);
    if (!navigation.isFocused()) return;
    isSent.current = true;
    const cameFromIt = navigation.getState().routes.at(-2)?.params?.orderId === order.id;
    if (cameFromIt) navigation.goBack();
    else navigation.replace('OrderStatus', { orderId: order.id });
  }

  return { showStatus, hasSent: () => isSent.current };
}

/** Going back steps from the review to the form, and asks before anything would be lost. */
export function useBackGuard(isGuarded, { exit, review }) {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({ data: { action } }) => {
    const isInDoubt = review.isSending || review.isUnanswered;
    if (exit.hasSent()) navigation.dispatch(action);
    else if (review.isOpen && !isInDoubt) review.close();
    else if (await confirm(isInDoubt ? LEAVE_UNANSWERED : DISCARD)) navigation.dispatch(action);
  });
}
