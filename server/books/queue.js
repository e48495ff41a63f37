import { setImmediate as nextTurn } from 'node:timers/promises';
import { overloaded } from '../platform/refusal.js';
import { runBatch } from './batch.js';
import { createStates } from './states.js';

const MOST_IN_BATCH = 500;
const MOST_WAITING = 10_000;

/**
 * The one write path for money. Commands wait in line; one transaction takes those waiting, locks
 * their accounts, decides each and writes in bulk. Replies and events leave only after the commit.
 */
export function createBooks(context) {
  const { db, bus, log } = context;
  const states = createStates(db);
  const waiting = [];
  let draining = null;

  function takeBatch() {
    const loner = waiting.findIndex(({ prepare }) => prepare);
    return waiting.splice(0, Math.min(loner === -1 ? Infinity : loner || 1, MOST_IN_BATCH));
  }

  async function commit(commands) {
    let batch;
    try {
      await db.write(async (transaction) => {
        const ids = [...new Set(commands.map(({ accountId }) => accountId))];
        const locked = await states.lock(ids, transaction);
        batch = { locked, ...(await runBatch(context, commands, locked, transaction)) };
      });
    } catch (error) {
      // Once COMMIT was sent it may have taken effect, so nothing is run again.
      if (batch?.events.length > 0) bus.publish('commit.uncertain', {});
      if (batch || commands.length === 1) return commands.forEach(({ reject }) => reject(error));
      const half = Math.ceil(commands.length / 2);
      await commit(commands.slice(0, half));
      return commit(commands.slice(half));
    }
    states.keep(batch.locked);
    batch.outcomes.forEach(({ result, error }, index) =>
      error ? commands[index].reject(error) : commands[index].resolve(result),
    );
    if (batch.events.length > 0) bus.publish('events', batch.events);
  }

  async function drain() {
    do {
      // Lets the requests that have already arrived join this batch.
      await nextTurn();
      await commit(takeBatch()).catch((error) =>
        log.error({ err: error }, 'An event was not sent'),
      );
    } while (waiting.length > 0);
    draining = null;
  }

  /**
   * Runs `decide(book)` on an account and gives its result once committed. A decision is
   * synchronous, changes nothing but its book, and may run twice if another command spoils a batch.
   *
   * - `userId`: the customer who asks. Any other's account is not found.
   * - `needs`: `[model, id]` pairs to read under the lock, for `book.find`.
   * - `idempotency`: from `idempotencyOf`. A repeat gives the first result.
   * - `prepare(account, transaction)`: any queries. Its result is the decision's second argument.
   *   Such a command has a transaction to itself, so this is for rare work.
   * - `mayOverdraw`: for facts, such as an outside venue's execution.
   */
  function run(accountId, decide, options) {
    if (options?.userId && waiting.length >= MOST_WAITING) return Promise.reject(overloaded());
    return new Promise((resolve, reject) => {
      waiting.push({ accountId, decide, resolve, reject, ...options });
      draining ??= drain();
    });
  }

  return {
    run,

    /**
     * Runs `decide(book, item)` for many items that have an `accountId`, a batch at a time so that
     * customers' commands get their turn. Every item is tried before the first failure is thrown.
     */
    async runEach(items, decide, optionsOf) {
      const outcomes = [];
      for (let start = 0; start < items.length; start += MOST_IN_BATCH) {
        const commands = items
          .slice(start, start + MOST_IN_BATCH)
          .map((item) => run(item.accountId, (book) => decide(book, item), optionsOf?.(item)));
        outcomes.push(...(await Promise.allSettled(commands)));
      }
      const failure = outcomes.find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
      return outcomes.map(({ value }) => value);
    },

    isBusy: () => draining !== null,

    async settle() {
      while (draining) await draining;
    },
  };
}
