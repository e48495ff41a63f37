import { notEmpty } from '../accounts/closing.js';
import { createBankAccounts } from './bank-accounts.js';
import { BankAccount, Transfer } from './models.js';
import { CARD_LAPSE_JOB, createOutcomes } from './outcomes.js';
import { createQueries } from './queries.js';
import { createRequests } from './requests.js';
import { bankAccountRoutes, transferRoutes } from './routes.js';
import { railsOf } from './settings.js';
import { recorderFor } from './transfer-rows.js';

export { settings } from './settings.js';
export const models = { BankAccount, Transfer };

export function create(context) {
  const { db, jobs, auth, accounts } = context;
  const rails = railsOf(context);
  const record = recorderFor(rails);
  const bankAccounts = createBankAccounts(context);
  const service = {
    bankAccounts,
    request: createRequests(context, { rails, record, bankAccounts }),
    ...createOutcomes(context, { rails, record }),
    ...createQueries(context, rails),
  };

  jobs.define(CARD_LAPSE_JOB, service.lapse, { lane: 'funding' });
  accounts.onReset((accountId, transaction) =>
    db.models.Transfer.destroy({ where: { accountId }, transaction }),
  );
  auth.onClose(async (userId, transaction) => {
    const owned = await db.find(db.models.Account, { where: { userId }, transaction });
    const where = { accountId: owned.map(({ id }) => id), status: 'pending' };
    if (await db.findOne(db.models.Transfer, { where, transaction })) {
      throw notEmpty('A transfer is still under way. Close your account once it has ended');
    }
  });

  return {
    service,
    capabilities: { bankDeposits: Boolean(rails.bank), cardDeposits: Boolean(rails.card) },
    routes: [...transferRoutes(service), ...bankAccountRoutes(bankAccounts)],
  };
}
