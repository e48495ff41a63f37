import { dateIn } from '../../server/market/calendar/market-time.js';
import { greyListingOn } from './listings/grey-market.js';
import { instrumentOf, readListings } from './listings/index.js';
import { createTape } from './tape.js';

/** What the simulator trades: a tape for each listing, by symbol. */
export function createBoard({ market, clock }, { timeline, memory }) {
  const { calendar, instruments, rulebook } = market;
  const tapes = new Map();

  async function add(listings) {
    const unlisted = listings.filter(({ symbol }) => !instruments.get(symbol));
    if (unlisted.length > 0) await instruments.save(unlisted.map(instrumentOf));
    const common = { timeline, tickTables: rulebook.tickTables, today: dateIn('HK', clock.now()) };
    for (const listing of listings) {
      const shifts = (memory.state.shifts[listing.symbol] ??= []);
      tapes.set(listing.symbol, createTape(listing, { ...common, shifts }));
    }
  }

  const earlierGreyListings = () =>
    [...instruments.all()].flatMap(({ symbol, greyMarketDate, listingDate }) => {
      const listing = greyMarketDate && greyListingOn(greyMarketDate, listingDate);
      return listing?.symbol === symbol ? [listing] : [];
    });

  return {
    tapes,
    open: () => add([...readListings(), ...earlierGreyListings()]),

    /** Sees that today, or else the next trading day, has its grey-market listing. */
    async offerGreyListing() {
      const date = timeline.dayFrom('HK', dateIn('HK', clock.now()));
      const listing = greyListingOn(date, calendar.addTradingDays('HK', date, 1));
      if (listing.listingDate && !tapes.has(listing.symbol)) await add([listing]);
    },
  };
}
