import { presentAccount } from '../accounts/service.js';
import { notifyOwner } from '../notifications/notify.js';
import { findPage } from '../platform/http/paging.js';
import { newId } from '../platform/ids.js';
import { conflict, notFound } from '../platform/refusal.js';

const DECISION_NOTICES = {
  approved: {
    kind: 'options_approved',
    title: 'Options are enabled',
    body: 'You can now trade options in your live account.',
    target: { screen: 'Markets' },
  },
  rejected: {
    kind: 'options_rejected',
    title: 'Options were not approved',
    body: 'You can ask again from any options chain.',
    target: { screen: 'Inbox' },
  },
};

function announce(book) {
  const account = presentAccount(book);
  book.emit('account.update', account);
  return account;
}

function enable(book) {
  book.updateAccount({ optionsEnabled: true });
  return announce(book);
}

function askOperator(book, latest) {
  const { id: accountId, optionsEnabled } = book.account;
  if (optionsEnabled || latest?.state === 'pending') return presentAccount(book);
  book.save('OptionsRequest', { id: newId(), accountId, state: 'pending', createdAt: book.now });
  return announce(book);
}

/** Who may trade options. A demo account enables them itself; a live one asks the operator. */
export function createRequests({ db, auth, books, accounts }) {
  const { OptionsRequest } = db.models;

  const latestOf = ({ id }, transaction) =>
    db.findOne(OptionsRequest, { where: { accountId: id }, order: [['id', 'DESC']], transaction });

  auth.onClose(async (userId, transaction) => {
    const owned = await db.find(db.models.Account, { where: { userId }, transaction });
    const where = { accountId: owned.map(({ id }) => id), state: 'pending' };
    await OptionsRequest.destroy({ where, transaction });
  });

  return {
    async ask(user, accountId) {
      const { kind } = await accounts.owned(user, accountId);
      return kind === 'demo'
        ? books.run(accountId, enable, { userId: user.id })
        : books.run(accountId, askOperator, { userId: user.id, prepare: latestOf });
    },

    async stateOf(user, accountId) {
      const latest = await latestOf(await accounts.owned(user, accountId));
      if (latest) return { state: latest.state, reason: latest.reason };
      const { optionsEnabled } = await db.findOne(db.models.Account, { where: { id: accountId } });
      return { state: optionsEnabled ? 'approved' : 'none', reason: null };
    },

    pending: (page) => findPage(db, OptionsRequest, { state: 'pending' }, page),

    /** `decision` is `approved` or `rejected`. What `within(transaction)` writes commits with it. */
    decide(accountId, { decision, reason, within }) {
      async function prepare(account, transaction) {
        const request = await latestOf(account, transaction);
        if (!request) throw notFound('Request');
        if (request.state !== 'pending') {
          throw conflict('already_decided', 'This request has already been decided');
        }
        await within?.(transaction);
        return request;
      }
      function record(book, request) {
        const why = (decision === 'rejected' && reason) || null;
        book.save('OptionsRequest', {
          ...request,
          state: decision,
          reason: why,
          decidedAt: book.now,
        });
        notifyOwner(book, { ...DECISION_NOTICES[decision], ...(why && { body: why }) });
        return decision === 'approved' ? enable(book) : announce(book);
      }
      return books.run(accountId, record, { prepare });
    },
  };
}
