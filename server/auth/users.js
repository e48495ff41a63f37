import { UniqueConstraintError } from 'sequelize';
import { conflict, notSignedIn } from '../platform/refusal.js';

export function presentUser({ passwordHash, closedAt, ...user }) {
  return user;
}

/** A `catch` handler that turns another user's hold on an `email` or a `phone` into a refusal. */
export const refuseIfTaken = (field, message) => (error) => {
  throw error instanceof UniqueConstraintError ? conflict(`${field}_taken`, message, field) : error;
};

export function createUsers({ db, bus }) {
  const { User } = db.models;
  const get = (id, transaction) => db.findOne(User, { where: { id }, transaction });

  return {
    get,

    /** Gives a user who has not closed, and keeps others from changing them until the commit. */
    async lock(id, transaction) {
      const lock = transaction.LOCK.NO_KEY_UPDATE;
      const user = await db.findOne(User, { where: { id, closedAt: null }, lock, transaction });
      if (!user) throw notSignedIn();
      return user;
    },

    /** Changes a user. After the commit, every server and the user's own app learn of it. */
    async update(id, changes, transaction) {
      await User.update(changes, { where: { id, closedAt: null }, transaction });
      const user = await get(id, transaction);
      transaction.afterCommit(() => {
        bus.publish('user.changed', { userId: id });
        bus.publish('events', [{ userId: id, type: 'user.update', data: presentUser(user) }]);
      });
      return user;
    },
  };
}
