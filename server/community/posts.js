import { cashtagsIn } from '@aliquot/core/posts';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { notFound } from '../platform/refusal.js';
import { blocksBetween } from './authors.js';
import { heatOf } from './heat.js';
import { writeOnce } from './write-once.js';

export function createPosts(context) {
  const { db, clock, files, market } = context;
  const { Post, PostTopic, Like, Comment, PostReport } = db.models;

  /** Any post, which a transaction also locks. */
  async function get(id, transaction) {
    const post = await db.findOne(Post, { where: { id }, lock: Boolean(transaction), transaction });
    if (!post) throw notFound('Post');
    return post;
  }

  /** A post that this person may see. A hidden one is its author's alone. */
  async function getVisible(userId, id, transaction) {
    const post = await get(id, transaction);
    if (post.authorId === userId) return post;
    const blocks = await blocksBetween(db, userId, post.authorId, transaction);
    if (post.hidden || blocks.length > 0) throw notFound('Post');
    return post;
  }

  async function insert({ authorId, body, images, atMs }, transaction) {
    const imageKeys = [];
    for (const image of images) {
      imageKeys.push(
        await files.saveImage(image, { ownerId: authorId, isPrivate: false }, transaction),
      );
    }
    const id = newId();
    const cashtags = cashtagsIn(body, market.instruments.get);
    const fresh = { likeCount: 0, commentCount: 0, hidden: false, needsReview: false };
    const times = { heat: atMs, createdAt: toInstant(atMs) };
    const post = { id, authorId, body, imageKeys, cashtags, ...fresh, ...times };
    const topics = [authorId, ...cashtags].map((topic) => ({ topic, postId: id }));
    await db.saveAll(Post, [post], transaction);
    await db.saveAll(PostTopic, topics, transaction);
    return { id };
  }

  /** Deletes locked posts, with their pictures and all that refers to them. */
  async function erase(posts, transaction) {
    const ids = posts.map(({ id }) => id);
    for (const model of [PostTopic, Like, Comment, PostReport]) {
      await model.destroy({ where: { postId: ids }, transaction });
    }
    await Post.destroy({ where: { id: ids }, transaction });
    await files.remove(
      posts.flatMap(({ imageKeys }) => imageKeys),
      transaction,
    );
  }

  return {
    get,
    getVisible,
    erase,

    /** Gives the new post's `{id}`. */
    async create(caller, { body, images: uploads, atMs }) {
      const encode = (upload) => files.encodeImage(upload, { field: 'images' });
      const draft = {
        authorId: caller.user.id,
        body,
        images: await Promise.all(uploads.map(encode)),
      };
      return writeOnce(context, caller, (transaction) =>
        insert({ ...draft, atMs: atMs ?? clock.now() }, transaction),
      );
    },

    remove: (userId, id) =>
      db.write(async (transaction) => {
        const post = await get(id, transaction);
        if (post.authorId !== userId) throw notFound('Post');
        await erase([post], transaction);
      }),

    /** Adds to a locked post's counts. Only someone else's interest lifts it in Trending. */
    tally(post, { userId, likes = 0, comments = 0 }, transaction) {
      const counts = {
        likeCount: post.likeCount + likes,
        commentCount: post.commentCount + comments,
      };
      const lifts = likes + comments > 0 && userId !== post.authorId;
      const heat = heatOf({ ...post, ...counts }, lifts ? clock.now() : post.heat);
      return Post.update({ ...counts, heat }, { where: { id: post.id }, transaction });
    },
  };
}
