const choice = (label, params) => ({ label, params });

/** Each filter's choices, with the parameters that they send. A filter begins at its first choice. */
export const FILTERS = {
  Market: [
    choice('All markets'),
    choice('US', { market: 'US' }),
    choice('Singapore', { market: 'SG' }),
    choice('Hong Kong', { market: 'HK' }),
  ],
  Change: [
    choice('Any change'),
    choice('Up 3% or more', { minChangePct: '3' }),
    choice('Up today', { minChangePct: '0.005' }),
    choice('Down today', { maxChangePct: '-0.005' }),
    choice('Down 3% or more', { maxChangePct: '-3' }),
  ],
  Size: [
    choice('Any size'),
    choice('Over USD 200B', { minMarketValueUsd: '200000000000' }),
    choice('USD 10B to 200B', {
      minMarketValueUsd: '10000000000',
      maxMarketValueUsd: '200000000000',
    }),
    choice('USD 2B to 10B', { minMarketValueUsd: '2000000000', maxMarketValueUsd: '10000000000' }),
    choice('Under USD 2B', { maxMarketValueUsd: '2000000000' }),
  ],
  'P/E': [
    choice('Any P/E'),
    choice('P/E up to 15', { maxPeRatio: '15' }),
    choice('P/E 15 to 30', { minPeRatio: '15', maxPeRatio: '30' }),
    choice('P/E 30 or more', { minPeRatio: '30' }),
  ],
  Yield: [
    choice('Any yield'),
    choice('Yield 1% or more', { minDividendYieldPct: '1' }),
    choice('Yield 3% or more', { minDividendYieldPct: '3' }),
    choice('Yield 5% or more', { minDividendYieldPct: '5' }),
  ],
  Sort: [
    choice('Largest first'),
    choice('Biggest rise first', { sort: 'changePct' }),
    choice('Biggest fall first', { sort: 'changePct', order: 'asc' }),
    choice('Lowest P/E first', { sort: 'peRatio', order: 'asc' }),
    choice('Highest yield first', { sort: 'dividendYieldPct' }),
  ],
};

export const FILTER_HINTS = {
  Size: 'What all of a company’s shares are worth together.',
  'P/E': 'The price divided by a year’s earnings a share. A company that makes a loss has none.',
  Yield: 'A year’s dividends, as a share of the price.',
};
