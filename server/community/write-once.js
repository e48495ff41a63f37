import { toInstant } from '../platform/clock.js';
import { replay } from '../platform/idempotency.js';
import { notSignedIn } from '../platform/refusal.js';
import { lockPeople } from './authors.js';

/** Runs an author's `work(transaction)`, or gives its first result if the request is a repeat. */
export const writeOnce = ({ db, clock }, { user, idempotency }, work) =>
  db.write(async (transaction) => {
    const [author] = await lockPeople(db, [user.id], transaction);
    if (author.closedAt) throw notSignedIn();
    if (!idempotency) return work(transaction);

    const model = db.models.IdempotencyKey;
    const stored = await db.findOne(model, { where: { id: idempotency.id }, transaction });
    if (stored) return replay(stored, idempotency);
    const result = await work(transaction);
    const createdAt = toInstant(clock.now());
    await db.saveAll(model, [{ ...idempotency, result, createdAt }], transaction);
    return result;
  });
