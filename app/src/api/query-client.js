import { DAY_MS } from '@aliquot/core/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { expo } from '../../app.json';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls are always tried: one that fails says why, where a paused one would spin for ever.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: DAY_MS,
      retry: (failures, error) => failures < 1 && !error.isRefusal && error.code !== 'timeout',
    },
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 3000 }),
  maxAge: DAY_MS,
  buster: expo.version,
  dehydrateOptions: {
    // A refetch that failed offline must not take the last good data out of storage.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
  },
};
