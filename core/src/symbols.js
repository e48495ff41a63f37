import { dec } from './decimal.js';

export const SYMBOL_PATTERN = /^[A-Z0-9.^][A-Z0-9.]{0,23}$/;

const HONG_KONG = /^(?:(?:HK|HKG|HKEX|SEHK)[.: ]?)?(\d{1,5})(?:[.: -]?HK)?$/;
const SINGAPORE = /^(?:SGX?[.:]([A-Z0-9]{3,4})|([A-Z0-9]{3,4})[.: ](?:SI|SG|SP))$/;
const UNITED_STATES =
  /^(?:US\.|(?:NASDAQ|NYSE|NYSEARCA|AMEX):)?([A-Z]{1,5})(?:[-./ ]([A-Z]))?(?:[. ]US)?$/;
const OCC = /^([A-Z]{1,6})\s*(\d{6}[CP]\d{8})$/;

/** The symbols that a spelling such as "700", "HK.00700" or "brk-b" may mean, likeliest first. */
export function symbolCandidates(spelling) {
  const text = spelling
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/^\$| EQUITY$/g, '')
    .replace(/ ?: ?/, ':');

  const hongKong = text.match(HONG_KONG);
  if (hongKong) return [`${hongKong[1].padStart(5, '0')}.HK`, `${text}.SI`];

  const singapore = text.match(SINGAPORE);
  if (singapore) return [`${singapore[1] ?? singapore[2]}.SI`];

  const contract = text.match(OCC);
  if (contract) return [contract[1] + contract[2]];

  const [, root = text, shareClass] = text.match(UNITED_STATES) ?? [];
  return shareClass ? [`${root}.${shareClass}`] : [root, `${root}.SI`];
}

/** An option's OCC symbol, without padding. */
export function optionSymbol({ underlying, expiry, right, strike }) {
  const thousandths = dec(strike).times(1000).toFixed(0).padStart(8, '0');
  const day = expiry.slice(2).replaceAll('-', '');
  return `${underlying.replace('.', '')}${day}${right[0].toUpperCase()}${thousandths}`;
}
