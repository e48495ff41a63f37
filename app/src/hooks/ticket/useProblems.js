import { problemsOf } from '@aliquot/core/ticket/estimate';
import { useQuotes } from '../../store/quotes';
import { withQuote } from './useTicketContext';

/**
 * A ticket's problems on the live quote. They are compared as text, so that a tick which leaves them
 * as they were redraws nothing.
 */
export const useProblems = (ticket, context) =>
  JSON.parse(useQuotes((quotes) => JSON.stringify(problemsOf(ticket, withQuote(context, quotes)))));
