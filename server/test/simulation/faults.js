import { toInstant } from '../../platform/clock.js';

export class InjectedFault extends Error {}

/**
 * While `work` runs, every commit after the first few that are `spared` reports failure. With
 * `takesEffect` it is stored all the same, as when a connection drops before the reply.
 */
export async function withFailingCommits({ db }, { spared = 0, takesEffect }, work) {
  const { write } = db;
  let left = spared;
  db.write = async (change) => {
    if (left-- > 0) return write(change);
    await write(async (transaction) => {
      await change(transaction);
      if (!takesEffect) throw new InjectedFault('The commit failed');
    });
    throw new InjectedFault('The reply to the commit was lost');
  };
  try {
    return await work();
  } finally {
    db.write = write;
  }
}

/** Jumps to a time, dies some commits into the work that is due by then, and starts again. */
export async function crashAt(harness, atMs, spared) {
  const { context } = harness;
  const { db, clock, jobs, books } = context;
  await withFailingCommits(context, { spared }, async () => {
    clock.set(atMs);
    await context.settle().catch((error) => {
      if (!(error instanceof InjectedFault)) throw error;
    });
    await jobs.stop();
    await books.settle();
  });
  // Leases run on the wall clock, and the simulation does not wait for them.
  const lapsed = { leasedUntil: toInstant(0) };
  await db.write((transaction) => db.models.Job.update(lapsed, { where: {}, transaction }));
  await harness.restart();
}
