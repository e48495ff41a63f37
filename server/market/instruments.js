import { isGrey } from '@aliquot/core/instruments';
import { toInstant } from '../platform/clock.js';
import { notFound } from '../platform/refusal.js';
import { dateIn, timeIn } from './calendar/market-time.js';
import { createSearch } from './search.js';

const LISTING_JOB = 'instrument.listing';

/** Every instrument, held in memory and kept current through the bus topic `instruments`. */
export function createInstruments({ db, bus, jobs, clock }) {
  const bySymbol = new Map();
  const get = (symbol) => bySymbol.get(symbol);
  const search = createSearch(get);
  const jobPlanners = [listingJobs];

  function remember(instruments) {
    for (const instrument of instruments) {
      bySymbol.set(instrument.symbol, instrument);
      search.update(instrument);
    }
  }

  function listingJobs(instrument) {
    if (!isGrey(instrument) || instrument.delisted) return [];
    const { symbol, listingDate } = instrument;
    const runAt = toInstant(timeIn('HK', listingDate, '00:00'));
    return [{ kind: LISTING_JOB, key: symbol, runAt, payload: { symbol } }];
  }

  function complete(row) {
    const delisted = row.delisted ?? get(row.symbol)?.delisted ?? false;
    const hasListed = isGrey(row) && !delisted && row.listingDate <= dateIn('HK', clock.now());
    const lastTradingDate = row.lastTradingDate ?? row.expiry;
    return { ...row, market: hasListed ? 'HK' : row.market, lastTradingDate, delisted };
  }

  /** Adds or replaces whole instruments. */
  async function save(rows) {
    const instruments = [...new Map(rows.map((row) => [row.symbol, complete(row)])).values()];
    const due = jobPlanners.flatMap((plan) =>
      instruments.flatMap((row) => plan(row, get(row.symbol))),
    );
    await db.write(async (transaction) => {
      await db.saveAll(db.models.Instrument, instruments, transaction);
      await jobs.schedule(due, transaction);
    });
    bus.publish('instruments', instruments);
  }

  bus.subscribe('instruments', remember);
  jobs.define(LISTING_JOB, ({ symbol }) => save([get(symbol)]));

  return {
    get,
    save,
    all: () => bySymbol.values(),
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
