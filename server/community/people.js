import { findPage } from '../platform/http/paging.js';
import { newId } from '../platform/ids.js';
import { againstRule, notFound } from '../platform/refusal.js';
import { blocksBetween, lockPeople, publicPeople } from './authors.js';

const MOST_FOLLOWS = 2000;

/** Profiles, follows and blocks. */
export function createPeople({ db, market }) {
  const { User, Post, Follow, Block } = db.models;
  const addOnce = (model, row, transaction) =>
    model.bulkCreate([{ id: newId(), ...row }], { ignoreDuplicates: true, transaction });

  async function lockPair(userId, otherId, verb, transaction) {
    if (userId === otherId)
      throw againstRule({ code: 'self', message: `You cannot ${verb} yourself` });
    const pair = await lockPeople(db, [userId, otherId], transaction);
    if (pair.filter(({ closedAt }) => !closedAt).length < 2) throw notFound('Person');
  }

  async function addFollow(follow, transaction) {
    await addOnce(Follow, follow, transaction);
    const count = await Follow.count({ where: { followerId: follow.followerId }, transaction });
    if (count <= MOST_FOLLOWS) return;
    const message = 'You can follow at most 2,000 people and tickers. Unfollow one first';
    throw againstRule({ code: 'too_many_follows', message });
  }

  return {
    async profile(viewerId, id) {
      const user = await db.findOne(User, { where: { id, closedAt: null } });
      const blocks = await blocksBetween(db, viewerId, id);
      const isBlocked = blocks.some(({ blockerId }) => blockerId === viewerId);
      if (!user || (blocks.length > 0 && !isBlocked)) throw notFound('Person');
      return {
        id,
        displayName: user.displayName,
        joinedOn: user.createdAt.slice(0, 10),
        postCount: await Post.count({ where: { authorId: id, hidden: false } }),
        followerCount: await Follow.count({ where: { topic: id } }),
        followingCount: await Follow.count({ where: { followerId: id } }),
        isFollowed: (await Follow.count({ where: { followerId: viewerId, topic: id } })) > 0,
        isBlocked,
      };
    },

    async follows(followerId, { symbol, ...query }) {
      const page = await findPage(
        db,
        Follow,
        { followerId, ...(symbol && { topic: symbol }) },
        query,
      );
      const people = await publicPeople(
        db,
        page.rows.map(({ topic }) => topic),
      );
      return page.map(({ id, topic, isPerson }) => ({
        id,
        followerId,
        targetUserId: isPerson ? topic : null,
        targetSymbol: isPerson ? null : topic,
        name: isPerson
          ? people.get(topic).displayName
          : (market.instruments.get(topic)?.name ?? topic),
      }));
    },

    followPerson: (followerId, id) =>
      db.write(async (transaction) => {
        await lockPair(followerId, id, 'follow', transaction);
        if ((await blocksBetween(db, followerId, id, transaction)).length > 0)
          throw notFound('Person');
        await addFollow({ followerId, topic: id, isPerson: true }, transaction);
      }),

    followSymbol(followerId, symbol) {
      const follow = {
        followerId,
        topic: market.instruments.require(symbol).symbol,
        isPerson: false,
      };
      return db.write((transaction) => addFollow(follow, transaction));
    },

    unfollow: (followerId, topic) =>
      db.write((transaction) => Follow.destroy({ where: { followerId, topic }, transaction })),

    async blocked(blockerId, query) {
      const page = await findPage(db, Block, { blockerId }, query);
      const people = await publicPeople(
        db,
        page.rows.map(({ blockedId }) => blockedId),
      );
      return page.map(({ blockedId }) => people.get(blockedId));
    },

    block: (blockerId, blockedId) =>
      db.write(async (transaction) => {
        await lockPair(blockerId, blockedId, 'block', transaction);
        await addOnce(Block, { blockerId, blockedId }, transaction);
        const pair = [blockerId, blockedId];
        await Follow.destroy({ where: { followerId: pair, topic: pair }, transaction });
      }),

    unblock: (blockerId, blockedId) =>
      db.write((transaction) => Block.destroy({ where: { blockerId, blockedId }, transaction })),
  };
}
