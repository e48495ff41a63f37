import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { harnessFor } from '../support/harness.js';
import { APPLE, DBS } from '../support/listings.js';
import { bodiesOf, members, publish } from './support.js';

test("others' interest lifts a post in Trending, but a new post starts at the top", async (t) => {
  const harness = await harnessFor(t);
  const [author, reader] = await members(harness, 2);
  const posts = {};
  for (const body of ['self-liked', 'liked', 'plain']) {
    posts[body] = await publish(author, body);
    await harness.skip(600);
  }
  await reader.put(`/posts/${posts.liked.id}/like`);
  await author.put(`/posts/${posts['self-liked'].id}/like`);
  await publish(author, 'new');
  assert.deepEqual(await bodiesOf(reader, 'limit=1'), ['new', 'liked', 'plain', 'self-liked']);

  await reader.delete(`/posts/${posts.liked.id}/like`);
  assert.deepEqual(await bodiesOf(reader, 'limit=3'), ['new', 'plain', 'liked', 'self-liked']);
  assert.equal((await reader.request('GET', '/posts?cursor=nonsense')).status, 400);
});

test('Following has each post of followed people and tickers once, at any page size', async (t) => {
  const harness = await harnessFor(t);
  await harness.feed('instruments', [APPLE, DBS]);
  const [reader, ...authors] = await members(harness, 7);
  assert.deepEqual(await bodiesOf(reader, 'feed=following'), []);
  for (const { user } of authors.slice(0, 4)) await reader.put(`/follows/people/${user.id}`);
  await reader.put('/follows/tickers/aapl');
  await reader.put(`/blocks/${authors[5].user.id}`);

  const drafts = fc.tuple(fc.constantFrom(0, 1, 2, 3, 4, 5), fc.subarray(['$AAPL', '$D05']));
  const expected = [];
  for (const [number, [by, tags]] of fc.sample(drafts, { numRuns: 40, seed: 7 }).entries()) {
    const { body } = await publish(authors[by], [number, ...tags].join(' '));
    if (by < 4 || (by === 4 && tags.includes('$AAPL'))) expected.unshift(body);
  }
  for (const limit of [1, 2, 3, 7, 200]) {
    assert.deepEqual(await bodiesOf(reader, `feed=following&limit=${limit}`), expected);
  }
});

test('a profile counts posts and follows, and following twice is following once', async (t) => {
  const [author, reader] = await members(await harnessFor(t), 2);
  const { id } = author.user;
  await publish(author, 'Hello');
  await Promise.all([1, 2].map(() => reader.put(`/follows/people/${id}`)));
  assert.deepEqual(await reader.get(`/people/${id}`), {
    id,
    displayName: 'Member 1',
    joinedOn: '2027-01-07',
    postCount: 1,
    followerCount: 1,
    followingCount: 0,
    isFollowed: true,
    isBlocked: false,
  });
  assert.equal((await reader.get('/follows'))[0].targetUserId, id);
  assert.equal((await author.request('PUT', `/follows/people/${id}`)).status, 422);
  assert.equal((await reader.request('PUT', '/follows/people/nobody')).status, 404);
  assert.equal((await reader.request('PUT', '/follows/tickers/NOPE')).status, 404);

  await reader.delete(`/follows/people/${id}`);
  assert.deepEqual(await bodiesOf(reader, 'feed=following'), []);
});

test('a block parts two people in both directions until it is lifted', async (t) => {
  const [blocker, pest, bystander] = await members(await harnessFor(t), 3);
  const own = await publish(blocker, 'Mine');
  await publish(pest, 'Theirs');
  const comments = `/posts/${own.id}/comments`;
  await pest.post(comments, { body: 'Rude' });
  await pest.put(`/follows/people/${blocker.user.id}`);
  await blocker.put(`/blocks/${pest.user.id}`);

  assert.deepEqual(await bodiesOf(blocker, ''), ['Mine']);
  assert.deepEqual(await bodiesOf(pest, ''), ['Theirs']);
  assert.deepEqual(await bodiesOf(bystander, ''), ['Theirs', 'Mine']);
  assert.deepEqual(await blocker.get(comments), []);
  assert.deepEqual(await pest.get('/follows'), []);
  assert.equal((await pest.request('POST', comments, { body: 'Again' })).status, 404);
  assert.equal((await pest.request('PUT', `/follows/people/${blocker.user.id}`)).status, 404);
  assert.equal((await pest.request('GET', `/people/${blocker.user.id}`)).status, 404);
  assert.deepEqual(await blocker.get('/blocks'), [{ id: pest.user.id, displayName: 'Member 2' }]);

  await blocker.delete(`/blocks/${pest.user.id}`);
  assert.deepEqual(await bodiesOf(blocker, ''), ['Theirs', 'Mine']);
});
