import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function administer(url, sql) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * An empty database, as `{env, remove}`. `where` is unset for SQLite, `memory`, or the address of a
 * PostgreSQL server on which to make one.
 */
export async function createStorage(where = process.env.TEST_DATABASE_URL) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'aliquot-'));
  const removeFolder = () => rm(DATA_DIR, { recursive: true, force: true });
  if (!where?.startsWith('postgres'))
    return { env: { DATA_DIR, DATABASE_URL: where }, remove: removeFolder };

  const name = `aliquot_${randomUUID().replaceAll('-', '')}`;
  await administer(where, `CREATE DATABASE ${name}`);
  return {
    env: { DATA_DIR, DATABASE_URL: new URL(`/${name}`, where).href },
    remove: () => administer(where, `DROP DATABASE ${name} WITH (FORCE)`).then(removeFolder),
  };
}
