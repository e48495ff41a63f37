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
export function createNotify({ db, bus, clock }) {
  return async (userId, notice, transaction) => {
    const data = rowOf(userId, notice, toInstant(clock.now()));
    await db.saveAll(db.models.Notification, [data], transaction);
    transaction.afterCommit(() => bus.publish('events', [{ userId, type: 'notification', data }]));
  };
}
