import { photo, publish } from '../server/test/community/support.js';
import { APPLE } from '../server/test/support/listings.js';
import { expect, test } from './support/fixtures.js';

async function attachPictures(phone, colours) {
  const fileOf = async (colour) => ({
    name: `${colour}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await photo(colour),
  });
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Pictures');
  await (await chooser).setFiles(await Promise.all(colours.map(fileOf)));
  await expect(phone.button(`Remove picture ${colours.length}`)).toBeVisible();
}

async function postByPriya(harness, body) {
  await harness.list(APPLE, '200');
  const author = await harness.trader({ displayName: 'Priya Nair' });
  return { author, post: await publish(author, body), reader: await harness.trader() };
}

test('acceptance 11, post and delete: a post with two images trends, then goes for all', async ({
  phone,
  harness,
}) => {
  const [author, reader] = [await harness.trader(), await harness.trader()];
  await phone.open('community', author);
  await phone.tap('Write a post');
  await phone.type('Your post', 'My first two charts');
  await attachPictures(phone, ['red', 'blue']);
  await phone.isAccessible();
  const served = phone.page.waitForResponse(/\/images\//);
  await phone.tap('Post');

  await expect(phone.role('radio', 'Trending')).toBeChecked();
  await expect(phone.button('Picture 2 of 2')).toBeVisible();
  expect((await served).status()).toBe(200);
  const [post] = await reader.get('/posts?feed=trending');
  expect(post.body).toBe('My first two charts');

  await phone.tap('More about this post');
  await phone.tap('Delete post');
  await phone.tap('Delete');
  await phone.sees('No posts yet');
  await phone.open(`post/${post.id}`, reader);
  await phone.sees('This post is gone');
  expect(await reader.get('/posts?feed=trending')).toEqual([]);
});

test('a like, a comment and a follow show at once, and stay', async ({ phone, harness }) => {
  const { reader, post } = await postByPriya(harness, 'Slow and steady');
  await phone.open('community', reader);
  await phone.tap('Like, 0 likes');
  await phone.text('Slow and steady').click();
  await phone.type('Your comment', 'Agreed');
  await phone.tap('Send comment');
  await phone.sees('1 comment');
  await phone.isAccessible();
  await phone.tap('Back');
  await expect(phone.button('Comment, 1 comment')).toBeVisible();
  await expect(phone.button('Unlike, 1 like')).toBeVisible();

  await phone.text('Priya Nair').click();
  await phone.tap('Follow Priya Nair');
  await expect(phone.button('Following Priya Nair')).toBeVisible();
  await phone.tap('Back');
  await phone.choose('Following');
  await phone.sees('Slow and steady');
  expect(await reader.get(`/posts/${post.id}`)).toMatchObject({ likeCount: 1, commentCount: 1 });
});

test('a cashtag opens its stock, which can be followed and posted about', async ({
  phone,
  harness,
}) => {
  const { reader } = await postByPriya(harness, 'Put $5 into $aapl');
  await phone.open('community', reader);
  await phone.role('link', '$aapl').click();
  await phone.tap('Follow AAPL');
  await phone.tap('Write a post');
  await phone.field('Your post').pressSequentially('is on my list');
  await phone.tap('Post');
  await expect(phone.button('Following AAPL')).toBeVisible();
  await phone.sees('$AAPL is on my list');
});

test('a post can be reported, and its author blocked and unblocked', async ({ phone, harness }) => {
  const { reader } = await postByPriya(harness, 'A sure thing');
  await phone.open('community', reader);
  await phone.tap('More about this post');
  await phone.tap('Report post');
  await phone.choose('Spam or advertising');
  await phone.isAccessible();
  await phone.tap('Send report');
  await phone.sees('We will review this post');
  const { rows } = await harness.context.community.moderation.reported({ limit: 1 });
  expect(rows[0].reports).toMatchObject([{ reason: 'Spam or advertising' }]);

  await phone.tap('More about this post');
  await phone.tap('Block Priya Nair');
  await phone.tap('Block');
  await phone.sees('No posts yet');
  await phone.open('blocked');
  await phone.tap('Unblock Priya Nair');
  await phone.sees('Nobody is blocked');
});

test('a draft is neither queued offline nor lost without asking', async ({ phone, harness }) => {
  const author = await harness.trader();
  await phone.open('community', author);
  await phone.tap('Write a post');
  await phone.type('Your post', 'Written in a tunnel');
  await phone.page.context().setOffline(true);
  await expect(phone.button('Post')).toBeDisabled();
  await phone.page.context().setOffline(false);
  await expect(phone.button('Post')).toBeEnabled();

  await phone.tap('Close');
  await phone.tap('Keep editing');
  await expect(phone.field('Your post')).toHaveValue('Written in a tunnel');
  expect(await author.get('/posts')).toEqual([]);
});
