import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const MOST_SAVED = 300;

/** The latest quote of each symbol. Select one symbol, so that a tick redraws only its own cells. */
export const useQuotes = create(() => ({}));

export function receiveQuotes(quotes) {
  const held = useQuotes.getState();
  const newer = quotes.filter(({ symbol, sequence }) => !(held[symbol]?.sequence >= sequence));
  if (newer.length > 0)
    useQuotes.setState(Object.fromEntries(newer.map((quote) => [quote.symbol, quote])));
}

export function saveQuotes() {
  const newestFirst = Object.values(useQuotes.getState()).sort((a, b) => b.sequence - a.sequence);
  return AsyncStorage.setItem('quotes', JSON.stringify(newestFirst.slice(0, MOST_SAVED)));
}

export async function restoreQuotes() {
  receiveQuotes(JSON.parse(await AsyncStorage.getItem('quotes')) ?? []);
}
