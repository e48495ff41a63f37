// Each rule is a pattern and what to make of its match: the slots that it fills, and its `mask`.
import { NUMBER, numberFrom } from './numbers.js';

const SIGNS = { us$: 'USD', hk$: 'HKD', s$: 'SGD', sg$: 'SGD' };
const CODE = '(usd|hkd|sgd)';
const SIGN = String.raw`(?:us|hk|sg?)?\$|usd ?|hkd ?|sgd ?`;
const PRICE = String.raw`(?:${SIGN})?(${NUMBER})(?!%| percent)(?:\$| dollars| bucks| usd| hkd| sgd)?`;
const RIGHT = '(call|put(?! (?:into|in(?! the money)|to work)))s?(?: options?| contracts?)?';
const UNITS = '(?:shares?|units?|contracts?|stocks?)';
const NOT_COUNTED = `(?! (?:board )?(?:${UNITS}|lots?)\\b)`;

const filling = (mask, name) => (_today, value) => ({ mask, [name]: numberFrom(value) });

function money(amount, mark = '') {
  const code = mark.trim();
  const currency = SIGNS[code] ?? (/^(usd|hkd|sgd)$/.test(code) ? code.toUpperCase() : null);
  return { mask: 'MONEY', money: { amount: numberFrom(amount), currency } };
}

/** Writes each currency's many names as its code. */
export const withCurrencyCodes = (text) =>
  text
    .replace(/\b(hong kong|hk) (dollars?|\$(?!\d))/g, 'hkd')
    .replace(/\b(singapore|sing|sg) dollars?|\b(?<=(to|in|\d) )sing\b|\bsg? \$(?!\d)/g, 'sgd')
    .replace(/\b(us|usa|american) (dollars?|\$(?!\d))|\bgreenbacks?/g, 'usd')
    .replace(/\b(usd|hkd|sgd)(?=usd|hkd|sgd|\d)/g, '$1 ');

// prettier-ignore
export const CONTRACT_RULES = [
  [`(?:strike|struck)(?: price)?(?: of| at| is)? ${PRICE}`, filling('STRIKE', 'strike')],
  [`${PRICE}(?: strike)? ${RIGHT}`, (_today, strike, right, { slots }) =>
    slots.strike
      ? { mask: 'QTY CONTRACT', qty: numberFrom(strike), right }
      : { mask: 'CONTRACT', strike: numberFrom(strike), right }],
  [String.raw`\$?(\d{1,6}(?:\.\d{1,3})?)([cp])`,
    (_today, strike, letter) => ({ mask: 'CONTRACT', strike, right: letter === 'c' ? 'call' : 'put' })],
  [`${PRICE} strike`, filling('STRIKE', 'strike')],
  [`(?<=(?:STOCK|an?|the|my) )${RIGHT} (?:at|@) ${PRICE}`, (_today, right, strike, { slots }) =>
    slots.strike ? null : { mask: 'CONTRACT', strike: numberFrom(strike), right }],
  [`premium(?: of| is| was| at)? ${PRICE}`, filling('premium PRICE', 'premium')],
  [`${PRICE} (?:in )?premium`, filling('premium PRICE', 'premium')],
];

// prettier-ignore
export const STUDY_RULES = [
  [String.raw`(20|50|100)(?= (?:and |or |versus )?(?:50|100|200) ?(?:day|d|[sed]?ma)\b)`, (_today, days) => ({ mask: 'WINDOW', windows: [Number(days)] })],
  [String.raw`(\d{1,3}) ?(?:(?:d|days?|period) )?(?=(?:simple |exponential )?(?:moving|[sed]?ma|rsi|average(?! (?:daily )?volume)|line)\b)`,
    (_today, days) => ({ mask: 'WINDOW ', windows: [Number(days)] })],
  [String.raw`([sed]?ma|rsi) ?(\d{1,3})`, (_today, study, days) => ({ mask: `WINDOW ${study}`, windows: [Number(days)] })],
  [String.raw`(?<=(?:its|the|and) )(20|50|100|200) ?(?:day|d)(?! (?:high|low|range|return|change|performance))`,
    (_today, days) => ({ mask: 'WINDOW', windows: [Number(days)] })],
  [String.raw`(?<!(?:\$|usd |hkd |sgd |with |put |invest |invested |have |got |for |does |would |can ))(10 ?[kq]|[68] ?k|20 f)(?! (?:in|into|of|worth|usd|sgd|hkd|dollars|buy|get|can)\b)`,
    (_today, form) => ({ mask: 'FORM', form: form.replace(' ', '') })],
];

// prettier-ignore
export const AMOUNT_RULES = [
  [`(${NUMBER})(?:%| percent)`, filling('PERCENT', 'percent')],
  [`${PRICE} (?:each|apiece|(?:a|per) share)`, filling('PRICE', 'price')],
  [`(?<=(?:\\b(?:at|hits?|reach(?:es|ed)?|limit(?: price)?(?: of)?|price of|above|below)|@|(?<!want|like|need|cost|much)\\b to) )${PRICE}${NOT_COUNTED}(?! STOCK| of STOCK| worth)`,
    filling('PRICE', 'price')],
  [`(${SIGN})(${NUMBER})(?: ${CODE}| dollars)?`, (_today, sign, amount, code) => money(amount, sign === '$' ? code : sign)],
  [String.raw`(\d[\d,]{0,18}(?:\.\d{1,12})?|${NUMBER}) ?(usd|hkd|sgd|\$|dollars?|bucks?|(?=worth of))`, (_today, amount, mark) => money(amount, mark)],
  ['an? (dollar|buck)', () => money('1')],
  [`(${NUMBER}) ?(?:STOCK )?(?:board |full |whole |more )?lots?`,
    (_today, lots, { match }) => ({ mask: match.includes('STOCK') ? 'LOTS STOCK' : 'LOTS', lots: numberFrom(lots) })],
  ['an? (?:board |full |whole )?lot(?= (?:of )?(?:STOCK|it|this)| costs?| be)', () => ({ mask: 'LOTS', lots: '1' })],
  [String.raw`(?<=(?:top|last|latest|first|best|worst|biggest|largest|bottom) )(\d\d?)`, filling('NUMBER', 'count')],
  [String.raw`(\d\d?)(?= (?:best|worst|biggest|largest|top|most|latest))`, filling('NUMBER', 'count')],
  [`1(?= (?:STOCK )?share\\b)`, () => ({ mask: 'a', qty: '1' })],
  [`(${NUMBER})(?: x)?(?= (?:more |whole )?(?:${UNITS}|(?:of )?(?:my |the )?(?:STOCK|them|those|it))\\b)`, filling('QTY', 'qty')],
  [`(?<=(?:buy|buying|bought|sell|selling|sold|purchase|x) )(${NUMBER})`, filling('QTY', 'qty')],
  [String.raw`(?:x(\d{1,9})|(\d{1,9})x(?= STOCK))`, (_today, after, before) => ({ mask: 'QTY', qty: after ?? before })],
  [`(?<=(?:with|invest|invested|investing|put|putting|spend|convert) )(${NUMBER})`, (_today, amount) => money(amount)],
  [`(${NUMBER})(?= (?:EVERY|in STOCK|into STOCK|(?:can |will |would )?(?:buy|get)s? (?:me |how |what)))`, (_today, amount) => money(amount)],
  [`(${NUMBER})`, filling('NUMBER', 'number')],
  [CODE, (_today, code) => ({ mask: 'CURRENCY', currencies: [code.toUpperCase()] })],
];

const FREQUENCIES = { d: 'daily', w: 'weekly', m: 'monthly' };

// prettier-ignore
export const FREQUENCY_RULES = [
  [String.raw`(?:every|each|per|(?<=(?:\d|\dk|dollars?|bucks|usd|\$|\d (?:in|into|of) STOCK) )a) (day|week|month)(?! (?:ago|back))`,
    (_today, unit) => ({ mask: 'EVERY', frequency: FREQUENCIES[unit[0]] })],
  [String.raw`(?<=\$[\d,.]+ )(day|week|month)`, (_today, unit) => ({ mask: 'EVERY', frequency: FREQUENCIES[unit[0]] })],
  ['(daily|weekly|monthly)', (_today, frequency) => ({ mask: `EVERY ${frequency}`, frequency })],
];
