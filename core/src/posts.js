import { isBlank } from './credentials.js';
import { formatCount } from './format.js';
import { symbolCandidates } from './symbols.js';

export const LONGEST_POST = 2000;
const LONGEST_COMMENT = 500;
const LONGEST_REASON = 500;
export const MOST_POST_IMAGES = 4;

const CASHTAG = /(^|[^A-Za-z0-9$])[$＄](\^?[A-Za-z0-9]{1,21}(?:[-.:][A-Za-z0-9]{1,6}){0,2})/g;
const MONEY = /^(?:0|[1-9]\d*)(?:\.\d+)?(?:[kmbt]|bn)?$/i;

/** Text as it is kept. A form sends each line break as two characters, which count as one. */
export const tidyText = (text) => text.replace(/\r\n?/g, '\n').trim();

export const lengthOf = (text) => Array.from(tidyText(text)).length;

const textRule = (longest, whenEmpty) => (text) => {
  if (isBlank(text)) return whenEmpty;
  const length = lengthOf(text);
  if (length <= longest) return undefined;
  return `Use at most ${formatCount(longest, 'character')}. Remove ${length - longest}`;
};

// Each gives the message for a bad value.
export const postProblem = textRule(LONGEST_POST, 'Write something to post');
export const commentProblem = textRule(LONGEST_COMMENT, 'Write a comment first');
export const reasonProblem = textRule(LONGEST_REASON, 'Say what is wrong with this post');

/** The longest start of a tag that names an instrument: all of "brk-b", but "AAPL" of "AAPL-led". */
function resolveTag(spelling, isListed) {
  if (MONEY.test(spelling)) return null;
  const symbol = symbolCandidates(spelling).find(isListed);
  if (symbol) return { symbol, length: spelling.length };
  const shorter = spelling.replace(/[-.:][^-.:]*$/, '');
  return shorter === spelling ? null : resolveTag(shorter, isListed);
}

/** Cuts text into `[{text, symbol?}]`, where a part with a symbol is a cashtag. "$700" is money. */
export function splitCashtags(text, isListed) {
  const parts = [];
  let done = 0;
  for (const match of text.matchAll(CASHTAG)) {
    const tag = resolveTag(match[2], isListed);
    if (!tag) continue;
    const start = match.index + match[1].length;
    const end = start + 1 + tag.length;
    parts.push({ text: text.slice(done, start) });
    parts.push({ text: text.slice(start, end), symbol: tag.symbol });
    done = end;
  }
  return [...parts, { text: text.slice(done) }].filter((part) => part.text);
}

/** The symbols that a text tags, each once. */
export const cashtagsIn = (text, isListed) => [
  ...new Set(splitCashtags(text, isListed).flatMap(({ symbol }) => symbol ?? [])),
];
