import { DAY_MS } from '@aliquot/core/dates';
import { LRUCache } from 'lru-cache';
import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { digest, randomToken } from '../platform/secrets.js';

const TOKEN_LIFE_MS = 90 * DAY_MS;
// The bus ends a cached sign-in at once. This bounds its life should a message be lost.
const CACHE_MS = 60_000;
const MOST_TOKENS = 100;

/** Bearer tokens. Only their hashes are stored, and they keep to the wall clock. */
export function createSessions({ db, bus }) {
  const { SignIn, User } = db.models;
  const cache = new LRUCache({ max: 50_000, ttl: CACHE_MS });
  const changedAt = new LRUCache({ ttl: 2 * CACHE_MS, ttlAutopurge: true });
  bus.subscribe('user.changed', ({ userId }) => changedAt.set(userId, performance.now()));

  async function load(tokenHash) {
    const readAt = performance.now();
    const where = { tokenHash, expiresAt: { [Op.gt]: toInstant(Date.now()) } };
    const signIn = await db.findOne(SignIn, { where });
    if (!signIn) return undefined;
    const user = await db.findOne(User, { where: { id: signIn.userId } });
    const session = { user, tokenHash, readAt };
    cache.set(tokenHash, session);
    return session;
  }

  /** Ends a user's tokens, and their sockets: all of them, or those that `where` picks. */
  async function end(userId, where, transaction) {
    await SignIn.destroy({ where: { ...where, userId }, transaction });
    transaction.afterCommit(() => bus.publish('user.changed', { userId }));
  }

  return {
    end,
    forgetCached: () => cache.clear(),

    /** Gives a new token for a user. Past the limit, their oldest ends. */
    async open(userId, transaction) {
      const token = randomToken();
      const oldest = await db.findOne(SignIn, {
        where: { userId },
        order: [['expiresAt', 'DESC']],
        offset: MOST_TOKENS - 1,
        transaction,
      });
      if (oldest) await end(userId, { tokenHash: oldest.tokenHash }, transaction);
      const expiresAt = toInstant(Date.now() + TOKEN_LIFE_MS);
      await SignIn.create({ tokenHash: digest(token), userId, expiresAt }, { transaction });
      return token;
    },

    /** A token's `{user, tokenHash}`, or undefined. */
    async find(token) {
      const tokenHash = digest(token);
      const cached = cache.get(tokenHash);
      const isCurrent = cached && cached.readAt > (changedAt.get(cached.user.id) ?? -1);
      return isCurrent ? cached : load(tokenHash);
    },
  };
}
