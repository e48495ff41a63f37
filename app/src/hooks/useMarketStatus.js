import { createContext, useContext } from 'react';
import { useApi } from './useApi';

const REFETCH_MS = 30_000;

// A context, because every price cell reads it and a query observer per cell is costly.
const MarketStatusContext = createContext();

export function MarketStatusProvider({ children }) {
  const markets = useApi('/markets', undefined, { refetchInterval: REFETCH_MS }).data;
  return <MarketStatusContext value={markets}>{children}</MarketStatusContext>;
}

/** A market's `{isOpen, opensAt, closesAt, today}`, or undefined until it has loaded. */
export const useMarketStatus = (market) =>
  useContext(MarketStatusContext)?.find((status) => status.market === market);
