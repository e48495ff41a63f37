import { ZERO, dec } from '@aliquot/core/decimal';
import { CURRENCIES } from '@aliquot/core/instruments';
import { LRUCache } from 'lru-cache';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { forbidden, notFound } from '../platform/refusal.js';

const DEMO_CASH_USD = '100000';

export function presentAccount(book) {
  const { version, resetMark, ...account } = book.account;
  return { ...account, balances: CURRENCIES.map((currency) => book.cash(currency)) };
}

const postDemoCash = (book, currency, amount, description) =>
  book.post({ kind: 'demo_cash', counterparty: 'demo', currency, amount, description });

const grantDemoCash = (book) => postDemoCash(book, 'USD', DEMO_CASH_USD, 'Practice money');

export function createAccounts({ db, books, market, clock }) {
  const { Account, ShareMovement } = db.models;
  const resetSteps = [];
  const owners = new LRUCache({
    max: 50_000,
    fetchMethod: (id) =>
      db.findOne(Account, { attributes: ['id', 'userId', 'kind'], where: { id } }),
  });

  /** Gives the id of a user's one account of a kind, making it if there is none. */
  async function ensure(userId, kind, transaction) {
    const fresh = {
      id: newId(),
      optionsEnabled: false,
      version: 0,
      createdAt: toInstant(clock.now()),
    };
    await Account.bulkCreate([{ ...fresh, userId, kind }], { ignoreDuplicates: true, transaction });
    return (await db.findOne(Account, { where: { userId, kind }, transaction })).id;
  }

  async function eraseHistory({ id, kind }, transaction) {
    if (kind !== 'demo') throw forbidden('not_demo', 'Only a demo account can be reset');
    await ShareMovement.destroy({ where: { accountId: id }, transaction });
    for (const erase of resetSteps.toReversed()) await erase(id, transaction);
  }

  /** The ledger is never erased: what is left goes back, and the activity list starts afresh. */
  function startOver(book) {
    book.forgetOrders();
    for (const { symbol } of [...book.positions.values()]) {
      book.savePosition(market.instruments.get(symbol), { qty: ZERO, avgCost: ZERO });
    }
    for (const { currency, available } of [...book.balances.values()]) {
      if (!ZERO.eq(available)) postDemoCash(book, currency, dec(available).neg(), 'Demo reset');
      book.clearTotals(currency);
    }
    book.updateAccount({ resetMark: newId() });
    grantDemoCash(book);
    const account = presentAccount(book);
    book.emit('account.reset', account);
    return account;
  }

  return {
    ensure,

    isOwner: async (user, accountId) => (await owners.fetch(accountId))?.userId === user.id,

    /** An account's `{id, userId, kind}`, if it is this user's. */
    async owned(user, accountId) {
      const account = await owners.fetch(accountId);
      if (account?.userId !== user.id) throw notFound('Account');
      return account;
    },

    async list(user) {
      const where = { userId: user.id };
      const rows = await db.find(Account, { attributes: ['id'], where, order: [['id', 'DESC']] });
      return Promise.all(rows.map(({ id }) => books.run(id, presentAccount, where)));
    },

    async openDemo(user) {
      const id = await db.write((transaction) => ensure(user.id, 'demo', transaction));
      return books.run(id, (book) => {
        if (book.balances.size === 0) grantDemoCash(book);
        return presentAccount(book);
      });
    },

    /** Adds `erase(accountId, transaction)`, which deletes a feature's rows when a demo is reset. */
    onReset: (erase) => void resetSteps.push(erase),

    reset: (user, id) => books.run(id, startOver, { userId: user.id, prepare: eraseHistory }),
  };
}
