// What can befall a server. Each blow names the databases that it applies to, and `strike(site,
// load)` returns once the cause is gone.
import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { statSync } from 'node:fs';
import { sqliteFileIn } from '../../platform/database/sqlite.js';
import { until } from '../support/caller.js';

const limitFileSize = ({ process }, bytes) =>
  execFileSync('prlimit', [`--pid=${process.child.pid}`, `--fsize=${bytes}:`]);

/** Starts some trouble, and waits until a request has met it. */
async function untilFelt(load, cause) {
  const { unanswered } = load;
  await cause();
  await until(() => load.unanswered > unanswered, 60_000);
}

export const BLOWS = {
  kill: {
    databases: ['sqlite', 'postgres'],
    strike: (site) => site.killAndRestart(),
  },

  'database-restart': {
    databases: ['postgres'],
    async strike({ postgres }, load, turn) {
      // In turn an orderly shutdown, and one that must be recovered from the log.
      await untilFelt(load, () => postgres.stop(turn % 2 === 0 ? 'SIGINT' : 'SIGQUIT'));
      await postgres.start();
    },
  },

  'full-disk': {
    databases: ['sqlite'],
    async strike(site, load) {
      // A limit within the log or just past it, so that some writes are torn in the middle.
      const { size } = statSync(`${sqliteFileIn(site.env.DATA_DIR)}-wal`);
      const bytes = size < 3e6 ? size + randomInt(200_000) : randomInt(3e6);
      await untilFelt(load, () => limitFileSize(site, bytes));
      limitFileSize(site, 'unlimited');
    },
  },
};
