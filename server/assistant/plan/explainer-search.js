import { CUES } from '../language/cues.js';
import { MIN_KEYWORD_IDF, createExplainerRanker } from './explainer-ranking.js';
import { createTermResolver } from './term-reference.js';
import { THRESHOLDS } from './weights.js';

const DEFINING =
  /^what (is|are) (?!the\b(?! (hang|dow|sp|sti|straits|nasdaq)\b)|my\b|your\b)|\b(mean|means|meaning|meant|explain|explained|define|definition|def|tell me$|eli5|dummies|stands? for|difference between)\b|^how (do|does) .* work$|(is|mean) what$/;
const AROUND_A_TERM =
  /^(what|is|are|an?|the|do|does|mean|means|meaning|meant|by|of|explain|explained|define|definition|eli5|for|dummies|stands?|how|work|difference|between|and|or|versus|in|simple|simply|terms?|word|to|me|it|def|on|here|this|page|even|number|tell)$/;
const CONTRASTING = /\b(difference|different|differ|versus|or|and|compared?|same)\b/;
const JOINT = /^(versus|or|and|from|to|as|than)$/;

const NEAREST_COUNT = 3;
const MAX_DEFINITION_WORDS = 6;

/** Returns `findExplainers(text, howToShare, typed)`. */
export function createExplainerSearch(knowledge) {
  const idByTitle = new Map(knowledge.explainers.map(({ id, question }) => [question, id]));
  const { rankExplainers, scoreStems } = createExplainerRanker(knowledge);
  const resolveTermReference = createTermResolver(knowledge, {
    scoreTerm: scoreStems,
    minScore: MIN_KEYWORD_IDF,
  });

  /** "Stop versus stop-limit" has a term on each side, unless one explainer's term spans both. */
  function findContrastedPair(words, { termIndices }) {
    const joint = words.findLastIndex((word) => JOINT.test(word));
    if (joint < 1 || (Math.min(...termIndices) < joint && termIndices.includes(joint))) return null;
    const [[left], [right]] = [words.slice(0, joint), words.slice(joint + 1)].map((side) =>
      rankExplainers(side, 0),
    );
    const isTerm = (side) =>
      side.termIndices.length > 0 && side.probability >= THRESHOLDS.contrastedTerm;
    const isPair =
      [left, right].every(isTerm) && (left.features.isWholeTerm || right.features.isWholeTerm);
    return isPair
      ? [left, { ...right, termIndices: right.termIndices.map((index) => index + joint + 1) }]
      : null;
  }

  /**
   * Returns the `ids` that answer a question (none if unsure, two if it contrasts two terms) and the
   * `nearest`. It `isWhole` if they cover every keyword, and `isDefinition` if there is nothing
   * around the term but "what is".
   */
  return function findExplainers(text, howToShare, typed) {
    const namedId = idByTitle.get(typed) ?? resolveTermReference(text, typed);
    if (namedId) return { ids: [namedId], probability: 1, isDefinition: true };
    const words = text.split(' ');
    const ranking = rankExplainers(words, howToShare);
    const isContrast = CONTRASTING.test(text) && !CUES.procedure.test(text);
    const chosen = (isContrast && findContrastedPair(words, ranking[0])) || ranking.slice(0, 1);
    const termIndices = chosen.flatMap((candidate) => candidate.termIndices);

    const [{ probability, features }] = chosen;
    // "What is a catastrophe bond?" is not answered by defining a bond.
    const asksOtherTerm =
      features.hasUnknownQualifier && DEFINING.test(text) && words.length <= MAX_DEFINITION_WORDS;
    const isSure = probability >= THRESHOLDS.explainer && !asksOtherTerm;
    const isBare = words.every(
      (word, index) => termIndices.includes(index) || AROUND_A_TERM.test(word),
    );
    return {
      ids: isSure ? [...new Set(chosen.map(({ id }) => id))] : [],
      nearest: ranking.slice(0, NEAREST_COUNT).map(({ id }) => id),
      probability,
      isWhole: isSure && chosen.every((candidate) => candidate.features.coverage === 1),
      isTerm: features.isWholeTerm && probability >= THRESHOLDS.bareTerm,
      isDefinition: isSure && isBare && DEFINING.test(text) && !/\bmy\b/.test(text),
    };
  };
}
