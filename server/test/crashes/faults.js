import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { statSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sqliteFileIn } from '../../platform/database/sqlite.js';
import { waitUntil } from '../support/caller.js';
import { verifyBackup } from './backup.js';

const limitFileSize = ({ process }, bytes) =>
  execFileSync('prlimit', [`--pid=${process.child.pid}`, `--fsize=${bytes}:`]);

/** Calls `startFault`, then waits until at least one more request has failed. */
async function waitForFailedRequest(load, startFault) {
  const { retriedCount } = load;
  await startFault();
  await waitUntil(() => load.retriedCount > retriedCount);
}

/**
 * `inject(deployment, load, iteration)` resolves when the fault has ended. `databases` lists where
 * it applies, and `failsRequests` says whether clients are expected to see errors during it.
 */
export const FAULTS = {
  kill: {
    databases: ['sqlite', 'postgres'],
    failsRequests: true,
    inject: (deployment) => deployment.killAndRestart(),
  },

  'database-restart': {
    databases: ['postgres'],
    failsRequests: true,
    async inject({ postgres }, load, iteration) {
      // SIGINT is a clean shutdown; SIGQUIT forces recovery from the write-ahead log.
      const signal = iteration % 2 === 0 ? 'SIGINT' : 'SIGQUIT';
      await waitForFailedRequest(load, () => postgres.stop(signal));
      await postgres.start();
    },
  },

  'redis-outage': {
    databases: ['postgres'],
    hasSecondServer: true,
    failsRequests: false,
    async inject({ redis }, load) {
      await redis.stop('SIGKILL');
      await load.waitForAcknowledgements();
      await redis.start();
      // A random delay starts the next outage before, during or after the reconnect.
      await sleep(randomInt(3000));
    },
  },

  backup: { databases: ['sqlite', 'postgres'], failsRequests: false, inject: verifyBackup },

  'full-disk': {
    databases: ['sqlite'],
    failsRequests: true,
    async inject(deployment, load) {
      // A limit inside or just past the write-ahead log produces partial writes.
      const { size } = statSync(`${sqliteFileIn(deployment.env.DATA_DIR)}-wal`);
      const limitBytes = size < 3e6 ? size + randomInt(200_000) : randomInt(3e6);
      await waitForFailedRequest(load, () => limitFileSize(deployment, limitBytes));
      limitFileSize(deployment, 'unlimited');
    },
  },
};
