import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../../store/dialog';
import { receiveOrder } from '../orders/useOrder';

const BACK_ACTIONS = ['GO_BACK', 'POP'];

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
  const source = useRoute().key;
  const isSent = useRef(false);

  function showStatus(order) {
    receiveOrder(order);
    const { key: target, routes } = navigation.getState();
    const index = routes.findIndex(({ key }) => key === source);
    // The customer left without waiting for the answer.
    if (index < 0) return;
    isSent.current = true;
    const cameFromIt = routes[index - 1].params?.orderId === order.id;
    const action = cameFromIt
      ? StackActions.pop()
      : StackActions.replace('OrderStatus', { orderId: order.id });
    navigation.dispatch({ ...action, source, target });
  }

  return { showStatus, hasSent: () => isSent.current };
}

/** Going back steps from the review to the form, and asks before anything would be lost. */
export function useBackGuard(isGuarded, { exit, review }) {
  const navigation = useNavigation();
  usePreventRemove(isGuarded, async ({ data: { action } }) => {
    const isInDoubt = review.isSending || review.isUnanswered;
    if (exit.hasSent()) navigation.dispatch(action);
    else if (review.isOpen && !isInDoubt && BACK_ACTIONS.includes(action.type)) review.close();
    else if (await confirm(isInDoubt ? LEAVE_UNANSWERED : DISCARD)) navigation.dispatch(action);
  });
}
