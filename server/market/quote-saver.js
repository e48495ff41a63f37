import pLimit from 'p-limit';
import { writeInSlices } from './slices.js';

const SAVE_EVERY_MS = 5000;

/** Writes the quotes that `note` was told of, every few seconds. */
export function createQuoteSaver({ db, log }, bySymbol, hold) {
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
      for (const { quote } of await db.find(db.models.SavedQuote)) hold(quote);
      const complain = (error) => log.error({ err: error }, 'Quotes were not saved');
      timer = setInterval(() => save().catch(complain), SAVE_EVERY_MS);
    },

    stop() {
      clearInterval(timer);
      return save();
    },
  };
}
