import { commentProblem, postProblem, reasonProblem, tidyText } from '@aliquot/core/posts';
import { z } from 'zod';
import { uploaded } from '../files/upload.js';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { date, id, instant, ruled, symbol, text } from '../platform/http/shapes.js';

const count = z.int().min(0);
const written = (rule) => ruled(text(32_000), rule).transform(tidyText);

export const NewPost = z.object({ body: written(postProblem), images: z.array(uploaded) });
export const NewComment = z.object({ body: written(commentProblem) });
export const NewReport = z.object({ reason: written(reasonProblem) });

export const PostsQuery = z
  .object({
    feed: z.enum(['trending', 'following']).optional(),
    symbol: symbol.optional(),
    authorId: z.uuid('must be an id').optional(),
    ...PAGE_QUERY,
  })
  .refine(
    (query) => [query.feed, query.symbol, query.authorId].filter(Boolean).length <= 1,
    'can have only one of feed, symbol and authorId',
  );

export const Person = z.strictObject({ id, displayName: z.string() });

export const Post = z.strictObject({
  id,
  authorId: id,
  author: Person,
  body: z.string(),
  imageKeys: z.array(z.string()),
  cashtags: z.array(symbol),
  likeCount: count,
  commentCount: count,
  isLiked: z.boolean(),
  hidden: z.boolean(),
  createdAt: instant,
});

export const Comment = z.strictObject({
  id,
  postId: id,
  authorId: id,
  author: Person,
  body: z.string(),
  createdAt: instant,
});

export const Profile = Person.extend({
  joinedOn: date,
  postCount: count,
  followerCount: count,
  followingCount: count,
  isFollowed: z.boolean(),
  isBlocked: z.boolean(),
});

export const Follow = z.strictObject({
  id,
  followerId: id,
  targetUserId: id.nullable(),
  targetSymbol: symbol.nullable(),
  name: z.string(),
});
