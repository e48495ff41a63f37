import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLOWS } from './blows.js';
import { drill } from './drill.js';

const database = process.env.TEST_DATABASE_URL?.match(/^postgres|^memory/)[0] ?? 'sqlite';

for (const [blow, { databases }] of Object.entries(BLOWS)) {
  const lacksPrlimit = blow === 'full-disk' && process.platform !== 'linux';
  const skip = lacksPrlimit || !databases.includes(database);

  test(`${blow}: nothing is lost or doubled, and service resumes`, { skip }, async () => {
    const { retried } = await drill({ blow, database, times: 2 });
    assert.ok(retried > 0, 'No request met the blow');
  });
}
