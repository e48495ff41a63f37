import { hash, verify } from '@node-rs/argon2';
import { UniqueConstraintError } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { Refusal, conflict } from '../platform/refusal.js';

export function presentUser({ passwordHash, closedAt, ...user }) {
  return user;
}

export function createUsers({ db, bus, clock }, sessions) {
  const { User } = db.models;
  const get = (id, transaction) => db.findOne(User, { where: { id }, transaction });

  async function signIn(user, transaction) {
    return { token: await sessions.open(user.id, transaction), user: presentUser(user) };
  }

  return {
    get,

    async register({ email, password, displayName }) {
      const id = newId();
      const passwordHash = await hash(password);
      const start = { mode: 'lite', kycState: 'none', createdAt: toInstant(clock.now()) };
      try {
        return await db.write(async (transaction) => {
          await User.create({ id, email, passwordHash, displayName, ...start }, { transaction });
          return signIn(await get(id, transaction), transaction);
        });
      } catch (error) {
        if (!(error instanceof UniqueConstraintError)) throw error;
        throw conflict(
          'email_taken',
          'This e-mail address has an account. Sign in instead',
          'email',
        );
      }
    },

    async signInWithPassword({ email, password }) {
      const user = await db.findOne(User, { where: { email } });
      // An unknown address costs a hash too, so that timing does not tell who has an account.
      const isRight = user?.passwordHash
        ? await verify(user.passwordHash, password)
        : await hash(password).then(() => false);
      if (!isRight) throw new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password');
      return db.write((transaction) => signIn(user, transaction));
    },

    /** Changes a user. After the commit, every server and the user's own app learn of it. */
    async update(id, changes, transaction) {
      await User.update(changes, { where: { id }, transaction });
      const user = await get(id, transaction);
      transaction.afterCommit(() => {
        bus.publish('user.changed', { userId: id });
        bus.publish('events', [{ userId: id, type: 'user.update', data: presentUser(user) }]);
      });
      return user;
    },
  };
}
