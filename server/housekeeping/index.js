import { DAY_MS } from '@aliquot/core/dates';
import { Op } from 'sequelize';
import { toInstant } from '../platform/clock.js';

const KEY_LIFE_MS = 90 * DAY_MS;
const ROWS_AT_ONCE = 1000;

const nextMidnightAfter = (ms) => (Math.floor(ms / DAY_MS) + 1) * DAY_MS;

/** Deletes in short transactions, so that no order waits long behind it. */
async function sweep(db, model, expired) {
  const [key] = model.primaryKeyAttributes;
  const findAfter = (last) =>
    db.find(model, {
      attributes: [key],
      where: { ...expired, [key]: { [Op.gt]: last } },
      order: [key],
      limit: ROWS_AT_ONCE,
    });
  for (let rows = await findAfter(''); rows.length > 0; rows = await findAfter(rows.at(-1)[key])) {
    await db.write((transaction) => db.removeAll(model, rows, transaction));
  }
}

/** Deletes short-lived rows daily, once they have run out. */
export function create({ db, jobs, clock }) {
  const { IdempotencyKey, SignIn, OperatorSignIn, Code } = db.models;
  jobs.repeat('expired.sweep', nextMidnightAfter, async () => {
    await sweep(db, IdempotencyKey, {
      createdAt: { [Op.lt]: toInstant(clock.now() - KEY_LIFE_MS) },
    });
    for (const model of [SignIn, OperatorSignIn, Code]) {
      await sweep(db, model, { expiresAt: { [Op.lte]: toInstant(Date.now()) } });
    }
  });
  return {};
}
