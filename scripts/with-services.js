// Runs a command with a PostgreSQL and a Redis server of its own, named by TEST_DATABASE_URL and
// TEST_REDIS_URL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres, startRedis } from '../server/test/support/services.js';

const [command, ...args] = process.argv.slice(2);
const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const env = { ...process.env, TEST_DATABASE_URL: postgres.url, TEST_REDIS_URL: redis.url };
const child = spawn(command, args, { env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
try {
  const [status] = await once(child, 'exit');
  process.exitCode = status ?? 1;
} finally {
  await Promise.all([postgres.remove(), redis.remove()]);
}
