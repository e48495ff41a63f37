import { api } from '../../api/client';
import { showToast } from '../../components/kit';
import { confirm } from '../../store/dialog';
import { useAction } from '../useAction';
import { refresh, refreshAccounts } from '../useApi';

export const useSetPlanStatus = ({ id }) =>
  useAction(async (status) => {
    await api.patch(`/autoinvest/${id}`, { status });
    await refresh('/autoinvest');
  });

export const useDeletePlan = (onDeleted) =>
  useAction(async ({ id, symbol }) => {
    const isSure = await confirm({
      title: `Delete your ${symbol} plan?`,
      message: 'It will buy nothing more. The shares that it has bought stay yours.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isSure) return;
    await api.delete(`/autoinvest/${id}`);
    await refreshAccounts();
    showToast('Plan deleted');
    onDeleted();
  });
