import { QueryTypes } from 'sequelize';

// These change on timers of their own, and a wrong code counts as a try.
const UNWATCHED = ['leases', 'saved_quotes', 'intraday_hours', 'codes'];
const WRITTEN_TABLE = /(?:INSERT (?:OR \w+ )?INTO|UPDATE|DELETE FROM) +["`]?(\w+)/;

/** Gives `changes()`: the rows that were added, changed or removed since it was last called. */
export async function watchWrites(harness) {
  const { sequelize, models } = harness.context.db;
  const tables = Object.values(models)
    .map(({ tableName }) => tableName)
    .filter((table) => !UNWATCHED.includes(table));
  const known = new Map(tables.map((table) => [table, new Set()]));
  const written = new Set(tables);
  sequelize.addHook('afterQuery', (_options, { sql }) =>
    written.add(sql.match(WRITTEN_TABLE)?.[1]),
  );

  async function changesIn(table) {
    const rows = await sequelize.query(`SELECT * FROM ${table}`, { type: QueryTypes.SELECT });
    const before = known.get(table);
    const after = new Set(rows.map(({ bytes, ...row }) => `${table} ${JSON.stringify(row)}`));
    known.set(table, after);
    return [...before, ...after].filter((row) => before.has(row) !== after.has(row));
  }

  async function changes() {
    if (!tables.some((table) => written.has(table))) return [];
    await harness.settle();
    return (
      await Promise.all(tables.filter((table) => written.delete(table)).map(changesIn))
    ).flat();
  }
  await changes();
  return changes;
}
