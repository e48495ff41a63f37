import { createContext, useContext } from 'react';
import { api } from '../api/client';
import { queryClient } from '../api/query-client';
import { usePreferences } from '../store/preferences';
import { useAction } from './useAction';
import { keyOf, refreshAccounts, useApi } from './useApi';

export const CustomerContext = createContext({});

/** The signed-in User. */
export const useUser = () => useContext(CustomerContext).user;
export const useIsPro = () => useUser().mode === 'pro';

export const useAccounts = () => useContext(CustomerContext).accounts;
/** The Account that the Live/Demo bar has chosen, with its balances. Onboarding has none yet. */
export const useAccount = () => useContext(CustomerContext).account;

/** What this server is set up to do, such as `liveTrading`. */
export const useCapabilities = () => useApi('/capabilities').data ?? {};

export const chooseAccount = (accountKind) => usePreferences.setState({ accountKind });

export const useUpdateUser = () =>
  useAction(async (changes) =>
    queryClient.setQueryData(keyOf('/me'), await api.patch('/me', changes)),
  );

export const useOpenDemo = () =>
  useAction(async () => {
    await api.post('/accounts', { kind: 'demo' });
    chooseAccount('demo');
    await refreshAccounts();
  });
