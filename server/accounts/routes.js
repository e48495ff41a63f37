import { z } from 'zod';
import { PROOF } from '../auth/shapes.js';
import { currency, figure, id, instant } from '../platform/http/shapes.js';
import { closeUser } from './closing.js';

const CashBalance = z.strictObject({
  accountId: id,
  currency,
  available: figure,
  held: figure,
  realised: figure,
  feesPaid: figure,
});

export const Account = z.strictObject({
  id,
  userId: id,
  kind: z.enum(['live', 'demo']),
  optionsEnabled: z.boolean(),
  createdAt: instant,
  balances: z.array(CashBalance),
});

export const accountRoutes = (context, accounts) => [
  {
    method: 'get',
    path: '/accounts',
    access: 'customer',
    summary: "The user's accounts, with their cash",
    reply: z.array(Account),
    handle: ({ user }) => accounts.list(user),
  },
  {
    method: 'post',
    path: '/accounts',
    access: 'customer',
    summary: 'Open the demo account. A repeat gives the same one',
    body: z.object({ kind: z.literal('demo') }),
    reply: Account,
    handle: ({ user }) => accounts.openDemo(user),
  },
  {
    method: 'post',
    path: '/accounts/:id/reset',
    access: 'customer',
    summary: 'Take a demo account back to USD 100,000 and nothing else',
    // Each reset has a transaction to itself, which everyone's orders wait behind.
    rate: { name: 'resets', most: 30, perSeconds: 60 },
    reply: Account,
    handle: ({ user, params }) => accounts.reset(user, params.id),
  },
  {
    method: 'post',
    path: '/me/close',
    access: 'customer',
    summary: 'Close the user and end every token. Refused while anything live remains',
    body: z.object(PROOF),
    handle: ({ user, body }) => closeUser(context, user, body),
  },
];
