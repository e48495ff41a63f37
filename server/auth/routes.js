import { checkDisplayName, checkEmail, checkPassword } from '@aliquot/core/credentials';
import { z } from 'zod';
import { id, instant, ruled, text } from '../platform/http/shapes.js';
import { presentUser } from './users.js';

const TRIES_FROM_AN_ADDRESS = { name: 'sign-in-ip', most: 60, perSeconds: 60 };
const TRIES_ON_AN_ACCOUNT = { name: 'sign-in-account', most: 20, perSeconds: 300 };

const mode = z.enum(['lite', 'pro']);
const email = ruled(text(300).trim().toLowerCase(), checkEmail);
const displayName = ruled(text(300).trim(), checkDisplayName);

const User = z.strictObject({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  displayName: z.string(),
  mode,
  kycState: z.enum(['none', 'pending', 'approved', 'rejected']),
  kycRejectReason: z.string().nullable(),
  emailVerifiedAt: instant.nullable(),
  createdAt: instant,
});
const SignedIn = z.strictObject({ token: z.string(), user: User });

export const authRoutes = ({ db, rateLimits }, { users, sessions }) => [
  {
    method: 'post',
    path: '/auth/register',
    access: 'public',
    summary: 'Create a user and sign in',
    rate: TRIES_FROM_AN_ADDRESS,
    body: z.object({ email, password: ruled(text(300), checkPassword), displayName }),
    status: 201,
    reply: SignedIn,
    handle: ({ body }) => users.register(body),
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in',
    rate: TRIES_FROM_AN_ADDRESS,
    body: z.object({ email, password: text(300) }),
    reply: SignedIn,
    async handle({ body }) {
      await rateLimits.take(TRIES_ON_AN_ACCOUNT, body.email);
      return users.signInWithPassword(body);
    },
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'customer',
    summary: 'End this token and its sockets',
    handle: ({ user, tokenHash }) =>
      db.write((transaction) => sessions.end(user.id, { tokenHash }, transaction)),
  },
  {
    method: 'get',
    path: '/me',
    access: 'customer',
    summary: 'The signed-in user',
    reply: User,
    handle: ({ user }) => presentUser(user),
  },
  {
    method: 'patch',
    path: '/me',
    access: 'customer',
    summary: 'Change the mode or the display name',
    body: z.object({ mode, displayName }).partial(),
    reply: User,
    handle: ({ user, body }) =>
      db.write((transaction) => users.update(user.id, body, transaction)).then(presentUser),
  },
];
