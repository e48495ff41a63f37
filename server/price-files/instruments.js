import { symbolCandidates } from '@aliquot/core/symbols';
import { InstrumentRow } from '../market/shapes.js';
import { readInput } from '../platform/http/input.js';
import { dateOrderOf, readDate } from './dates.js';
import { decimalMarkOf, readNumber } from './numbers.js';
import { quoted, readTable, refusalAt } from './table.js';

const FIELDS = {
  symbol: { headings: ['Symbol', 'Ticker', 'Code', 'Stock code'], isRequired: true },
  market: { headings: ['Market'], isRequired: true, kind: 'upper' },
  type: { headings: ['Type'], isRequired: true, kind: 'lower' },
  name: { headings: ['Name'], isRequired: true },
  lotSize: { headings: ['Lot size', 'Board lot', 'Lot'], isRequired: true, kind: 'count' },
  fractionable: { headings: ['Fractionable'], kind: 'flag' },
  autoInvestEligible: { headings: ['Auto-invest eligible', 'Auto-invest'], kind: 'flag' },
  halted: { headings: ['Halted'], kind: 'flag' },
  tickSize: { headings: ['Tick size'], kind: 'decimal' },
  lastTradingDate: { headings: ['Last trading date'], kind: 'date' },
  greyMarketDate: { headings: ['Grey market date'], kind: 'date' },
  listingDate: { headings: ['Listing date'], kind: 'date' },
  underlying: { headings: ['Underlying'] },
  strike: { headings: ['Strike'], kind: 'decimal' },
  expiry: { headings: ['Expiry'], kind: 'date' },
  right: { headings: ['Right'], kind: 'lower' },
  pennyProgram: { headings: ['Penny program'], kind: 'flag' },
};

const SUFFIXES = { HK: '.HK', HK_GREY: '.HK', SG: '.SI' };
const YES = /^(?:true|yes|y|1)$/i;
const NO = /^(?:false|no|n|0)$/i;
const EXPECTED = { flag: 'yes or no', count: 'a whole number', decimal: 'a number' };

const fieldsOfKind = (kind) => Object.keys(FIELDS).filter((field) => FIELDS[field].kind === kind);

/** How each kind of cell is read in this file. A reader gives null for what it cannot read. */
function cellReadersFor({ header, rows }) {
  const mark = decimalMarkOf(rows, fieldsOfKind('decimal'), header.delimiter);
  const dates = fieldsOfKind('date').flatMap((field) =>
    rows.filter((row) => row[field]).map((row) => ({ line: row.line, date: row[field] })),
  );
  const order = dateOrderOf(dates, false);
  return {
    text: (cell) => cell,
    upper: (cell) => cell.toUpperCase().replace(/[ -]/g, '_'),
    lower: (cell) => cell.toLowerCase(),
    flag: (cell) => (YES.test(cell) || NO.test(cell) ? YES.test(cell) : null),
    decimal: (cell) => readNumber(cell, mark),
    date: (date, line) => readDate({ line, date }, order),
    count(cell) {
      const isGrouped = /^[1-9]\d{0,2}(?:[.,]\d{3})+$/.test(cell);
      const number = readNumber(isGrouped ? cell.replace(/\D/g, '') : cell, mark);
      return number === null || number.includes('.') ? null : Number(number);
    },
  };
}

/** A spreadsheet drops the zeros of 00700, so the market completes a symbol. */
function symbolIn(market, spelling) {
  const candidates = symbolCandidates(spelling);
  return candidates.find((symbol) => symbol.endsWith(SUFFIXES[market] ?? '')) ?? spelling;
}

function readInstrument(row, readers) {
  const values = {};
  for (const [field, { kind = 'text' }] of Object.entries(FIELDS)) {
    if (!row[field]) continue;
    if (row[field].includes('\uFFFD')) {
      throw refusalAt(row.line, `${field} is not UTF-8. Save the file as CSV UTF-8`);
    }
    values[field] = readers[kind](row[field], row.line);
    if (values[field] === null) {
      throw refusalAt(row.line, `${field} ${quoted(row[field])} is not ${EXPECTED[kind]}`);
    }
  }
  values.symbol &&= symbolIn(values.market, values.symbol);
  try {
    return readInput(InstrumentRow, values);
  } catch (refusal) {
    throw refusalAt(row.line, refusal.message);
  }
}

/** Reads a list of instruments as rows for the feed, or refuses the whole file. */
export function readInstrumentFile(buffer) {
  const table = readTable(buffer, FIELDS);
  const readers = cellReadersFor(table);
  const bySymbol = new Map();
  for (const row of table.rows) {
    const instrument = readInstrument(row, readers);
    const earlier = bySymbol.get(instrument.symbol);
    if (earlier && JSON.stringify(earlier) !== JSON.stringify(instrument)) {
      throw refusalAt(row.line, `${instrument.symbol} appears again with other details`);
    }
    bySymbol.set(instrument.symbol, instrument);
  }
  return [...bySymbol.values()];
}
