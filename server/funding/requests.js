import { DAY_MS, formatDate } from '@aliquot/core/dates';
import { dec } from '@aliquot/core/decimal';
import { formatMoney } from '@aliquot/core/format';
import { toInstant } from '../platform/clock.js';
import { replay } from '../platform/idempotency.js';
import { againstRule, forbidden } from '../platform/refusal.js';
import { describeBankAccount } from './bank-accounts.js';
import { convertCash } from './conversion.js';
import { refuseUnlessKnown } from './eligibility.js';
import { CARD_LAPSE_JOB } from './outcomes.js';
import { readUnsettled, withdrawableOf } from './settlement.js';
import { newReference, newTransfer } from './transfer-rows.js';

const MOST_UNPAID = 50;

const UNAVAILABLE = {
  bank: 'Deposits by bank transfer are not available yet',
  card: 'Deposits by card are not available yet',
};

function refuseUnlessWithdrawable(book, unsettled, { amount, currency }) {
  const refuse = (code, message) => againstRule({ code, field: 'amount', message });
  if (dec(amount).gt(book.cash(currency).available))
    throw refuse('insufficient_funds', 'Insufficient funds');
  if (book.isOverdrawn())
    throw refuse('overdrawn', 'Cover your negative balance before you withdraw');

  const { amount: settled, settlesOn } = withdrawableOf(book, unsettled, currency);
  if (dec(amount).lte(settled)) return;
  const [now, later] = [formatMoney(settled, currency), formatDate(settlesOn)];
  throw refuse('unsettled', `You can withdraw ${now} now. The rest settles by ${later}`);
}

/** Keeps one customer from burying the operator's queue. */
async function refuseWhileManyUnpaid(db, accountId) {
  const where = { accountId, kind: 'deposit', status: 'pending' };
  if ((await db.models.Transfer.count({ where })) < MOST_UNPAID) return;
  const message = `You have ${MOST_UNPAID} unpaid deposits. Pay or cancel one first`;
  throw againstRule({ code: 'too_many', message });
}

/** Gives `request(user, body, idempotency)`, which starts a deposit, a withdrawal or a conversion. */
export function createRequests(context, { rails, record, bankAccounts }) {
  const { db, auth, accounts, books, market } = context;

  // Each checks what needs no lock, and gives the command's decision.
  const kinds = {
    fx: (_user, body) => (book, unsettled) =>
      convertCash(book, { rates: market.rates, unsettled }, body),

    async deposit(user, { accountId, method, amount, currency }) {
      if (!rails[method]) throw againstRule({ code: 'unavailable', message: UNAVAILABLE[method] });
      refuseUnlessKnown(user);
      await refuseWhileManyUnpaid(db, accountId);
      const reference = method === 'bank' ? newReference() : null;
      return (book) => {
        const transfer = newTransfer(book, {
          kind: 'deposit',
          method,
          amount,
          currency,
          reference,
        });
        const { id } = transfer;
        const runAt = toInstant(book.nowMs + DAY_MS);
        if (method === 'card')
          book.schedule({ kind: CARD_LAPSE_JOB, key: id, runAt, payload: { id } });
        return transfer;
      };
    },

    async withdrawal(user, { amount, currency, bankAccountId, password, code }) {
      refuseUnlessKnown(user);
      const bank = (await bankAccounts.list(user)).find(({ id }) => id === bankAccountId);
      if (!bank) {
        throw againstRule({
          code: 'no_bank_account',
          field: 'bankAccountId',
          message: 'Choose a saved bank account',
        });
      }
      await auth.security.demandProof(user, { password, code });
      const route = {
        method: 'bank',
        reference: newReference(),
        bankAccountId,
        destination: describeBankAccount(bank),
      };
      return (book, unsettled) => {
        refuseUnlessWithdrawable(book, unsettled, { amount, currency });
        const transfer = newTransfer(book, { kind: 'withdrawal', amount, currency, ...route });
        return { ...transfer, heldCash: transfer.amount };
      };
    },
  };

  async function prepareLive({ id, userId }, transaction) {
    await auth.users.lock(userId, transaction);
    return readUnsettled(context, id, transaction);
  }

  return async (user, body, idempotency) => {
    const isLive = (await accounts.owned(user, body.accountId)).kind === 'live';
    if (!isLive && body.kind !== 'fx')
      throw forbidden('demo_account', 'A demo account can only convert currency');
    // A retry is answered before its proof is checked, since the first try spent the code.
    const first =
      idempotency &&
      (await db.findOne(db.models.IdempotencyKey, { where: { id: idempotency.id } }));
    if (first) return replay(first, idempotency);

    const decide = await kinds[body.kind](user, body);
    const options = { userId: user.id, idempotency, prepare: isLive ? prepareLive : undefined };
    return books.run(
      body.accountId,
      (book, unsettled) => record(book, decide(book, unsettled)),
      options,
    );
  };
}
