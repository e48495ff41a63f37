import { readFileSync, readdirSync } from 'node:fs';
import { parse } from 'yaml';
import { stemOf } from '../language/features.js';

const CONTENT = new URL('../content/', import.meta.url);

const read = (path) => parse(readFileSync(new URL(path, CONTENT), 'utf8'));
const listOf = (text = '') => text.split(/\s*,\s*/).filter(Boolean);

/** Every entry of a folder's files, with its `id` and the name of its `file`. */
const entriesIn = (folder) =>
  readdirSync(new URL(folder, CONTENT))
    .sort()
    .flatMap((file) =>
      Object.entries(read(`${folder}/${file}`)).map(([id, entry]) => ({ id, file, ...entry })),
    );

/** Turns `{meaning: "form, form"}` into `[form, meaning]` pairs. */
const byForm = (table) =>
  Object.entries(table).flatMap(([meaning, forms]) => listOf(forms).map((form) => [form, meaning]));

function readLexicon() {
  const { shorthand, fillers, senses, nicknames, nameEndings, wordlikeNames, otherWords } =
    read('lexicon.yaml');
  const sensesByStem = new Map();
  for (const [word, sense] of byForm(senses)) {
    sensesByStem.set(stemOf(word), [...(sensesByStem.get(stemOf(word)) ?? []), sense]);
  }
  return {
    shorthand: new Map(byForm(shorthand).map(([form, words]) => [form, words.split(' ')])),
    fillers: new Map(listOf(fillers).map((phrase) => [phrase, []])),
    senses: sensesByStem,
    otherWords: [...listOf(otherWords), ...byForm(senses).map(([word]) => word)],
    nicknames: byForm(nicknames),
    nameEndings: new Set(listOf(nameEndings)),
    wordlikeNames: new Set(listOf(wordlikeNames)),
  };
}

export const readContent = () => ({
  lexicon: readLexicon(),
  intents: entriesIn('intents').map((intent) => ({
    ...intent,
    examples: intent.examples.trim().split('\n'),
  })),
  explainers: entriesIn('explainers').map((entry) => ({ ...entry, terms: listOf(entry.terms) })),
});
