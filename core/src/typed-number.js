import { DECIMAL_PATTERN, dec } from './decimal.js';

const CURRENCY_MARKS = /(?:US|HK|S)?\$|USD|HKD|SGD/gi;
const SPACING = /[\s'’]/g;
const GROUPED = { ',': /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/, '.': /^[1-9]\d{0,2}(\.\d{3})+$/ };

const otherMark = (mark) => (mark === '.' ? ',' : '.');

function decimalMarkOf(text, localMark) {
  const marks = text.match(/[.,]/g) ?? [localMark];
  const last = marks.at(-1);
  if (marks.length > 1) return marks[0] === last ? otherMark(last) : last;
  // Only the likes of "1,000" can be read both ways.
  return GROUPED[last].test(text) ? localMark : last;
}

/**
 * Reads a number as people type it ("1,50", " 1.5", "$1,250.00", full-width digits) into a decimal
 * string, or gives null. `localMark` is the decimal separator of the customer's locale.
 */
export function parseTypedNumber(typed, localMark = '.') {
  const text = typed
    .normalize('NFKC')
    .replaceAll('。', '.')
    .replace(CURRENCY_MARKS, '')
    .replace(SPACING, '');
  if (!/\d/.test(text)) return null;

  const mark = decimalMarkOf(text, localMark);
  const separator = otherMark(mark);
  const [whole, fraction, ...rest] = text.split(mark);
  if (rest.length > 0 || (whole.includes(separator) && !GROUPED[separator].test(whole)))
    return null;

  const plain = `${whole.replaceAll(separator, '') || 0}.${fraction || 0}`;
  return DECIMAL_PATTERN.test(plain) ? dec(plain).toString() : null;
}
