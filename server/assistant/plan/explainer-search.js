import { classify } from '../language/classifier.js';
import { subjectFeaturesOf, subjectStemsOf } from '../language/features.js';
import { createTermResolver } from './term-reference.js';

const DEFINING =
  /^what (is|are) (?!the\b(?! (hang|dow|sp|sti|straits|nasdaq)\b)|my\b|your\b)|\b(mean|means|meaning|meant|explain|explained|define|definition|eli5|dummies|stands? for|difference between)\b|^how (do|does) .* work$|(is|mean) what$/;
const AROUND_A_TERM =
  /^(what|is|are|an?|the|do|does|mean|means|meaning|meant|by|of|explain|explained|define|definition|eli5|for|dummies|stands?|how|work|difference|between|and|or|versus|in|simple|simply|terms?|word|to|me|it)$/;
const CONTRASTING = /\b(difference|different|differ|versus|or|and|compared?|same)\b/;
const JOINT = /^(versus|or|and|from|to|as|than)$/;

const WEIGHT_OF_TERMS = 0.3;
const WHOLE_TERM_FACTOR = 4;
const LACKED_WORD_FACTOR = 0.4;
const WORTH_OF_PLAIN_WORD = 0.3;
const LEAST_WORTH = 3;
// Away from the term, a word that the explainer lacks is as likely to be chatter.
const SHARE_OF_STRAY_WORD = 0.3;
const SURE_ENOUGH = 0.5;
const SURE_OF_EXACT_FIT = 0.3;
const ALL_BUT_CERTAIN = 0.8;
const COVERED_ENOUGH = 0.56;
const MOST_NEAREST = 3;

const total = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * Gives `find(text, howToShare)`. A classifier ranks the explainers, helped by any of their terms that the
 * question uses. The best one must also speak of most of what the question is about.
 */
export function createExplainerSearch({ explainers, subjects, lexicon, vocabulary }) {
  const byId = new Map(explainers.map((explainer) => [explainer.id, explainer]));
  const byTitle = new Map(explainers.map(({ id, question }) => [question, id]));
  const uses = new Map();
  for (const { stems } of explainers) {
    for (const stem of stems) uses.set(stem, (uses.get(stem) ?? 0) + 1);
  }
  const plain = new Set([...subjectStemsOf([...lexicon.plainWords].join(' '), lexicon), 'STOCK']);
  const isPlain = (stem) => plain.has(stem) || !/[a-z]{2}/.test(stem);
  const worthOf = (stem) =>
    isPlain(stem)
      ? WORTH_OF_PLAIN_WORD
      : Math.max(LEAST_WORTH, Math.log(explainers.length / (uses.get(stem) ?? 1)));

  const resolveTermReference = createTermResolver(
    { explainers, lexicon },
    { scoreTerm: (stems) => total(stems.map(worthOf)), minScore: LEAST_WORTH },
  );

  /** The places in a question that a term covers. Its words may lie apart, for a lower score. */
  function matchOf(term, stems) {
    const start = stems.findIndex((_, at) => term.every((stem, n) => stems[at + n] === stem));
    const main = start >= 0 ? term : term.filter((stem) => !/^(an?|the|my|i|to|of)$/.test(stem));
    const places = main.map((stem, n) => (start >= 0 ? start + n : stems.indexOf(stem)));
    if (places.includes(-1) || (start < 0 && places.length < 2)) return [];
    return { places, score: total(main.map(worthOf)) * (start >= 0 ? 1 : 0.8) };
  }

  /** Each explainer's `odds`, the `places` of its best term, and whether that `isAll` of the subject. */
  function ranked(words, howToShare) {
    const text = words.join(' ');
    const stems = subjectStemsOf(text, lexicon);
    const telling = [...new Set(stems)].filter((stem) => !isPlain(stem));
    const all = classify(subjects, subjectFeaturesOf(text, lexicon)).map(({ label: id, odds }) => {
      const { terms, isHowTo, stems: own } = byId.get(id);
      const [{ places, score } = { places: [], score: 0 }] = terms
        .filter((term) => stems.includes(term.at(-1)))
        .flatMap((term) => matchOf(term, stems))
        .sort((a, b) => b.score - a.score);
      const isAll = score > 0 && stems.every((stem, at) => isPlain(stem) || places.includes(at));
      const ofTerms = Math.exp(WEIGHT_OF_TERMS * score) * (isAll ? WHOLE_TERM_FACTOR : 1);
      const lacked = telling.filter((stem) => !own.has(stem)).length;
      const ofKind = 0.2 + (isHowTo ? howToShare : 1 - howToShare);
      return { id, places, isAll, odds: odds * ofTerms * ofKind * LACKED_WORD_FACTOR ** lacked };
    });
    const sum = total(all.map(({ odds }) => odds));
    const best = all.sort((a, b) => b.odds - a.odds).slice(0, MOST_NEAREST);
    return best.map((each) => ({ ...each, odds: each.odds / sum }));
  }

  /** "Stop versus stop-limit" has a term on each side, unless one explainer's term spans both. */
  function contrasted(words, { places }) {
    const joint = words.findLastIndex((word) => JOINT.test(word));
    if (joint < 1 || (Math.min(...places) < joint && places.includes(joint))) return null;
    const [[one], [other]] = [words.slice(0, joint), words.slice(joint + 1)].map((half) =>
      ranked(half, 0),
    );
    const shifted = { ...other, places: other.places.map((at) => at + joint + 1) };
    const isTerm = (half) => half.places.length > 0 && half.odds >= SURE_ENOUGH;
    return [one, other].every(isTerm) && (one.isAll || other.isAll) ? [one, shifted] : null;
  }

  /** Whether a word makes the term another: "catastrophe bond", "dividend swap", "buy a house". */
  function qualifies(words, at, places) {
    if (places.includes(at + 1)) return true;
    if (places.includes(at - 1)) return at === words.length - 1 && words[0] === 'what';
    return /^(an?|my|the)$/.test(words[at - 1]) && places.includes(at - 2);
  }

  /**
   * Gives the `ids` that answer a question (none if unsure, two if it contrasts two terms) and the
   * `nearest`. It `isWhole` if they cover every telling word, and `isDefinition` if there is nothing
   * around the term but "what is".
   */
  return (text, howToShare, typed) => {
    const namedId = byTitle.get(typed) ?? resolveTermReference(text, typed);
    if (namedId) return { ids: [namedId], isDefinition: true };
    const words = text.split(' ');
    const stems = subjectStemsOf(text, lexicon);
    const nearest = ranked(words, howToShare);
    const chosen = (CONTRASTING.test(text) && contrasted(words, nearest[0])) || nearest.slice(0, 1);
    const ids = [...new Set(chosen.map(({ id }) => id))];
    const places = chosen.flatMap((each) => each.places);

    const telling = [...stems.keys()].filter((at) => !isPlain(stems[at]) || places.includes(at));
    const isCovered = (at) => ids.some((id) => byId.get(id).stems.has(stems[at]));
    const left = telling.filter((at) => !isCovered(at));
    const shareOf = (at) =>
      places.length === 0 || qualifies(words, at, places) ? 1 : SHARE_OF_STRAY_WORD;
    const covered = total(telling.filter(isCovered).map((at) => worthOf(stems[at])));
    const coverage =
      covered / (covered + total(left.map((at) => worthOf(stems[at]) * shareOf(at))));
    const isForeign = left.some((at) => qualifies(words, at, places) && !vocabulary.has(words[at]));

    const [{ odds }] = chosen;
    const fits =
      telling.length > 0 ? coverage >= COVERED_ENOUGH && !isForeign : odds >= ALL_BUT_CERTAIN;
    const isExact = left.length === 0 && places.length > 0;
    const isSure = fits && odds >= (isExact ? SURE_OF_EXACT_FIT : SURE_ENOUGH);
    const isBare = words.every((word, at) => places.includes(at) || AROUND_A_TERM.test(word));
    return {
      ids: isSure ? ids : [],
      nearest: nearest.map(({ id }) => id),
      isWhole: isSure && left.length === 0,
      isTerm: isSure && chosen[0].isAll && odds >= ALL_BUT_CERTAIN,
      isDefinition: isSure && isBare && DEFINING.test(text) && !/\bmy\b/.test(text),
    };
  };
}
