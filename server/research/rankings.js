import { percentChange, roundHalfUp } from '@aliquot/core/decimal';
import { isOption } from '@aliquot/core/instruments';
import { priceOrNull } from '@aliquot/core/quotes';
import { valuationAt } from '@aliquot/core/ratios';
import { dateIn } from '../market/calendar/market-time.js';
import { getUsdRates, topBy } from '../market/ranking.js';
import { MEASURES, createPredicates, toCandidate } from './measures.js';

const MOVERS_SHOWN = 10;
const EXCHANGES = ['US', 'SG', 'HK'];

const isIndex = ({ type }) => type === 'index';
// A market's main index tends to have its shortest symbol.
const shortestFirst = (a, b) =>
  a.symbol.length - b.symbol.length || a.symbol.localeCompare(b.symbol);

/** Each market's `{indices, candidates}`, kept until its listings or their figures change. */
function createBoards({ bus, market: { instruments, quoteColumns } }, figures) {
  const boards = new Map();
  const forget = () => boards.clear();
  bus.subscribe('figures', forget);
  bus.subscribe('instruments', (changed) => changed.every(isOption) || forget());

  function build(market) {
    const listed = instruments.listed(market);
    const candidates = listed
      .filter((each) => !isIndex(each))
      .map((each) =>
        toCandidate(each, quoteColumns.allocateRow(each.symbol), figures.reported(each.symbol)),
      );
    boards.set(market, { indices: listed.filter(isIndex).sort(shortestFirst), candidates });
    return boards.get(market);
  }
  return { forget, of: (market) => boards.get(market) ?? build(market) };
}

/** Movers, indices and the screener, all from memory. */
export function createRankings(context, { figures }) {
  const { instruments, quotes, quoteColumns, rates } = context.market;
  const boards = createBoards(context, figures);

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

  const best = (candidates, limit, scoreOf, predicate) =>
    topBy(candidates, limit, scoreOf, predicate).map(({ instrument }) => present(instrument));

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
      const { tradeDate, changePct, turnover } = quoteColumns;
      const { candidates } = boards.of(market);
      const latestDate = candidates.reduce(
        (latest, { row }) => (tradeDate[row] > latest ? tradeDate[row] : latest),
        '',
      );
      const listLeaders = (column, sign) =>
        best(candidates, MOVERS_SHOWN, ({ row }) => {
          const score = column[row] * sign;
          return score > 0 && tradeDate[row] === latestDate ? score : NaN;
        });
      return {
        gainers: listLeaders(changePct, 1),
        losers: listLeaders(changePct, -1),
        active: listLeaders(turnover, 1),
      };
    },

    /** A filter leaves out what lacks its figure. Sorting by a figure puts what lacks it last. */
    screen({ market, sort = 'marketValueUsd', order = 'desc', limit = 50, ...filters } = {}) {
      const marketData = { quoteColumns, usdRates: getUsdRates(rates) };
      const candidates = [].concat(
        ...(market ? [market] : EXCHANGES).map((name) => boards.of(name).candidates),
      );
      const isPriced = ({ row }) => quoteColumns.last[row] > 0;
      const predicates = [isPriced, ...createPredicates(filters, marketData)];
      const [measure, sign] = [MEASURES[sort], order === 'asc' ? -1 : 1];
      function scoreCandidate(candidate) {
        const value = measure(candidate, marketData);
        return Number.isNaN(value) ? -Infinity : value * sign;
      }
      const passesFilters = (candidate) => predicates.every((predicate) => predicate(candidate));
      return best(candidates, limit, scoreCandidate, passesFilters);
    },
  };
}
