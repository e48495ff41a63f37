import { daysBetween, formatDate, weekdayOf } from '@aliquot/core/dates';
import { ZERO, dec } from '@aliquot/core/decimal';
import { formatMoney, formatPercent, formatPrice } from '@aliquot/core/format';
import { currencyOf, isOption, titleOf } from '@aliquot/core/instruments';

const LONGEST_QUOTE = 220;

/** "Apple Inc. (AAPL)". */
export const nameOf = (instrument) =>
  isOption(instrument) ? titleOf(instrument) : `${instrument.name} (${instrument.symbol})`;

/** "USD 200.00". An index has points, and no currency. */
export const priceIn = (instrument, price) =>
  instrument.type === 'index'
    ? formatPrice(price)
    : `${currencyOf(instrument)} ${formatPrice(price)}`;

export const signedPercent = (value) => formatPercent(value, { signed: true });

const bySign = (value, [below, level, above]) => [below, level, above][dec(value).cmp(ZERO) + 1];

/** "up 2.04%". */
export function movement(percent) {
  const size = formatPercent(dec(percent).abs());
  return bySign(percent, [`down ${size}`, 'unchanged (0.00%)', `up ${size}`]);
}

/** "3.10% below". */
export function distance(percent) {
  const size = formatPercent(dec(percent).abs());
  return bySign(percent, [`${size} below`, 'level with', `${size} above`]);
}

/** "a gain of USD 120.00 (5.26%)". */
export function gainOrLoss(amount, currency, percent) {
  const share = percent == null ? '' : ` (${formatPercent(dec(percent).abs())})`;
  const size = formatMoney(dec(amount).abs(), currency);
  return bySign(amount, [`a loss of ${size}${share}`, size, `a gain of ${size}${share}`]);
}

/** "A, B and C", or past `most` of them "A, B and 7 more". */
export function listOf(items, most = Infinity) {
  const all = items.filter(Boolean);
  const shown = all.length > most ? [...all.slice(0, most), `${all.length - most} more`] : all;
  return shown.length > 1 ? `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}` : shown[0];
}

/** "Thu 28 Jan 2027". */
export const fullDate = (date) => `${weekdayOf(date)} ${formatDate(date)}`;

export function daysAway(today, date) {
  const days = daysBetween(today, date);
  return ['today', 'tomorrow'][days] ?? `in ${days} days`;
}

export const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
export const sentence = (text) => (/[.!?]$/.test(text) ? text : `${text}.`);

/** Marks words that someone outside wrote. What is inside these quotes never reaches a model. */
export function quoted(text) {
  const letters = [...text.replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim()];
  return `“${letters.slice(0, LONGEST_QUOTE).join('')}${letters.length > LONGEST_QUOTE ? '…' : ''}”`;
}

export const shareOf = (part, total) => (ZERO.eq(total) ? ZERO : dec(part).times(100).div(total));

/** Sorts by an exact figure, largest first. */
export const largestFirst = (rows, figureOf) =>
  rows
    .map((row) => [row, dec(figureOf(row))])
    .sort(([, a], [, b]) => b.cmp(a))
    .map(([row]) => row);
