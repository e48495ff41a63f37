import { LRUCache } from 'lru-cache';
import { QueryTypes } from 'sequelize';

const MOST_CACHED_ROWS = 200_000;

/** The rows that make up an account's state, and the field that each is looked up by. */
const PARTS = {
  balances: { model: 'CashBalance', by: 'currency' },
  positions: { model: 'Position', by: 'symbol' },
  orders: { model: 'Order', by: 'id', where: { stage: 'working' } },
  takenSizes: { model: 'TakenSize', by: 'symbol' },
};

/** Reads accounts' whole states, by id. */
export async function loadStates(db, ids, transaction) {
  const accounts = await db.find(db.models.Account, { where: { id: ids }, transaction });
  const states = new Map(accounts.map((account) => [account.id, { account }]));
  for (const [part, { model, by, where }] of Object.entries(PARTS)) {
    for (const state of states.values()) state[part] = new Map();
    const rows = await db.find(db.models[model], {
      where: { ...where, accountId: ids },
      transaction,
    });
    for (const row of rows) states.get(row.accountId)[part].set(row[by], row);
  }
  return states;
}

/**
 * Locks accounts and gives their states. A state is kept between batches, and used again only while
 * the locked row has its version, so it is never stale, whichever server wrote last.
 */
export function createStates(db) {
  const cache = new LRUCache({
    maxSize: MOST_CACHED_ROWS,
    sizeCalculation: (state) =>
      Object.keys(PARTS).reduce((rows, part) => rows + state[part].size, 5),
  });
  const lockSql = db.isPostgres
    ? `SELECT id, version FROM accounts WHERE id = ANY(ARRAY(SELECT json_array_elements_text($1)))
       ORDER BY id FOR NO KEY UPDATE`
    : 'SELECT id, version FROM accounts WHERE id IN (SELECT value FROM json_each($1))';

  return {
    async lock(ids, transaction) {
      const options = { bind: [JSON.stringify(ids)], type: QueryTypes.SELECT, transaction };
      const states = new Map();
      const stale = [];
      for (const { id, version } of await db.sequelize.query(lockSql, options)) {
        const state = cache.get(id);
        // Out of the cache until `keep`, so that a batch that fails leaves nothing behind.
        cache.delete(id);
        if (state?.account.version === version) states.set(id, state);
        else stale.push(id);
      }
      if (stale.length === 0) return states;
      return new Map([...states, ...(await loadStates(db, stale, transaction))]);
    },

    keep(states) {
      for (const [id, state] of states) cache.set(id, state);
    },
  };
}
