import assert from 'node:assert/strict';
import { test } from 'node:test';
import { harnessFor } from '../support/harness.js';
import { bodiesOf, members, photo, publish } from './support.js';

async function reportable(t) {
  const harness = await harnessFor(t);
  const [author, ...readers] = await members(harness, 4);
  const post = await publish(author, 'A sure thing', [await photo('red')]);
  const { moderation } = harness.context.community;
  const picture = `/posts/${post.id}/images/${post.imageKeys[0]}`;
  return {
    ...{ author, readers, post, moderation },
    report: (reader) => reader.request('POST', `/posts/${post.id}/reports`, { reason: 'Spam' }),
    queue: async () => (await moderation.reported({ limit: 10 })).rows,
    async assertShown(isShown) {
      const status = isShown ? 200 : 404;
      assert.equal((await bodiesOf(readers[0], '')).length, Number(isShown));
      assert.equal(
        (await bodiesOf(readers[0], `authorId=${author.user.id}`)).length,
        Number(isShown),
      );
      assert.equal((await readers[0].request('GET', `/posts/${post.id}`)).status, status);
      assert.equal((await harness.visitor.request('GET', picture)).status, status);
    },
  };
}

test('three different reporters hide a post from all but its author', async (t) => {
  const { author, readers, report, queue, assertShown } = await reportable(t);
  assert.equal((await report(author)).status, 422);
  await Promise.all([readers[0], readers[0], readers[1]].map(report));
  await assertShown(true);

  await report(readers[2]);
  await assertShown(false);
  assert.equal((await author.get(`/posts?authorId=${author.user.id}`))[0].hidden, true);
  assert.match((await author.get('/notifications'))[0].title, /hidden/);
  assert.deepEqual(
    (await queue())[0].reports.map(({ reason }) => reason),
    ['Spam', 'Spam', 'Spam'],
  );
});

test('the same three cannot hide a restored post again', async (t) => {
  const { readers, post, moderation, report, queue, assertShown } = await reportable(t);
  await Promise.all(readers.map(report));
  await moderation.restore(post.id);
  await Promise.all(readers.map(report));
  await assertShown(true);
  assert.deepEqual(await queue(), []);
});

test('an operator hides a post for good, and only along with the audit record', async (t) => {
  const { readers, post, moderation, report, queue, assertShown } = await reportable(t);
  await report(readers[0]);
  const within = () => Promise.reject(new Error('No audit record'));
  await assert.rejects(moderation.hide(post.id, { within }));
  await assertShown(true);

  await moderation.hide(post.id);
  await report(readers[1]);
  await assertShown(false);
  assert.deepEqual(await queue(), []);
});

test('closing an account takes its posts, comments, likes and follows away', async (t) => {
  const harness = await harnessFor(t);
  const [leaver, stayer] = await members(harness, 2);
  const gone = await publish(leaver, 'Goodbye', [await photo('red')]);
  const kept = await publish(stayer, 'Staying');
  for (const [member, { id }, other] of [
    [leaver, kept, stayer],
    [stayer, gone, leaver],
  ]) {
    await member.put(`/posts/${id}/like`);
    await member.post(`/posts/${id}/comments`, { body: 'One' });
    await member.post(`/posts/${id}/comments`, { body: 'Two' });
    await member.put(`/follows/people/${other.user.id}`);
  }
  await leaver.post('/me/close', { password: leaver.login.password });

  assert.deepEqual(await stayer.get('/posts'), [kept]);
  assert.deepEqual(await stayer.get(`/posts/${kept.id}/comments`), []);
  assert.deepEqual(await stayer.get('/follows'), []);
  assert.equal((await stayer.request('GET', `/people/${leaver.user.id}`)).status, 404);
  assert.equal(await harness.context.db.models.File.count(), 0);
});
