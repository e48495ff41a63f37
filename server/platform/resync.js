import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';

const RETRY_MS = 1000;

/**
 * Runs `reload` after each bus message on `topic`, retrying until it succeeds. The `resync` topic
 * signals that other messages may have been lost.
 */
export function reloadOnMessage(topic, { bus, log }, reload) {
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
  bus.subscribe(topic, () => inTurn.pendingCount === 0 && inTurn(reloadUntilDone));

  return function stop() {
    isStopped = true;
    return inTurn(() => {});
  };
}
