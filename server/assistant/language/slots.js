import {
  AMOUNT_RULES,
  CONTRACT_RULES,
  FREQUENCY_RULES,
  STUDY_RULES,
  withCurrencyCodes,
} from './amount-rules.js';
import { withDigits } from './numbers.js';
import { TIME_RULES } from './time-rules.js';

const MARKET_WORDS = {
  US: '(?<!(?:tell|give|show|let|help) )us|usa|american?|new york|ny|nyse|nasdaq|wall st(?:reet)?|stateside',
  HK: 'hk|hong kong|hkex|hkse|sehk',
  SG: 'sg|singapore(?:an)?|sgx',
};

const MARKET_RULES = Object.entries(MARKET_WORDS).flatMap(([market, words]) => [
  [`(?:${words}) time|${market.toLowerCase()}t`, () => ({ mask: 'MARKET time', timeZone: market })],
  [words, () => ({ mask: 'MARKET', markets: [market] })],
]);

// In order: what an earlier rule has masked, a later one cannot misread.
const RULES = [
  ...CONTRACT_RULES,
  ...STUDY_RULES,
  ...FREQUENCY_RULES,
  ...TIME_RULES,
  ...AMOUNT_RULES,
  ...MARKET_RULES,
].map(([pattern, read]) => {
  const ending = String.raw`(?:(?<= )|(?![^ ])|(?<=\d)(?=[sed]?ma\b))`;
  return [new RegExp(`(?<![^ ])(?:${pattern})${ending}`, 'g'), read];
});

/**
 * Finds the periods, dates, amounts, option terms and markets in lower-case text. Gives them as
 * `slots`, and the text with each one `masked` by a word in capitals.
 */
export function readSlots(words, today) {
  const text = withCurrencyCodes(withDigits(words));
  const slots = {};
  let masked = text;
  for (const [pattern, read] of RULES) {
    masked = masked.replace(pattern, (match, ...rest) => {
      const { mask = match, ...found } = read(today, ...rest.slice(0, -2), { match, slots }) ?? {};
      for (const [name, value] of Object.entries(found)) {
        if (Array.isArray(value)) slots[name] = [...(slots[name] ?? []), ...value];
        // "What is it worth today?" often ends a question about a longer time.
        else if (!slots[name] || slots[name].label === 'today') slots[name] = value;
      }
      return match.endsWith(' ') ? `${mask.trim()} ` : mask;
    });
  }
  return { text, masked, slots };
}
