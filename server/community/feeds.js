import { Op, literal } from 'sequelize';
import { Page } from '../platform/http/paging.js';
import { malformed } from '../platform/refusal.js';
import { estrangedFrom, withAuthors } from './authors.js';

const AFTER_EVERY_ID = '~';
const TRENDING_CURSOR = /^(\d{1,15})_([\w-]+)$/;

const IS_SHOWN = `NOT p.hidden AND p."authorId" NOT IN ${estrangedFrom('$viewer')}`;

const TRENDING = `
  SELECT p.id FROM posts p WHERE (p.heat, p.id) < (CAST($heat AS BIGINT), $before) AND ${IS_SHOWN}
  ORDER BY p.heat DESC, p.id DESC LIMIT $most`;

const newestOn = (topic, { most = '$most', where = IS_SHOWN } = {}) => `
  SELECT t."postId" FROM post_topics t CROSS JOIN posts p
  WHERE t.topic = ${topic} AND t."postId" < $before AND p.id = t."postId" AND ${where}
  ORDER BY t."postId" DESC LIMIT ${most}`;

/**
 * Merges the followed topics without reading their whole past. Each topic's newest post is found
 * first: once those alone would fill the page, nothing older than the last of them can be on it.
 */
function followingSql(isPostgres) {
  const recent = newestOn('h.topic', { where: `t."postId" >= oldest.id AND ${IS_SHOWN}` });
  // SQLite has no LATERAL, and runs this IN as one. PostgreSQL would scan for it.
  const eachTopic = isPostgres
    ? `LATERAL (${recent}) AS found (id) WHERE`
    : `posts found WHERE found.id IN (${recent}) AND`;
  return `
    WITH heads AS MATERIALIZED (
      SELECT f.topic, (${newestOn('f.topic', { most: 1 })}) AS id
      FROM follows f WHERE f."followerId" = $viewer
    ), oldest AS MATERIALIZED (
      SELECT CASE WHEN count(*) = $most THEN min(id) ELSE '' END AS id
      FROM (SELECT DISTINCT id FROM heads WHERE id IS NOT NULL ORDER BY id DESC LIMIT $most) newest
    )
    SELECT DISTINCT found.id FROM oldest CROSS JOIN heads h CROSS JOIN ${eachTopic} h.id >= oldest.id
    ORDER BY found.id DESC LIMIT $most`;
}

/** Pages of posts as one person sees them. Each reads by key, so its cost is that of its page. */
export function createFeeds({ db }, posts) {
  const { Post, Like } = db.models;
  const following = followingSql(db.isPostgres);

  async function present(viewer, page) {
    const where = { userId: viewer, postId: page.rows.map(({ id }) => id) };
    const [likes, authored] = await Promise.all([db.find(Like, { where }), withAuthors(db, page)]);
    const liked = new Set(likes.map(({ postId }) => postId));
    return authored.map(({ heat, needsReview, ...post }) => ({
      ...post,
      isLiked: liked.has(post.id),
    }));
  }

  async function read(idsSql, { limit, ...bind }, { order = ['id'] } = {}) {
    const rows = await db.find(Post, {
      where: { id: { [Op.in]: literal(`(${idsSql})`) } },
      order: order.map((column) => [column, 'DESC']),
      bind: { ...bind, most: limit + 1 },
    });
    const cursor = rows.length > limit && order.map((column) => rows[limit - 1][column]).join('_');
    return present(bind.viewer, new Page(rows.slice(0, limit), cursor));
  }

  return {
    async one(viewer, id) {
      const page = await present(viewer, new Page([await posts.getVisible(viewer, id)]));
      return page.rows[0];
    },

    trending(viewer, { limit, cursor }) {
      if (cursor && !TRENDING_CURSOR.test(cursor)) throw malformed('cursor is not valid', 'cursor');
      const [, heat = Number.MAX_SAFE_INTEGER, before = ''] = cursor?.match(TRENDING_CURSOR) ?? [];
      return read(TRENDING, { viewer, limit, heat, before }, { order: ['heat', 'id'] });
    },

    following: (viewer, { limit, cursor }) =>
      read(following, { viewer, limit, before: cursor || AFTER_EVERY_ID }),

    /** A person's or a symbol's posts. People see their own hidden posts here. */
    onTopic(viewer, topic, { limit, cursor }) {
      const sql = newestOn('$topic', topic === viewer ? { where: 'p."authorId" = $viewer' } : {});
      return read(sql, { viewer, limit, topic, before: cursor || AFTER_EVERY_ID });
    },
  };
}
