import { hash } from '@node-rs/argon2';
import { toInstant } from '../../platform/clock.js';
import { newId } from '../../platform/ids.js';
import { createRandom } from './random.js';

export const PASSWORD = 'simulated customer';

const QUICK_HASH = { memoryCost: 8, timeCost: 1 };
const BANK = { holderName: 'A', bankName: 'B', swiftCode: 'C', sealedNumber: 'D', lastDigits: '1' };
const OPENING_CASH = { USD: '50000', HKD: '200000', SGD: '30000' };

async function openLive({ db, accounts, funding }, user) {
  const accountId = await db.write((transaction) => accounts.ensure(user.id, 'live', transaction));
  for (const [currency, amount] of Object.entries(OPENING_CASH)) {
    const deposit = { accountId, kind: 'deposit', method: 'bank', currency, amount };
    await funding.decide((await funding.request(user, deposit)).id, {});
  }
  return accountId;
}

async function openDemo({ accounts, funding }, user) {
  const { id: accountId } = await accounts.openDemo(user);
  for (const toCurrency of ['HKD', 'SGD', 'HKD']) {
    await funding.request(user, {
      accountId,
      kind: 'fx',
      currency: 'USD',
      amount: '15000',
      toCurrency,
    });
  }
  return accountId;
}

/**
 * Approved users, each with a demo and a live account. A customer is one of those accounts, and
 * counts the orders and transfers that it was told it has.
 */
export async function createCustomers(context, seed, userCount) {
  const { db, books, clock } = context;
  const createdAt = toInstant(clock.now());
  const passwordHash = await hash(PASSWORD, QUICK_HASH);
  const known = { mode: 'pro', kycState: 'approved', emailVerifiedAt: createdAt, createdAt };
  const users = Array.from({ length: userCount }, (_, index) => ({
    ...known,
    id: newId(),
    email: `customer${index}@example.com`,
    displayName: `Customer ${index}`,
    passwordHash,
  }));
  await db.write(async (transaction) => {
    const banks = users.map(({ id }) => ({ ...BANK, id, userId: id, createdAt }));
    await db.saveAll(db.models.User, users, transaction);
    await db.saveAll(db.models.BankAccount, banks, transaction);
  });

  async function open(user, kind) {
    const accountId = await (kind === 'live' ? openLive : openDemo)(context, user);
    await books.run(accountId, (book) => book.updateAccount({ optionsEnabled: true }));
    const name = `${user.displayName} (${kind})`;
    const random = createRandom(`${seed} ${name}`);
    const acknowledged = { Order: 0, Transfer: 3 };
    return { name, user, kind, accountId, random, acknowledged, planIds: [], transferIds: [] };
  }
  return Promise.all(users.flatMap((user) => [open(user, 'demo'), open(user, 'live')]));
}
