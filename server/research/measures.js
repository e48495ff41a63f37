// Whole markets are compared as floats, which are NaN where a figure is missing. Only the few rows
// that are shown get exact figures.

// Lets a figure that is exactly on a bound pass it, whichever way its float rounds.
const SLACK = 1e-9;

/** What the measures read of an instrument. `row` is its index in the quote columns. */
export const toCandidate = (instrument, row, reported) => ({
  instrument,
  market: instrument.market,
  row,
  sector: reported.sector?.toLowerCase(),
  shares: Number(reported.sharesOutstanding ?? NaN),
  eps: Number(reported.eps ?? NaN),
  dividend: Number(reported.dividendPerShare ?? NaN),
});

/** Each takes a candidate and `{quoteColumns, usdRates}`. */
export const MEASURES = {
  changePct: ({ row }, { quoteColumns }) => quoteColumns.changePct[row],
  marketValueUsd: ({ row, shares, market }, { quoteColumns, usdRates }) =>
    quoteColumns.last[row] * shares * usdRates.get(market),
  peRatio: ({ row, eps }, { quoteColumns }) => (eps > 0 ? quoteColumns.last[row] / eps : NaN),
  dividendYieldPct: ({ row, dividend }, { quoteColumns }) =>
    (100 * dividend) / quoteColumns.last[row],
  turnoverUsd: ({ row, market }, { quoteColumns, usdRates }) =>
    quoteColumns.turnover[row] * usdRates.get(market),
};

export const MEASURE_NAMES = Object.keys(MEASURES);

/** The names of a measure's two filters: `peRatio` has `minPeRatio` and `maxPeRatio`. */
export const boundsOf = (name) =>
  ['min', 'max'].map((end) => end + name[0].toUpperCase() + name.slice(1));

function createRangePredicate(name, filters, marketData) {
  const [least, most] = boundsOf(name).map((bound) => filters[bound]);
  if (least == null && most == null) return null;
  const floor = Number(least ?? -Infinity) - SLACK;
  const ceiling = Number(most ?? Infinity) + SLACK;
  const measure = MEASURES[name];
  return (candidate) => {
    const value = measure(candidate, marketData);
    return value >= floor && value <= ceiling;
  };
}

/** The predicates that a candidate must satisfy for the screener's filters. */
export function createPredicates(filters, marketData) {
  const sector = filters.sector?.toLowerCase();
  return [
    filters.type && (({ instrument }) => instrument.type === filters.type),
    sector && ((candidate) => candidate.sector === sector),
    ...MEASURE_NAMES.map((name) => createRangePredicate(name, filters, marketData)),
  ].filter(Boolean);
}
