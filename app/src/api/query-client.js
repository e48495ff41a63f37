import { DAY_MS } from '@aliquot/core/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { expo } from '../../app.json';

// Android cannot read back an entry over 2 MB, and a character can take three bytes.
const MOST_SAVED_CHARACTERS = 600_000;
const NEEDED_TO_START = ['/me', '/accounts'];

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

/** Keeps what the app needs to start, and then the most recent answers that fit. */
function serialize(saved) {
  const isNeeded = ({ queryKey: [path] }) => Number(NEEDED_TO_START.includes(path));
  const byWorth = (a, b) =>
    isNeeded(b) - isNeeded(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
  const queries = [];
  let room = MOST_SAVED_CHARACTERS;
  for (const query of [...saved.clientState.queries].sort(byWorth)) {
    const { length } = JSON.stringify(query);
    if (length > room) continue;
    room -= length;
    queries.push(query);
  }
  return JSON.stringify({ ...saved, clientState: { ...saved.clientState, queries } });
}

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, throttleTime: 3000, serialize }),
  maxAge: DAY_MS,
  buster: expo.version,
  dehydrateOptions: {
    // A refetch that failed offline must not take the last good data out of storage.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
  },
};
