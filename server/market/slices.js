const SLICE_ROWS = 250;

/** Parts of a long list, each short enough to handle without keeping an order waiting. */
export function* slicesOf(rows) {
  for (let start = 0; start < rows.length; start += SLICE_ROWS) {
    yield rows.slice(start, start + SLICE_ROWS);
  }
}

/** Gives `write(slice, transaction)` a transaction for each slice, so that orders pass in between. */
export async function writeInSlices(db, rows, write) {
  for (const slice of slicesOf(rows)) await db.write((transaction) => write(slice, transaction));
}

export const saveInSlices = (db, model, rows) =>
  writeInSlices(db, rows, (slice, transaction) => db.saveAll(model, slice, transaction));

/** The last row of each key. They come in key order, so that two writers cannot deadlock. */
export function lastOfEach(rows, keyOf) {
  const byKey = new Map(rows.map((row) => [keyOf(row), row]));
  return [...byKey.keys()].sort().map((key) => byKey.get(key));
}
