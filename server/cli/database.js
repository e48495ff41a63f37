import { auditDatabase } from '../audit/index.js';
import { modelsOf } from '../create-server.js';
import { FEATURES } from '../features.js';
import { addOperator, removeOperator } from '../office/operators.js';
import { openDatabase } from '../platform/database/index.js';
import { migrate } from '../platform/database/migrate.js';
import { randomToken } from '../platform/secrets.js';
import { readStorage } from './storage.js';

async function withDatabase(options, work) {
  const db = await openDatabase(readStorage(options), modelsOf(FEATURES));
  await work(db).finally(db.close);
}

export const migrateNow = () =>
  withDatabase({ mustExist: false }, async (db) => {
    const applied = await migrate(db);
    for (const name of applied) console.log(`Applied ${name}`);
    console.log('The database is up to date.');
  });

export const addOperatorNow = (email) =>
  withDatabase({ mustExist: false }, async (db) => {
    await migrate(db);
    const password = randomToken().slice(0, 24);
    await addOperator(db, { email, password });
    console.log(`${email} can sign in at /office with this password, which is not shown again:`);
    console.log(password);
  });

export const removeOperatorNow = (email) =>
  withDatabase({ mustExist: true }, async (db) => {
    await removeOperator(db, email);
    console.log(`${email} can no longer sign in.`);
  });

export const auditNow = () =>
  withDatabase({ mustExist: true }, async (db) => {
    const violations = await auditDatabase(db);
    for (const { accountId, rule, message } of violations)
      console.log(`${accountId ?? 'Ledger'}: ${rule}: ${message}`);
    console.log(violations.length === 0 ? 'The books add up.' : `Violations: ${violations.length}`);
    if (violations.length > 0) process.exitCode = 1;
  });
