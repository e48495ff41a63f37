import { ZERO } from '@aliquot/core/decimal';
import { formatQty } from '@aliquot/core/format';
import { useNavigation } from '@react-navigation/native';
import { api } from '../../api/client';
import { showToast } from '../../components/kit';
import { useIsOffline } from '../../store/connection';
import { confirm } from '../../store/dialog';
import { useAction } from '../useAction';
import { refreshAccounts } from '../useApi';
import { receiveOrder } from './useOrder';

const cancelQuestion = ({ side, title, filledQty }) => ({
  title: 'Cancel this order?',
  message: ZERO.eq(filledQty)
    ? `Your order to ${side} ${title} will be withdrawn, at no charge.`
    : `The ${formatQty(filledQty)} already filled will stand. The rest of your order to ${side} ${title} will be withdrawn.`,
  confirmLabel: 'Cancel order',
  cancelLabel: 'Keep order',
  isDestructive: true,
});

/** Amending and cancelling a working order. */
export function useOrderActions(order) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: orderId, symbol, side, awaiting } = order;
  const cancellation = useAction(() => api.delete(`/orders/${orderId}`), {
    onSuccess(reply) {
      receiveOrder(reply);
      showToast(reply.awaiting ? 'Asked the market to cancel' : 'Order cancelled');
    },
    onSettled: refreshAccounts,
  });

  return {
    canAmend: !isOffline && !awaiting,
    canCancel: !isOffline && awaiting !== 'cancel',
    isCancelling: cancellation.isPending,
    amend: () => navigation.navigate('Ticket', { symbol, side, orderId }),
    async cancel() {
      if (await confirm(cancelQuestion(order))) cancellation.mutate();
    },
  };
}
