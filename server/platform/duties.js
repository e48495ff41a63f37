import { setTimeout as sleep } from 'node:timers/promises';
import { QueryTypes } from 'sequelize';
import { instant, key, text } from './database/columns.js';
import { newId } from './ids.js';

const RENEW_MS = 1000;
const LEASE_MS = 8000;
// A holder that cannot renew steps down before anyone else can take over.
const STEP_DOWN_MS = LEASE_MS - 2000;

// On the database's clock, which every server shares.
const TAKE = `
  INSERT INTO leases (name, holder, "heldUntil")
  SELECT name, $1, now() + interval '${LEASE_MS} ms' FROM unnest($2::text[]) AS name ORDER BY name
  ON CONFLICT (name) DO UPDATE SET holder = $1, "heldUntil" = excluded."heldUntil"
  WHERE leases.holder = $1 OR leases."heldUntil" < now()
  RETURNING name`;
const REAP = `DELETE FROM leases WHERE name = holder AND "heldUntil" < now() RETURNING name`;

export const Lease = {
  table: 'leases',
  columns: { name: key(), holder: text(), heldUntil: instant() },
};

function soleServer(duties) {
  return {
    async start() {
      for (const duty of duties.values()) await duty.begin();
    },
    async stop() {
      for (const duty of duties.values()) await duty.end();
    },
  };
}

function oneOfSeveral(duties, { db, bus, log }) {
  const self = newId();
  const held = new Set();
  const stopping = new AbortController();
  const query = (sql, bind) => db.sequelize.query(sql, { bind, type: QueryTypes.SELECT });
  const complain = (error) => log.error({ err: error }, 'Duties could not be renewed');
  let stepDown;
  let renewing;

  const release = (names) =>
    Promise.all(names.map((name) => held.delete(name) && duties.get(name).end()));

  async function renew() {
    const askedAt = Date.now();
    // A server also holds a lease in its own name, by which the others notice its death.
    const granted = (await query(TAKE, [self, [self, ...duties.keys()]])).map(({ name }) => name);
    clearTimeout(stepDown);
    stepDown = setTimeout(
      () => release([...held]).catch(complain),
      askedAt + STEP_DOWN_MS - Date.now(),
    );

    await release([...held].filter((name) => !granted.includes(name)));
    for (const name of granted.filter((each) => duties.has(each) && !held.has(each))) {
      await duties.get(name).begin();
      held.add(name);
    }
    // It may have died between a commit and the message that tells of it.
    if ((await query(REAP)).length > 0) bus.publish('resync', {});
  }

  async function keepRenewing() {
    const { signal } = stopping;
    while (await sleep(RENEW_MS, true, { signal }).catch(() => false))
      await renew().catch(complain);
  }

  return {
    async start() {
      await renew();
      renewing = keepRenewing();
    },
    async stop() {
      stopping.abort();
      await renewing;
      clearTimeout(stepDown);
      await release([...held]);
      await db.models.Lease.destroy({ where: { holder: self } }).catch(complain);
    },
  };
}

/** Standing work that one server at a time does, and that another takes over if it dies. */
export function createDuties(platform) {
  const duties = new Map();
  return {
    /** Adds `{begin, end}` before the server starts. Each may be called many times, in turn. */
    define: (name, duty) => void duties.set(name, duty),
    ...(platform.db.isPostgres ? oneOfSeveral(duties, platform) : soleServer(duties)),
  };
}
