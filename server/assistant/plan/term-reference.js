import { subjectStemsOf } from '../language/features.js';
import { textOf, tokenise } from '../language/tokens.js';

const PRONOUN = '(it|that|this|they|those)';
const TRAILING_DEFINITION_REQUEST = new RegExp(
  [
    `what (is|are) ${PRONOUN}( \\w+)?$`,
    `what ${PRONOUN} (is|are|means?)$`,
    `what (does|do) ${PRONOUN} mean( \\w+){0,4}$`,
    `\\b(meaning|stands? for( what)?)$`,
  ].join('|'),
);
const QUOTED_TEXT = /["“]([^"”]+)["”]/;
// If the second-best term scores above this fraction of the best, the reference is ambiguous.
const MAX_RUNNER_UP_RATIO = 0.85;

/**
 * Resolves questions such as `People say leverage. What is it?`, where the term precedes the request.
 * Returns `resolveTermReference(text, typedText)`, which returns an explainer id or undefined.
 */
export function createTermResolver({ explainers, lexicon }, { scoreTerm, minScore }) {
  const candidates = explainers
    .filter(({ isHowTo }) => !isHowTo)
    .flatMap(({ id, terms }) =>
      terms.map((stems) => ({ id, phrase: ` ${stems.join(' ')} `, score: scoreTerm(stems) })),
    )
    .filter(({ score }) => score >= minScore)
    .sort((a, b) => b.score - a.score);

  return function resolveTermReference(text, typedText) {
    if (text.includes('STOCK') || !TRAILING_DEFINITION_REQUEST.test(text)) return undefined;
    const quotedText = typedText.match(QUOTED_TEXT)?.[1];
    const searchText = quotedText ? textOf(tokenise(quotedText, lexicon.shorthand)) : text;
    const stemmedText = ` ${subjectStemsOf(searchText, lexicon).join(' ')} `;

    const [best, ...others] = candidates.filter(({ phrase }) => stemmedText.includes(phrase));
    // "My average cost, what is it?" asks for a figure, not a definition.
    if (!best || stemmedText.includes(` my${best.phrase}`)) return undefined;
    const runnerUp = others.find(
      ({ id, phrase }) => id !== best.id && !best.phrase.includes(phrase),
    );
    const isAmbiguous = runnerUp && runnerUp.score > best.score * MAX_RUNNER_UP_RATIO;
    return isAmbiguous ? undefined : best.id;
  };
}
