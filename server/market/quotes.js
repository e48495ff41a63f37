import { dec } from '@aliquot/core/decimal';
import { priceOrNull } from '@aliquot/core/quotes';
import { toInstant } from '../platform/clock.js';

const FURTHEST_AHEAD_MS = 5000;
const SAVE_EVERY_MS = 5000;

const pricedLevels = (levels) => levels?.filter(([price]) => priceOrNull(price));

/** The close before a trade date: the last regular-hours price of an earlier one. */
function carriedClose(held, tradeDate) {
  if (!held) return null;
  return held.tradeDate === tradeDate ? held.prevClose : (held.regularLast ?? held.prevClose);
}

/**
 * The latest quote of each instrument, held in memory and kept current through the bus topic
 * `quotes`. Beside the feed's fields a quote has its `tradeDate`, `regularLast` (the latest price in
 * regular hours, of any day) and `sequence`, which rises with each quote of its symbol.
 */
export function createQuotes({ db, bus, clock, log }, { instruments, calendar }) {
  const bySymbol = new Map();
  const unsaved = new Set();
  let timer;

  function quoteFrom(row, held) {
    const instrument = instruments.get(row.symbol);
    const atMs = Date.parse(row.asOf);
    if (!instrument || atMs > clock.now() + FURTHEST_AHEAD_MS) return null;
    if (held && atMs < Date.parse(held.asOf)) return null;
    const tradeDate = calendar.tradeDateAt(instrument.market, atMs);
    if (!tradeDate) return null;

    const [bids, asks] = [pricedLevels(row.bids), pricedLevels(row.asks)];
    const last = priceOrNull(row.last) ?? priceOrNull(held?.last);
    const prevClose = priceOrNull(row.prevClose) ?? carriedClose(held, tradeDate);
    const isRegular = calendar
      .windowsOn(instrument.market, 'regular', tradeDate)
      .some(({ open, close }) => open <= atMs && atMs <= close);
    return {
      ...row,
      last: last ?? row.last,
      bid: priceOrNull(row.bid ?? bids?.[0]?.[0]),
      ask: priceOrNull(row.ask ?? asks?.[0]?.[0]),
      bids,
      asks,
      asOf: toInstant(atMs),
      prevClose,
      change: last && prevClose && dec(last).minus(prevClose).toString(),
      tradeDate,
      regularLast: isRegular ? last : (held?.regularLast ?? null),
      // From the time, so that it still rises after a restart that lost the latest quotes.
      sequence: Math.max((held?.sequence ?? 0) + 1, atMs * 1000),
    };
  }

  /** Replaces held quotes as they are, on every server. */
  function publish(quotes) {
    for (const { symbol } of quotes) unsaved.add(symbol);
    if (quotes.length > 0) bus.publish('quotes', quotes);
  }

  async function save() {
    const rows = [...unsaved].map((symbol) => ({ symbol, quote: bySymbol.get(symbol) }));
    if (rows.length === 0) return;
    await db.write((transaction) => db.saveAll(db.models.SavedQuote, rows, transaction));
    for (const { symbol, quote } of rows)
      if (bySymbol.get(symbol) === quote) unsaved.delete(symbol);
  }

  bus.subscribe('quotes', (quotes) => {
    for (const quote of quotes) bySymbol.set(quote.symbol, quote);
  });

  return {
    get: (symbol) => bySymbol.get(symbol),
    getMany: (symbols) => symbols.flatMap((symbol) => bySymbol.get(symbol) ?? []),
    publish,
    save,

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

    async start() {
      for (const { symbol, quote } of await db.find(db.models.SavedQuote))
        bySymbol.set(symbol, quote);
      const complain = (error) => log.error({ err: error }, 'Quotes were not saved');
      timer = setInterval(() => save().catch(complain), SAVE_EVERY_MS);
    },

    stop() {
      clearInterval(timer);
      return save();
    },
  };
}
