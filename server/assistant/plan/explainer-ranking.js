// Reranks the classifier's explainers by their terms, and by how much of the question they cover.
import { classify } from '../language/classifier.js';
import { subjectFeaturesOf, subjectStemsOf } from '../language/features.js';
import { rankCandidates } from './log-linear.js';
import { EXPLAINER_WEIGHTS } from './weights.js';

export const MIN_KEYWORD_IDF = 3;
const PLAIN_WORD_IDF = 0.3;
const SCATTERED_TERM_FACTOR = 0.8;
const CANDIDATE_COUNT = 12;
const NO_MATCH = { indices: [], score: 0 };

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

/** Whether a word turns the term into another one: "catastrophe bond", "buy a house". */
function isQualifier(words, index, termIndices) {
  if (termIndices.includes(index + 1)) return true;
  if (termIndices.includes(index - 1)) return /^(work|mean)?$/.test(words[index + 1] ?? '');
  return /^(an?|my|the)$/.test(words[index - 1]) && termIndices.includes(index - 2);
}

export function createExplainerRanker({ explainers, subjects, lexicon }) {
  const byId = new Map(explainers.map((explainer) => [explainer.id, explainer]));
  const documentCounts = new Map();
  for (const { stems } of explainers) {
    for (const stem of stems) documentCounts.set(stem, (documentCounts.get(stem) ?? 0) + 1);
  }
  const plainStems = new Set([
    ...subjectStemsOf([...lexicon.plainWords].join(' '), lexicon),
    'STOCK',
  ]);
  const isPlain = (stem) => plainStems.has(stem) || !/[a-z]{2}/.test(stem);
  const getRawIdf = (stem) => Math.log(explainers.length / (documentCounts.get(stem) ?? 1));
  const getIdf = (stem) =>
    isPlain(stem) ? PLAIN_WORD_IDF : Math.max(MIN_KEYWORD_IDF, getRawIdf(stem));
  const scoreStems = (stems) => sumOf(stems.map(getIdf));

  /** Returns the `indices` of a term's words in the question. They may lie apart, for a lower `score`. */
  function matchTerm(term, stems) {
    const start = stems.findIndex((_, index) =>
      term.every((stem, offset) => stems[index + offset] === stem),
    );
    if (start >= 0)
      return { indices: term.map((_, offset) => start + offset), score: scoreStems(term) };
    const keywords = term.filter((stem) => !/^(an?|the|my|i|to|of)$/.test(stem));
    const indices = keywords.map((stem) => stems.indexOf(stem));
    if (indices.includes(-1) || indices.length < 2) return NO_MATCH;
    return { indices, score: scoreStems(keywords) * SCATTERED_TERM_FACTOR };
  }

  /** The Dice coefficient of two lists of stems, weighted by IDF. */
  function getSimilarity(stems, otherStems) {
    const sharedStems = stems.filter((stem) => otherStems.includes(stem));
    return (2 * scoreStems(sharedStems)) / (scoreStems(stems) + scoreStems(otherStems));
  }

  function toCandidate({ label: id, odds }, { words, stems, keywords, howToShare }) {
    const { terms, isHowTo, stems: ownStems, phrasings } = byId.get(id);
    const [{ indices, score } = NO_MATCH] = terms
      .filter((term) => stems.includes(term.at(-1)))
      .map((term) => matchTerm(term, stems))
      .sort((a, b) => b.score - a.score);
    const covered = keywords.filter((stem) => ownStems.has(stem));
    const getFrequency = (stem) =>
      phrasings.filter((phrasing) => phrasing.includes(stem)).length / phrasings.length;
    const features = {
      logProbability: Math.log(odds),
      termRarity: Math.log1p(sumOf(indices.map((index) => getRawIdf(stems[index])))),
      isWholeTerm:
        score > 0 && stems.every((stem, index) => isPlain(stem) || indices.includes(index)),
      coverage: keywords.length > 0 ? scoreStems(covered) / scoreStems(keywords) : 1,
      keywordScore: Math.log1p(
        sumOf(covered.map((stem) => getRawIdf(stem) * Math.sqrt(getFrequency(stem)))),
      ),
      hasUnknownQualifier: stems.some(
        (stem, index) =>
          !isPlain(stem) && !ownStems.has(stem) && isQualifier(words, index, indices),
      ),
      similarity: Math.max(...phrasings.map((phrasing) => getSimilarity(stems, phrasing))),
      kindShare: isHowTo ? howToShare : 1 - howToShare,
    };
    return { id, termIndices: indices, features };
  }

  return {
    scoreStems,

    /** Returns `[{id, termIndices, features, probability}]`, most probable first. */
    rankExplainers(words, howToShare) {
      const text = words.join(' ');
      const stems = subjectStemsOf(text, lexicon);
      const keywords = [...new Set(stems)].filter((stem) => !isPlain(stem));
      const candidates = classify(subjects, subjectFeaturesOf(text, lexicon))
        .sort((a, b) => b.odds - a.odds)
        .slice(0, CANDIDATE_COUNT)
        .map((classified) => toCandidate(classified, { words, stems, keywords, howToShare }));
      return rankCandidates(candidates, EXPLAINER_WEIGHTS);
    },
  };
}
