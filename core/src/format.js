import { QTY_DECIMALS, ZERO, dec, roundHalfUp } from './decimal.js';

export const MISSING = '–';

const COMPACT_UNITS = [
  ['1e12', 'T'],
  ['1e9', 'B'],
  ['1e6', 'M'],
  ['1e3', 'K'],
];

/** Groups thousands and keeps from `fewest` to `most` decimals. A missing value is a dash. */
export function formatNumber(value, { fewest = 0, most = fewest, signed = false } = {}) {
  if (value == null) return MISSING;
  const rounded = roundHalfUp(value, most);
  const [whole, fraction = ''] = rounded.abs().toString().split('.');
  const decimals = fraction.padEnd(fewest, '0');
  const plus = signed && rounded.gt(ZERO) ? '+' : '';
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${rounded.lt(ZERO) ? '-' : plus}${grouped}${decimals && `.${decimals}`}`;
}

export const formatAmount = (value, options) => formatNumber(value, { fewest: 2, ...options });
export const formatQty = (value) => formatNumber(value, { most: QTY_DECIMALS });
export const formatPrice = (value, options) => formatAmount(value, { most: 4, ...options });

/** "USD 1,250.00", or "USD +12.50" when `signed`. */
export function formatMoney(value, currency, options) {
  return value == null ? MISSING : `${currency} ${formatAmount(value, options)}`;
}

/** Takes percent: 2.04 gives "2.04%". */
export function formatPercent(value, options) {
  return value == null ? MISSING : `${formatAmount(value, options)}%`;
}

/** "3.42T", "12.5M". */
export function formatCompact(value) {
  if (value == null) return MISSING;
  const fits = ([size]) => roundHalfUp(dec(value).abs().div(size), 5).gte(1);
  const [size, suffix] = COMPACT_UNITS.find(fits) ?? ['1', ''];
  return formatNumber(dec(value).div(size), { most: 2 }) + suffix;
}

/** "1 share", "0.5 shares". */
export const formatCount = (value, noun) =>
  `${formatQty(value)} ${noun}${dec(value).abs().eq(1) ? '' : 's'}`;
