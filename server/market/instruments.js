import { MARKETS, isGrey, isOption } from '@aliquot/core/instruments';
import { toInstant } from '../platform/clock.js';
import { notFound } from '../platform/refusal.js';
import { dateIn, timeIn } from './calendar/market-time.js';
import { lastOfEach, writeInSlices } from './slices.js';

const LISTING_JOB = 'instrument.listing';

/** Every instrument, held in memory and kept current through the bus topic `instruments`. */
export function createInstruments({ db, bus, jobs, clock }, search) {
  const bySymbol = new Map();
  const get = (symbol) => bySymbol.get(symbol);
  const listedByMarket = new Map(MARKETS.map((market) => [market, new Map()]));
  const listedIn = (market) => [...listedByMarket.get(market).values()];
  const lastExpiries = new Map();
  const jobPlanners = [listingJobs];

  function remember(instruments) {
    for (const instrument of instruments) {
      const { symbol, market, underlying, expiry } = instrument;
      if (expiry > (lastExpiries.get(underlying) ?? '')) lastExpiries.set(underlying, expiry);
      const isListed = !isOption(instrument) && !instrument.delisted;
      const marketBefore = get(symbol)?.market;
      if (!isListed || market !== marketBefore) listedByMarket.get(marketBefore)?.delete(symbol);
      bySymbol.set(symbol, instrument);
      if (isListed) {
        listedByMarket.get(market).set(symbol, instrument);
        search.add(instrument);
      } else search.remove(symbol);
    }
  }

  function listingJobs(instrument) {
    if (!isGrey(instrument) || instrument.delisted) return [];
    const { symbol, listingDate } = instrument;
    const runAt = toInstant(timeIn('HK', listingDate, '00:00'));
    return [{ kind: LISTING_JOB, key: symbol, runAt, payload: { symbol } }];
  }

  function complete(row) {
    // An option ends with its stock. Its own symbol, once retired by a split, may be listed afresh.
    const delisted = row.delisted ?? get(row.underlying ?? row.symbol)?.delisted ?? false;
    const hasListed = isGrey(row) && !delisted && row.listingDate <= dateIn('HK', clock.now());
    const lastTradingDate = row.lastTradingDate ?? row.expiry;
    return { ...row, market: hasListed ? 'HK' : row.market, lastTradingDate, delisted };
  }

  async function write(rows, transaction) {
    const instruments = rows.map(complete);
    const due = jobPlanners.flatMap((plan) =>
      instruments.flatMap((row) => plan(row, get(row.symbol))),
    );
    await db.saveAll(db.models.Instrument, instruments, transaction);
    transaction.afterCommit(() => bus.publish('instruments', instruments));
    await jobs.schedule(due, transaction);
  }

  /** Adds or replaces whole instruments. */
  function save(rows) {
    const distinct = lastOfEach(rows, ({ symbol }) => symbol);
    return writeInSlices(db, distinct, write);
  }

  bus.subscribe('instruments', remember);
  jobs.define(LISTING_JOB, ({ symbol }) => save([get(symbol)]));

  return {
    get,
    save,
    all: () => bySymbol.values(),
    /** The stocks, funds and indices of one market or of all, without delisted ones. */
    listed: (market) => (market ? listedIn(market) : [].concat(...MARKETS.map(listedIn))),
    hasOptions: (symbol) => lastExpiries.get(symbol) >= dateIn('US', clock.now()),
    search: search.find,
    load: async () => remember(await db.find(db.models.Instrument)),

    require(symbol) {
      if (!bySymbol.has(symbol)) throw notFound('Instrument');
      return get(symbol);
    },

    /** Adds `plan(instrument, before)`, which gives the jobs to store along with an instrument. */
    planJobs: (plan) => void jobPlanners.push(plan),
  };
}
