import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NEEDS_DISK, inNewYork } from '../trading/scenes.js';

// The reference is checked only by COMMIT, which on SQLite then keeps the write lock.
const DOOMED = [
  'CREATE TABLE doomed (id INT PRIMARY KEY, next INT REFERENCES doomed DEFERRABLE INITIALLY DEFERRED)',
  'INSERT INTO doomed VALUES (1, 2)',
];

test('a failed commit announces nothing, and the next one succeeds', NEEDS_DISK, async (t) => {
  const { harness, trader } = await inNewYork(t);
  const { db, bus } = harness.context;
  const [announce, resync] = [t.mock.fn(), t.mock.fn()];
  bus.subscribe('resync', resync);
  t.mock.method(console, 'warn', () => {});

  const failing = db.write(async (transaction) => {
    for (const sql of DOOMED) await db.sequelize.query(sql, { transaction });
    transaction.afterCommit(announce);
  });
  await assert.rejects(failing, /foreign key/i);
  assert.equal(announce.mock.callCount(), 0);
  assert.equal(resync.mock.callCount(), db.isPostgres ? 1 : 0);
  assert.equal((await trader.buy('AAPL', '1')).status, 'filled');
});
