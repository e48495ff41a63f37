// Who an action touches, and what they held going into its ex-date.
import { ZERO, dec } from '@aliquot/core/decimal';
import { Op } from 'sequelize';

const PAGE_ROWS = 5000;

const signedQty = ({ side, qty }) => (side === 'sell' ? dec(qty).neg() : dec(qty));

/** By account: the shares that it has gained since trading for the ex-date began. */
export async function gainedSince(db, { symbol, effectiveAt }, transaction) {
  const gained = new Map();
  for (const model of [db.models.Fill, db.models.ShareMovement]) {
    let after = { at: effectiveAt, id: '' };
    while (after) {
      const isLater = { [Op.or]: [{ at: { [Op.gt]: after.at } }, { id: { [Op.gt]: after.id } }] };
      const where = { symbol, at: { [Op.gte]: after.at }, ...isLater };
      const rows = await db.find(model, {
        where,
        order: ['at', 'id'],
        limit: PAGE_ROWS,
        transaction,
      });
      for (const row of rows) {
        gained.set(row.accountId, signedQty(row).plus(gained.get(row.accountId) ?? ZERO));
      }
      after = rows[PAGE_ROWS - 1];
    }
  }
  return gained;
}

/** Each `{accountId, qty}` held going into the ex-date: the position now, less all since. */
export const holdersGoingInto = (db, action) =>
  db.snapshot(async (transaction) => {
    const gained = await gainedSince(db, action, transaction);
    const held = new Map([...gained].map(([accountId, qty]) => [accountId, qty.neg()]));
    const query = { attributes: ['accountId', 'qty'], where: { symbol: action.symbol } };
    for (const { accountId, qty } of await db.find(db.models.Position, { ...query, transaction })) {
      held.set(accountId, dec(qty).plus(held.get(accountId) ?? ZERO));
    }
    return [...held].flatMap(([accountId, qty]) => (qty.gt(ZERO) ? { accountId, qty } : []));
  });

/** The ids of the accounts that have rows of a model. */
export async function accountsWith(db, model, where) {
  const query = { attributes: ['accountId'], where, group: 'accountId' };
  return (await db.find(db.models[model], query)).map(({ accountId }) => accountId);
}
