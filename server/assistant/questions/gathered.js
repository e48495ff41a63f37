import pLimit from 'p-limit';

const MAX_BATCH_SIZE = 25;

/**
 * Turns `handleAll(items)` into a function of one item. Calls that arrive while it runs travel
 * together in its next run, so a burst of questions puts one transaction at a time ahead of orders.
 * It gives one result an item, and an Error among them fails only its own call.
 */
export function gathered(handleAll) {
  const inTurn = pLimit(1);
  const waiting = [];

  async function flush() {
    const calls = waiting.splice(0, MAX_BATCH_SIZE);
    if (calls.length === 0) return;
    const items = calls.map(({ item }) => item);
    const results = await handleAll(items).catch((error) => items.map(() => error));
    calls.forEach(({ resolve, reject }, index) =>
      (results[index] instanceof Error ? reject : resolve)(results[index]),
    );
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      inTurn(flush);
    });
}
