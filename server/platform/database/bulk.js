// Whole sets of rows travel as one JSON parameter, which the database unpacks off the event loop.
// Sequelize's own bulkCreate builds an instance and escapes each value, at several times the cost.
import { QueryTypes } from 'sequelize';

const quoted = (names) => names.map((name) => `"${name}"`).join(', ');

function statementsFor(model, isPostgres) {
  const table = `"${model.tableName}"`;
  const columns = Object.keys(model.getAttributes());
  const keys = model.primaryKeyAttributes;
  const unpack = (names) =>
    isPostgres
      ? `SELECT ${quoted(names)} FROM json_populate_recordset(null::${table}, $1)`
      : `SELECT ${names.map((name) => `j.value->>'${name}'`)} FROM jsonb_each($1) AS j WHERE true`;

  const updates = columns
    .filter((name) => !keys.includes(name))
    .map((name) => `"${name}" = excluded."${name}"`);
  const action = updates.length > 0 ? `UPDATE SET ${updates.join(', ')}` : 'NOTHING';
  const insert = `INSERT INTO ${table} (${quoted(columns)}) ${unpack(columns)}`;
  return {
    save: model.options.appendOnly
      ? insert
      : `${insert} ON CONFLICT (${quoted(keys)}) DO ${action}`,
    remove: `DELETE FROM ${table} WHERE (${quoted(keys)}) IN (${unpack(keys)})`,
  };
}

export function bulkWriters(sequelize, isPostgres) {
  const statements = new Map(
    Object.values(sequelize.models).map((model) => [model, statementsFor(model, isPostgres)]),
  );
  const writer = (action) => async (model, rows, transaction) => {
    if (rows.length === 0) return;
    const options = { bind: [JSON.stringify(rows)], type: QueryTypes.BULKUPDATE, transaction };
    await sequelize.query(statements.get(model)[action], options);
  };
  return {
    /** Inserts or replaces whole rows, no two with one key. An `appendOnly` model only inserts. */
    saveAll: writer('save'),
    /** Deletes the rows that have these rows' keys. */
    removeAll: writer('remove'),
  };
}
