import { totalsOf } from '@aliquot/core/portfolio';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useQuotes } from '../../store/quotes';
import { watchSymbol } from '../../ws/subscriptions';
import { revalue } from './usePortfolio';

const REVALUE_MS = 500;
const POSITIONS_PER_TASK = 20;
// Well inside the socket's limit. Any further positions move with each refetch.
const MAX_WATCHED = 500;

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Revalues in batches, so that a large portfolio does not block scrolling or taps. */
async function computeTotals(summary, quotes) {
  const positions = [];
  for (const position of summary.positions) {
    positions.push(revalue(position, quotes[position.symbol]));
    if (positions.length % POSITIONS_PER_TASK === 0) await yieldToEventLoop();
  }
  return totalsOf({ ...summary, positions });
}

/** A summary's totals at live prices, recomputed twice a second while its screen has focus. */
export function useLiveTotals(summary) {
  const [liveTotals, setLiveTotals] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const unsubscribes = summary.positions
        .slice(0, MAX_WATCHED)
        .map(({ symbol }) => watchSymbol(symbol));
      let isActive = true;
      let timer;
      let lastQuotes;
      async function updateTotals() {
        const quotes = useQuotes.getState();
        const totals = quotes !== lastQuotes && (await computeTotals(summary, quotes));
        if (!isActive) return;
        if (totals) setLiveTotals({ summary, totals });
        lastQuotes = quotes;
        timer = setTimeout(updateTotals, REVALUE_MS);
      }
      updateTotals();
      return () => {
        isActive = false;
        clearTimeout(timer);
        unsubscribes.forEach((unsubscribe) => unsubscribe());
      };
    }, [summary]),
  );

  return liveTotals?.summary === summary ? liveTotals.totals : summary.totals;
}
