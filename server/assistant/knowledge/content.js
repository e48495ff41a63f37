import { readFileSync, readdirSync } from 'node:fs';
import { parse } from 'yaml';
import { stemOf } from '../language/features.js';

const CONTENT = new URL('../content/', import.meta.url);

const read = (path) => parse(readFileSync(new URL(path, CONTENT), 'utf8'));
const listOf = (text = '') => text.split(/\s*,\s*/).filter(Boolean);
const linesOf = (text = '') => text.split('\n').filter(Boolean);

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
  const { shorthand, fillers, senses, synonyms, nicknames, ...lists } = read('lexicon.yaml');
  const sensesByStem = new Map();
  for (const [word, sense] of byForm(senses)) {
    sensesByStem.set(stemOf(word), [...(sensesByStem.get(stemOf(word)) ?? []), sense]);
  }
  return {
    shorthand: new Map(byForm(shorthand).map(([form, words]) => [form, words.split(' ')])),
    fillers: new Map(listOf(fillers).map((phrase) => [phrase, []])),
    senses: sensesByStem,
    synonyms: new Map(byForm(synonyms).map((pair) => pair.map(stemOf))),
    plainWords: new Set(listOf(lists.plainWords)),
    otherWords: [
      ...[lists.otherWords, lists.plainWords].flatMap((list) => listOf(list)),
      ...[senses, synonyms].flatMap(byForm).map(([word]) => word),
    ],
    nicknames: byForm(nicknames),
    nameEndings: new Set(listOf(lists.nameEndings)),
    wordlikeNames: new Set(listOf(lists.wordlikeNames)),
    otherNames: new Map(listOf(lists.otherNames).map((name) => [name, []])),
  };
}

const patternOf = (list) =>
  list && new RegExp(`\\b(?:${listOf(list).join('|').replaceAll('OWN', '(?:i|me|my|mine)\\b')})`);

function readIntents() {
  const evidence = read('evidence.yaml');
  return entriesIn('intents').map((intent) => ({
    ...intent,
    examples: linesOf(intent.examples),
    needs: patternOf(evidence[intent.id]?.needs),
    signs: patternOf(evidence[intent.id]?.signs),
  }));
}

export const readContent = () => ({
  lexicon: readLexicon(),
  intents: readIntents(),
  explainers: entriesIn('explainers').map((entry) => ({
    ...entry,
    isHowTo: entry.file.startsWith('app-'),
    terms: listOf(entry.terms),
    asked: linesOf(entry.asked),
  })),
});
