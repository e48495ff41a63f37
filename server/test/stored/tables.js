// Only servers that share a PostgreSQL database take leases.
const ALWAYS_EMPTY = ['Lease'];

/** Reads every column of every row, and gives the names of the models that have none. */
export async function emptyModels(db) {
  const empty = [];
  for (const [name, model] of Object.entries(db.models)) {
    if ((await db.find(model)).length === 0 && !ALWAYS_EMPTY.includes(name)) empty.push(name);
  }
  return empty;
}
