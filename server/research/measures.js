// Whole markets are compared as floats, which are NaN where a figure is missing. Only the few rows
// that are shown get exact figures.

// Lets a figure that is exactly on a bound pass it, whichever way its float rounds.
const SLACK = 1e-9;

/** What the measures read of an instrument. `rough` follows its quote. */
export const candidateOf = (instrument, rough, reported) => ({
  instrument,
  market: instrument.market,
  rough,
  sector: reported.sector?.toLowerCase(),
  shares: Number(reported.sharesOutstanding ?? NaN),
  eps: Number(reported.eps ?? NaN),
  dividend: Number(reported.dividendPerShare ?? NaN),
});

export const MEASURES = {
  changePct: ({ rough }) => rough.changePct,
  marketValueUsd: ({ rough, shares, market }, dollars) => rough.last * shares * dollars.get(market),
  peRatio: ({ rough, eps }) => (eps > 0 ? rough.last / eps : NaN),
  dividendYieldPct: ({ rough, dividend }) => (100 * dividend) / rough.last,
  turnoverUsd: ({ rough, market }, dollars) => rough.turnover * dollars.get(market),
};

export const MEASURE_NAMES = Object.keys(MEASURES);

/** The names of a measure's two filters: `peRatio` has `minPeRatio` and `maxPeRatio`. */
export const boundsOf = (name) =>
  ['min', 'max'].map((end) => end + name[0].toUpperCase() + name.slice(1));

function boundsTest(name, filters, dollars) {
  const [least, most] = boundsOf(name).map((bound) => filters[bound]);
  if (least == null && most == null) return null;
  const floor = Number(least ?? -Infinity) - SLACK;
  const ceiling = Number(most ?? Infinity) + SLACK;
  const measure = MEASURES[name];
  return (candidate) => {
    const value = measure(candidate, dollars);
    return value >= floor && value <= ceiling;
  };
}

/** The tests that a candidate must pass for the screener's filters. */
export function testsFor(filters, dollars) {
  const sector = filters.sector?.toLowerCase();
  return [
    filters.type && (({ instrument }) => instrument.type === filters.type),
    sector && ((candidate) => candidate.sector === sector),
    ...MEASURE_NAMES.map((name) => boundsTest(name, filters, dollars)),
  ].filter(Boolean);
}
