/**
 * Quote fields, one array each with figures as floats, so that ranking a market scans contiguous memory and
 * parses nothing. The values order rows and are never shown. A missing change is NaN.
 */
export function createQuoteColumns(getQuote) {
  const rowBySymbol = new Map();
  const [tradeDate, last, changePct, turnover] = [[], [], [], []];

  function writeRow(row, quote) {
    last[row] = Number(quote?.last ?? 0);
    tradeDate[row] = last[row] > 0 ? quote.tradeDate : '';
    changePct[row] = (100 * (quote?.change ?? NaN)) / quote?.prevClose;
    turnover[row] = last[row] * (quote?.volume ?? 0);
  }

  return {
    tradeDate,
    last,
    changePct,
    turnover,

    /** Returns the symbol's permanent row index, allocating it on first use. */
    allocateRow(symbol) {
      if (!rowBySymbol.has(symbol)) {
        writeRow(rowBySymbol.size, getQuote(symbol));
        rowBySymbol.set(symbol, rowBySymbol.size);
      }
      return rowBySymbol.get(symbol);
    },

    updateRow(quote) {
      const row = rowBySymbol.get(quote.symbol);
      if (row !== undefined) writeRow(row, quote);
    },
  };
}
