import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runFaultInjection } from './fault-injection.js';
import { FAULTS } from './faults.js';

const database = process.env.TEST_DATABASE_URL?.match(/^postgres|^memory/)[0] ?? 'sqlite';

for (const [faultName, { databases, failsRequests }] of Object.entries(FAULTS)) {
  const lacksPrlimit = faultName === 'full-disk' && process.platform !== 'linux';
  const skip = lacksPrlimit || !databases.includes(database);

  test(`${faultName}: nothing is lost or duplicated, and service resumes`, { skip }, async () => {
    const iterations = failsRequests ? 2 : 1;
    const { retriedCount } = await runFaultInjection({ faultName, database, iterations });
    assert.equal(retriedCount > 0, failsRequests, `retriedCount is ${retriedCount}`);
  });
}
