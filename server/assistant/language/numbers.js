import { dec } from '@aliquot/core/decimal';
import { MONTH } from './time-rules.js';

const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const VALUES = new Map([
  ...SMALL.map((word, index) => [word, index]),
  ...TENS.map((word, index) => [word, 20 + 10 * index]),
  ['single', 1],
  ['couple', 2],
  ['few', 3],
]);
// prettier-ignore
const SCALES = {
  dozen: 12, hundred: 100, k: 1e3, grand: 1e3, thousand: 1e3, m: 1e6, mil: 1e6, million: 1e6,
  b: 1e9, bn: 1e9, billion: 1e9, t: 1e12, trillion: 1e12,
};

const WORD = `(?:${[...VALUES.keys()].join('|')}|dozen|hundred|thousand|grand(?! total)|million)`;
const SPELT = new RegExp(String.raw`(?<!\d )\b(?:an? )?${WORD}(?: (?:and )?${WORD})*\b`, 'g');
const ORDINAL = `(?:${ORDINALS.join('|')})`;
const DAY_OF_MONTH = new RegExp(
  String.raw`(?<=\b${MONTH} (?:the )?)${ORDINAL}\b|\b${ORDINAL}(?= of ${MONTH}\b)`,
  'g',
);
const COUNTED =
  /^ (whole |full |board |more )?(share|lot|contract|unit|dollar|buck|usd|sgd|hkd|us|hong|singapore|day|week|month|year|percent|STOCK)s?\b/;

function valueOf(phrase) {
  let [total, group] = [0, 0];
  for (const word of phrase.split(' ')) {
    if (VALUES.has(word)) group += VALUES.get(word);
    else if (SCALES[word] < 1000) group = (group || 1) * SCALES[word];
    else if (SCALES[word]) [total, group] = [total + (group || 1) * SCALES[word], 0];
  }
  return total + group;
}

/** Writes "two hundred" as 200. The "one" of "which one" stays a word. */
export const withDigits = (text) =>
  text
    .replace(SPELT, (phrase, at) => {
      const isPronoun =
        phrase === 'one' &&
        (!COUNTED.test(text.slice(at + 3)) || /(which|this|that) $/.test(text.slice(0, at)));
      return isPronoun ? phrase : valueOf(phrase);
    })
    .replace(DAY_OF_MONTH, (ordinal) => ORDINALS.indexOf(ordinal) + 1)
    .replace(/(?<=\d) of (?=(day|week|month|year|share|lot)s\b)/g, ' ')
    .replace(/\bhalf (a )?year\b/g, '6 months')
    .replace(/\b(a )?fortnight\b/g, '2 weeks')
    .replace(/\b(a )?decade\b/g, '10 years')
    .replace(/\bhalf (of )?an? (?=(STOCK )?share)/g, '0.5 ');

/** The pattern of a number, which `numberFrom` reads. */
export const NUMBER = String.raw`\d[\d,]{0,18}(?:\.\d{1,12})?(?:k|m|bn?|t| ?(?:grand|thousand|mil|million|billion|trillion))?(?![\w.,])`;

/** "1,500" or "1.5k" as a decimal string. */
export function numberFrom(typed) {
  const [, digits, scale] = typed.match(/([\d,.]+) ?([a-z]*)/);
  return String(dec(digits.replaceAll(',', '')).times(SCALES[scale] ?? 1));
}
