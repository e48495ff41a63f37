import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { Sequelize } from 'sequelize';
import sqlite3 from 'sqlite3';

const PRAGMAS = 'PRAGMA busy_timeout=5000; PRAGMA synchronous=FULL; PRAGMA cache_size=-32000';

export const sqliteFileIn = (dataDir) => join(dataDir, 'aliquot.sqlite');

/**
 * Sequelize opens a connection for each transaction, which loses its pragmas and its page cache.
 * This driver hands the previous one out again.
 */
function recyclingDriver() {
  const idle = [];
  function Database(file, mode, onOpen) {
    if (idle.length > 0) {
      process.nextTick(onOpen, null);
      return idle.pop();
    }
    const connection = new sqlite3.Database(file, mode, (error) =>
      error ? onOpen(error) : connection.exec(PRAGMAS, onOpen),
    );
    connection.close = (onClose) => {
      idle.push(connection);
      onClose?.(null);
    };
    return connection;
  }
  const close = promisify(sqlite3.Database.prototype.close);
  const closeAll = () => Promise.all(idle.splice(0).map((connection) => close.call(connection)));
  return { dialectModule: { ...sqlite3, Database }, closeAll };
}

/** After a failed commit Sequelize leaves the connection open, with its files and perhaps its lock. */
function closeAfterFailure({ connectionManager }) {
  connectionManager.destroyConnection = (connection) => {
    delete connection.close;
    connectionManager.releaseConnection(connection);
  };
}

/** SQLite has one writer, so transactions wait in line here and not in the thread pool. */
export async function connectSqlite(dataDir, options) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const { dialectModule, closeAll } = recyclingDriver();
  const sequelize = new Sequelize({
    ...options,
    dialect: 'sqlite',
    dialectModule,
    storage: sqliteFileIn(dataDir),
    transactionType: 'IMMEDIATE',
  });
  closeAfterFailure(sequelize);
  await sequelize.query('PRAGMA journal_mode=WAL');
  // A write that forgot its transaction fails at once, instead of jumping the line.
  await sequelize.query('PRAGMA query_only=ON');

  const inTurn = pLimit(1);
  return {
    sequelize,
    write: (work) => inTurn(() => sequelize.transaction(work)),
    snapshot: (work) => sequelize.transaction({ type: 'DEFERRED' }, work),
    close: () => inTurn(() => sequelize.close().then(closeAll)),
  };
}

/** Memory has a single connection, so reads wait behind writes and never see half of one. */
export function connectMemory(options) {
  const inTurn = pLimit(1);
  class OneAtATime extends Sequelize {
    query(sql, queryOptions) {
      const run = () => super.query(sql, queryOptions);
      return queryOptions?.transaction ? run() : inTurn(run);
    }
  }
  const sequelize = new OneAtATime({ ...options, dialect: 'sqlite', storage: ':memory:' });
  const write = (work) => inTurn(() => sequelize.transaction(work));
  return { sequelize, write, snapshot: write, close: () => inTurn(() => sequelize.close()) };
}
