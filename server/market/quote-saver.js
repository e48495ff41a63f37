import pLimit from 'p-limit';
import { reloadOnMessage } from '../platform/resync.js';
import { writeInSlices } from './slices.js';

const SAVE_EVERY_MS = 5000;
const SAVED_TOPIC = 'quotes.saved';

/** Writes the quotes that `note` was told of, every few seconds. */
export function createQuoteSaver({ db, bus, log }, bySymbol, hold) {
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

  async function loadSavedQuotes() {
    for (const { quote } of await db.find(db.models.SavedQuote)) {
      const current = bySymbol.get(quote.symbol);
      if (!current || quote.sequence > current.sequence) hold(quote);
    }
  }
  const stopReloading = reloadOnMessage(SAVED_TOPIC, { bus, log }, loadSavedQuotes);

  return {
    save,
    /** Makes other servers reload quotes: after a market closes, no update would replace a missed one. */
    saveAndPublish: () => save().then(() => bus.publish(SAVED_TOPIC, {})),
    note: ({ symbol }) => unsaved.add(symbol),

    async start() {
      await loadSavedQuotes();
      const complain = (error) => log.error({ err: error }, 'Quotes were not saved');
      timer = setInterval(() => save().catch(complain), SAVE_EVERY_MS);
    },

    stop() {
      clearInterval(timer);
      return stopReloading().then(save);
    },
  };
}
