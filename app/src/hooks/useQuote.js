import { QUOTE_FRESH_MS, isStale } from '@aliquot/core/quotes';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '../api/server-clock';
import { useQuotes } from '../store/quotes';
import { watchSymbol } from '../ws/subscriptions';
import { useMarketStatus } from './useMarketStatus';

/** A symbol's live quote, or undefined. Call it in the smallest component that shows the price. */
export function useQuote(symbol) {
  useFocusEffect(useCallback(() => watchSymbol(symbol), [symbol]));
  return useQuotes((quotes) => quotes[symbol]);
}

/** Whether a quote is over 15 seconds old, by the server's clock, while its market is open. */
export function useIsDelayed(quote, market) {
  const asOf = quote?.asOf;
  const onceStale = useCallback(
    (notify) => {
      const waitMs = Date.parse(asOf) + QUOTE_FRESH_MS - serverNow();
      const timer = waitMs >= 0 ? setTimeout(notify, waitMs + 100) : undefined;
      return () => clearTimeout(timer);
    },
    [asOf],
  );
  const isOld = useSyncExternalStore(
    onceStale,
    () => Boolean(quote) && isStale(quote, serverNow()),
  );
  return Boolean(useMarketStatus(market)?.isOpen) && isOld;
}
