import { toInstant } from '../platform/clock.js';
import { againstRule } from '../platform/refusal.js';

const MOST_WATCHED = 200;
const FULL = {
  code: 'watchlist_full',
  message: `A watchlist holds ${MOST_WATCHED} instruments. Remove one to add another`,
};

export function createWatchlist({ db, clock, market: { instruments } }) {
  const { WatchlistItem, User } = db.models;
  const present = (item) => ({ ...item, instrument: instruments.get(item.symbol) });

  return {
    /** Newest first, each with its `instrument`. */
    async list(userId) {
      const order = [['addedAt', 'DESC'], 'symbol'];
      return (await db.find(WatchlistItem, { where: { userId }, order })).map(present);
    },

    /** Adding again changes nothing. An earlier `addedAt` puts a removed item back in its place. */
    add(userId, symbol, addedAt) {
      instruments.require(symbol);
      const addedMs = Math.min(addedAt ? Date.parse(addedAt) : Infinity, clock.now());
      return db.write(async (transaction) => {
        // One customer's additions take turns, so that two cannot share the last place.
        await db.findOne(User, { where: { id: userId }, lock: true, transaction });
        const items = await db.find(WatchlistItem, { where: { userId }, transaction });
        const held = items.find((item) => item.symbol === symbol);
        if (held) return present(held);
        if (items.length >= MOST_WATCHED) throw againstRule(FULL);
        const item = { userId, symbol, addedAt: toInstant(addedMs) };
        await db.saveAll(WatchlistItem, [item], transaction);
        return present(item);
      });
    },

    remove: (userId, symbol) =>
      db.write((transaction) => WatchlistItem.destroy({ where: { userId, symbol }, transaction })),

    clear: (userId, transaction) => WatchlistItem.destroy({ where: { userId }, transaction }),
  };
}
