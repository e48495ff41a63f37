import { totalsOf } from '@aliquot/core/portfolio';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useQuotes } from '../../store/quotes';
import { watchSymbol } from '../../ws/subscriptions';
import { revalue } from './usePortfolio';

const REVALUE_MS = 500;
// Well inside the socket's limit. Any further positions move with each refetch.
const MOST_WATCHED = 500;

/** A summary's totals at live prices. However many positions tick, it adds up twice a second. */
export function useLiveTotals(summary) {
  const [quotes, setQuotes] = useState(useQuotes.getState);
  const { positions } = summary;

  useFocusEffect(
    useCallback(() => {
      const stops = positions.slice(0, MOST_WATCHED).map(({ symbol }) => watchSymbol(symbol));
      const timer = setInterval(() => setQuotes(useQuotes.getState()), REVALUE_MS);
      return () => {
        clearInterval(timer);
        stops.forEach((stop) => stop());
      };
    }, [positions]),
  );

  return useMemo(() => {
    const live = summary.positions.map((position) => revalue(position, quotes[position.symbol]));
    return totalsOf({ ...summary, positions: live });
  }, [summary, quotes]);
}
