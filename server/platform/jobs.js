import pLimit from 'p-limit';
import { Op } from 'sequelize';
import { toInstant } from './clock.js';
import { instant, integer, json, key, text } from './database/columns.js';
import { newId } from './ids.js';

const POLL_MS = 1000;
const LEASE_MS = 15_000;
const LONGEST_BACKOFF_MS = 60_000;
const NOT_LEASED = toInstant(0);

// Leases run on the wall clock, because they measure whether a process is alive.
const wallTimeIn = (ms) => toInstant(Date.now() + ms);

export const Job = {
  table: 'jobs',
  columns: {
    id: key(),
    kind: text(),
    payload: json(),
    runAt: instant(),
    rank: integer(),
    attempts: integer(),
    leaseId: text(),
    leasedUntil: instant(),
  },
};

/**
 * Timed work, as rows that one process at a time claims with a lease. A job runs at least once and
 * is retried until it succeeds, so a handler checks, in its own transaction, that the work is undone.
 */
export function createJobs({ db, clock, log }) {
  const model = db.models.Job;
  const kinds = new Map();
  const lanes = new Map();
  const running = new Map();
  const repeating = [];
  const inTurn = pLimit(1);
  let timers = [];

  const update = (values, where) =>
    db.write((transaction) => model.update(values, { where, transaction }));
  const complain = (error) => log.error({ err: error }, 'Jobs could not reach the database');

  async function run({ id, kind, payload, runAt, attempts, leaseId }) {
    try {
      await kinds.get(kind).handler(payload, { runAt, attempt: attempts });
    } catch (error) {
      log.error({ err: error, kind, attempts }, 'Job failed');
      const backoffMs = Math.min(500 * 2 ** attempts, LONGEST_BACKOFF_MS);
      return update({ leasedUntil: wallTimeIn(backoffMs) }, { id, leaseId });
    }
    // A job that was scheduled again meanwhile has a new lease id, and stays.
    await db.write((transaction) => model.destroy({ where: { id, leaseId }, transaction }));
  }

  async function claim(lane, job) {
    const lease = {
      leaseId: newId(),
      leasedUntil: wallTimeIn(LEASE_MS),
      attempts: job.attempts + 1,
    };
    const [claimed] = await update(lease, { id: job.id, leaseId: job.leaseId });
    if (!claimed) return;
    lane.room -= 1;
    const finish = () => {
      lane.room += 1;
      running.delete(lease.leaseId);
      wake();
    };
    running.set(
      lease.leaseId,
      run({ ...job, ...lease })
        .catch(complain)
        .finally(finish),
    );
  }

  async function dispatch() {
    if (timers.length === 0) return;
    const due = {
      runAt: { [Op.lte]: toInstant(clock.now()) },
      leasedUntil: { [Op.lte]: wallTimeIn(0) },
    };
    const waiting = await db.find(model, { attributes: ['kind'], where: due, group: 'kind' });
    for (const lane of new Set(waiting.flatMap(({ kind }) => kinds.get(kind)?.lane ?? []))) {
      if (lane.room === 0) continue;
      const where = { ...due, kind: lane.kinds };
      const jobs = await db.find(model, {
        where,
        order: ['runAt', 'rank', 'id'],
        limit: lane.room,
      });
      for (const job of jobs) await claim(lane, job);
    }
  }

  function wake() {
    if (inTurn.pendingCount === 0) inTurn(dispatch).catch(complain);
  }

  function rowOf({ kind, key: name, runAt, payload = {} }) {
    const fresh = { attempts: 0, leaseId: newId(), leasedUntil: NOT_LEASED };
    return { id: `${kind}:${name}`, kind, payload, runAt, rank: kinds.get(kind).rank, ...fresh };
  }

  return {
    /**
     * Names a kind's handler, `(payload, {runAt, attempt})`. A lane runs its jobs by time and then
     * by rank, `concurrency` at once. Slow work takes a lane of its own, to hold up no order.
     */
    define(kind, handler, { lane = 'trading', concurrency = 1, rank = 0 } = {}) {
      if (!lanes.has(lane)) lanes.set(lane, { kinds: [], room: concurrency });
      lanes.get(lane).kinds.push(kind);
      kinds.set(kind, { handler, rank, lane: lanes.get(lane) });
    },

    /**
     * Defines a kind that recurs at the times that `nextAfter(ms)` gives, which must be the same on
     * every server. The runs that an outage missed become one.
     */
    repeat(kind, nextAfter, handler, options = { lane: 'housekeeping' }) {
      const scheduleNext = () => {
        const runAt = toInstant(nextAfter(clock.now()));
        return db.write((transaction) => this.schedule([{ kind, key: runAt, runAt }], transaction));
      };
      repeating.push(scheduleNext);
      this.define(
        kind,
        async () => {
          await handler();
          await scheduleNext();
        },
        options,
      );
    },

    /** Stores `[{kind, key, runAt, payload?}]`. A kind and key name one job, which this replaces. */
    async schedule(jobs, transaction) {
      const distinct = new Map(jobs.map((job) => [`${job.kind}:${job.key}`, job]));
      // In one order everywhere, so that two transactions cannot deadlock on these rows.
      const rows = [...distinct.keys()].sort().map((id) => rowOf(distinct.get(id)));
      await db.saveAll(model, rows, transaction);
      if (rows.some(({ runAt }) => Date.parse(runAt) <= clock.now())) transaction.afterCommit(wake);
    },

    /** When the next job that is not yet due will be, in milliseconds. */
    async nextDueAt() {
      const where = { runAt: { [Op.gt]: toInstant(clock.now()) } };
      const next = await db.findOne(model, { where, order: ['runAt'] });
      return next ? Date.parse(next.runAt) : Infinity;
    },

    /** Resolves once no job is due or running. */
    async settle() {
      const dispatchAndList = () => dispatch().then(() => [...running.values()]);
      for (;;) {
        const wasBusy = running.size > 0 || inTurn.activeCount + inTurn.pendingCount > 0;
        const started = await Promise.all(await inTurn(dispatchAndList));
        if (!wasBusy && started.length === 0) return;
        await new Promise(setImmediate);
      }
    },

    async start() {
      // SQLite serves one process, so any lease there was left by a process that died.
      if (!db.isPostgres) await update({ leasedUntil: NOT_LEASED }, { attempts: { [Op.gt]: 0 } });
      for (const scheduleNext of repeating) await scheduleNext();
      const renewLeases = () =>
        running.size > 0 &&
        update({ leasedUntil: wallTimeIn(LEASE_MS) }, { leaseId: [...running.keys()] }).catch(
          complain,
        );
      timers = [setInterval(wake, POLL_MS), setInterval(renewLeases, LEASE_MS / 3)];
      wake();
    },

    async stop() {
      timers.splice(0).forEach(clearInterval);
      await inTurn(() => Promise.all(running.values()));
    },
  };
}
