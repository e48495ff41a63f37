import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import sqlite3 from 'sqlite3';
import { openDatabase } from '../platform/database/index.js';
import { sqliteFileIn } from '../platform/database/sqlite.js';
import { OperatorError } from '../platform/operator-error.js';
import { readStorage } from './storage.js';

const NOT_EMPTY = 'A restore never overwrites. Set DATA_DIR or DATABASE_URL to an empty database';

/** The file appears under its name only once `fill` has made it whole, and only its owner can read it. */
async function createWhole(file, fill) {
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await fill(partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function copySqlite(from, to) {
  let source;
  try {
    await promisify(
      (onOpen) => (source = new sqlite3.Database(from, sqlite3.OPEN_READONLY, onOpen)),
    )();
    const run = promisify(source.run).bind(source);
    await run('SELECT name FROM migrations LIMIT 0');
    await run('VACUUM INTO ?', to);
    source.close();
  } catch ({ message }) {
    throw new OperatorError(`${from} could not be copied as an Aliquot database (${message})`);
  }
}

async function runPostgresTool(program, address, args) {
  const url = new URL(address);
  // A password among the arguments would show in the list of processes.
  const env = {
    ...process.env,
    ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }),
  };
  url.password = '';
  await promisify(execFile)(program, [`--dbname=${url}`, ...args], { env }).catch((error) => {
    throw new OperatorError(error.stderr || `PostgreSQL's ${program} is not installed`);
  });
}

export async function backUp(file) {
  const { DATABASE_URL, DATA_DIR } = readStorage({ mustExist: true });
  if (existsSync(file)) throw new OperatorError(`${file} exists. Choose a new name`);
  await createWhole(file, (partial) =>
    DATABASE_URL
      ? runPostgresTool('pg_dump', DATABASE_URL, ['--format=custom', `--file=${partial}`])
      : copySqlite(sqliteFileIn(DATA_DIR), partial),
  );
  console.log(`Saved ${file}. Keep SECRET_KEY too: identity records cannot be read without it.`);
}

export async function restore(file) {
  const storage = readStorage({ mustExist: false });
  const { DATABASE_URL, DATA_DIR } = storage;
  if (DATABASE_URL) {
    const db = await openDatabase(storage, {});
    const tables = await db.sequelize.getQueryInterface().showAllTables().finally(db.close);
    if (tables.length > 0) throw new OperatorError(NOT_EMPTY);
    await runPostgresTool('pg_restore', DATABASE_URL, [
      '--single-transaction',
      '--no-owner',
      resolve(file),
    ]);
  } else {
    const target = sqliteFileIn(DATA_DIR);
    if ([target, `${target}-wal`].some(existsSync)) throw new OperatorError(NOT_EMPTY);
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    await createWhole(target, (partial) => copySqlite(file, partial));
  }
  console.log(`Restored ${file}.`);
}
