import { estimateOf } from '@aliquot/core/ticket/estimate';
import { useQuote } from '../useQuote';

/** A form's figures on the live quote, or null. Its caller redraws on every tick. */
export function useEstimate({ ticket, context }) {
  return estimateOf(ticket, { ...context, quote: useQuote(context.instrument.symbol) });
}
