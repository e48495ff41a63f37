import { roundHalfUp } from '@aliquot/core/decimal';
import { dateOrderOf, readDate } from './dates.js';
import { decimalMarkOf, readNumber, withoutFloatNoise } from './numbers.js';
import { quoted, readTable, refusalAt } from './table.js';

const PRICES = ['open', 'high', 'low', 'close'];

// "Price" heads the dates in yfinance's three-row header, and the closes at Investing.com.
const FIELDS = {
  date: { headings: ['Date', 'Datetime', 'Trade date', 'Timestamp', 'Price'], isRequired: true },
  open: { headings: ['Open', 'Open price'], isRequired: true },
  high: { headings: ['High', 'High price'], isRequired: true },
  low: { headings: ['Low', 'Low price'], isRequired: true },
  close: { headings: ['Close', 'Close/Last', 'Close price', 'Last', 'Price'], isRequired: true },
  volume: { headings: ['Volume', 'Vol.'] },
  ticker: { headings: ['Ticker', 'Symbol'] },
};

/** Headings that mark Nasdaq's and Investing.com's layouts. */
const MONTH_FIRST_KEYS = ['closelast', 'change%'];
const NO_VALUE = /^(?:|null|none|nan|#?n\/?a|[-–—]+)$/i;
const SUMMARY = /^(?:ticker|(?:grand |sub)?totals?|sum|average)\b/i;

/** The rest of yfinance's header, a row of units or totals, or a footnote. */
const isRemark = (row) =>
  SUMMARY.test(row.date) ||
  (/^(?:\D*$|\D{25}|[^\d:]+:)/.test(row.date) && !PRICES.some((field) => /\d/.test(row[field])));

function readFigure(row, field, mark) {
  const cell = row[field] ?? '';
  if (NO_VALUE.test(cell)) return '0';
  const number = readNumber(cell, mark);
  if (number !== null) return number;

  const otherwise = readNumber(cell, mark === 'point' ? 'comma' : 'point');
  // To a spreadsheet "1.15M" is text, so it keeps its mark when the numbers change theirs.
  if (otherwise && /[KMB]$/i.test(cell)) return otherwise;
  const cause = otherwise
    ? `does not use the decimal ${mark} that the rest of the file does`
    : 'is not a number of zero or more';
  throw refusalAt(row.line, `the ${field} ${quoted(cell)} ${cause}`);
}

/** A row's candle, or null for a day without prices. */
function readCandle(row, { order, mark }) {
  const date = readDate(row, order);
  const prices = PRICES.map((field) => withoutFloatNoise(readFigure(row, field, mark)));
  if (prices.every((price) => price === '0')) return null;
  if (row.isShort) throw refusalAt(row.line, 'there are fewer values than the header has');
  if (prices.includes('0')) {
    throw refusalAt(row.line, `the ${PRICES[prices.indexOf('0')]} is missing or zero`);
  }

  const [open, high, low, close] = prices;
  if (Number(high) < Number(low)) {
    throw refusalAt(row.line, `the high ${high} is below the low ${low}`);
  }
  const [lowest, , , highest] = prices.sort((a, b) => a - b);
  const volume = roundHalfUp(readFigure(row, 'volume', mark), 0).toNumber();
  return { date, open, high: highest, low: lowest, close, volume };
}

function addCandle(series, candle, line) {
  const earlier = series.byDate.get(candle.date);
  if (earlier && JSON.stringify(earlier) !== JSON.stringify(candle)) {
    throw refusalAt(line, `${candle.date} appears again with other figures. Keep one row a day`);
  }
  series.byDate.set(candle.date, candle);
}

/**
 * Reads daily prices as `[{ticker, line, candles, skipped}]`, one for each ticker that the file names
 * from that line on, or one whose `ticker` is empty. `skipped` counts the days without prices.
 */
export function readPriceSeries(buffer) {
  const { header, rows: allRows } = readTable(buffer, FIELDS);
  const rows = allRows.filter((row) => !isRemark(row));
  if (rows.length === 0) throw refusalAt(header.line, 'no prices follow the header');
  const isUsuallyMonthFirst = MONTH_FIRST_KEYS.some((key) => header.keys.includes(key));
  const spelling = {
    order: dateOrderOf(rows, isUsuallyMonthFirst),
    mark: decimalMarkOf(rows, PRICES, header.delimiter),
  };

  const byTicker = new Map();
  for (const row of rows) {
    const ticker = row.ticker?.toUpperCase() ?? '';
    if (!byTicker.has(ticker)) {
      byTicker.set(ticker, { ticker, line: row.line, byDate: new Map(), skipped: 0 });
    }
    const candle = readCandle(row, spelling);
    if (candle) addCandle(byTicker.get(ticker), candle, row.line);
    else byTicker.get(ticker).skipped += 1;
  }
  return Array.from(byTicker.values(), ({ byDate, ...series }) => ({
    ...series,
    candles: [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1)),
  }));
}
