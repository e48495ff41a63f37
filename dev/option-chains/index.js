import pLimit from 'p-limit';
import { dateIn } from '../../server/market/calendar/market-time.js';
import { createQuoting } from './quoting.js';
import { contractsOn, instrumentOf } from './series.js';

const BEAT_MS = 1000;

/**
 * Options on the simulator's US listings. A chain is listed, rolled forward and widened as it is
 * read, and a contract is priced as it is read, so those that nobody looks at cost nothing.
 */
export function create(context) {
  const { clock, market, options, simulator, trading, books } = context;
  const { instruments, quotes, calendar } = market;
  const listings = new Map();
  const quote = createQuoting(context, listings);
  const inTurn = pLimit(1);
  let timer;

  async function listChain({ symbol, delisted }) {
    const spot = Number(quotes.held(symbol)?.last);
    if (!listings.has(symbol) || delisted || !spot) return;
    const wanted = contractsOn(symbol, { calendar, today: dateIn('US', clock.now()), spot });
    const missing = wanted.filter((terms) => instruments.get(terms.symbol)?.delisted ?? true);
    const { isPopular } = listings.get(symbol);
    await instruments.save(
      missing.map((terms) => ({ ...instrumentOf(terms, isPopular), delisted: false })),
    );
  }

  const quoteAwaited = () =>
    quote([...context.socket.watchedSymbols(), ...trading.venues.demo.restingSymbols()]);

  options.onDemand((underlying) => inTurn(listChain, underlying));
  quotes.onDemand(quote);

  return {
    start() {
      for (const listing of simulator.optionable()) listings.set(listing.symbol, listing);
      timer = setInterval(quoteAwaited, BEAT_MS);
    },

    settle() {
      quoteAwaited();
      return books.settle();
    },

    stop: () => clearInterval(timer),
  };
}
