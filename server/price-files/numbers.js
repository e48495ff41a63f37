import { DECIMAL_PATTERN, dec, roundHalfUp } from '@aliquot/core/decimal';
import { quoted, refusalAt } from './table.js';

const PLAIN = /^(?:0|[1-9]\d{0,14})(?:\.\d{0,5}[1-9])?$/;
const CURRENCY = /^'?(?:(?:US|HK|SG?)?\$|USD|HKD|SGD|[€£¥])?\s?|\s?(?:[$€£¥]|USD|HKD|SGD)$/gi;
const SUFFIX_POWERS = { K: 3, M: 6, B: 9 };
const LONGEST_NUMBER = 40;

const spelling = (mark, separator) =>
  new RegExp(
    `^\\+?(?=[${mark}]?\\d)(\\d*|[1-9]\\d{0,2}(?:[${separator} '’]\\d{2,3})*[${separator} '’]\\d{3})` +
      `(?:[${mark}](\\d*))?(?:E([+-]?\\d{1,2})| ?([KMB]))?$`,
    'i',
  );
const SPELLINGS = { point: spelling('.', ','), comma: spelling(',', '.') };

const bare = (cell) => cell.normalize('NFKC').replace(CURRENCY, '');

/** A cell as an exact decimal string, or null. `mark` is the decimal mark: `point` or `comma`. */
export function readNumber(cell, mark) {
  if (mark === 'point' && PLAIN.test(cell)) return cell;
  const match = cell.length <= LONGEST_NUMBER && bare(cell).match(SPELLINGS[mark]);
  if (!match) return null;
  const [, whole, fraction, exponent, suffix] = match;
  const power = Number(exponent ?? SUFFIX_POWERS[suffix?.toUpperCase()] ?? 0);
  const exact = dec(`0${whole.replace(/\D/g, '')}.${fraction || 0}e${power}`);
  const number = roundHalfUp(exact, 12).toString();
  return DECIMAL_PATTERN.test(number) ? number : null;
}

/** Yahoo keeps prices in single precision, which turns 4.45 into 4.449999809265137. */
export function withoutFloatNoise(price) {
  if (!/\.\d{7}/.test(price)) return price;
  const single = Math.fround(price);
  if (Math.abs(single / price - 1) > 1e-9) return price;
  const rounded = [2, 3, 4, 5, 6].map((places) => Number(single.toFixed(places)));
  return String(rounded.find((candidate) => Math.fround(candidate) === single) ?? price);
}

/** The first cell that only one decimal mark can read, or else the first that both read differently. */
function findTellingCell(rows, fields) {
  let doubtful = null;
  for (const row of rows) {
    for (const cell of fields.map((field) => row[field] ?? '')) {
      if (!/[.,]/.test(cell)) continue;
      const marks = Object.keys(SPELLINGS).filter((mark) => readNumber(cell, mark) !== null);
      if (marks.length === 1) return { mark: marks[0] };
      if (marks.length === 2) doubtful ??= { line: row.line, cell };
    }
  }
  return doubtful;
}

/** Works out a file's decimal mark from its numbers, and refuses a file that leaves it open. */
export function decimalMarkOf(rows, priceFields, delimiter) {
  const telling = findTellingCell(rows, [...priceFields, 'volume']);
  if (!telling || telling.mark) return telling?.mark ?? 'point';

  const price = findTellingCell(rows, priceFields);
  // Volumes are whole, so a lone mark in one groups thousands.
  if (!price && /\d$/.test(telling.cell)) return telling.cell.includes(',') ? 'point' : 'comma';
  const { line, cell } = price ?? telling;
  if (delimiter === ',' && !cell.includes(',')) return 'point';

  const [one, other] = [readNumber(cell, 'point'), readNumber(cell, 'comma')];
  const fix = 'Save the prices with two or four decimals';
  throw refusalAt(line, `${quoted(cell)} could be ${one} or ${other}. ${fix}`);
}
