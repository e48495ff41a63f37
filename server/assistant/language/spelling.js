import { distance } from 'fastest-levenshtein';

const SHORTEST_CORRECTED = 3;
const TWO_SLIPS_FROM = 8;

const sorted = (word) => [...word].sort().join('');

/** Levenshtein's distance, except that two letters swapped count as one slip. */
function slipsBetween(typed, word) {
  const slips = distance(typed, word);
  return slips === 2 && sorted(typed) === sorted(word) ? 0.9 : slips;
}

/** The likeliest of `words`, commonest first, that was meant by a typo. Gives `{word, slips}`. */
export function nearestWord(typed, words) {
  if (typed.length < SHORTEST_CORRECTED || !/^[a-z]+$/.test(typed)) return undefined;
  const most = typed.length >= TWO_SLIPS_FROM ? 2 : 1;
  let best;
  for (const word of words) {
    if (Math.abs(word.length - typed.length) > most) continue;
    const slips = slipsBetween(typed, word);
    // A short word with a wrong or extra letter is as likely to be somebody's ticker.
    const isPlausible =
      typed.length > 4
        ? word[0] === typed[0] || slips < most
        : slips < 1 || word.length > typed.length;
    if (isPlausible && slips <= most && slips < (best?.slips ?? Infinity)) best = { word, slips };
  }
  return best;
}
