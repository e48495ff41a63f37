import { subWeeks } from 'date-fns/subWeeks';
import { addOperator } from '../../server/office/operators.js';
import { toInstant } from '../../server/platform/clock.js';
import { newId } from '../../server/platform/ids.js';
import { apply } from './applications.js';
import { LOGINS } from './logins.js';
import { seedPosts } from './posts.js';
import { makeTrader } from './trader.js';

/** True for the one server that first starts on a database. */
async function claimSeeding({ db }) {
  const { Property } = db.models;
  const claim = { name: 'samples', value: newId() };
  await db.write((transaction) =>
    Property.bulkCreate([claim], { ignoreDuplicates: true, transaction }),
  );
  return Boolean(await db.findOne(Property, { where: claim }));
}

/** Registers someone who joined before the oldest sample post. */
async function join({ auth, db, clock }, login) {
  const { user } = await auth.entry.register(login);
  const createdAt = toInstant(subWeeks(clock.now(), 1).getTime());
  return db.write((transaction) => auth.users.update(user.id, { createdAt }, transaction));
}

async function seed(context) {
  if (!(await claimSeeding(context))) return;
  await addOperator(context.db, LOGINS.operator);
  const people = {};
  for (const name of ['beginner', 'trader', 'applicant']) {
    people[name] = await join(context, LOGINS[name]);
  }
  // The trader has no demo yet, so the app opens on the live account and its history.
  for (const user of [people.beginner, people.applicant]) await context.accounts.openDemo(user);
  await apply(context, people.applicant, {
    dob: '1998-11-23',
    country: 'HK',
    taxId: 'Z000000(0)',
    answerIndex: 0,
  });
  await makeTrader(context, people.trader);
  await seedPosts(context, people);
}

/** Sample people, made once and in the background, so that the start does not wait for them. */
export function create(context) {
  let seeding;
  const finished = () => seeding;
  return {
    service: { logins: () => seeding.then(() => Object.values(LOGINS)) },
    start() {
      seeding = seed(context).catch((error) =>
        context.log.error({ err: error }, 'Some samples could not be made'),
      );
    },
    settle: finished,
    stop: finished,
  };
}
