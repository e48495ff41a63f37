import { readPriceSeries } from './candles.js';
import { quoted, refusalAt } from './table.js';

export { readPriceSeries };
export { readInstrumentFile } from './instruments.js';

/** Reads one instrument's daily prices as `{candles, skipped}`, or refuses the whole file. */
export function readPriceFile(buffer) {
  const [{ ticker, candles, skipped }, other] = readPriceSeries(buffer);
  if (other) {
    const cause = `${quoted(other.ticker)} follows ${quoted(ticker)}`;
    throw refusalAt(other.line, `${cause}. Send one instrument's prices at a time`);
  }
  return { candles, skipped };
}
