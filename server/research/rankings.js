import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { priceOrNull } from '@aliquot/core/quotes';
import { valuationAt } from '@aliquot/core/ratios';
import { dateIn } from '../market/calendar/market-time.js';
import { roughDollars, topBy } from '../market/ranking.js';
import { MEASURES, candidateOf, testsFor } from './measures.js';

const MOVERS_SHOWN = 10;
const EXCHANGES = ['US', 'SG', 'HK'];

const isIndex = ({ type }) => type === 'index';
// A market's main index tends to have its shortest symbol.
const shortestFirst = (a, b) =>
  a.symbol.length - b.symbol.length || a.symbol.localeCompare(b.symbol);

/** Each market's `{indices, candidates}`, kept until its listings or their figures change. */
function createBoards({ bus, market: { instruments, quotes } }, figures) {
  const boards = new Map();
  const forget = () => boards.clear();
  bus.subscribe('figures', forget);
  bus.subscribe('instruments', (changed) => changed.every(isOption) || forget());

  function build(market) {
    const listed = instruments.listed(market);
    const candidates = listed
      .filter((each) => !isIndex(each))
      .map((each) => candidateOf(each, quotes.rough(each.symbol), figures.reported(each.symbol)));
    boards.set(market, { indices: listed.filter(isIndex).sort(shortestFirst), candidates });
    return boards.get(market);
  }
  return { forget, of: (market) => boards.get(market) ?? build(market) };
}

/** Movers, indices and the screener, all from memory. */
export function createRankings(context, { figures }) {
  const { instruments, quotes, rates } = context.market;
  const boards = createBoards(context, figures);
  const pricedIn = (market) => boards.of(market).candidates.filter(({ rough }) => rough.last > 0);

  function present(instrument) {
    const quote = quotes.held(instrument.symbol);
    const reported = figures.reported(instrument.symbol);
    const last = priceOrNull(quote?.last);
    const change = quote?.change ?? null;
    return {
      last,
      change,
      changePct: change && roundHalfUp(percentChange(quote.prevClose, last), 2).toString(),
      volume: quote?.volume ?? null,
      sector: reported.sector,
      ...valuationAt(last, reported),
      ...instrument,
    };
  }

  const best = (candidates, limit, scoreOf) =>
    topBy(candidates, limit, scoreOf).map(({ instrument }) => present(instrument));

  return {
    present,
    forget: boards.forget,
    indices: (market) => boards.of(market).indices.map(present),

    greyMarket: () =>
      instruments
        .listed('HK_GREY')
        .filter(({ greyMarketDate }) => greyMarketDate === dateIn('HK', context.clock.now()))
        .map(present),

    /** Of the market's latest trade date only, so that a suspended stock's last move drops out. */
    movers(market) {
      const all = pricedIn(market);
      const latest = all.reduce(
        (date, { rough }) => (rough.tradeDate > date ? rough.tradeDate : date),
        '',
      );
      const current = all.filter(({ rough }) => rough.tradeDate === latest);
      const leaders = (scoreOf) =>
        best(current, MOVERS_SHOWN, ({ rough }) => (scoreOf(rough) > 0 ? scoreOf(rough) : NaN));
      return {
        gainers: leaders(({ changePct }) => changePct),
        losers: leaders(({ changePct }) => -changePct),
        active: leaders(({ turnover }) => turnover),
      };
    },

    /** A filter leaves out what lacks its figure. Sorting by a figure puts what lacks it last. */
    screen({ market, sort = 'marketValueUsd', order = 'desc', limit = 50, ...filters } = {}) {
      const dollars = roughDollars(rates);
      const priced = [].concat(...(market ? [market] : EXCHANGES).map(pricedIn));
      const passing = testsFor(filters, dollars).reduce((rest, test) => rest.filter(test), priced);
      const [measure, sign] = [MEASURES[sort], order === 'asc' ? -1 : 1];
      return best(passing, limit, (candidate) => {
        const value = measure(candidate, dollars);
        return Number.isNaN(value) ? -Infinity : value * sign;
      });
    },
  };
}
