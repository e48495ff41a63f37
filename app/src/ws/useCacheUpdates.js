import { useEffect } from 'react';
import { queryClient } from '../api/query-client';
import { keyOf, refreshAccounts } from '../hooks/useApi';
import { onServerEvent } from './events';

const ACCOUNT_EVENTS = ['order.update', 'transfer.update', 'account.update', 'account.reset'];
const GATHER_MS = 150;

/** Keeps cached data true: all of it after a reconnect, and the accounts' as their events come. */
export function useCacheUpdates() {
  useEffect(() => {
    let timer = null;
    const refreshSoon = () => {
      timer ??= setTimeout(() => {
        timer = null;
        refreshAccounts();
      }, GATHER_MS);
    };
    const stops = [
      onServerEvent('ready', () => queryClient.invalidateQueries()),
      onServerEvent('user.update', (user) => {
        queryClient.setQueryData(keyOf('/me'), user);
        refreshSoon();
      }),
      onServerEvent('notification', ({ target }) => target.accountId && refreshSoon()),
      ...ACCOUNT_EVENTS.map((type) => onServerEvent(type, refreshSoon)),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, []);
}
