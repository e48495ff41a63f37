import { distance } from 'fastest-levenshtein';

const MOST_WORDS = 8;
const LETTER_BITS = 30;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_WITH_TWO_TYPOS = 7;
const LEGAL_WORDS = /^(the|and|inc|co|corp|corporation|company|ltd|limited|plc|stocks?|shares?)$/;

/** Lower-case words without accents, so "McDonald's" is "mcdonalds" and "S&P" is "sp". */
function wordsOf(text) {
  const plain = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’&]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** One bit for each letter in a text. Comparing these rules out most entries without reading them. */
export const lettersOf = (text) =>
  [...text].reduce((bits, letter) => bits | (1 << (letter.codePointAt(0) % LETTER_BITS)), 0);

function bitCount(bits) {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count += 1;
  return count;
}

function typosAllowedIn(word) {
  if (word.length < SHORTEST_WITH_TYPO || /\d/.test(word)) return 0;
  return word.length < SHORTEST_WITH_TWO_TYPOS ? 1 : 2;
}

export function entryOf(instrument, rough) {
  const name = wordsOf(instrument.name.replace(/^the /i, ''));
  const ticker = wordsOf(instrument.symbol.replace(/\.(HK|SI)$/, '')).join('');
  const words = [...name, ticker];
  return {
    instrument,
    rough,
    letters: lettersOf(words.join('')),
    words,
    ticker,
    shortTicker: ticker.replace(/^0+/, ''),
    joined: name.join(''),
    spaced: ` ${words.join(' ')} `,
  };
}

/** The known words that a typed one is a slip away from, or whose beginning it is a slip away from. */
function wordsNear(typed, vocabulary) {
  const allowed = typosAllowedIn(typed);
  if (allowed === 0) return new Set();
  const letters = lettersOf(typed);
  const swap = (at) => typed.slice(0, at) + typed[at + 1] + typed[at] + typed.slice(at + 2);
  const near = new Set(Array.from({ length: typed.length - 1 }, (_, at) => swap(at)));
  vocabulary.forEach((wordLetters, word) => {
    if (bitCount(letters & ~wordLetters) > allowed) return;
    const beginsAlike = allowed > 1 && distance(typed, word.slice(0, typed.length)) <= 1;
    if (beginsAlike || distance(typed, word) <= allowed) near.add(word);
  });
  return near;
}

/**
 * Gives the function that tells how closely an entry matches a query: from 0, the closest, or -1 if it
 * does not. `vocabulary` maps each known word to its letters.
 */
export function rankerFor(query, vocabulary) {
  if (query.trim() === '') return ({ instrument }) => (instrument.type === 'index' ? -1 : 0);
  const typed = wordsOf(query).slice(0, MOST_WORDS);
  if (typed.length === 0) return () => -1;

  const [joined, phrase] = [typed.join(''), ` ${typed.join(' ')} `];
  const telling = typed.filter((word) => !LEGAL_WORDS.test(word));
  const needed = telling.length > 0 ? telling : typed;
  const wanted = needed.map((word) => ({ start: ` ${word}`, near: wordsNear(word, vocabulary) }));
  const isNear = (entry, near) => near.size > 0 && entry.words.some((word) => near.has(word));
  const matchers = [
    (entry) => entry.spaced.startsWith(phrase),
    (entry) => entry.joined.startsWith(joined),
    (entry) => entry.ticker.startsWith(joined) || entry.shortTicker.startsWith(joined),
    (entry) => wanted.every(({ start }) => entry.spaced.includes(start)),
    (entry) =>
      wanted.every(({ start, near }) => entry.spaced.includes(start) || isNear(entry, near)),
    // Chinese names have no spaces, and "morgan" should find JPMorgan.
    (entry) => joined.length > 1 && entry.joined.includes(joined),
  ];

  const letters = lettersOf(needed.join(''));
  const typos = needed.reduce((total, word) => total + typosAllowedIn(word), 0);
  return (entry) =>
    bitCount(letters & ~entry.letters) > typos
      ? -1
      : matchers.findIndex((matches) => matches(entry));
}
