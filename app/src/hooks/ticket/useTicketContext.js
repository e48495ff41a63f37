import { api } from '../../api/client';
import { queryClient } from '../../api/query-client';
import { receiveQuotes, useQuotes } from '../../store/quotes';
import { keyOf, useApi } from '../useApi';

const PATH = '/orders/context';
// Markets open and close while a ticket is on the screen.
const RECHECK_MS = 30_000;

/**
 * What `core` checks a ticket against, but for the quote, which goes to the live store. It is never
 * kept after its ticket closes, so that no ticket starts from old cash or an old price.
 */
export function useTicketContext(params) {
  return useApi(PATH, params, {
    async queryFn() {
      const { quote, ...context } = await api.get(PATH, params);
      if (quote) receiveQuotes([quote]);
      // The status screen then needs no call before it can show the outcome.
      queryClient.setQueryData(
        keyOf(`/instruments/${context.instrument.symbol}`),
        context.instrument,
      );
      return context;
    },
    enabled: Boolean(params.symbol),
    gcTime: 0,
    refetchInterval: RECHECK_MS,
    meta: { isTransient: true },
  });
}

/** The context with this moment's quote. Reading it subscribes to nothing. */
export const withQuote = (context, quotes = useQuotes.getState()) => ({
  ...context,
  quote: quotes[context.instrument.symbol],
});
