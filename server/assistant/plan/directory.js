import { textOf, tokenise } from '../language/tokens.js';

const LEGAL_FORM =
  /( (inc|incorporated|corp|corporation|co|company|ltd|limited|plc|nv|sa|ag|se|adr|ads|class [a-c]|common stock|ordinary shares|sw|with|and|group|holdings?))+$/;
const MINOR = /^(and|of|the|co|ltd|limited|inc)$/;

// A name that fits several instruments goes to those that it fits best.
const FIT = { whole: 3, beginning: 2, part: 1 };

/** Every run of words in a name that could stand for it, as `[phrase, fit]`. */
function phrasesOf(words, { vocabulary, dictionary }) {
  const isRare = (word) => !vocabulary.has(word) && !dictionary.has(word) && /^[a-z]{3}/.test(word);
  const phrases = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = start + 1; end <= words.length; end += 1) {
      const run = words.slice(start, end);
      if (MINOR.test(run[0]) || MINOR.test(run.at(-1))) continue;
      const isTelling = run.some((word) => !vocabulary.has(word) && /^[a-z]{2}/.test(word));
      if (start === 0 && isTelling) phrases.push([run.join(' '), FIT.beginning]);
      else if (run.some(isRare) || (isTelling && run.length > 1)) {
        phrases.push([run.join(' '), FIT.part]);
      }
    }
  }
  return phrases;
}

function initialsOf(name) {
  const words = name.split(' ').filter((word) => !MINOR.test(word));
  return words.length >= 3 ? [[words.map(([letter]) => letter).join(''), FIT.part]] : [];
}

function aliasesOf({ name, type }, knowledge) {
  const { shorthand, nicknames } = knowledge.lexicon;
  const full = textOf(tokenise(name.replace(/\.com\b/i, ''), shorthand)).replace(/^the /, '');
  const core = full.replace(LEGAL_FORM, '');
  const isNamed = (words) => ` ${full} `.includes(` ${words} `);
  return [
    ...phrasesOf(core.split(' '), knowledge),
    ...[core, full].flatMap(initialsOf).filter(([word]) => !knowledge.vocabulary.has(word)),
    ...nicknames
      .filter(([, words]) => isNamed(words))
      .map(([nickname]) => [nickname, type === 'etf' ? FIT.part : FIT.beginning]),
    ...nicknames
      .filter(([, words]) => isNamed(words))
      .flatMap(([nickname, words]) => [
        [words, FIT.part],
        ...(type === 'etf' ? [words, nickname].map((alias) => [`${alias} etf`, FIT.part]) : []),
      ]),
    ...[full, core, core.replaceAll(' ', ''), `${core}.com`].map((each) => [each, FIT.whole]),
  ];
}

/**
 * What the listed instruments are called. `names` maps each phrase to `[{symbol, fit}]`, and
 * `spellings` holds the single words among them that a typo may be matched to.
 */
export function createDirectory(knowledge) {
  const names = new Map();
  const spellings = new Set();
  const indexed = new Map();

  function remove(instrument) {
    for (const [phrase] of aliasesOf(instrument, knowledge)) {
      const others = names.get(phrase)?.filter(({ symbol }) => symbol !== instrument.symbol) ?? [];
      if (others.length > 0) names.set(phrase, others);
      else [names, spellings].forEach((each) => each.delete(phrase));
    }
  }

  function add(instrument) {
    const { symbol, name } = instrument;
    if (indexed.get(symbol)?.name === name) return;
    if (indexed.has(symbol)) remove(indexed.get(symbol));
    indexed.set(symbol, instrument);
    for (const [phrase, fit] of aliasesOf(instrument, knowledge)) {
      if (!names.has(phrase)) names.set(phrase, []);
      names.get(phrase).push({ symbol, fit });
      if (fit > FIT.part && /^[a-z]{4,}$/.test(phrase)) spellings.add(phrase);
    }
  }

  return { names, spellings, add };
}

/** The symbols that a phrase fits best. */
export function bestFits(entries) {
  const best = entries.reduce((most, { fit }) => Math.max(most, fit), 0);
  return [...new Set(entries.filter(({ fit }) => fit === best).map(({ symbol }) => symbol))];
}

export const isWholeName = (entries) => entries.some(({ fit }) => fit === FIT.whole);
