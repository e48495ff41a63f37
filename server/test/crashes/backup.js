import assert from 'node:assert/strict';
import { join } from 'node:path';
import { modelsOf } from '../../create-server.js';
import { FEATURES } from '../../features.js';
import { openDatabase } from '../../platform/database/index.js';
import { aliquot } from '../support/command.js';
import { createStorage } from '../support/storage.js';

async function readStoredIds(env) {
  const db = await openDatabase(env, modelsOf(FEATURES));
  const { Order, Transfer } = db.models;
  const queries = [Order, Transfer].map((model) => db.find(model, { attributes: ['id'] }));
  const rows = await Promise.all(queries).finally(db.close);
  return new Set(rows.flat().map(({ id }) => id));
}

/** Asserts that a backup restores, passes the audit and contains every row acknowledged before it. */
export async function verifyBackup(deployment, { traders }) {
  const acknowledgedIds = traders.flatMap(({ acknowledgedRows }) => [...acknowledgedRows.keys()]);
  const { env, remove } = await createStorage(deployment.postgres?.url ?? '');
  try {
    const backupPath = join(env.DATA_DIR, 'backup');
    assert.match((await aliquot(['backup', backupPath], deployment.env)).output, /^Saved/);
    assert.match((await aliquot(['restore', backupPath], env)).output, /^Restored/);
    assert.equal((await aliquot(['audit'], env)).output, 'The books add up.');
    const restoredIds = await readStoredIds(env);
    const missingIds = acknowledgedIds.filter((id) => !restoredIds.has(id));
    assert.deepEqual(missingIds, []);
  } finally {
    await remove();
  }
}
