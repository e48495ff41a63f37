// Each row is one line of a preview: max(min, qty × perShare + value × pct), capped by `max` and by
// `maxPct` of the value. A row replaces an earlier one that has the same name and applies to the
// same order. `valueFrom` and `valueBelow` bound the orders that it applies to.

const defaults = { from: '2026-01-01', side: 'both', perShare: '0', pct: '0', min: '0' };

const US = { market: 'US', types: ['stock', 'etf'], currency: 'USD' };
const US_SMALL = { ...US, valueBelow: '100' };
const US_OTHER = { ...US, valueFrom: '100' };
const US_OPTION = { ...US, types: ['option'] };
const HK = { market: 'HK', types: ['stock', 'etf'], currency: 'HKD' };
const SG = { market: 'SG', types: ['stock', 'etf'], currency: 'SGD' };

const SEC_FEE = { name: 'SEC fee', side: 'sell', pct: '0.0000206', min: '0.01' };
const FINRA_FEE = { name: 'FINRA activity fee', side: 'sell', min: '0.01' };

export const FEE_SCHEDULE = [
  { ...US_SMALL, name: 'Commission', pct: '0.01', min: '0.01', max: '1' },
  { ...US_OTHER, name: 'Commission', perShare: '0.005', min: '1', max: '50', maxPct: '0.01' },
  { ...US_OTHER, ...SEC_FEE },
  { ...US_OTHER, ...FINRA_FEE, perShare: '0.000195', max: '9.79' },

  { ...US_OPTION, name: 'Commission', perShare: '0.65', min: '1' },
  { ...US_OPTION, name: 'Regulatory fee', perShare: '0.02295' },
  { ...US_OPTION, name: 'OCC clearing', perShare: '0.025' },
  { ...US_OPTION, ...SEC_FEE },
  { ...US_OPTION, ...FINRA_FEE, perShare: '0.00329' },

  { ...HK, name: 'Commission', pct: '0.0003', min: '15' },
  { ...HK, name: 'Stamp duty', types: ['stock'], pct: '0.001', roundUpToDollar: true },
  { ...HK, name: 'SFC levy', pct: '0.000027' },
  { ...HK, name: 'AFRC levy', pct: '0.0000015' },
  { ...HK, name: 'Trading fee', pct: '0.0000565' },
  { ...HK, name: 'Settlement fee', pct: '0.000042' },

  { ...SG, name: 'Commission', pct: '0.0006', min: '1.99' },
  { ...SG, name: 'Clearing fee', pct: '0.000325' },
  { ...SG, name: 'Trading fee', pct: '0.000075' },
].map((row) => ({ ...defaults, ...row }));
