import { bell, seedOf, uniform, wander } from './noise.js';

export const QUARTER_DAYS = 91;

const WORLDWIDE_SECTORS = ['Gold', 'Bonds'];
const EARNINGS_WEIGHT = 0.1;

/** What moves a listing, as `[name, weight]`. The squares of the weights add up to about 1. */
function driversOf({ symbol, home, type, sector }) {
  if (WORLDWIDE_SECTORS.includes(sector)) return [[sector, 1]];
  if (!sector) return [[home, 1]];
  const weights = type === 'stock' ? [0.55, 0.45, 0.65] : [0.85, 0.53];
  return weights.map((weight, index) => [[home, `${home} ${sector}`, symbol][index], weight]);
}

/** The day of each 13-week quarter on which a company reports: a Tuesday to Thursday in the season. */
export function reportDayOf({ symbol }) {
  const seed = seedOf(`${symbol} reports`);
  return 7 * (7 + Math.floor(5 * uniform(seed, 0))) + 1 + Math.floor(3 * uniform(seed, 1));
}

export const exDividendDayOf = (listing) => (reportDayOf(listing) + 21) % QUARTER_DAYS;

/** Gives a listing's unrounded price at any moment, past or future. */
export function createPricePath(listing, anchor) {
  const drivers = driversOf(listing).map(([name, weight]) => ({ seed: seedOf(name), weight }));
  const earningsSeed = seedOf(`${listing.symbol} earnings`);
  const earningsWeight = listing.type === 'stock' ? EARNINGS_WEIGHT : 0;
  const [reportDay, exDividendDay] = [reportDayOf(listing), exDividendDayOf(listing)];
  const dailyYield = listing.dividendPerShare / listing.anchorPrice / 365;

  function logLevel({ dayNumber, position }) {
    const quarter = Math.floor((dayNumber - reportDay) / QUARTER_DAYS);
    let level = earningsWeight * bell(earningsSeed, quarter);
    for (const { seed, weight } of drivers) level += weight * wander(seed, position);
    // Growth only shapes the past: carried forward for years it would leave plausible prices behind.
    const years = Math.min(position - anchor.position, 0) / 365;
    const unpaidYield = dailyYield * ((dayNumber - exDividendDay) % QUARTER_DAYS);
    return listing.volatility * level + listing.growth * years + unpaidYield;
  }

  const anchorLevel = logLevel(anchor);
  return (moment) => listing.anchorPrice * Math.exp(logLevel(moment) - anchorLevel);
}
