import { titleOf } from '@aliquot/core/instruments';
import { api } from '../api/client';
import { queryClient } from '../api/query-client';
import { showToast } from '../components/kit';
import { useAction } from './useAction';
import { keyOf, refresh, useApi } from './useApi';

const PATH = '/watchlist';

const pathOf = (symbol) => `${PATH}/${encodeURIComponent(symbol)}`;

/** Shows a change that the server has taken, without waiting for the whole list to come again. */
function showInList(symbol, added) {
  const others = (items) => items.filter((item) => item.symbol !== symbol);
  queryClient.setQueryData(keyOf(PATH), (items) => items && [...added, ...others(items)]);
  refresh(PATH);
}

export const useWatchlist = () => useApi(PATH);

/** `watch` takes `{symbol}`. `unwatch` takes an item of the list, and offers to undo. */
export function useWatchActions() {
  const watch = useAction(async ({ symbol, addedAt }) =>
    showInList(symbol, [await api.put(pathOf(symbol), { addedAt })]),
  );
  const unwatch = useAction(async (item) => {
    await api.delete(pathOf(item.symbol));
    showInList(item.symbol, []);
    const undo = { label: 'Undo', onPress: () => watch.mutate(item) };
    showToast(`${titleOf(item.instrument)} removed from your watchlist`, undo);
  });
  return { watch, unwatch };
}
