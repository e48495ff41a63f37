import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import { useApi } from './useApi';
import { useUser } from './useCustomer';

const REFETCH_MS = 30_000;

export const instrumentPath = (symbol) => `/instruments/${encodeURIComponent(symbol)}`;

/** A `useApi` for figures that drift with the market. It refetches while its screen is in front. */
export function useDrifting(path, params, options) {
  const isFocused = useIsFocused();
  return useApi(path, params, { subscribed: isFocused, refetchInterval: REFETCH_MS, ...options });
}

/** The instruments that match some words and suit the customer's mode. No words find the most traded. */
export function useInstrumentSearch(words, params) {
  const q = words.trim();
  return useApi(
    '/instruments',
    { q, mode: useUser().mode, limit: q ? 20 : 10, ...params },
    { placeholderData: keepPreviousData, meta: { isTransient: q !== '' } },
  );
}

const bySymbol = (rows) => Object.fromEntries(rows.map(({ symbol, closes }) => [symbol, closes]));

/** `{symbol: closes}` for the small charts of a whole list, in one call. */
export function useSparklines(instruments = []) {
  const symbols = [...new Set(instruments.map(({ symbol }) => symbol))].sort().join();
  const options = {
    enabled: symbols !== '',
    select: bySymbol,
    placeholderData: keepPreviousData,
    gcTime: REFETCH_MS,
  };
  return useDrifting('/sparklines', { symbols }, options).data ?? {};
}
