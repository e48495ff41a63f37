import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { isGrey } from '@aliquot/core/instruments';
import { priceOrNull } from '@aliquot/core/quotes';
import { valuationAt } from '@aliquot/core/ratios';
import { dateIn } from '../market/calendar/market-time.js';
import { roughUsd, topBy } from '../market/ranking.js';

const MOVERS_SHOWN = 10;
// Lets a figure that is exactly on a bound pass it, whichever way its float rounds.
const SLACK = 1e-9;

// Whole markets are compared as floats, which are NaN where a figure is missing. Only the few rows
// that are shown get exact figures.
const MEASURES = {
  changePct: ({ quote }) => (100 * (quote.change ?? NaN)) / quote.prevClose,
  marketValueUsd: ({ instrument, quote, figures }, rates) =>
    roughUsd(rates, instrument, quote.last * (figures.sharesOutstanding ?? NaN)),
  peRatio: ({ quote, figures }) => (figures.eps > 0 ? quote.last / figures.eps : NaN),
  dividendYieldPct: ({ quote, figures }) => (100 * (figures.dividendPerShare ?? NaN)) / quote.last,
  turnoverUsd: ({ instrument, quote }, rates) =>
    roughUsd(rates, instrument, quote.last * quote.volume),
};

export const MEASURE_NAMES = Object.keys(MEASURES);

/** The names of a measure's two filters: `peRatio` has `minPeRatio` and `maxPeRatio`. */
export const boundsOf = (name) =>
  ['min', 'max'].map((end) => end + name[0].toUpperCase() + name.slice(1));

/** Movers, indices and the screener, all from memory. */
export function createRankings({ clock, market: { instruments, quotes, rates } }, { figures }) {
  function present(instrument) {
    const quote = quotes.held(instrument.symbol);
    const reported = figures.reported(instrument.symbol);
    const last = priceOrNull(quote?.last);
    const change = quote?.change ?? null;
    return {
      ...instrument,
      last,
      change,
      changePct: change && roundHalfUp(percentChange(quote.prevClose, last), 2).toString(),
      volume: quote?.volume ?? null,
      sector: reported.sector,
      ...valuationAt(last, reported),
    };
  }

  /** The stocks and funds that have a price. */
  function candidatesIn(market) {
    const candidates = [];
    for (const instrument of instruments.listed(market)) {
      const quote = quotes.held(instrument.symbol);
      if (instrument.type === 'index' || !(quote?.last > 0)) continue;
      candidates.push({ instrument, quote, figures: figures.reported(instrument.symbol) });
    }
    return candidates;
  }

  const best = (candidates, limit, scoreOf) =>
    topBy(candidates, limit, scoreOf).map(({ instrument }) => present(instrument));

  function testsFor(filters) {
    const { market, type, sector } = filters;
    const bounded = MEASURE_NAMES.map((name) => {
      const [least, most] = boundsOf(name).map((bound) => filters[bound]);
      if (least == null && most == null) return null;
      const [floor, ceiling] = [
        Number(least ?? -Infinity) - SLACK,
        Number(most ?? Infinity) + SLACK,
      ];
      return (candidate) => {
        const value = MEASURES[name](candidate, rates);
        return value >= floor && value <= ceiling;
      };
    });
    return [
      !market && (({ instrument }) => !isGrey(instrument)),
      type && (({ instrument }) => instrument.type === type),
      sector && ((each) => each.figures.sector?.toLowerCase() === sector.toLowerCase()),
      ...bounded,
    ].filter(Boolean);
  }

  return {
    present,

    /** Shortest symbol first, which is how a market's main index is named. */
    indices: (market) =>
      instruments
        .listed(market)
        .filter(({ type }) => type === 'index')
        .sort((a, b) => a.symbol.length - b.symbol.length || a.symbol.localeCompare(b.symbol))
        .map(present),

    greyMarket: () =>
      instruments
        .listed('HK_GREY')
        .filter(({ greyMarketDate }) => greyMarketDate === dateIn('HK', clock.now()))
        .map(present),

    /** Of the market's latest trade date only, so that a suspended stock's last move drops out. */
    movers(market) {
      const all = candidatesIn(market);
      const latest = all.reduce(
        (date, { quote }) => (quote.tradeDate > date ? quote.tradeDate : date),
        '',
      );
      const current = all.filter(({ quote }) => quote.tradeDate === latest);
      const leaders = (name, sign) =>
        best(current, MOVERS_SHOWN, (candidate) => {
          const score = sign * MEASURES[name](candidate, rates);
          return score > 0 ? score : NaN;
        });
      return {
        gainers: leaders('changePct', 1),
        losers: leaders('changePct', -1),
        active: leaders('turnoverUsd', 1),
      };
    },

    /** A filter leaves out what lacks its figure. Sorting by a figure puts what lacks it last. */
    screen({ sort = 'marketValueUsd', order = 'desc', limit = 50, ...filters } = {}) {
      const tests = testsFor(filters);
      const passing = candidatesIn(filters.market).filter((each) =>
        tests.every((test) => test(each)),
      );
      return best(passing, limit, (candidate) => {
        const value = MEASURES[sort](candidate, rates);
        return Number.isNaN(value) ? -Infinity : value * (order === 'asc' ? -1 : 1);
      });
    },
  };
}
