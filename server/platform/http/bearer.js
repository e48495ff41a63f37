import { Refusal } from '../refusal.js';
import { isSameSecret } from '../secrets.js';

export const bearerTokenOf = (request) =>
  request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];

/** A guard that admits the holder of a configured token, and nobody while there is none. */
export const tokenGuard = (expected) => (request) => {
  const given = bearerTokenOf(request);
  if (expected && given && isSameSecret(given, expected)) return {};
  throw new Refusal(401, 'wrong_token', 'This route needs its own bearer token');
};
