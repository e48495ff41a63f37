import {
  flag,
  instant,
  integer,
  json,
  key,
  reference,
  text,
} from '../platform/database/columns.js';

async function createPosts(schema) {
  await schema.createTable('posts', {
    id: key(),
    authorId: reference('users'),
    body: text(),
    imageKeys: json(),
    cashtags: json(),
    likeCount: integer(),
    commentCount: integer(),
    hidden: flag(),
    needsReview: flag(),
    heat: integer(),
    createdAt: instant(),
  });
  await schema.addIndex('posts', ['heat', 'id']);
  await schema.addIndex('posts', ['authorId']);
  await schema.addIndex('posts', ['needsReview', 'id'], { where: { needsReview: true } });

  await schema.createTable('post_topics', { topic: key(), postId: key(reference('posts')) });
  await schema.addIndex('post_topics', ['postId']);
}

async function createResponses(schema) {
  await schema.createTable('likes', {
    postId: key(reference('posts')),
    userId: key(reference('users')),
  });
  await schema.addIndex('likes', ['userId']);

  await schema.createTable('comments', {
    id: key(),
    postId: reference('posts'),
    authorId: reference('users'),
    body: text(),
    createdAt: instant(),
  });
  await schema.addIndex('comments', ['postId', 'id']);
  await schema.addIndex('comments', ['authorId']);

  await schema.createTable('post_reports', {
    postId: key(reference('posts')),
    reporterId: key(reference('users')),
    reason: text(),
    isReviewed: flag(),
    createdAt: instant(),
  });
}

async function createTies(schema) {
  await schema.createTable('follows', {
    id: key(),
    followerId: reference('users'),
    topic: text(),
    isPerson: flag(),
  });
  await schema.addIndex('follows', ['followerId', 'topic'], { unique: true });
  await schema.addIndex('follows', ['topic']);

  await schema.createTable('blocks', {
    id: key(),
    blockerId: reference('users'),
    blockedId: reference('users'),
  });
  await schema.addIndex('blocks', ['blockerId', 'blockedId'], { unique: true });
  await schema.addIndex('blocks', ['blockedId']);
}

export async function up(schema) {
  await createPosts(schema);
  await createResponses(schema);
  await createTies(schema);
}
