import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';
import { wrongCode } from './codes.js';
import { TRIES_ON_AN_ACCOUNT, hashPassword, isPasswordOf, wrongCredentials } from './passwords.js';
import { readPhone } from './phone-numbers.js';
import { presentUser, refuseIfTaken } from './users.js';

/** The ways in for a visitor. Each ends in `{token, user}`. */
export function createEntry({ db, clock, rateLimits }, { users, sessions, codes, security }) {
  const { User } = db.models;
  const findBy = (where) => db.findOne(User, { where });

  async function admit(user, transaction) {
    return { token: await sessions.open(user.id, transaction), user: presentUser(user) };
  }

  return {
    async register({ email, password, displayName }) {
      const id = newId();
      const passwordHash = await hashPassword(password);
      const start = { mode: 'lite', kycState: 'none', createdAt: toInstant(clock.now()) };
      return db
        .write(async (transaction) => {
          await User.create({ id, email, passwordHash, displayName, ...start }, { transaction });
          return admit(await users.get(id, transaction), transaction);
        })
        .catch(refuseIfTaken('email', 'This e-mail address has an account. Sign in instead'));
    },

    async withPassword({ email, password }) {
      await rateLimits.take(TRIES_ON_AN_ACCOUNT, email);
      const checked = await findBy({ email });
      if (!(await isPasswordOf(checked, password))) throw wrongCredentials();
      return db.write(async (transaction) => {
        const user = await users.lock(checked.id, transaction);
        // The password may have been changed while it was being checked.
        if (user.passwordHash !== checked.passwordHash) throw wrongCredentials();
        return admit(user, transaction);
      });
    },

    async sendPhoneCode(typed) {
      const phone = await readPhone(typed);
      const isWithheld = !(await findBy({ phone }));
      await codes.send('sms', { purpose: 'signIn', to: phone }, { isWithheld });
    },

    async withPhoneCode({ code, ...typed }) {
      const phone = await readPhone(typed);
      await codes.spend({ purpose: 'signIn', to: phone }, code);
      const user = await findBy({ phone });
      if (!user) throw wrongCode();
      return db.write(async (transaction) =>
        admit(await users.lock(user.id, transaction), transaction),
      );
    },

    async sendResetCode({ email }) {
      const isWithheld = !(await findBy({ email }));
      await codes.send('mail', { purpose: 'reset', to: email }, { isWithheld });
    },

    async withNewPassword({ email, code, password }) {
      await codes.spend({ purpose: 'reset', to: email }, code);
      const user = await findBy({ email });
      if (!user) throw wrongCode();
      // Someone else may have registered with this address. Their phone must not stay a way in.
      const takeover = !user.emailVerifiedAt && {
        emailVerifiedAt: toInstant(clock.now()),
        phone: null,
      };
      const changes = { passwordHash: await hashPassword(password), ...takeover };
      return db.write(async (transaction) => {
        const changed = await users.update(user.id, changes, transaction);
        await sessions.end(user.id, {}, transaction);
        await security.warn(user, 'Your password was reset', transaction);
        return admit(changed, transaction);
      });
    },
  };
}
