import { priceOrNull } from '@aliquot/core/quotes';
import { toInstant } from '../platform/clock.js';
import { changeFrom, closeBefore, nextQuote, regularWindowAt } from './next-quote.js';
import { createQuoteSaver } from './quote-saver.js';

const FURTHEST_AHEAD_MS = 5000;
// The spelling that quotes keep, in which times compare as text.
const IN_UTC_TO_THE_MS = /^.{19}\.\d{3}Z$/;

/** Lets sources publish just before a read. What a source reads meanwhile asks nobody again. */
function createDemand() {
  const sources = [];
  let isAsking = false;
  return {
    add: (source) => void sources.push(source),
    ask(symbols) {
      if (isAsking) return;
      isAsking = true;
      try {
        for (const source of sources) source(symbols);
      } finally {
        isAsking = false;
      }
    },
  };
}

/**
 * The latest quote of each instrument, held in memory and kept current through the bus topic
 * `quotes`. Beside the feed's fields a quote has its `tradeDate`, that day's `open`, `high` and `low`
 * in regular hours, `regularLast` (the latest price in regular hours, of any day) and `sequence`,
 * which rises with each quote of its symbol.
 */
export function createQuotes(context, { instruments, calendar, quoteColumns }) {
  const { bus, clock } = context;
  const bySymbol = new Map();
  const closesBySymbol = new Map();
  const { note, ...saver } = createQuoteSaver(context, bySymbol, hold);
  const demand = createDemand();

  function hold(quote) {
    bySymbol.set(quote.symbol, quote);
    quoteColumns.updateRow(quote);
  }

  function quoteFrom(row, held) {
    const instrument = instruments.get(row.symbol);
    const atMs = Date.parse(row.asOf);
    if (!instrument || atMs > clock.now() + FURTHEST_AHEAD_MS) return null;
    const asOf = IN_UTC_TO_THE_MS.test(row.asOf) ? row.asOf : toInstant(atMs);
    if (held && asOf < held.asOf) return null;
    const tradeDate = calendar.tradeDateAt(instrument.market, atMs);
    if (!tradeDate) return null;
    const isRegular = Boolean(regularWindowAt(calendar, instrument.market, tradeDate, atMs));
    const closes = closesBySymbol.get(row.symbol);
    return nextQuote(row, held, { asOf, atMs, tradeDate, isRegular, closes });
  }

  /** Replaces held quotes as they are, on every server. */
  function publish(quotes) {
    quotes.forEach(note);
    if (quotes.length > 0) bus.publish('quotes', quotes);
  }

  function getMany(symbols) {
    demand.ask(symbols);
    return symbols.flatMap((symbol) => bySymbol.get(symbol) ?? []);
  }

  bus.subscribe('quotes', (quotes) => {
    // Two servers may both be taking the feed, so an earlier quote can come later.
    for (const quote of quotes) {
      if (!(bySymbol.get(quote.symbol)?.sequence > quote.sequence)) hold(quote);
    }
  });

  return {
    ...saver,
    publish,
    getMany,
    get: (symbol) => getMany([symbol])[0],
    /** Adds `source(symbols)`, which may `ingest` their quotes just before they are read. */
    onDemand: demand.add,
    /** The quote as it stands, without asking any source. */
    held: (symbol) => bySymbol.get(symbol),

    /** Takes the feed's rows in order, and gives how many it kept. */
    ingest(rows) {
      const latest = new Map();
      const kept = [];
      for (const row of rows) {
        const quote = quoteFrom(row, latest.get(row.symbol) ?? bySymbol.get(row.symbol));
        if (!quote) continue;
        latest.set(quote.symbol, quote);
        kept.push(quote);
      }
      publish(kept);
      return kept.length;
    },

    /** Tells this server a symbol's last `[{date, close}]`, newest first, for quotes that lack one. */
    noteCloses(symbol, closes) {
      closesBySymbol.set(symbol, closes);
      const held = bySymbol.get(symbol);
      if (!held || held.prevClose) return;
      const prevClose = closeBefore(held.tradeDate, held, closes);
      const change = changeFrom(prevClose, priceOrNull(held.last));
      hold({ ...held, prevClose, change });
    },
  };
}
