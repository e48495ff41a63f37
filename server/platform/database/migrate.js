import { readdir } from 'node:fs/promises';
import { QueryTypes } from 'sequelize';
import { Umzug } from 'umzug';
import { SettingsError } from '../settings.js';

const FOLDER = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK = 1;

/** What a migration works with. On SQLite, change tables only by adding to them or with `sql`. */
function schemaEditor({ sequelize, isPostgres }, transaction) {
  const tables = sequelize.getQueryInterface();
  const native = ({ postgresType, ...column }) =>
    isPostgres && postgresType ? { ...column, type: postgresType } : column;
  return {
    isPostgres,
    createTable(table, columns) {
      const entries = Object.entries(columns).map(([name, column]) => [name, native(column)]);
      return tables.createTable(table, Object.fromEntries(entries), { transaction });
    },
    addColumn: (table, name, column) =>
      tables.addColumn(table, name, native(column), { transaction }),
    addIndex: (table, fields, options) =>
      tables.addIndex(table, fields, { ...options, transaction }),
    sql: (text, options) => sequelize.query(text, { ...options, transaction }),
  };
}

/** Applies every pending migration in one transaction, and gives their names. */
export function migrate(db) {
  return db.write(async (transaction) => {
    const schema = schemaEditor(db, transaction);
    // Servers that start together take turns.
    if (db.isPostgres) await schema.sql(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await schema.sql('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');

    const known = (await readdir(FOLDER)).sort();
    const rows = await schema.sql('SELECT name FROM migrations', { type: QueryTypes.SELECT });
    const applied = rows.map(({ name }) => name);
    if (applied.some((name) => !known.includes(name))) {
      throw new SettingsError('This database was written by a newer release of Aliquot');
    }

    const umzug = new Umzug({
      migrations: known.map((name) => ({
        name,
        up: async () => (await import(new URL(name, FOLDER))).up(schema),
      })),
      storage: {
        executed: async () => applied,
        logMigration: ({ name }) =>
          schema.sql('INSERT INTO migrations VALUES ($1)', { bind: [name] }),
        unlogMigration: ({ name }) =>
          schema.sql('DELETE FROM migrations WHERE name = $1', { bind: [name] }),
      },
    });
    return (await umzug.up()).map(({ name }) => name);
  });
}
