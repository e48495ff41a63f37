import { analyseContract, midPrice, yearsUntil } from '@aliquot/core/options/analysis';
import { priceOrNull } from '@aliquot/core/quotes';
import { serverNow } from '../../api/server-clock';
import { useApi } from '../../hooks/useApi';
import { useQuote } from '../../hooks/useQuote';

/** A query for `{instrument, closesAt, daysLeft, hasEnded, rate, dividendYield}`. */
export const useContract = (symbol) => useApi(`/options/contracts/${encodeURIComponent(symbol)}`);

/** The implied volatility and Greeks at the live mid price, or null. */
export function useAnalysis(instrument) {
  const contract = useContract(instrument.symbol).data;
  const price = midPrice(useQuote(instrument.symbol));
  const spot = priceOrNull(useQuote(instrument.underlying)?.last);
  if (!contract) return null;

  const { closesAt, rate, dividendYield } = contract;
  const years = yearsUntil(Date.parse(closesAt), serverNow());
  return analyseContract(instrument, { price, spot, years, rate, dividendYield });
}
