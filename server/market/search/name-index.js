import { createTextColumn } from './text-column.js';
import { createTypoIndex } from './typo-index.js';

const MAX_QUERY_WORDS = 8;
const STOP_WORD = /^(the|and|inc|co|corp|corporation|company|ltd|limited|plc|stocks?|shares?)$/;

/** Lower-case words without accents, so "McDonald's" is "mcdonalds" and "S&P" is "sp". */
function tokenize(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’&]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function intersectRows(rowLists) {
  const [shortest, ...others] = rowLists.toSorted((a, b) => a.length - b.length);
  let common = new Set(shortest);
  for (const rows of others) common = new Set(rows.filter((row) => common.has(row)));
  return [...common];
}

/** An append-only full-text index of instrument names and tickers. Rows are numbered from 0. */
export function createNameIndex() {
  const wordColumn = createTextColumn();
  const unspacedColumn = createTextColumn();
  const tickerColumn = createTextColumn();
  const typoIndex = createTypoIndex();
  let rowCount = 0;

  return {
    /** Indexes an instrument and returns its row. */
    append({ symbol, name }) {
      const nameWords = tokenize(name.replace(/^the /i, ''));
      const ticker = tokenize(symbol.replace(/\.(HK|SI)$/, '')).join('');
      const words = [...nameWords, ticker];
      wordColumn.append(` ${words.join(' ')} `);
      unspacedColumn.append(nameWords.join(''));
      tickerColumn.append(` ${ticker} ${ticker.replace(/^0+/, '')}`);
      for (const word of words) typoIndex.add(word, rowCount);
      return rowCount++;
    },

    /** Yields lists of matching rows, closest match first. Lazy, because later tiers cost more. */
    *findTiers(query) {
      const words = tokenize(query).slice(0, MAX_QUERY_WORDS);
      if (words.length === 0) return;
      const unspaced = words.join('');
      const keywords = words.filter((word) => !STOP_WORD.test(word));
      const terms = keywords.length > 0 ? keywords : words;

      yield wordColumn.findStartingWith(` ${words.join(' ')} `);
      yield unspacedColumn.findStartingWith(unspaced);
      yield tickerColumn.findContaining(` ${unspaced}`);
      const prefixRows = terms.map((term) => wordColumn.findContaining(` ${term}`));
      yield intersectRows(prefixRows);
      yield intersectRows(
        terms.map((term, index) => prefixRows[index].concat(typoIndex.findRows(term))),
      );
      // Chinese names have no spaces, and "morgan" should find JPMorgan.
      if (unspaced.length > 1) yield unspacedColumn.findContaining(unspaced);
    },
  };
}
