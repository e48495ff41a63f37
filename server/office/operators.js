import { Op } from 'sequelize';
import { z } from 'zod';
import { TRIES_ON_AN_ACCOUNT, hashPassword, isPasswordOf } from '../auth/passwords.js';
import * as shapes from '../auth/shapes.js';
import { toInstant } from '../platform/clock.js';
import { readInput } from '../platform/http/input.js';
import { newId } from '../platform/ids.js';
import { notFound } from '../platform/refusal.js';
import { digest, randomToken } from '../platform/secrets.js';

const SHIFT_MS = 12 * 3_600_000;
const Login = z.object({ email: shapes.email, password: shapes.newPassword });

async function erase(db, email, transaction) {
  const { Operator, OperatorSignIn } = db.models;
  const operator = await db.findOne(Operator, { where: { email }, transaction });
  if (!operator) return false;
  await OperatorSignIn.destroy({ where: { operatorId: operator.id }, transaction });
  await Operator.destroy({ where: { email }, transaction });
  return true;
}

/** Adds an operator. One who exists gets the new password and is signed out. */
export async function addOperator(db, login) {
  const { email, password } = readInput(Login, login);
  const passwordHash = await hashPassword(password);
  await db.write(async (transaction) => {
    await erase(db, email, transaction);
    await db.models.Operator.create({ id: newId(), email, passwordHash }, { transaction });
  });
}

/** Removes an operator and signs them out. What they did stays in the audit log. */
export async function removeOperator(db, email) {
  const address = readInput(shapes.email, email);
  if (!(await db.write((transaction) => erase(db, address, transaction))))
    throw notFound('Operator');
}

/** Operators' sign-ins, which last a shift on the wall clock. */
export function createOperatorSessions({ db, rateLimits }, audit) {
  const { Operator, OperatorSignIn } = db.models;
  return {
    /** Gives a token, or undefined for a wrong login. */
    async open({ email, password }) {
      await rateLimits.take(TRIES_ON_AN_ACCOUNT, `operator ${email}`);
      const operator = await db.findOne(Operator, { where: { email } });
      if (!(await isPasswordOf(operator, password))) return undefined;

      const token = randomToken();
      const signIn = {
        tokenHash: digest(token),
        operatorId: operator.id,
        expiresAt: toInstant(Date.now() + SHIFT_MS),
      };
      await db.write(async (transaction) => {
        await OperatorSignIn.create(signIn, { transaction });
        await audit.entry(operator, 'Signed in')(transaction);
      });
      return token;
    },

    async find(token) {
      const where = { tokenHash: digest(token), expiresAt: { [Op.gt]: toInstant(Date.now()) } };
      const signIn = await db.findOne(OperatorSignIn, { where });
      return (
        signIn &&
        db.findOne(Operator, { attributes: ['id', 'email'], where: { id: signIn.operatorId } })
      );
    },

    end: (operator, token) =>
      db.write(async (transaction) => {
        await OperatorSignIn.destroy({ where: { tokenHash: digest(token) }, transaction });
        await audit.entry(operator, 'Signed out')(transaction);
      }),
  };
}
