import { stemmer } from 'stemmer';

// Letter runs are many, and would drown the words at full weight.
const WEIGHTS = { word: 1, pair: 0.7, sense: 1.3, senses: 0.7, letters: 0.2 };
const RUN_LENGTH = 4;
const ARTICLES = new Set(['a', 'an', 'the']);
const FRAMING = /^(why|when|where|which|who|will|can|did|if|not|many|much)$/;

const isMask = (word) => /^[A-Z]+$/.test(word);
export const stemOf = (word) => (isMask(word) ? word : stemmer(word));

/** What the classifier sees of masked text, as a Map of each feature's name and weight. */
export function featuresOf(masked, sensesByStem) {
  const features = new Map();
  const add = (kind, name) => features.set(`${kind}:${name}`, WEIGHTS[kind]);
  const words = masked.split(' ').filter(Boolean);
  const senses = new Set();

  for (const word of words) {
    add('word', stemOf(word));
    if (stemOf(word) !== word) add('pair', word);
    for (const sense of sensesByStem.get(stemOf(word)) ?? []) {
      add('sense', sense);
      senses.add(sense);
    }
    if (isMask(word) || FRAMING.test(word)) senses.add(word);
    if (isMask(word)) continue;
    for (let at = 0; at + RUN_LENGTH <= word.length + 2; at += 1) {
      add('letters', ` ${word} `.slice(at, at + RUN_LENGTH));
    }
  }

  const stems = ['^', ...words.filter((word) => !ARTICLES.has(word)).map(stemOf), '$'];
  stems.slice(1).forEach((stem, index) => add('pair', `${stems[index]} ${stem}`));
  add('pair', `^ ${words.slice(0, 3).join(' ')}`);
  for (const one of senses) {
    for (const other of senses) if (one < other) add('senses', `${one} ${other}`);
  }
  return features;
}
