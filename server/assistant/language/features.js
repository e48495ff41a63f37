import { stemmer } from 'stemmer';
import { CUES } from './cues.js';

// Letter runs are many, and would drown the words at full weight.
const WEIGHTS = {
  word: 1.5,
  plain: 0.7,
  pair: 0.85,
  sense: 1.3,
  senses: 0.7,
  cue: 1.6,
  letters: 0.2,
};
const PLAIN_SHARE = 0.4;
const RUN_LENGTH = 4;
const ARTICLES = new Set(['a', 'an', 'the']);
const FRAMING = /^(why|when|where|which|who|will|can|did|if|not|many|much)$/;

const isMask = (word) => /^[A-Z]+$/.test(word);
export const stemOf = (word) => (isMask(word) ? word : stemmer(word));

/** What the classifier sees of masked text, as a Map of each feature's name and weight. */
export function featuresOf(masked, { senses: sensesByStem, plainWords }) {
  const features = new Map();
  const add = (kind, name) => features.set(`${kind}:${name}`, WEIGHTS[kind]);
  const words = masked.split(' ').filter(Boolean);
  const senses = new Set();

  for (const word of words) {
    add(plainWords.has(word) ? 'plain' : 'word', stemOf(word));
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

  for (const [name, cue] of Object.entries(CUES)) {
    if (!cue.test(masked)) continue;
    add('cue', name);
    senses.add(name);
  }

  const stems = ['^', ...words.filter((word) => !ARTICLES.has(word)).map(stemOf), '$'];
  stems.slice(1).forEach((stem, index) => add('pair', `${stems[index]} ${stem}`));
  add('pair', `^ ${words.slice(0, 3).join(' ')}`);
  for (const one of senses) {
    for (const other of senses) if (one < other) add('senses', `${one} ${other}`);
  }
  return features;
}

/** A text's stems, with each synonym as the one word that stands for it. */
export const subjectStemsOf = (text, { synonyms }) =>
  text
    .replace(/\b0\.\d+(?= (of (a )?)?share)/g, 'fraction')
    .split(' ')
    .map((word) => synonyms.get(stemOf(word)) ?? stemOf(word));

/** What the classifier of explainers sees. Typos are mended by then, so it needs no letter runs. */
export function subjectFeaturesOf(text, lexicon) {
  const words = text.split(' ').filter((word) => !ARTICLES.has(word));
  const stems = subjectStemsOf(words.join(' '), lexicon);
  const weightAt = (at) => (lexicon.plainWords.has(words[at]) ? PLAIN_SHARE : 1);
  return new Map([
    ...stems.map((stem, at) => [stem, weightAt(at)]),
    ...stems.slice(1).map((stem, at) => [`${stems[at]} ${stem}`, weightAt(at) * weightAt(at + 1)]),
  ]);
}

/** For each word that tells what a question is about, its stem and its senses. */
export const meaningsOf = (masked, { plainWords, senses }) =>
  masked
    .split(' ')
    .filter((word) => /^[a-z]{2}/.test(word) && !plainWords.has(word))
    .map((word) => [stemOf(word), ...(senses.get(stemOf(word)) ?? []).map((sense) => `~${sense}`)]);
