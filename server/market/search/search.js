import { symbolCandidates } from '@aliquot/core/symbols';
import { topBy } from '../ranking.js';
import { createNameIndex } from './name-index.js';

/**
 * Finds instruments by symbol or name: the exact symbol in any spelling first, then by how closely
 * they match, and among equals the most traded. An option is found only by its exact symbol, and
 * an empty query finds the most traded of all.
 */
export function createSearch({ getInstrument, quoteColumns, getUsdRates }) {
  const nameIndex = createNameIndex();
  const rowBySymbol = new Map();
  // Indexed by name index row. A removed or renamed instrument leaves a null tombstone.
  const entries = [];

  function remove(symbol) {
    if (rowBySymbol.has(symbol)) entries[rowBySymbol.get(symbol)] = null;
    rowBySymbol.delete(symbol);
  }

  function* findEntryTiers(query) {
    if (query.trim() === '') yield entries.filter((entry) => entry?.isTradable);
    for (const rows of nameIndex.findTiers(query)) yield rows.map((row) => entries[row]);
  }

  return {
    remove,

    add(instrument) {
      const { symbol, name, market, type } = instrument;
      if (entries[rowBySymbol.get(symbol)]?.instrument.name !== name) {
        remove(symbol);
        rowBySymbol.set(symbol, nameIndex.append(instrument));
      }
      entries[rowBySymbol.get(symbol)] = {
        instrument,
        market,
        isTradable: type !== 'index',
        nameLength: name.length,
        quoteRow: quoteColumns.allocateRow(symbol),
      };
    },

    find(query, limit, accepts = () => true) {
      const usdRates = getUsdRates();
      function scoreEntry(entry) {
        if (!entry) return NaN;
        const turnoverUsd = quoteColumns.turnover[entry.quoteRow] * usdRates.get(entry.market) || 0;
        return turnoverUsd - entry.nameLength;
      }

      const exact = symbolCandidates(query).flatMap((symbol) => getInstrument(symbol) ?? []);
      const found = new Set(exact.filter(accepts));
      for (const tier of findEntryTiers(query)) {
        const matches = topBy(tier, limit, scoreEntry, (entry) => accepts(entry.instrument));
        for (const { instrument } of matches) found.add(instrument);
        if (found.size >= limit) break;
      }
      return [...found].slice(0, limit);
    },
  };
}
