import { z } from 'zod';
import { PHONE, PROOF, User, code, displayName, email, mode, newPassword } from './shapes.js';
import { presentUser } from './users.js';

const SENDS_CODE = {
  method: 'post',
  access: 'customer',
  rate: { name: 'codes-for-a-user', most: 20, perSeconds: 3600 },
  reply: z.strictObject({ sentTo: z.string() }),
};

export const profileRoutes = ({ db }, { users, security }) => [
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
  {
    ...SENDS_CODE,
    path: '/me/proof-code',
    summary: 'Send a code that stands in for the password in one sensitive request',
    handle: ({ user }) => security.sendProofCode(user),
  },
  {
    method: 'put',
    path: '/me/password',
    access: 'customer',
    summary: 'Change the password, and end every other token',
    body: z.object({ ...PROOF, newPassword }),
    handle: ({ user, tokenHash, body }) => security.changePassword({ user, tokenHash }, body),
  },
];

export const contactRoutes = (contacts) => [
  {
    ...SENDS_CODE,
    path: '/me/email-code',
    summary: 'Mail a code to the present address or, with proof, to a new one',
    body: z.object({ email: email.optional(), ...PROOF }),
    handle: ({ user, body }) => contacts.sendEmailCode(user, body),
  },
  {
    method: 'put',
    path: '/me/email',
    access: 'customer',
    summary: 'Verify an address with its code, and take it if it is new',
    body: z.object({ email: email.optional(), code }),
    reply: User,
    handle: ({ user, body }) => contacts.verifyEmail(user, body),
  },
  {
    ...SENDS_CODE,
    path: '/me/phone-code',
    summary: 'With proof, text a code to a number that is to be linked',
    body: z.object({ ...PHONE, ...PROOF }),
    handle: ({ user, body }) => contacts.sendPhoneCode(user, body),
  },
  {
    method: 'put',
    path: '/me/phone',
    access: 'customer',
    summary: 'Link a number with its code',
    body: z.object({ ...PHONE, code }),
    reply: User,
    handle: ({ user, body }) => contacts.linkPhone(user, body),
  },
  {
    method: 'delete',
    path: '/me/phone',
    access: 'customer',
    summary: 'Remove the linked number',
    reply: User,
    handle: ({ user }) => contacts.unlinkPhone(user),
  },
];
