import { dec } from '@aliquot/core/decimal';
import pLimit from 'p-limit';
import { loadStates } from '../books/states.js';
import { auditHolds, auditReserves } from './holds.js';
import { auditLedger } from './ledger.js';
import { auditOrders } from './orders.js';
import { pagesOf } from './pages.js';
import { auditPositions } from './positions.js';

const ACCOUNTS_AT_ONCE = 3;

/** What each check works with: one account's `book`, its rows, and ways to report on them. */
async function openAccount(db, accountId, transaction) {
  const book = (await loadStates(db, [accountId], transaction)).get(accountId);
  const symbol = [...book.positions.values(), ...book.orders.values()].map((row) => row.symbol);
  const listed = await db.find(db.models.Instrument, { where: { symbol }, transaction });
  const instruments = new Map(listed.map((instrument) => [instrument.symbol, instrument]));
  const violations = [];
  const report = (rule, message) => violations.push({ accountId, rule, message });
  return {
    book,
    violations,
    report,
    instrumentOf: (name) => instruments.get(name),
    pages: (model, query) => pagesOf(db, model, { where: { accountId }, ...query, transaction }),
    find: (model, query) => db.find(db.models[model], { ...query, transaction }),
    expectEqual(rule, what, found, expected) {
      if (!dec(found).eq(expected)) report(rule, `${what} is ${found}, and should be ${expected}`);
    },
  };
}

async function auditAccount(audit, origin) {
  const traded = await auditOrders(audit, origin);
  await auditPositions(audit, traded);
  await auditLedger(audit, traded);
  await auditHolds(audit);
  auditReserves(audit);
  return audit.violations;
}

/**
 * Checks every account, and gives each `{accountId, rule, message}` that is wrong. The rules are
 * `ledger`, `cash`, `holds`, `reserves`, `positions`, `fills`, `fees` and `separation`. Each account
 * is read in pages from a snapshot of its own, so the database may be large and in use.
 */
export async function auditDatabase(db) {
  const origin = await db.findOne(db.models.Property, { where: { name: 'origin' } });
  const inTurn = pLimit(ACCOUNTS_AT_ONCE);
  const violationsOf = ({ id }) =>
    db.snapshot(async (transaction) =>
      auditAccount(await openAccount(db, id, transaction), origin?.value),
    );

  const violations = [];
  for await (const accounts of pagesOf(db, 'Account', { attributes: ['id'] })) {
    violations.push((await inTurn.map(accounts, violationsOf)).flat());
  }
  return violations.flat();
}
