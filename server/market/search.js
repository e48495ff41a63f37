import { symbolCandidates } from '@aliquot/core/symbols';
import { distance } from 'fastest-levenshtein';
import { topBy } from './ranking.js';

const MOST_WORDS = 8;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;
// Above any day's turnover, so that a closer match always beats a busier instrument.
const RANK_STEP = 1e13;
const LEGAL_WORDS = /^(the|and|inc|co|corp|corporation|company|ltd|limited|plc|stocks?|shares?)$/;

/** Lower-case words without accents, so "McDonald's" is "mcdonalds" and "S&P" is "sp". */
function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’&]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function entryOf(instrument) {
  const name = wordsOf(instrument.name.replace(/^the /i, ''));
  const ticker = wordsOf(instrument.symbol.replace(/\.(HK|SI)$/, '')).join('');
  const words = [...name, ticker];
  return {
    instrument,
    words,
    ticker,
    shortTicker: ticker.replace(/^0+/, ''),
    joined: name.join(''),
    spaced: ` ${words.join(' ')} `,
  };
}

/** The known words that a typed one is a slip away from, or whose beginning it is a slip away from. */
function wordsNear(typed, vocabulary) {
  if (typed.length < SHORTEST_WITH_TYPO || /\d/.test(typed)) return new Set();
  const isLong = typed.length >= SHORTEST_WITH_TWO_TYPOS;
  const swap = (at) => typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2);
  const near = new Set(Array.from({ length: typed.length - 1 }, (_, at) => swap(at)));
  const allowed = isLong ? 2 : 1;
  for (const word of vocabulary) {
    const extra = word.length - typed.length;
    const isNear =
      extra > allowed
        ? isLong && distance(typed, word.slice(0, typed.length)) <= 1
        : extra >= -allowed && distance(typed, word) <= allowed;
    if (isNear) near.add(word);
  }
  return near;
}

/** The ways in which an entry can match some typed words, closest first. */
function matchersFor(typed, vocabulary) {
  const joined = typed.join('');
  const phrase = ` ${typed.join(' ')} `;
  const telling = typed.filter((word) => !LEGAL_WORDS.test(word));
  const wanted = (telling.length > 0 ? telling : typed).map((word) => ({
    start: ` ${word}`,
    near: wordsNear(word, vocabulary),
  }));
  const isNear = (entry, near) => near.size > 0 && entry.words.some((word) => near.has(word));
  return [
    (entry) => entry.spaced.startsWith(phrase),
    (entry) => entry.joined.startsWith(joined),
    (entry) => entry.ticker.startsWith(joined) || entry.shortTicker.startsWith(joined),
    (entry) => wanted.every(({ start }) => entry.spaced.includes(start)),
    (entry) =>
      wanted.every(({ start, near }) => entry.spaced.includes(start) || isNear(entry, near)),
    // Chinese names have no spaces, and "morgan" should find JPMorgan.
    (entry) => joined.length > 1 && entry.joined.includes(joined),
  ];
}

/**
 * Finds instruments by symbol or name: the exact symbol in any spelling first, then by how closely
 * they match, and among equals the most traded. An option is found only by its exact symbol, and
 * nothing typed finds the most traded of all.
 */
export function createSearch({ instrumentOf, turnoverOf }) {
  const entries = new Map();
  const vocabulary = new Set();

  return {
    remove: (symbol) => void entries.delete(symbol),

    add(instrument) {
      const entry = entryOf(instrument);
      entries.set(instrument.symbol, entry);
      for (const word of entry.words) vocabulary.add(word);
    },

    find(query, limit, accepts = () => true) {
      const typed = wordsOf(query).slice(0, MOST_WORDS);
      if (typed.length === 0 && query.trim() !== '') return [];
      const matchers =
        typed.length > 0
          ? matchersFor(typed, vocabulary)
          : [({ instrument }) => instrument.type !== 'index'];
      const matches = topBy(entries.values(), limit, (entry) => {
        const rank = matchers.findIndex((matcher) => matcher(entry));
        if (rank < 0 || !accepts(entry.instrument)) return NaN;
        return turnoverOf(entry.instrument) - rank * RANK_STEP - entry.joined.length;
      });

      const exact = symbolCandidates(query).flatMap((symbol) => instrumentOf(symbol) ?? []);
      const found = [...exact.filter(accepts), ...matches.map(({ instrument }) => instrument)];
      return [...new Set(found)].slice(0, limit);
    },
  };
}
