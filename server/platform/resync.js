import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const RETRY_MS = 1000;

/** The bus topic `resync` says that messages may have been lost. `reload` then runs until it succeeds. */
export function reloadOnResync({ bus, log }, reload) {
  const inTurn = pLimit(1);
  let isStopped = false;

  async function reloadUntilDone() {
    while (!isStopped) {
      try {
        return await reload();
      } catch (error) {
        log.error({ err: error }, 'State was not reloaded');
        await sleep(RETRY_MS);
      }
    }
  }
  bus.subscribe('resync', () => inTurn.pendingCount === 0 && inTurn(reloadUntilDone));

  return function stop() {
    isStopped = true;
    return inTurn(() => {});
  };
}
