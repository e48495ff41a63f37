import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '../platform/refusal.js';

export const TRIES_FROM_AN_ADDRESS = { name: 'sign-in-ip', most: 60, perSeconds: 60 };
export const TRIES_ON_AN_ACCOUNT = { name: 'sign-in-account', most: 20, perSeconds: 300 };

export const wrongCredentials = () =>
  new Refusal(401, 'wrong_credentials', 'Wrong e-mail address or password');

export const hashPassword = (password) => hash(password);

/** An unknown `holder` costs a hash too, so that timing does not tell who has an account. */
export const isPasswordOf = (holder, password) =>
  holder?.passwordHash ? verify(holder.passwordHash, password) : hash(password).then(() => false);
