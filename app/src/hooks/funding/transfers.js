import { useNavigation } from '@react-navigation/native';
import { queryClient } from '../../api/query-client';
import { keyOf, refreshAccounts, useApi } from '../useApi';
import { useAccount } from '../useCustomer';
import { usePostOnce } from '../usePostOnce';
import { readNumber } from '../../utils/forms';

/** It is read with the account's id, so that the account's events refresh it. */
export const useTransfer = (id) => useApi(`/transfers/${id}`, { accountId: useAccount().id });

/** Gives `send(values)`, which makes a transfer on this account once, however often it is retried. */
export function useSendTransfer() {
  const accountId = useAccount().id;
  const post = usePostOnce('/transfers');
  return async (values) => {
    const transfer = await post({ ...values, accountId, amount: readNumber(values.amount) });
    queryClient.setQueryData(keyOf(`/transfers/${transfer.id}`, { accountId }), transfer);
    refreshAccounts();
    return transfer;
  };
}

/** The same, and then the transfer's own screen takes the place of the form. */
export function useStartTransfer() {
  const navigation = useNavigation();
  const send = useSendTransfer();
  return async (values) => {
    const { id } = await send(values);
    if (navigation.isFocused()) navigation.replace('Transfer', { transferId: id });
  };
}
