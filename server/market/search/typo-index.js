import { distance } from 'fastest-levenshtein';

const MASK_BITS = 30;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** One bit per distinct letter. Comparing masks rejects most words without an edit distance. */
const toLetterMask = (word) =>
  [...word].reduce((mask, letter) => mask | (1 << (letter.codePointAt(0) % MASK_BITS)), 0);

function countBits(mask) {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) count += 1;
  return count;
}

function getMaxTypos(word) {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return 0;
  return word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

const listTranspositions = (word) =>
  Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );

/** An inverted index from words to rows, looked up by misspelt word. */
export function createTypoIndex() {
  const rowsByWord = new Map();
  const [words, letterMasks] = [[], []];

  function findSimilarWords(term) {
    const maxTypos = getMaxTypos(term);
    if (maxTypos === 0) return [];
    const termMask = toLetterMask(term);
    const similarWords = words.filter((word, index) => {
      const missingLetters = countBits(termMask & ~letterMasks[index]);
      if (missingLetters > maxTypos) return false;
      const extraLetters = countBits(letterMasks[index] & ~termMask);
      if (extraLetters <= maxTypos && distance(term, word) <= maxTypos) return true;
      // A long term may also be the misspelt beginning of a word.
      return maxTypos > 1 && missingLetters <= 1 && distance(term, word.slice(0, term.length)) <= 1;
    });
    return [...similarWords, ...listTranspositions(term)];
  }

  return {
    findRows: (term) =>
      [].concat(...findSimilarWords(term).map((word) => rowsByWord.get(word) ?? [])),

    add(word, row) {
      if (!rowsByWord.has(word)) {
        rowsByWord.set(word, []);
        words.push(word);
        letterMasks.push(toLetterMask(word));
      }
      rowsByWord.get(word).push(row);
    },
  };
}
