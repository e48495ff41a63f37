import { classify } from '../language/classifier.js';
import { featuresOf } from '../language/features.js';
import { readSlots } from '../language/slots.js';
import { replacePhrases, textOf, tokenise } from '../language/tokens.js';

/** "Apple (AAPL)" names one instrument, and the symbol settles which. */
function withoutRepeats(tokens) {
  const repeats = (token, other) => token.symbols?.some((each) => other?.symbols?.includes(each));
  return tokens.filter((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (repeats(token, before) && before.symbols.length <= token.symbols.length) return false;
    return !(repeats(token, after) && after.symbols.length < token.symbols.length);
  });
}

/**
 * Gives `read(typed, today)`, which finds all that one clause says by itself: its `mentions` of
 * instruments, its `slots`, the `explainers` that fit it and the `odds` of each intent.
 */
export function createReader({ lexicon, classifier, vocabulary }, mentionFinder, findExplainers) {
  return (typed, today) => {
    const marked = mentionFinder.mark(tokenise(typed, lexicon.shorthand, mentionFinder.isSymbol));
    const tokens = withoutRepeats(replacePhrases(marked, lexicon.fillers));
    const { text, masked, slots } = readSlots(textOf(tokens), today);
    let explainers;
    return {
      typed,
      text,
      masked,
      slots,
      mentions: tokens.filter(({ symbols }) => symbols),
      strangeWords: masked
        .split(' ')
        .filter((word) => /^[^A-Z\d]+$/.test(word) && !vocabulary.has(word)),
      odds: classify(classifier, featuresOf(masked, lexicon.senses)),
      get explainers() {
        return (explainers ??= findExplainers(text));
      },
    };
  };
}
