// Runs a command with a PostgreSQL server of its own, named by TEST_DATABASE_URL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '../server/test/support/services.js';

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
const child = spawn(command, args, { env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
const [status] = await once(child, 'exit').finally(postgres.remove);
process.exitCode = status ?? 1;
