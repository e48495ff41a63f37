import { countries } from 'countries-list';

const HOME_MARKETS = ['SG', 'HK', 'US'];

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export function checkCountry(code) {
  if (!code) return 'Choose your country';
  if (!Object.hasOwn(countries, code)) return `${code} is not a country's code`;
}

/** A country by its ISO code. One with several calling codes is given none. */
export function countryOf(code) {
  const { name, phone } = countries[code];
  return { code, name, callingCode: phone.length === 1 ? `+${phone[0]}` : null };
}

function wordsFor(code) {
  const { name, native, alias = [], phone } = countries[code];
  return plain(['', name, code, native, ...alias, ...phone].join(' '));
}

/** The countries with a name or code that begins as `typed` does, our markets first. */
export function countriesLike(typed) {
  const wanted = ` ${plain(typed.trim().replace(/^\+/, ''))}`;
  const codes = Object.keys(countries).filter((code) => wordsFor(code).includes(wanted));
  const others = codes.filter((code) => !HOME_MARKETS.includes(code)).map(countryOf);
  return [
    ...HOME_MARKETS.filter((code) => codes.includes(code)).map(countryOf),
    ...others.sort((a, b) => (plain(a.name) < plain(b.name) ? -1 : 1)),
  ];
}
