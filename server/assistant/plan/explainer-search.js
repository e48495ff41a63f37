import MiniSearch from 'minisearch';
import { stemOf } from '../language/features.js';

const FRAME = new Set(
  `what is are was a an the does do did mean means meaning meant by of explain define definition
  describe tell me about how work works it this that in on to for term word concept simple simply
  terms plain english words like i am 5 eli5 you can could understand not stand stands thing and or
  between difference versus different from with when why where my be there if get have has any
  investing finance stock stocks trading`.split(/\s+/),
);
const SMALL = /^(a|an|the|my|of|to|in|on|for|i|is|are|do|it)$/;
const DEFINING =
  /^what (is|are) (?!the\b|my\b|your\b)|\b(mean|means|meaning|meant|explain|define|definition|eli5|stands? for|difference between)\b|^how (do|does) .* work$|(is|mean) what$/;
const CONTRASTING = /\b(difference|different|differ|versus|or|and|compared?|same)\b/;
// The rest of a question only settles a tie between explainers whose terms fit it equally.
const WEIGHT_OF_TEXT = 0.9;

const stemsOf = (text) => text.split(' ').map(stemOf);

/** The places in a question that a term covers. Its words may lie apart, for a lower score. */
function placesOf(term, stems) {
  const start = stems.findIndex((_, at) => term.every((stem, n) => stems[at + n] === stem));
  if (start >= 0) return { places: term.map((_, n) => start + n), closeness: 1 };
  const main = term.filter((stem) => !SMALL.test(stem));
  const places = main.map((stem) => stems.indexOf(stem));
  return main.length > 1 && !places.includes(-1) ? { places, closeness: 0.8 } : null;
}

/** Finds the explainers whose terms a question uses. */
export function createExplainerSearch({ explainers, vocabulary }) {
  const termsById = new Map(explainers.map(({ id, terms }) => [id, terms.map(stemsOf)]));
  const uses = new Map();
  for (const terms of termsById.values()) {
    for (const stem of new Set(terms.flat())) uses.set(stem, (uses.get(stem) ?? 0) + 1);
  }
  const worthOf = (stem) => (SMALL.test(stem) ? 0.3 : 1 + 1 / Math.sqrt(uses.get(stem)));

  const index = new MiniSearch({
    fields: ['question', 'answer'],
    processTerm: (word) => (FRAME.has(word.toLowerCase()) ? null : stemOf(word.toLowerCase())),
    searchOptions: { boost: { question: 2 } },
  });
  index.addAll(explainers);

  function matchesIn(words) {
    const stems = words.map(stemOf);
    const related = index.search(words.join(' '));
    const relevance = new Map(related.map(({ id, score }) => [id, score / related[0].score]));
    const matches = [...termsById].flatMap(([id, terms]) => {
      const found = terms.flatMap((term) => placesOf(term, stems) ?? []);
      if (found.length === 0) return [];
      const scores = found.map(
        ({ places, closeness }) =>
          closeness * places.reduce((sum, at) => sum + worthOf(stems[at]), 0),
      );
      const best = Math.max(...scores);
      const { places } = found[scores.indexOf(best)];
      return { id, places, score: best + WEIGHT_OF_TEXT * (relevance.get(id) ?? 0) };
    });
    return { matches: matches.sort((a, b) => b.score - a.score), related };
  }

  /**
   * Gives the `ids` that answer a question (two, if it contrasts two terms), the `nearest` others,
   * and whether the question `isDefinition`: a term with nothing around it but "what is".
   */
  return (text) => {
    const words = text.split(' ');
    const { matches, related } = matchesIn(words);
    const nearest = [...new Set([...matches, ...related].map(({ id }) => id))].slice(0, 3);
    const [first] = matches;
    const second =
      CONTRASTING.test(text) &&
      matches.find(({ places }) =>
        places.some((at) => !first.places.includes(at) && !FRAME.has(words[at])),
      );
    const chosen = [first, second].filter(Boolean);
    const covered = chosen.flatMap(({ places }) => places);
    const isLeft = (at) => words[at] && !covered.includes(at) && !FRAME.has(words[at]);

    // A "butterfly spread" is not the spread that we can explain.
    const known = related.find(({ id }) => id === first?.id)?.terms ?? [];
    const isForeign = (at) =>
      isLeft(at) && !vocabulary.has(words[at]) && !known.includes(stemOf(words[at]));
    const left = words.filter((_, at) => isLeft(at));
    const isOtherTerm =
      left.length === 1 &&
      DEFINING.test(text) &&
      covered.some((at) => isForeign(at - 1) || isForeign(at + 1));
    return {
      ids: isOtherTerm ? [] : chosen.map(({ id }) => id),
      nearest,
      isDefinition:
        chosen.length > 0 && left.length === 0 && DEFINING.test(text) && !/\bmy\b/.test(text),
    };
  };
}
