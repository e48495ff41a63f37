import { createCipher } from '../files/cipher.js';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { againstRule, conflict, notFound } from '../platform/refusal.js';
import { refuseUnlessKnown } from './eligibility.js';

const MOST_SAVED = 20;

export const describeBankAccount = ({ bankName, lastDigits }) => `${bankName} ending ${lastDigits}`;

const present = ({ userId, sealedNumber, removedAt, ...shown }) => shown;

/** Where withdrawals go. Each is in the name on the customer's ID, and its number is encrypted. */
export function createBankAccounts({ db, auth, kyc, clock, settings }) {
  const { BankAccount } = db.models;
  const cipher = createCipher(settings.SECRET_KEY, 'bank accounts');
  const numberOf = ({ sealedNumber }) => cipher.openText(sealedNumber);
  const savedBy = (userId, transaction) =>
    db.find(BankAccount, {
      where: { userId, removedAt: null },
      order: [['id', 'DESC']],
      transaction,
    });

  function refuseUnlessNew(saved, { accountNumber, swiftCode }) {
    if (saved.some((row) => row.swiftCode === swiftCode && numberOf(row) === accountNumber)) {
      throw conflict('already_saved', 'You have already saved this account', 'accountNumber');
    }
    if (saved.length < MOST_SAVED) return;
    throw againstRule({
      code: 'too_many',
      message: `You can save ${MOST_SAVED} bank accounts. Remove one first`,
    });
  }

  return {
    list: async (user) => (await savedBy(user.id)).map(present),

    /** For the operator who pays: accounts with their whole `accountNumber`, removed ones too. */
    async open(ids) {
      const rows = await db.find(BankAccount, { where: { id: ids } });
      return rows.map((row) => ({ ...present(row), accountNumber: numberOf(row) }));
    },

    async add(user, { bankName, swiftCode, accountNumber, ...proof }) {
      refuseUnlessKnown(user);
      await auth.security.demandProof(user, proof);
      const row = {
        id: newId(),
        userId: user.id,
        holderName: (await kyc.latestOf(user.id)).legalName,
        bankName,
        swiftCode,
        sealedNumber: cipher.sealText(accountNumber),
        lastDigits: accountNumber.slice(-4),
        createdAt: toInstant(clock.now()),
      };
      await db.write(async (transaction) => {
        await auth.users.lock(user.id, transaction);
        refuseUnlessNew(await savedBy(user.id, transaction), { accountNumber, swiftCode });
        await BankAccount.create(row, { transaction });
        await auth.security.warn(user, 'A bank account was added for withdrawals', transaction);
      });
      return present(row);
    },

    async remove(user, id) {
      const where = { id, userId: user.id, removedAt: null };
      const [removed] = await db.write((transaction) =>
        BankAccount.update({ removedAt: toInstant(clock.now()) }, { where, transaction }),
      );
      if (!removed) throw notFound('Bank account');
    },
  };
}
