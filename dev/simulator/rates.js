import { DAY_MS } from '@aliquot/core/dates';
import { seedOf, wander } from './noise.js';

// The Hong Kong dollar is pegged between 7.75 and 7.85.
const CURRENCIES = [
  { currency: 'HKD', middle: 7.8, reach: 0.04 },
  { currency: 'SGD', middle: 1.29, reach: 0.05 },
];

export const ratesAt = (ms) =>
  CURRENCIES.map(({ currency, middle, reach }) => ({
    currency,
    perUsd: (middle + reach * Math.tanh(wander(seedOf(currency), ms / DAY_MS))).toFixed(4),
  }));
