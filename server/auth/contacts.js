import { toInstant } from '../platform/clock.js';
import { readPhone } from './phone-numbers.js';
import { presentUser, refuseIfTaken } from './users.js';

/** A user's e-mail address and phone number. Each is taken only with a code that was sent to it. */
export function createContacts({ db, clock }, { users, codes, security }) {
  const save = (user, changes, news) =>
    db.write(async (transaction) => {
      if (news) await security.warn(user, news, transaction);
      return presentUser(await users.update(user.id, changes, transaction));
    });

  return {
    async sendEmailCode(user, { email = user.email, ...proof }) {
      if (email !== user.email) await security.demandProof(user, proof);
      await codes.send('mail', { purpose: 'email', to: email, userId: user.id });
      return { sentTo: email };
    },

    async verifyEmail(user, { email = user.email, code }) {
      await codes.spend({ purpose: 'email', to: email, userId: user.id }, code);
      const news = email !== user.email && 'Your e-mail address was changed';
      return save(user, { email, emailVerifiedAt: toInstant(clock.now()) }, news).catch(
        refuseIfTaken('email', 'This address belongs to another account'),
      );
    },

    async sendPhoneCode(user, { phone, country, ...proof }) {
      const to = await readPhone({ phone, country });
      await security.demandProof(user, proof);
      await codes.send('sms', { purpose: 'phone', to, userId: user.id });
      return { sentTo: to };
    },

    async linkPhone(user, { code, ...typed }) {
      const phone = await readPhone(typed);
      await codes.spend({ purpose: 'phone', to: phone, userId: user.id }, code);
      return save(user, { phone }, 'A phone number was linked to your account').catch(
        refuseIfTaken('phone', 'This number is linked to another account. Remove it there first'),
      );
    },

    unlinkPhone: (user) =>
      save(user, { phone: null }, user.phone && 'The phone number was removed from your account'),
  };
}
