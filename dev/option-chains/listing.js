import { titleOf } from '@aliquot/core/instruments';
import { optionSymbol } from '@aliquot/core/symbols';
import pLimit from 'p-limit';
import { dateIn } from '../../server/market/calendar/market-time.js';
import { InstrumentRow } from '../../server/market/shapes.js';
import { expiriesFrom, strikesAround } from './series.js';

const STRIKES_EACH_SIDE = { weekly: 12, monthly: 20 };
const OPTION = { market: 'US', type: 'option', lotSize: 1 };

/** Lists contracts on `listings`, a Map by symbol, through the feed's own service. */
export function createListing({ clock, market: { instruments, quotes, calendar } }, listings) {
  const inTurn = pLimit(1);
  const currentExpiries = () => expiriesFrom(calendar, dateIn('US', clock.now()));

  function unlisted(underlying, expiry, reach) {
    const spot = Number(quotes.held(underlying)?.last);
    if (!spot || instruments.get(underlying).delisted) return [];
    const series = {
      ...OPTION,
      underlying,
      expiry,
      pennyProgram: listings.get(underlying).isPopular,
    };
    return strikesAround(spot, reach)
      .flatMap((strike) => ['call', 'put'].map((right) => ({ ...series, strike, right })))
      .filter((terms) => instruments.get(optionSymbol(terms))?.delisted ?? true)
      .map((terms) =>
        InstrumentRow.parse({ ...terms, symbol: optionSymbol(terms), name: titleOf(terms) }),
      );
  }

  function missingFromChain(symbol) {
    if (!listings.has(symbol)) return [];
    return currentExpiries().flatMap(({ expiry, cycle }) =>
      unlisted(symbol, expiry, STRIKES_EACH_SIDE[cycle]),
    );
  }

  return {
    /** Adds the expiries that have come into reach, and the strikes around today's price. */
    completeChain: ({ symbol }) => inTurn(() => instruments.save(missingFromChain(symbol))),

    /** Gives each underlying without a contract one far strike, so that its page offers the chain. */
    async beginChains() {
      const furthest = currentExpiries().at(-1);
      const bare = [...listings.keys()].filter((symbol) => !instruments.hasOptions(symbol));
      if (furthest)
        await instruments.save(bare.flatMap((symbol) => unlisted(symbol, furthest.expiry, 0)));
    },
  };
}
