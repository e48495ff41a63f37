import { readFile } from 'node:fs/promises';
import { toInstant } from '../../server/platform/clock.js';

const HOUR_MS = 3_600_000;
const BETWEEN_COMMENTS_MS = HOUR_MS / 3;

// Oldest first. They speak of using the app, and claim nothing about any company.
const POSTS = [
  {
    by: 'trader',
    hoursAgo: 70,
    body: 'For anyone new to Hong Kong: shares trade in board lots, and the lot differs by stock. $00700.HK is 100 shares and $00005.HK is 400. Convert to HKD before you order.',
    likedBy: ['beginner', 'applicant'],
  },
  {
    by: 'applicant',
    hoursAgo: 49,
    body: 'Practising in the demo account while mine is reviewed. Would you start with one bank such as $D05.SI, or the whole Singapore index with $ES3.SI?',
    comments: [
      ['trader', 'Try both in demo for a month, and see which swings you can live with.'],
      ['beginner', 'I asked myself the same and began with the index.'],
    ],
  },
  {
    by: 'trader',
    hoursAgo: 27,
    body: 'Before I hold $NVDA or $TSLA through a report, I look at the earnings move card. If the average move would keep me up at night, my position is too big.',
    likedBy: ['applicant'],
  },
  {
    by: 'beginner',
    hoursAgo: 20,
    body: 'Thinking of a weekly USD 10 plan for $VOO, so that I stop trying to pick the right day. Does anyone here use auto-invest?',
    pictures: ['weekly-plan.png'],
    likedBy: ['trader', 'applicant'],
    comments: [
      ['trader', 'Yes. The editor shows the fee and the next three dates before you save.'],
    ],
  },
  {
    by: 'trader',
    hoursAgo: 5,
    body: 'My checklist before any order:\n1. Why this, and why now?\n2. What would show that I am wrong?\n3. A limit price, always.\n\nWatching $MSFT this week.',
    likedBy: ['beginner'],
    reports: [['applicant', 'Is this a stock tip?']],
  },
  {
    by: 'beginner',
    hoursAgo: 1,
    body: 'Bought my very first slice of $AAPL in the demo account. I had no idea that you could start with $1!',
    likedBy: ['applicant', 'trader'],
    comments: [['trader', 'Welcome! Small amounts are the cheapest way to learn.']],
  },
];

const readPicture = (name) => readFile(new URL(name, import.meta.url));

async function seedPost({ community, clock, db }, users, post) {
  const { posts, responses, moderation } = community;
  const { by, hoursAgo, body, pictures = [], likedBy = [], comments = [], reports = [] } = post;
  const atMs = clock.now() - hoursAgo * HOUR_MS;
  const images = await Promise.all(pictures.map(readPicture));
  const { id } = await posts.create({ user: users[by] }, { body, images, atMs });

  for (const name of likedBy) await responses.setLiked(users[name].id, id, true);
  for (const [name, reason] of reports) await moderation.report(users[name].id, id, reason);
  for (const [index, [name, words]] of comments.entries()) {
    const where = { id: (await responses.comment({ user: users[name] }, id, words)).id };
    const createdAt = toInstant(atMs + (index + 1) * BETWEEN_COMMENTS_MS);
    await db.write((transaction) =>
      db.models.Comment.update({ createdAt }, { where, transaction }),
    );
  }
}

/** Gives the community a start. `users` are the sample `beginner`, `trader` and `applicant`. */
export async function seedPosts(context, users) {
  const { people } = context.community;
  for (const post of POSTS) await seedPost(context, users, post);
  await people.followPerson(users.beginner.id, users.trader.id);
  await people.followPerson(users.applicant.id, users.trader.id);
  await people.followSymbol(users.trader.id, 'AAPL');
}
