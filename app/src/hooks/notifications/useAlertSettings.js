import { api } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { useAction } from '../useAction';
import { keyOf, useApi } from '../useApi';

const PATH = '/alert-settings';

/** `{topic: isOn}`. */
export const useAlertSettings = () => useApi(PATH);

/** The same outside a component. The socket keeps them current, so they are rarely fetched. */
export const readAlertSettings = () =>
  queryClient.fetchQuery({
    queryKey: keyOf(PATH),
    queryFn: () => api.get(PATH),
    staleTime: Infinity,
  });

export const receiveAlertSettings = (settings) => queryClient.setQueryData(keyOf(PATH), settings);

export const useChangeAlertSettings = () =>
  useAction((changes) => api.patch(PATH, changes), { onSuccess: receiveAlertSettings });
