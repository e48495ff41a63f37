import { DataTypes } from 'sequelize';
import { withHooksOnSuccess } from './after-commit.js';
import { bulkWriters } from './bulk.js';

// A transaction that fails is the caller's to repeat; Sequelize must not repeat one query of it.
const OPTIONS = { logging: false, retry: { max: 0 }, define: { timestamps: false } };

async function connect({ DATABASE_URL, DATA_DIR }) {
  if (DATABASE_URL?.startsWith('postgres')) {
    const { connectPostgres } = await import('./postgres.js');
    return connectPostgres(DATABASE_URL, OPTIONS);
  }
  const { connectMemory, connectSqlite } = await import('./sqlite.js');
  return DATABASE_URL === 'memory' ? connectMemory(OPTIONS) : connectSqlite(DATA_DIR, OPTIONS);
}

/** SQLite's raw rows hold flags as numbers and JSON as text. */
function decodeSqliteRows(model, rows) {
  for (const [name, { type }] of Object.entries(model.getAttributes())) {
    const decode = { [DataTypes.BOOLEAN.key]: Boolean, [DataTypes.JSON.key]: JSON.parse }[type.key];
    if (!decode) continue;
    for (const row of rows) if (row[name] != null) row[name] = decode(row[name]);
  }
  return rows;
}

/**
 * Opens the database with models given as `{Name: {table, columns, appendOnly?}}`. Every write goes
 * through `write((transaction) => …)`, and every query inside it must pass that transaction.
 * `snapshot` is the same for reads that must see one state, and holds up no writer.
 */
export async function openDatabase(settings, definitions) {
  const { sequelize, ...connection } = await connect(settings);
  const isPostgres = sequelize.getDialect() === 'postgres';
  for (const [name, { table, columns, ...options }] of Object.entries(definitions)) {
    sequelize.define(name, columns, { tableName: table, ...options });
  }

  /** Sequelize's `findAll`, giving plain rows. */
  async function find(model, options) {
    const rows = await model.findAll({ ...options, raw: true });
    return isPostgres ? rows : decodeSqliteRows(model, rows);
  }
  const findOne = async (model, options) => (await find(model, { ...options, limit: 1 }))[0];

  const { models } = sequelize;
  const writers = {
    ...bulkWriters(sequelize, isPostgres),
    ...withHooksOnSuccess(connection.write),
  };
  return { sequelize, models, isPostgres, find, findOne, ...connection, ...writers };
}
