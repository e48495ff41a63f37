import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { lastResetOf } from './settings.js';

const FIRST_NUMBERS = { nextOut: 1, nextIn: 1 };

/**
 * Takes the session's sequence numbers for one connection, which shuts out every earlier one. Gives
 * the numbers to `start` from, and `record`.
 */
export async function claimSequence({ db, clock }, peer, outbox) {
  const { FixSession, FixRequest } = db.models;
  const claim = { name: `${peer.sender}>${peer.target}`, connectionId: newId() };
  const claimedAt = toInstant(clock.now());

  const stored = await db.write(async (transaction) => {
    const found = await db.findOne(FixSession, {
      where: { name: claim.name },
      lock: true,
      transaction,
    });
    const row = { ...FIRST_NUMBERS, resetAt: claimedAt, ...found, ...claim };
    await db.saveAll(FixSession, [row], transaction);
    return row;
  });
  const asksReset = Date.parse(stored.resetAt) < lastResetOf(peer, clock.now());

  return {
    start: { ...(asksReset ? FIRST_NUMBERS : stored), asksReset },

    /** Stores the `numbers` reached, with the requests that have just been given theirs. */
    record: ({ numbers, sent = [], wasReset }) =>
      db.write(async (transaction) => {
        const changes = wasReset ? { ...numbers, resetAt: claimedAt } : numbers;
        const [count] = await FixSession.update(changes, { where: claim, transaction });
        if (count === 0) throw new Error('Another connection has taken the FIX session over');
        if (wasReset) await outbox.renumber(transaction);
        await db.saveAll(FixRequest, sent, transaction);
      }),
  };
}
