import { z } from 'zod';
import { readInput } from '../platform/http/input.js';
import { TRIES_FROM_AN_ADDRESS } from './passwords.js';
import { PHONE, User, code, displayName, email, newPassword, password } from './shapes.js';

const SignedIn = z.strictObject({ token: z.string(), user: User });
const PasswordLogin = z.object({ email, password });
const PhoneLogin = z.object({ ...PHONE, code });

const VISITOR_POST = { method: 'post', access: 'public', rate: TRIES_FROM_AN_ADDRESS };

export const authRoutes = ({ db }, { entry, sessions }) => [
  {
    ...VISITOR_POST,
    path: '/auth/register',
    summary: 'Create a user and sign in',
    body: z.object({ email, password: newPassword, displayName }),
    status: 201,
    reply: SignedIn,
    handle: ({ body }) => entry.register(body),
  },
  {
    ...VISITOR_POST,
    path: '/auth/login',
    summary: 'Sign in with email and password, or with phone and code',
    body: PasswordLogin.extend(PhoneLogin.shape).partial(),
    reply: SignedIn,
    handle: ({ body }) =>
      body.phone === undefined
        ? entry.withPassword(readInput(PasswordLogin, body))
        : entry.withPhoneCode(readInput(PhoneLogin, body)),
  },
  {
    ...VISITOR_POST,
    path: '/auth/phone-code',
    summary: 'Text a sign-in code to a linked number. Any other number gets the same reply',
    body: z.object(PHONE),
    handle: ({ body }) => entry.sendPhoneCode(body),
  },
  {
    ...VISITOR_POST,
    path: '/auth/reset-code',
    summary: "Mail a reset code to a user's address. Any other address gets the same reply",
    body: z.object({ email }),
    handle: ({ body }) => entry.sendResetCode(body),
  },
  {
    ...VISITOR_POST,
    path: '/auth/reset',
    summary: 'Set a new password with a reset code, end every token and sign in',
    body: z.object({ email, code, password: newPassword }),
    reply: SignedIn,
    handle: ({ body }) => entry.withNewPassword(body),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'customer',
    summary: 'End this token and its sockets',
    handle: ({ user, tokenHash }) =>
      db.write((transaction) => sessions.end(user.id, { tokenHash }, transaction)),
  },
];
