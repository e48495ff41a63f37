import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/caller.js';
import { harnessFor } from '../support/harness.js';

/** A harness whose `define(jobs, context)` runs at each start, and a way to schedule seconds ahead. */
async function withJobs(t, define) {
  const probe = { create: (context) => define(context.jobs, context) ?? {} };
  const harness = await harnessFor(t, { env: { LOG_LEVEL: 'silent' }, moreFeatures: { probe } });
  const schedule = (kind, key, seconds) => {
    const { db, jobs } = harness.context;
    const runAt = new Date(Date.parse(harness.now) + seconds * 1000).toISOString();
    return db.write((transaction) =>
      jobs.schedule([{ kind, key, runAt, payload: { key } }], transaction),
    );
  };
  return { harness, schedule };
}

test('jobs run in order of time and rank, each at its own time and once', async (t) => {
  const ran = [];
  const { harness, schedule } = await withJobs(t, (jobs, { clock }) => {
    const record = ({ key }) => ran.push([key, new Date(clock.now()).getUTCSeconds()]);
    jobs.define('usual', record);
    jobs.define('urgent', record, { rank: -1 });
  });
  await schedule('usual', 'late', 30);
  await schedule('usual', 'early', 10);
  await schedule('usual', 'early', 10);
  await schedule('urgent', 'first', 10);
  await harness.restart();
  await harness.skip(45);
  await harness.restart();
  assert.deepEqual(ran, [
    ['first', 10],
    ['early', 10],
    ['late', 30],
  ]);
});

test('a job that fails is tried again, and holds up no other', async (t) => {
  const ran = [];
  const { schedule } = await withJobs(t, (jobs) =>
    jobs.define('shaky', ({ key }, { attempt }) => {
      if (key === 'a' && attempt === 1) throw new Error('Not this time');
      ran.push([key, attempt]);
    }),
  );
  await schedule('shaky', 'a', 0);
  await schedule('shaky', 'b', 0);
  await waitUntil(() => ran.length === 2);
  assert.deepEqual(ran.toSorted(), [
    ['a', 2],
    ['b', 1],
  ]);
});

test('a job that is scheduled again while it runs, runs again', async (t) => {
  let runs = 0;
  const { harness, schedule } = await withJobs(t, (jobs) =>
    jobs.define('again', () => (runs += 1) === 1 && schedule('again', 'same', 0)),
  );
  await schedule('again', 'same', 0);
  await harness.settle();
  assert.equal(runs, 2);
});

test("a recurring job runs at each of its times, and an outage's runs become one", async (t) => {
  let runs = 0;
  const nextMinute = (ms) => ms - (ms % 60_000) + 60_000;
  const { harness } = await withJobs(t, (jobs) =>
    jobs.repeat('tick', nextMinute, () => (runs += 1)),
  );
  await harness.skip(180);
  assert.equal(runs, 3);
  await harness.restart('2027-01-08T11:00:00-05:00');
  assert.equal(runs, 4);
});
