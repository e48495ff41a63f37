import { toInstant } from '../platform/clock.js';

const NOBODY = { email: null, phone: null, passwordHash: null, displayName: 'Former member' };

/** A closed user's row stays for the ledger and identity records that point to it. */
export function createClosing({ clock }, { users, sessions }) {
  const steps = [];
  return {
    /** Adds `step(userId, transaction)`, which erases a feature's rows or throws a Refusal. */
    onClose: (step) => void steps.push(step),

    async close(userId, transaction) {
      await users.update(userId, { ...NOBODY, closedAt: toInstant(clock.now()) }, transaction);
      for (const step of steps.toReversed()) await step(userId, transaction);
      await sessions.end(userId, {}, transaction);
    },
  };
}
