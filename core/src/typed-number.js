import { DECIMAL_PATTERN, dec } from './decimal.js';

const CURRENCY_MARKS = /(?:US|HK|SG?)?\$|USD|HKD|SGD/gi;
// Any other gap parts two numbers, and "1 5" must not become 15.
const GAP_BEFORE_THOUSANDS = /[\s'’](?=\d{3}(?!\d))/g;
const GAP_AROUND_MARK = /\s*([.,])\s*/g;
// What the number pad gives on Arabic and Persian phones. Both rows of digits begin on a multiple of 16.
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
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
    .replace(ARABIC_DIGITS, (digit) => digit.charCodeAt(0) % 16)
    .replaceAll('。', '.')
    .replaceAll('\u066b', localMark)
    .replace(CURRENCY_MARKS, ' ')
    .trim()
    .replace(GAP_AROUND_MARK, '$1')
    .replace(GAP_BEFORE_THOUSANDS, '');
  if (!/\d/.test(text)) return null;

  const mark = decimalMarkOf(text, localMark);
  const separator = otherMark(mark);
  const [whole, fraction, ...rest] = text.split(mark);
  if (rest.length > 0 || (whole.includes(separator) && !GROUPED[separator].test(whole)))
    return null;

  const plain = `${whole.replaceAll(separator, '') || 0}.${fraction || 0}`;
  return DECIMAL_PATTERN.test(plain) ? dec(plain).toString() : null;
}
