import { classify } from '../language/classifier.js';
import { featuresOf, meaningsOf } from '../language/features.js';
import { readSlots } from '../language/slots.js';
import { replacePhrases, textOf, tokenise } from '../language/tokens.js';
import { BACK_REFERENCE, isFollowUp } from './follow-up.js';

const COMPARES = /\b(differ\w*|same|compare\w*)\b/;
const POINTS = /\b((this|that|the) (one|stock|company|counter)|its?|this|they|their|here)\b/;

/** "Apple (AAPL)" names one instrument, and the symbol settles which. */
function withoutRepeats(tokens) {
  const repeats = (token, other) => token.symbols?.some((each) => other?.symbols?.includes(each));
  return tokens.filter((token, index) => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (repeats(token, before) && before.symbols.length <= token.symbols.length) return false;
    return !(repeats(token, after) && after.symbols.length < token.symbols.length);
  });
}

/** An index or an unknown name may be the very term that is asked about. */
function withTermsSpelt(text, mentions) {
  const spellings = mentions.map(({ words = 'STOCK' }) => words);
  return text.replace(/STOCK/g, () => spellings.shift());
}

/**
 * Gives `read(typed, asked)`, which finds all that one clause says by itself: its `mentions` of
 * instruments, its `slots`, the `explainers` that fit it and the `odds` of each intent.
 */
export function createReader({ lexicon, classifier, vocabulary }, mentionFinder, findExplainers) {
  const oddsOf = (masked) => classify(classifier, featuresOf(masked, lexicon));

  /** With an instrument in view, "P/E?" is read both as it stands and as if it named that one. */
  function oddsInView(masked) {
    const named = POINTS.test(masked) ? masked.replace(POINTS, 'STOCK') : `${masked} STOCK`;
    const share = POINTS.test(masked) || masked.split(' ').length <= 3 ? 0.7 : 0.2;
    const asNamed = oddsOf(named);
    return oddsOf(masked).map(({ label, odds }, at) => ({
      label,
      odds: odds * (1 - share) + asNamed[at].odds * share,
    }));
  }

  /** After an explanation, "can I cancel it?" is searched for with that explanation's subject. */
  function findExplainersInContext({ typed, text, masked, meanings }, howToShare, topic) {
    const standalone = findExplainers(text, howToShare, typed);
    const isSelfContained =
      standalone.isDefinition || (standalone.isTerm && !/\b(it|that|them)\b/.test(text));
    const needsContext =
      isFollowUp({ masked, meanings }) && (!isSelfContained || COMPARES.test(text));
    if (topic?.intent !== 'explain' || !needsContext) return standalone;

    // The verb of a how-to question is what the follow-up replaces.
    const subject = topic.text
      .replace(/^how (do i|can i|to) \w+(?= \w+ \w)/, '')
      .trim()
      .split(' ')
      .filter((word) => !lexicon.plainWords.has(word))
      .join(' ');
    const resolved = BACK_REFERENCE.test(text)
      ? text.replace(BACK_REFERENCE, () => subject)
      : `${text} ${subject}`;
    const contextual = findExplainers(resolved.replace(/^and /, ''), howToShare, typed);
    return contextual.ids.length > 0 || !isSelfContained ? contextual : standalone;
  }

  return (typed, { today, symbol, topic }) => {
    const marked = mentionFinder.mark(tokenise(typed, lexicon.shorthand, mentionFinder.isSymbol));
    const tokens = withoutRepeats(replacePhrases(marked, lexicon.fillers));
    const { text, masked, slots } = readSlots(textOf(tokens), today);
    const mentions = tokens.filter(({ symbols }) => symbols);
    const meanings = meaningsOf(masked, lexicon);
    const refersToTopic =
      topic?.symbols.length > 0 && (POINTS.test(masked) || isFollowUp({ masked, meanings }));
    const isInView = mentions.length === 0 && (Boolean(symbol) || refersToTopic);
    const odds = isInView ? oddsInView(masked) : oddsOf(masked);
    const [howTo, explain] = ['how_to', 'explain'].map(
      (id) => odds.find(({ label }) => label === id).odds,
    );
    let explainers;
    return {
      typed,
      text,
      masked,
      slots,
      mentions,
      strangeWords: masked
        .split(' ')
        .filter((word) => /^[^A-Z\d]{3,}$/.test(word) && !vocabulary.has(word)),
      meanings,
      odds,
      get explainers() {
        return (explainers ??= findExplainersInContext(
          { typed, text: withTermsSpelt(text, mentions), masked, meanings },
          howTo / (howTo + explain),
          topic,
        ));
      },
    };
  };
}
