import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { watchSymbol } from '../../ws/subscriptions';

// Rows that only fly past are never subscribed.
const viewabilityConfig = { itemVisiblePercentThreshold: 1, minimumViewTime: 150 };

const symbolsOf = ({ item: { call, put } }) => [call?.symbol, put?.symbol].filter(Boolean);

/** Gives the FlatList props that keep quotes coming for the chain's rows in view, and no others. */
export function useVisibleQuotes() {
  const [symbols, setSymbols] = useState([]);
  useFocusEffect(
    useCallback(() => {
      const releases = symbols.map(watchSymbol);
      return () => releases.forEach((release) => release());
    }, [symbols]),
  );
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setSymbols(viewableItems.flatMap(symbolsOf)),
    [],
  );
  return { viewabilityConfig, onViewableItemsChanged };
}
