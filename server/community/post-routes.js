import { MOST_POST_IMAGES } from '@aliquot/core/posts';
import { z } from 'zod';
import { IMAGE_TYPE } from '../files/images.js';
import { withImages } from '../files/upload.js';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { idempotencyOf } from '../platform/idempotency.js';
import { notFound } from '../platform/refusal.js';
import { digest } from '../platform/secrets.js';
import { Comment, NewComment, NewPost, NewReport, Post, PostsQuery } from './shapes.js';

const hourly = (name, most) => ({ name, most, perSeconds: 3600 });

export const postRoutes = ({ files }, { posts, feeds }) => [
  {
    method: 'get',
    path: '/posts',
    access: 'customer',
    summary: 'Trending, Following, or the posts of one ticker or person',
    query: PostsQuery,
    reply: z.array(Post),
    handle({ user, query: { feed = 'trending', symbol, authorId, ...page } }) {
      const topic = symbol ?? authorId;
      return topic ? feeds.onTopic(user.id, topic, page) : feeds[feed](user.id, page);
    },
  },
  {
    method: 'post',
    path: '/posts',
    access: 'customer',
    summary: 'Publish a post, with up to four pictures. Takes an Idempotency-Key header',
    rate: hourly('posts', 60),
    ...withImages('images', MOST_POST_IMAGES),
    body: NewPost,
    status: 201,
    reply: Post,
    async handle({ request, user, body }) {
      const meaning = { ...body, images: body.images.map((image) => digest(image)) };
      const idempotency = idempotencyOf({ request, user, body: meaning });
      const { id } = await posts.create({ user, idempotency }, body);
      return feeds.one(user.id, id);
    },
  },
  {
    method: 'get',
    path: '/posts/:id',
    access: 'customer',
    summary: 'One post',
    reply: Post,
    handle: ({ user, params }) => feeds.one(user.id, params.id),
  },
  {
    method: 'delete',
    path: '/posts/:id',
    access: 'customer',
    summary: 'Delete your post, with its pictures and comments',
    handle: ({ user, params }) => posts.remove(user.id, params.id),
  },
  {
    method: 'get',
    path: '/posts/:id/images/:key',
    access: 'public',
    summary: 'A picture, for whoever has its key, for as long as its post shows',
    produces: IMAGE_TYPE,
    async handle({ request, response, params }) {
      const { hidden, imageKeys } = await posts.get(params.id);
      if (hidden || !imageKeys.includes(params.key)) throw notFound('Picture');
      // A cache must ask each time, so that it too lets go of a picture when its post goes.
      response.set({ 'Cache-Control': 'private, no-cache', ETag: `"${params.key}"` });
      if (request.fresh) return response.status(304).end();
      const image = await files.read(params.key);
      if (!image) throw notFound('Picture');
      response.set('X-Content-Type-Options', 'nosniff').type(image.type).send(image.bytes);
    },
  },
];

export const responseRoutes = ({ responses, moderation }) => [
  {
    method: 'put',
    path: '/posts/:id/like',
    access: 'customer',
    summary: 'Like a post',
    handle: ({ user, params }) => responses.setLiked(user.id, params.id, true),
  },
  {
    method: 'delete',
    path: '/posts/:id/like',
    access: 'customer',
    summary: 'Take back a like',
    handle: ({ user, params }) => responses.setLiked(user.id, params.id, false),
  },
  {
    method: 'get',
    path: '/posts/:id/comments',
    access: 'customer',
    summary: "A post's comments",
    query: z.object(PAGE_QUERY),
    reply: z.array(Comment),
    handle: ({ user, params, query }) => responses.comments(user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/posts/:id/comments',
    access: 'customer',
    summary: 'Comment on a post. Takes an Idempotency-Key header',
    rate: hourly('comments', 300),
    body: NewComment,
    status: 201,
    reply: Comment,
    handle({ request, user, params, body }) {
      const idempotency = idempotencyOf({ request, user, body: { ...body, postId: params.id } });
      return responses.comment({ user, idempotency }, params.id, body.body);
    },
  },
  {
    method: 'delete',
    path: '/posts/:id/comments/:commentId',
    access: 'customer',
    summary: 'Delete a comment that is yours, or on your post',
    handle: ({ user, params }) => responses.removeComment(user.id, params.id, params.commentId),
  },
  {
    method: 'post',
    path: '/posts/:id/reports',
    access: 'customer',
    summary: 'Report a post. Three different reporters hide it until it is reviewed',
    rate: hourly('reports', 60),
    body: NewReport,
    handle: ({ user, params, body }) => moderation.report(user.id, params.id, body.reason),
  },
];
