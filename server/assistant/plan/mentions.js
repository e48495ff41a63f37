// Finds the instruments in a question. Each becomes one token, STOCK, with its `symbols`. A name
// that is not listed here becomes one too, with none, so that nothing else is answered in its place.
import { symbolCandidates } from '@aliquot/core/symbols';
import { nearestWord } from '../language/spelling.js';
import { MONTH } from '../language/time-rules.js';
import { phraseAt, textOf } from '../language/tokens.js';
import { bestFits, isWholeName } from './directory.js';

const oneOf = (words) => new RegExp(`^(${words.trim().replace(/\s+/g, '|')})$`);

const LEADS_TO_NAME = oneOf(`of on in into for about is are was does did has have will buy buying
  sell selling bought sold own hold holding my with versus than or and compare many much any to from
  against afford trade beat lots? shares? why if [\\d.,]+`);
const FOLLOWS_NAME = oneOf(`stock shares? price inc corp ltd holdings group earnings dividends? news
  position order pe rsi volume trading doing etf`);
const COUNTS = oneOf(`shares? units? lots? contracts? days? weeks? months? years? dollars? bucks usd
  hkd sgd us calls? puts? strike percent of more moving [sed]?ma period board STOCK a per every into
  daily weekly monthly ${MONTH}`);
const MEASURES = oneOf(`at @ above below under over top last past usd hkd sgd strike limit hits?
  reach reaches by [sed]?ma sp invest invested put convert ${MONTH}`);
const PAIRS = oneOf('and or versus than against compare');
const MARKED_SYMBOL =
  /^\$[a-z]|^0\d{2,4}$|\w\.(hk|si)$|^(hk|sgx?)[.:]?\d|^[a-z]{1,6}\d{6}[cp]\d{8}$/;
const SINGAPORE_CODE = /^([a-z]\d\d[a-z]?|[a-z]{2}\d|\d[a-z]{2})$/;

const stock = (tokens, symbols, more) => ({
  word: 'STOCK',
  raw: tokens.map(({ raw }) => raw).join(' '),
  length: tokens.length,
  symbols,
  words: symbols.every((symbol) => symbol.startsWith('^')) ? textOf(tokens) : undefined,
  ...more,
});

/** Replaces each run of tokens for which `find(tokens, index)` gives a token with a `length`. */
function replaceRuns(tokens, find) {
  const result = [];
  for (let index = 0; index < tokens.length;) {
    const { length = 1, ...token } = find(tokens, index) ?? tokens[index];
    result.push(token);
    index += length;
  }
  return result;
}

const neighbours = (tokens, index, length = 1) => ({
  before: tokens[index - 1]?.word ?? '',
  after: tokens[index + length]?.word ?? '',
});

export function createMentionFinder({ lexicon, vocabulary, dictionary }, directory, instrumentOf) {
  const listedAs = (spelling) => symbolCandidates(spelling).filter(instrumentOf).slice(0, 1);
  const isWord = (word) =>
    (vocabulary.has(word) || dictionary.has(word)) && !lexicon.wordlikeNames.has(word);

  /** Whether an ordinary word stands where only a company would: "Target's", "price of target". */
  function standsAsName(tokens, index) {
    const { before, after } = neighbours(tokens, index);
    const { isCapital, isOwner, word } = tokens[index];
    if (word.length < 3) return false;
    const endsPhrase = /^(of|on|about|versus)$/.test(before) && after === '';
    if (vocabulary.has(word)) {
      return isCapital || endsPhrase || (/^(stock|shares?|price)$/.test(after) && index === 0);
    }
    return (
      isCapital || isOwner || LEADS_TO_NAME.test(before) || FOLLOWS_NAME.test(after) || index === 0
    );
  }

  function bySymbol(tokens, index) {
    const [token, next] = tokens.slice(index, index + 2);
    const isDollars = /^dollars?$/.test(tokens[index + 2]?.word);
    if (
      /^(hk|si|[ab])$/.test(next?.word) &&
      !isDollars &&
      !isWord(token.word.replace(/^\d+$/, '#'))
    ) {
      const symbols = listedAs(`${token.word} ${next.word}`);
      if (symbols.length > 0) return stock([token, next], symbols);
    }
    if (/^\$?[1-9][\d.,]*$|^\$0|^0(\.|$)/.test(token.word)) return undefined;
    const symbols = [...listedAs(token.word), ...listedAs(`^${token.word}`)].slice(0, 1);
    if (MARKED_SYMBOL.test(token.word)) return stock([token], symbols, { isCertain: true });
    if (symbols.length === 0) return undefined;
    if (!isWord(token.word)) return stock([token], symbols);

    const { before } = neighbours(tokens, index);
    const isJargon =
      /^(i|us|hk|sg|pe|eps|rsi|etf|ipo|usd|ytd)$/.test(token.word) || /^(day|an?)$/.test(before);
    const isArticle = token.word === 'a' && index === 0;
    if (token.isUpper && !isJargon && !isArticle) return stock([token], symbols);
    if (!vocabulary.has(token.word) && standsAsName(tokens, index)) return stock([token], symbols);
  }

  /** "Dow" is also a term that we explain, and "SIA" also ends a sentence in Singlish. */
  function isNickname(tokens, index, entries) {
    const { word } = tokens[index];
    const { before, after } = neighbours(tokens, index);
    if (!lexicon.nicknames.some(([nickname]) => nickname === word)) return false;
    if (lexicon.fillers.has(word)) return after !== '' || index === 0 || LEADS_TO_NAME.test(before);
    return entries.some(({ symbol }) => instrumentOf(symbol).type === 'index');
  }

  function byName(tokens, index) {
    const singular = [{ word: tokens[index].word.replace(/s$/, '') }];
    const found =
      phraseAt(tokens, index, directory.names) ??
      (!vocabulary.has(tokens[index].word) && phraseAt(singular, 0, directory.names));
    if (!found) return undefined;
    const { length, value: entries } = found;
    const run = tokens.slice(index, index + length);
    const isOrdinary = length === 1 && isWord(run[0].word) && isWord(singular[0].word);
    if (isOrdinary && !isNickname(tokens, index, entries)) {
      const isPlain =
        !isWholeName(entries) && !run[0].isCapital && !FOLLOWS_NAME.test(tokens[index + 1]?.word);
      if (isPlain || !standsAsName(tokens, index)) return undefined;
    }
    const next = tokens[index + length];
    const isListedWith = (word) =>
      entries.some(({ symbol }) => instrumentOf(symbol).name.toLowerCase().includes(word));
    const goesOn =
      next &&
      !isListedWith(next.word) &&
      (lexicon.nameEndings.has(next.word) ||
        (!isWholeName(entries) &&
          next.isCapital &&
          !vocabulary.has(next.word) &&
          !known(tokens, index + length)));
    return goesOn ? stock([...run, next], [], { isCertain: true }) : stock(run, bestFits(entries));
  }

  function known(tokens, index) {
    const [symbol, name] = [bySymbol(tokens, index), byName(tokens, index)];
    const listed = name?.length > (symbol?.length ?? 0) ? name : symbol;
    const { length } = phraseAt(tokens, index, lexicon.otherNames) ?? {};
    const isOther = length > (listed?.length ?? 0);
    return isOther ? stock(tokens.slice(index, index + length), [], { isCertain: true }) : listed;
  }

  function respelt(tokens, index) {
    const token = tokens[index];
    const isTicker = token.isUpper && token.word.length <= 4;
    if (token.symbols || isWord(token.word) || lexicon.wordlikeNames.has(token.word)) return token;
    const name = token.word.length >= 4 && nearestWord(token.word, directory.spellings);
    const word =
      !isTicker &&
      (nearestWord(token.word, vocabulary) ??
        nearestWord(token.word.replace(/(?<=.{5})s$/, ''), vocabulary));
    if (name && (!word || name.slips <= word.slips)) {
      return stock([token], bestFits(directory.names.get(name.word)));
    }
    const isName =
      token.isOwner ||
      (token.isCapital &&
        (word?.slips > 1 || token.word.length < 6 || FOLLOWS_NAME.test(tokens[index + 1]?.word)));
    return word && !isName ? { ...token, word: word.word, isCapital: false } : token;
  }

  /** A bare number is a Hong Kong code only where it cannot be a quantity, a price or a date. */
  function byCode(tokens, index) {
    const token = tokens[index];
    if (!/^\d{1,5}$/.test(token.word)) return undefined;
    const { before, after } = neighbours(tokens, index);
    const symbols = listedAs(token.word);
    const others = tokens.filter((other) => other.symbols);
    const asksOfIt =
      /^(many|my|any)$/.test(before) ||
      textOf(tokens.slice(index + 1, index + 3)) === 'share price';
    if (!asksOfIt && (COUNTS.test(after) || MEASURES.test(before))) return undefined;

    const isLabelled =
      /^(stock|code|ticker|counter)$/.test(before) ||
      (before === 'of' && /^(lots?|price|size|shares)$/.test(tokens[index - 2]?.word));
    if (isLabelled && others.length === 0) return stock([token], symbols, { isCertain: true });
    if (symbols.length === 0 || token.word.length < 3 || /^20[1-3]\d$/.test(token.word))
      return undefined;
    const isPaired = [before, after].some((word) => PAIRS.test(word));
    return others.length === 0 || isPaired ? stock([token], symbols) : undefined;
  }

  function unlisted(tokens, index) {
    const isStrange = ({ word, symbols }) =>
      !symbols &&
      !vocabulary.has(word) &&
      (/^[a-z][a-z.&]+$/.test(word) || SINGAPORE_CODE.test(word)) &&
      !/^(ma|x)\d|^\d(st|nd|rd|th|wk|mo|yr|am|pm)$/.test(word);
    const token = tokens[index];
    if (!isStrange(token)) return undefined;
    const { before, after } = neighbours(tokens, index);
    const isProper = token.isCapital || token.isUpper || lexicon.wordlikeNames.has(token.word);
    const isPriced = textOf(tokens.slice(Math.max(index - 2, 0), index)).match(
      /^(price|shares?|lots?) of$/,
    );
    const isInPlace =
      (index === 0 && !/^(an?|the|my|i)$/.test(after)) ||
      token.isOwner ||
      LEADS_TO_NAME.test(before) ||
      FOLLOWS_NAME.test(after);
    // Beside a listed name, a strange word is more often slang, unless the two are paired.
    const isBeside = tokens.some(({ symbols }) => symbols?.length > 0);
    if (isBeside && !isProper && ![before, after].some((word) => PAIRS.test(word)))
      return undefined;
    if (!isProper && !isPriced && (dictionary.has(token.word) || !isInPlace)) return undefined;

    let end = index + 1;
    while (
      tokens[end] &&
      isStrange(tokens[end]) &&
      (tokens[end].isCapital || !token.isCapital) &&
      end < index + 3
    )
      end += 1;
    return stock(tokens.slice(index, end), [], { isCertain: isProper });
  }

  return {
    isSymbol: (token) => token.isUpper && listedAs(token.word).length > 0,
    mark: (tokens) => [known, respelt, unlisted, byCode].reduce(replaceRuns, tokens),
  };
}
