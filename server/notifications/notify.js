import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';

function rowOf(userId, { kind, title, body, target = {} }, createdAt) {
  return { id: newId(), userId, kind, title, body, target, readAt: null, createdAt };
}

/** Puts `{kind, title, body, target?}` in the inbox of a book's owner, as part of the command. */
export function notifyOwner(book, notice) {
  const { id: accountId, userId } = book.account;
  const row = rowOf(userId, { ...notice, target: { accountId, ...notice.target } }, book.now);
  book.emit('notification', book.save('Notification', row));
}

/** The same, for work that moves no money. */
export function createNotifier({ db, bus, clock }) {
  /** Stores `[{userId, notice}]` with one statement. */
  async function notifyAll(deliveries, transaction) {
    const rows = deliveries.map(({ userId, notice }) =>
      rowOf(userId, notice, toInstant(clock.now())),
    );
    await db.saveAll(db.models.Notification, rows, transaction);
    const events = rows.map((data) => ({ userId: data.userId, type: 'notification', data }));
    transaction.afterCommit(() => bus.publish('events', events));
  }
  const notify = (userId, notice, transaction) => notifyAll([{ userId, notice }], transaction);
  return { notify, notifyAll };
}
