import { hash, verify } from '@node-rs/argon2';
import { boundedLine } from '../platform/admission.js';
import { Refusal } from '../platform/refusal.js';

export const TRIES_FROM_AN_ADDRESS = { name: 'sign-in-ip', most: 600, perSeconds: 60 };
export const TRIES_ON_AN_ACCOUNT = { name: 'sign-in-account', most: 20, perSeconds: 300 };

export const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password');

// Hashes share four threads with SQLite, so a flood of sign-ins must not take them all.
const inTurn = boundedLine({ atOnce: 2, mostWaiting: 500 });

export const hashPassword = (password) => inTurn(() => hash(password));

/** An unknown `holder` costs a hash too, so that timing does not tell who has an account. */
export const isPasswordOf = (holder, password) =>
  inTurn(() =>
    holder?.passwordHash ? verify(holder.passwordHash, password) : hash(password).then(() => false),
  );
