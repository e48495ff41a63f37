import { CsvError, parse } from 'csv-parse/sync';
import { Refusal, malformed, tooLarge } from '../platform/refusal.js';

const SEPARATORS = [',', ';', '\t', '|'];
const MOST_TITLE_ROWS = 50;
const MOST_ROWS = 2_000_000;
const MOST_ROW_BYTES = 64 * 1024;

const OPTIONS = {
  bom: true,
  max_record_size: MOST_ROW_BYTES,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  ltrim: true,
};

export const refusalAt = (line, cause) =>
  new Refusal(400, 'malformed', `Line ${line}: ${cause}`, { line });

/** A cell as a message shows it. */
export const quoted = (cell) => `"${cell.length > 40 ? `${cell.slice(0, 40)}…` : cell}"`;

/** "Close/Last", "<CLOSE>" and "Close (USD)" without their case, marks and units. */
const keyOf = (heading) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^()]*\)|[^\p{L}\p{N}%]/gu, '');

/** Calls `visit(cells, line)` for each row that is not empty. */
function eachRow(buffer, options, visit) {
  let lastLine = 0;
  const onRecord = (cells, { lines }) => void visit(cells, (lastLine = lines));
  try {
    parse(buffer, { ...OPTIONS, ...options, on_record: onRecord });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw refusalAt(lastLine + 1, 'a quotation mark is never closed, or the row is over 64 KB');
  }
}

/** Gives each field the column with its likeliest heading. */
function placeFields(keys, fields) {
  const places = {};
  for (const [field, { headings }] of Object.entries(fields)) {
    const isFree = (place) => place >= 0 && !Object.values(places).includes(place);
    const place = headings.map((heading) => keys.indexOf(keyOf(heading))).find(isFree);
    if (place !== undefined) places[field] = place;
  }
  return places;
}

/** The row and separator that name the most fields. */
function findHeader(buffer, fields) {
  let best = { found: 0 };
  for (const delimiter of SEPARATORS) {
    try {
      eachRow(buffer, { delimiter, to_line: MOST_TITLE_ROWS }, (cells, line) => {
        const keys = cells.map(keyOf);
        const places = placeFields(keys, fields);
        const found = Object.keys(places).length;
        if (found > best.found) best = { delimiter, line, cells, keys, places, found };
      });
    } catch (error) {
      // The wrong separator can unbalance quotes. With the right one, reading the rows reports it.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return best;
}

function checkHeader({ line, cells, keys, places, found }, fields) {
  const required = Object.keys(fields).filter((field) => fields[field].isRequired);
  const nameOf = (field) => fields[field].headings[0];
  if (found < 2) {
    const names = required.map(nameOf).join(', ');
    throw malformed(`No header row was found. Save the file as CSV, with the columns ${names}`);
  }
  const missing = required.find((field) => !(field in places));
  if (missing) throw refusalAt(line, `the header has no ${nameOf(missing)} column`);
  const repeated = Object.values(places).find((place) => keys.lastIndexOf(keys[place]) !== place);
  if (repeated !== undefined) {
    throw refusalAt(line, `the header has more than one ${quoted(cells[repeated])} column`);
  }
}

/**
 * Reads separated text with a header. `fields` is `{field: {headings, isRequired?}}`. Gives the
 * `header` and the `rows`, each with its `line`, the text of each field that has a column, and
 * `isShort` if it ends before the last of them.
 */
export function readTable(buffer, fields) {
  const header = findHeader(buffer, fields);
  checkHeader(header, fields);
  const columns = Object.entries(header.places);
  const lastPlace = Math.max(...Object.values(header.places));
  const width = header.cells.findLastIndex((cell) => cell.trim()) + 1;
  const rows = [];

  eachRow(buffer, { delimiter: header.delimiter }, (cells, line) => {
    const isHeader = columns.every(([, place]) => cells[place] === header.cells[place]);
    if (line <= header.line || isHeader) return;
    if (cells.length > width && cells.slice(width).some((cell) => cell.trim())) {
      const fix = 'Put quotation marks around any value that holds the separator';
      throw refusalAt(line, `there are more values than the header's ${width}. ${fix}`);
    }
    if (rows.length === MOST_ROWS) throw tooLarge('A file can have at most 2,000,000 rows');
    const row = { line, isShort: cells.length <= lastPlace };
    for (const [field, place] of columns) row[field] = cells[place]?.trim() ?? '';
    rows.push(row);
  });
  return { header, rows };
}
