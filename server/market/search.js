import { symbolCandidates } from '@aliquot/core/symbols';
import { topBy } from './ranking.js';
import { entryOf, lettersOf, rankerFor } from './search-matching.js';

// Above any day's turnover, so that a closer match always beats a busier instrument.
const RANK_STEP = 1e13;

/**
 * Finds instruments by symbol or name: the exact symbol in any spelling first, then by how closely
 * they match, and among equals the most traded. An option is found only by its exact symbol, and
 * nothing typed finds the most traded of all.
 */
export function createSearch({ instrumentOf, roughQuoteOf, dollars }) {
  const entries = new Map();
  const vocabulary = new Map();

  return {
    remove: (symbol) => void entries.delete(symbol),

    add(instrument) {
      const entry = entryOf(instrument, roughQuoteOf(instrument.symbol));
      entries.set(instrument.symbol, entry);
      for (const word of entry.words) {
        if (!vocabulary.has(word)) vocabulary.set(word, lettersOf(word));
      }
    },

    find(query, limit, accepts = () => true) {
      const rankOf = rankerFor(query, vocabulary);
      const dollarsOf = dollars();
      const matches = topBy(entries.values(), limit, (entry) => {
        const rank = rankOf(entry);
        if (rank < 0 || !accepts(entry.instrument)) return NaN;
        const turnoverUsd = entry.rough.turnover * dollarsOf.get(entry.instrument.market) || 0;
        return turnoverUsd - rank * RANK_STEP - entry.joined.length;
      });

      const exact = symbolCandidates(query).flatMap((symbol) => instrumentOf(symbol) ?? []);
      const found = [...exact.filter(accepts), ...matches.map(({ instrument }) => instrument)];
      return [...new Set(found)].slice(0, limit);
    },
  };
}
