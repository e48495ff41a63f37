import { figuresOf } from '@aliquot/core/portfolio';
import { useIsFocused } from '@react-navigation/native';
import { useApi } from '../useApi';
import { useAccount } from '../useCustomer';

// Prices come over the socket. Exchange rates and the change of trade date come with a refetch.
const REFETCH_MS = 30_000;

/** The summary of the chosen account. */
export function usePortfolio() {
  const refetchInterval = useIsFocused() && REFETCH_MS;
  return useApi('/portfolio', { accountId: useAccount().id }, { refetchInterval });
}

/** A summary's position at a live quote, unless the server valued it at a newer one. */
export function revalue(position, quote) {
  if (!quote || quote.sequence <= position.quote?.sequence) return position;
  return { ...position, quote, ...figuresOf(position, quote) };
}
