import { overloaded } from '../refusal.js';

const BATCH_MS = 100;
const GATHER_MS = 5;
const MOST_SUBSCRIPTIONS = 500_000;

const eventOf = (quote) => JSON.stringify({ type: 'quote', data: quote });

/**
 * Sends each client one frame a batch, with the latest quote of each symbol that it watches. A quote
 * is serialised once, however many watch it. A client is `{send(frame), isSlow()}`.
 */
export function createQuoteFanout(currentQuotes) {
  const watchersBySymbol = new Map();
  const watchers = new Map();
  const latest = new Map();
  let subscriptions = 0;
  let timer = null;

  function sendCurrent(client, symbols) {
    const events = currentQuotes(symbols).map(eventOf);
    if (events.length > 0) client.send(`[${events}]`);
  }

  /** A batch leaves soon after a lull, and then no more than once in BATCH_MS. */
  function flush() {
    let isBusy = latest.size > 0;
    for (const [symbol, quote] of latest) {
      const event = eventOf(quote);
      for (const watcher of watchersBySymbol.get(symbol) ?? []) watcher.events.push(event);
    }
    latest.clear();

    for (const [client, watcher] of watchers) {
      if (watcher.events.length === 0 && !watcher.isBehind) continue;
      const wasBehind = watcher.isBehind;
      watcher.isBehind = client.isSlow();
      // A slow client skips batches, and gets the current quotes once it has caught up.
      if (!watcher.isBehind && wasBehind) sendCurrent(client, [...watcher.symbols]);
      else if (!watcher.isBehind) client.send(`[${watcher.events}]`);
      watcher.events.length = 0;
      isBusy = true;
    }
    timer = isBusy ? setTimeout(flush, BATCH_MS) : null;
  }

  return {
    /** Replaces a client's symbols, and sends the current quotes of those that are new to it. */
    watch(client, symbols) {
      const watcher = watchers.get(client) ?? { symbols: new Set(), events: [], isBehind: false };
      const before = watcher.symbols;
      if (subscriptions - before.size + symbols.length > MOST_SUBSCRIPTIONS) throw overloaded();
      watcher.symbols = new Set(symbols);
      subscriptions += watcher.symbols.size - before.size;
      for (const symbol of before) {
        const others = watchersBySymbol.get(symbol);
        others.delete(watcher);
        if (others.size === 0) watchersBySymbol.delete(symbol);
      }
      for (const symbol of watcher.symbols) {
        watchersBySymbol.set(symbol, (watchersBySymbol.get(symbol) ?? new Set()).add(watcher));
      }
      if (symbols.length > 0) watchers.set(client, watcher);
      else watchers.delete(client);

      const added = [...watcher.symbols].filter((symbol) => !before.has(symbol));
      if (!client.isSlow()) return sendCurrent(client, added);
      watcher.isBehind = true;
      timer ??= setTimeout(flush, BATCH_MS);
    },

    publish(quotes) {
      for (const quote of quotes) {
        if (watchersBySymbol.has(quote.symbol)) latest.set(quote.symbol, quote);
      }
      if (latest.size > 0) timer ??= setTimeout(flush, GATHER_MS);
    },

    watchedSymbols: () => watchersBySymbol.keys(),
    stop: () => clearTimeout(timer),
  };
}
