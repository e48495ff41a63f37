import { randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@aliquot/core/credentials';
import { Op, literal } from 'sequelize';
import { toInstant } from '../platform/clock.js';
import { againstRule } from '../platform/refusal.js';
import { deriveKey, sign } from '../platform/secrets.js';

const LIFE_MINUTES = 10;
const MOST_TRIES = 5;
const RATES = [
  { name: 'codes', most: 5, perSeconds: 900 },
  { name: 'codes-a-day', most: 20, perSeconds: 86_400 },
];

const PURPOSES = {
  signIn: 'sign in',
  reset: 'reset your password',
  email: 'verify your e-mail address',
  phone: 'link this phone number',
  proof: 'confirm a change or a withdrawal',
};

export const wrongCode = () =>
  againstRule({
    code: 'wrong_code',
    field: 'code',
    message: 'That code is wrong or has expired. Check it, or ask for a new one',
  });

const messageOf = (purpose, to, code) => ({
  to,
  subject: `Your Aliquot code to ${PURPOSES[purpose]}`,
  text: `${code} is your Aliquot code to ${PURPOSES[purpose]}.\nIt lasts ${LIFE_MINUTES} minutes. Never share it, not even with us.`,
});

/**
 * Single-use codes, on the wall clock. A `claim` is `{purpose, to, userId?}`: what a code is for and
 * where it goes. A claim has one code at a time, of which only a keyed hash is stored.
 */
export function createCodes({ db, settings, messaging, rateLimits }) {
  const { Code } = db.models;
  const key = deriveKey(settings.SECRET_KEY, 'codes');
  const idOf = ({ purpose, to, userId }) => sign(key, JSON.stringify([purpose, to, userId]));

  return {
    /** A code that `isWithheld` costs the same work and counts the same, but goes to nobody. */
    async send(channel, claim, { isWithheld } = {}) {
      messaging.refuseWithout(channel);
      const { purpose, to } = claim;
      for (const rate of RATES) await rateLimits.take(rate, idOf({ purpose, to }));

      const id = idOf(claim);
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const expiresAt = toInstant(Date.now() + LIFE_MINUTES * 60_000);
      await db.write(async (transaction) => {
        await db.saveAll(
          Code,
          [{ id, hash: sign(key, id + code), tries: 0, expiresAt }],
          transaction,
        );
        if (!isWithheld) await messaging.send(channel, messageOf(purpose, to, code), transaction);
      });
    },

    /** Uses a code up, or counts a wrong try and refuses. */
    async spend(claim, code) {
      const id = idOf(claim);
      const usable = {
        id,
        tries: { [Op.lt]: MOST_TRIES },
        expiresAt: { [Op.gt]: toInstant(Date.now()) },
      };
      const isRight = await db.write(async (transaction) => {
        const oneMore = { tries: literal('tries + 1') };
        const [counted] = await Code.update(oneMore, { where: usable, transaction });
        return counted && Code.destroy({ where: { id, hash: sign(key, id + code) }, transaction });
      });
      if (!isRight) throw wrongCode();
    },
  };
}
