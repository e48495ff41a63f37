import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';
import { againstRule } from '../platform/refusal.js';
import { withAuthors } from './authors.js';

const REPORTERS_TO_HIDE = 3;

const NOTICES = {
  reported: {
    title: 'Your post is hidden for now',
    body: 'Several people reported it. Only you can see it until we have reviewed it.',
  },
  hidden: {
    title: 'Your post was hidden',
    body: 'We reviewed reports about it and took it out of the community. Only you can see it.',
  },
  restored: { title: 'Your post is back', body: 'We reviewed it, and everyone can see it again.' },
};

export function createModeration({ db, clock, notifications }, posts) {
  const { Post, PostReport } = db.models;

  const tellAuthor = ({ id, authorId }, notice, transaction) =>
    notifications.notify(
      authorId,
      { kind: 'community_review', ...notice, target: { postId: id } },
      transaction,
    );

  /** Settles a post's reports. `within(transaction)` commits along with the decision. */
  const decide = (id, hidden, within) =>
    db.write(async (transaction) => {
      const post = await posts.get(id, transaction);
      await Post.update({ hidden, needsReview: false }, { where: { id }, transaction });
      await PostReport.update({ isReviewed: true }, { where: { postId: id }, transaction });
      if (hidden !== post.hidden || (hidden && post.needsReview)) {
        await tellAuthor(post, hidden ? NOTICES.hidden : NOTICES.restored, transaction);
      }
      await within?.(transaction);
    });

  return {
    /** Each person's report counts once, so the same three cannot hide a restored post again. */
    report: (reporterId, postId, reason) =>
      db.write(async (transaction) => {
        const post = await posts.get(postId, transaction);
        if (post.authorId === reporterId) {
          throw againstRule({ code: 'self', message: 'This post is yours. Delete it instead' });
        }
        const isRuledOut = post.hidden && !post.needsReview;
        const where = { postId, reporterId };
        if (isRuledOut || (await db.findOne(PostReport, { where, transaction }))) return;

        const report = { ...where, reason, isReviewed: false, createdAt: toInstant(clock.now()) };
        await db.saveAll(PostReport, [report], transaction);
        const count = await PostReport.count({ where: { postId, isReviewed: false }, transaction });
        const hidden = count >= REPORTERS_TO_HIDE;
        await Post.update({ hidden, needsReview: true }, { where: { id: postId }, transaction });
        if (hidden && !post.hidden) await tellAuthor(post, NOTICES.reported, transaction);
      }),

    /** A page of the posts that await review, each with its `author` and open `reports`. */
    async reported(query) {
      const page = await withAuthors(db, await findPage(db, Post, { needsReview: true }, query));
      const byPost = new Map(page.rows.map(({ id }) => [id, []]));
      const where = { postId: [...byPost.keys()], isReviewed: false };
      for (const report of await db.find(PostReport, { where, order: ['createdAt'] })) {
        byPost.get(report.postId).push(report);
      }
      return page.map((post) => ({ ...post, reports: byPost.get(post.id) }));
    },

    hide: (postId, { within } = {}) => decide(postId, true, within),
    restore: (postId, { within } = {}) => decide(postId, false, within),
  };
}
