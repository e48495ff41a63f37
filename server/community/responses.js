import { Op, literal } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';
import { newId } from '../platform/ids.js';
import { notFound } from '../platform/refusal.js';
import { estrangedFrom, withAuthors } from './authors.js';
import { writeOnce } from './write-once.js';

/** Likes and comments. */
export function createResponses(context, posts) {
  const { db, clock, notifications } = context;
  const { Like, Comment } = db.models;

  async function insertComment(user, postId, body, transaction) {
    const post = await posts.getVisible(user.id, postId, transaction);
    const stamp = { id: newId(), createdAt: toInstant(clock.now()) };
    await db.saveAll(Comment, [{ ...stamp, postId, authorId: user.id, body }], transaction);
    await posts.tally(post, { userId: user.id, comments: 1 }, transaction);
    if (post.authorId !== user.id) {
      const title = `${user.displayName} commented on your post`;
      const notice = { kind: 'community_comment', title, body, target: { postId } };
      await notifications.notify(post.authorId, notice, transaction);
    }
    return stamp;
  }

  return {
    setLiked: (userId, postId, isLiked) =>
      db.write(async (transaction) => {
        const post = await posts.getVisible(userId, postId, transaction);
        const like = { postId, userId };
        const wasLiked = Boolean(await db.findOne(Like, { where: like, transaction }));
        if (wasLiked === isLiked) return;
        await (isLiked ? db.saveAll : db.removeAll)(Like, [like], transaction);
        await posts.tally(post, { userId, likes: isLiked ? 1 : -1 }, transaction);
      }),

    async comments(userId, postId, query) {
      await posts.getVisible(userId, postId);
      const authorId = { [Op.notIn]: literal(estrangedFrom(db.sequelize.escape(userId))) };
      return withAuthors(db, await findPage(db, Comment, { postId, authorId }, query));
    },

    async comment(caller, postId, body) {
      const { id, displayName } = caller.user;
      const stamp = await writeOnce(context, caller, (transaction) =>
        insertComment(caller.user, postId, body, transaction),
      );
      return { ...stamp, postId, authorId: id, body, author: { id, displayName } };
    },

    /** A comment can be deleted by its author, and by the post's. */
    removeComment: (userId, postId, id) =>
      db.write(async (transaction) => {
        const post = await posts.get(postId, transaction);
        const where = { id, postId, ...(post.authorId !== userId && { authorId: userId }) };
        if ((await Comment.destroy({ where, transaction })) === 0) throw notFound('Comment');
        await posts.tally(post, { userId, comments: -1 }, transaction);
      }),
  };
}
