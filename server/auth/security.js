import { Op } from 'sequelize';
import { againstRule } from '../platform/refusal.js';
import { TRIES_ON_AN_ACCOUNT, hashPassword, isPasswordOf } from './passwords.js';

const refusePassword = (code, message) => againstRule({ code, field: 'password', message });

const proofClaimOf = ({ id, phone, email }) => ({
  purpose: 'proof',
  to: phone ?? email,
  userId: id,
});

/** What protects a customer from someone who holds their unlocked phone. */
export function createSecurity({ db, messaging, rateLimits }, { users, sessions, codes }) {
  /** Refuses unless `password` or `code` is right. It is no 401, which would sign the app out. */
  async function demandProof(user, { password, code }) {
    if (code) return codes.spend(proofClaimOf(user), code);
    if (!password) throw refusePassword('proof_needed', 'Enter your password to confirm');
    await rateLimits.take(TRIES_ON_AN_ACCOUNT, user.id);
    if (!(await isPasswordOf(user, password)))
      throw refusePassword('wrong_password', 'Wrong password');
  }

  /** Mails the news of a sensitive change. */
  function warn({ email }, news, transaction) {
    const text = `${news}.\nIf this was not you, reset your Aliquot password at once.`;
    return messaging.send('mail', { to: email, subject: news, text }, transaction);
  }

  return {
    demandProof,
    warn,

    async sendProofCode(user) {
      const claim = proofClaimOf(user);
      await codes.send(user.phone ? 'sms' : 'mail', claim);
      return { sentTo: claim.to };
    },

    /** Ends every token but the one that asks. */
    async changePassword({ user, tokenHash }, { newPassword, ...proof }) {
      await demandProof(user, proof);
      const passwordHash = await hashPassword(newPassword);
      await db.write(async (transaction) => {
        await users.update(user.id, { passwordHash }, transaction);
        await sessions.end(user.id, { tokenHash: { [Op.ne]: tokenHash } }, transaction);
        await warn(user, 'Your password was changed', transaction);
      });
    },
  };
}
