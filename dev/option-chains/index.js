import { dateIn, timeIn } from '../../server/market/calendar/market-time.js';
import { createListing } from './listing.js';
import { createQuoting } from './quoting.js';

const BEAT_MS = 1000;

const nextMidnight = (ms) => timeIn('US', dateIn('US', ms), '24:00');

/**
 * Options on the simulator's US listings. A chain is filled in, rolled forward and widened as it is
 * read, and a contract is priced as it is read, so those that nobody looks at cost nothing.
 */
export function create(context) {
  const { jobs, market, options, simulator, trading, books } = context;
  const listings = new Map();
  const listing = createListing(context, listings);
  const quote = createQuoting(context, listings);
  let timer;

  const quoteAwaited = () =>
    quote([...context.socket.watchedSymbols(), ...trading.venues.demo.restingSymbols()]);

  options.onDemand(listing.completeChain);
  market.quotes.onDemand(quote);
  jobs.repeat('sandbox.chains', nextMidnight, listing.beginChains);

  return {
    async start() {
      for (const each of simulator.optionable()) listings.set(each.symbol, each);
      await listing.beginChains();
      timer = setInterval(quoteAwaited, BEAT_MS);
    },

    settle() {
      quoteAwaited();
      return books.settle();
    },

    stop: () => clearInterval(timer),
  };
}
