import {
  flag,
  instant,
  integer,
  json,
  key,
  reference,
  text,
} from '../platform/database/columns.js';

export const Post = {
  table: 'posts',
  columns: {
    id: key(),
    authorId: reference('users'),
    body: text(),
    imageKeys: json(),
    cashtags: json(),
    likeCount: integer(),
    commentCount: integer(),
    hidden: flag(),
    needsReview: flag(),
    /** Its place in Trending, as a time in milliseconds. */
    heat: integer(),
    createdAt: instant(),
  },
};

/** A topic is what can be followed: a person's id or a symbol. A post has its author's and its tags'. */
export const PostTopic = {
  table: 'post_topics',
  columns: { topic: key(), postId: key(reference('posts')) },
};

export const Like = {
  table: 'likes',
  columns: { postId: key(reference('posts')), userId: key(reference('users')) },
};

export const Comment = {
  table: 'comments',
  columns: {
    id: key(),
    postId: reference('posts'),
    authorId: reference('users'),
    body: text(),
    createdAt: instant(),
  },
};

export const PostReport = {
  table: 'post_reports',
  columns: {
    postId: key(reference('posts')),
    reporterId: key(reference('users')),
    reason: text(),
    isReviewed: flag(),
    createdAt: instant(),
  },
};

export const Follow = {
  table: 'follows',
  columns: { id: key(), followerId: reference('users'), topic: text(), isPerson: flag() },
};

export const Block = {
  table: 'blocks',
  columns: { id: key(), blockerId: reference('users'), blockedId: reference('users') },
};
