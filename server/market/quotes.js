import { priceOrNull } from '@aliquot/core/quotes';
import pLimit from 'p-limit';
import { changeFrom, closeBefore, nextQuote, regularWindowAt } from './next-quote.js';
import { writeInSlices } from './slices.js';

const FURTHEST_AHEAD_MS = 5000;
const SAVE_EVERY_MS = 5000;

/** Writes the quotes that `note` was told of, every few seconds. */
function createSaver({ db, log }, bySymbol) {
  const unsaved = new Set();
  const inTurn = pLimit(1);
  let timer;

  async function write(symbols, transaction) {
    const rows = symbols.map((symbol) => ({ symbol, quote: bySymbol.get(symbol) }));
    await db.saveAll(db.models.SavedQuote, rows, transaction);
    transaction.afterCommit(() => {
      for (const { symbol, quote } of rows) {
        if (bySymbol.get(symbol) === quote) unsaved.delete(symbol);
      }
    });
  }
  const save = () => inTurn(() => writeInSlices(db, [...unsaved].sort(), write));

  return {
    save,
    note: ({ symbol }) => unsaved.add(symbol),

    async start() {
      for (const { symbol, quote } of await db.find(db.models.SavedQuote)) {
        bySymbol.set(symbol, quote);
      }
      const complain = (error) => log.error({ err: error }, 'Quotes were not saved');
      timer = setInterval(() => save().catch(complain), SAVE_EVERY_MS);
    },

    stop() {
      clearInterval(timer);
      return save();
    },
  };
}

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
export function createQuotes(context, { instruments, calendar }) {
  const { bus, clock } = context;
  const bySymbol = new Map();
  const closesBySymbol = new Map();
  const { note, ...saver } = createSaver(context, bySymbol);
  const demand = createDemand();

  function quoteFrom(row, held) {
    const instrument = instruments.get(row.symbol);
    const atMs = Date.parse(row.asOf);
    if (!instrument || atMs > clock.now() + FURTHEST_AHEAD_MS) return null;
    if (held && atMs < Date.parse(held.asOf)) return null;
    const tradeDate = calendar.tradeDateAt(instrument.market, atMs);
    if (!tradeDate) return null;
    const isRegular = Boolean(regularWindowAt(calendar, instrument.market, tradeDate, atMs));
    const closes = closesBySymbol.get(row.symbol);
    return nextQuote(row, held, { atMs, tradeDate, isRegular, closes });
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
      if (!(bySymbol.get(quote.symbol)?.sequence > quote.sequence))
        bySymbol.set(quote.symbol, quote);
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
      bySymbol.set(symbol, { ...held, prevClose, change });
    },
  };
}
