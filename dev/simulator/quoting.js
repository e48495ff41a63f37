import { higher, lower } from '@aliquot/core/candles';
import { toInstant } from '../../server/platform/clock.js';

/** A symbol that nobody watches is quoted on one beat in so many, well before it turns stale. */
const QUIET_BEATS = 8;

/** Publishes the tapes' quotes through the feed's own service. */
export function createQuoting(context, { timeline, board }) {
  const { clock, market } = context;
  const underlyingOf = (symbol) => market.instruments.get(symbol)?.underlying ?? symbol;
  let beat = 0;

  function rowAt(tape, marketName, atMs) {
    const { symbol, greyMarketDate, offerPrice } = tape.listing;
    const moment = timeline.momentAt(marketName, atMs);
    if (moment.date < (greyMarketDate ?? '')) return [];
    const dayBefore = timeline.dayBefore(marketName, moment.date);
    return {
      symbol,
      last: String(tape.lastAt(moment)),
      ...tape.bookAt(moment),
      volume: tape.volumeAt(moment),
      prevClose: moment.date === greyMarketDate ? offerPrice : tape.closeOn(dayBefore),
      asOf: toInstant(atMs),
    };
  }

  /** The last instant of a market's latest regular hours, and now if it is trading. */
  function quoteTimesOf(marketName) {
    const nowMs = clock.now();
    const closed = timeline.lastClosedWindow(marketName, nowMs);
    return [closed && closed.close - 1, timeline.isQuoting(marketName, nowMs) && nowMs].filter(
      Boolean,
    );
  }

  function publish(tapes) {
    const times = {};
    const rows = tapes.flatMap((tape) => {
      const instrument = market.instruments.get(tape.listing.symbol);
      if (instrument.delisted || instrument.halted) return [];
      const held = market.quotes.held(instrument.symbol);
      return (times[instrument.market] ??= quoteTimesOf(instrument.market))
        .filter((atMs) => !held || atMs > Date.parse(held.asOf))
        .flatMap((atMs) => rowAt(tape, instrument.market, atMs));
    });
    market.quotes.ingest(rows);
  }

  return {
    publishAll: () => publish([...board.tapes.values()]),
    publishSome: (symbols) =>
      publish(
        [...new Set(symbols.map(underlyingOf))].flatMap((symbol) => board.tapes.get(symbol) ?? []),
      ),

    /** Quotes what is being watched, itself or through an option, and the others whose turn it is. */
    publishBeat() {
      beat += 1;
      const watched = new Set(Array.from(context.socket.watchedSymbols(), underlyingOf));
      const isDue = ({ listing }, index) =>
        (index + beat) % QUIET_BEATS === 0 || watched.has(listing.symbol);
      publish([...board.tapes.values()].filter(isDue));
    },

    /** Tells the server of a day's open, high and low from before it heard any quote. */
    widenRange({ listing }, { date, open, high, low }) {
      const held = market.quotes.held(listing.symbol);
      if (held?.tradeDate !== date) return;
      const range = {
        open,
        high: higher(high, held.high ?? high),
        low: lower(low, held.low ?? low),
      };
      market.quotes.ingest([{ ...held, ...range }]);
    },

    /** Moves the latest price, which for a closed market is its close. */
    move(tape, price) {
      const { symbol } = tape.listing;
      const marketName = market.instruments.get(symbol).market;
      const heldMs = Date.parse(market.quotes.held(symbol)?.asOf ?? toInstant(0));
      const atMs = Math.max(heldMs, ...quoteTimesOf(marketName));
      tape.shiftTo(price, timeline.momentAt(marketName, atMs));
      market.quotes.ingest([rowAt(tape, marketName, atMs)].flat());
    },
  };
}
