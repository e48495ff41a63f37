import { isOption } from '@aliquot/core/instruments';
import { symbolCandidates } from '@aliquot/core/symbols';
import MiniSearch from 'minisearch';

const isSearchable = (instrument) => !isOption(instrument) && !instrument.delisted;

/** Finds instruments by symbol or name. An option is found only by its exact symbol. */
export function createSearch(instrumentOf) {
  const index = new MiniSearch({
    idField: 'symbol',
    fields: ['symbol', 'name'],
    searchOptions: {
      boost: { symbol: 2 },
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => (term.length > 3 && !/\d/.test(term) ? 0.3 : false),
      maxFuzzy: 2,
    },
  });

  return {
    update(instrument) {
      if (index.has(instrument.symbol)) index.discard(instrument.symbol);
      if (isSearchable(instrument)) index.add(instrument);
    },

    find(query, limit) {
      const named = index.search(query.normalize('NFKC')).slice(0, limit);
      const symbols = new Set([...symbolCandidates(query), ...named.map(({ id }) => id)]);
      return [...symbols].flatMap((symbol) => instrumentOf(symbol) ?? []).slice(0, limit);
    },
  };
}
