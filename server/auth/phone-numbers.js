import { againstRule } from '../platform/refusal.js';

/** Reads a number as people type it, into E.164. One without its country code needs `country`. */
export async function readPhone({ phone, country }) {
  const { parsePhoneNumberFromString } = await import('libphonenumber-js');
  const typed = phone.normalize('NFKC').replace(/^[\s(]*00/, '+');
  const number = parsePhoneNumberFromString(typed, country);
  if (number?.isValid() && !number.ext) return number.number;

  const message =
    country || typed.includes('+')
      ? 'Check the number and its country'
      : 'Begin with the country code, such as +65 or +852';
  throw againstRule({ code: 'bad_phone', field: 'phone', message });
}
