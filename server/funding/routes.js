import { z } from 'zod';
import { PAGE_QUERY } from '../platform/http/paging.js';
import { id } from '../platform/http/shapes.js';
import { idempotencyOf } from '../platform/idempotency.js';
import {
  BankAccount,
  CardResult,
  NewBankAccount,
  Transfer,
  TransferRequest,
  Withdrawable,
} from './shapes.js';

export const transferRoutes = (funding) => [
  {
    method: 'post',
    path: '/transfers',
    access: 'customer',
    summary: 'Deposit, withdraw or convert. Takes an Idempotency-Key header',
    rate: { name: 'transfers', most: 120, perSeconds: 60 },
    body: TransferRequest,
    status: 201,
    reply: Transfer,
    handle({ request, user, body }) {
      // The key's fingerprint is stored, so the password is no part of it.
      const { password, code, ...terms } = body;
      return funding.request(user, body, idempotencyOf({ request, user, body: terms }));
    },
  },
  {
    method: 'get',
    path: '/transfers',
    access: 'customer',
    summary: "An account's deposits, withdrawals and conversions",
    query: z.object({ accountId: id, ...PAGE_QUERY }),
    reply: z.array(Transfer),
    handle: ({ user, query }) => funding.list(user, query),
  },
  {
    method: 'get',
    path: '/withdrawable',
    access: 'customer',
    summary: "An account's settled cash in each currency, and when the rest settles",
    rate: { name: 'withdrawable', most: 240, perSeconds: 60 },
    query: z.object({ accountId: id }),
    reply: z.array(Withdrawable),
    handle: ({ user, query }) => funding.withdrawable(user, query.accountId),
  },
  {
    method: 'get',
    path: '/transfers/:id',
    access: 'customer',
    summary: 'One transfer',
    reply: Transfer,
    handle: ({ user, params }) => funding.get(user, params.id),
  },
  {
    method: 'delete',
    path: '/transfers/:id',
    access: 'customer',
    summary: 'Cancel a deposit that has not been paid',
    reply: Transfer,
    handle: ({ user, params }) => funding.cancel(user, params.id),
  },
  {
    method: 'post',
    path: '/payments/card',
    access: 'public',
    summary: "The card page's signed result. A repeat credits nothing more",
    body: CardResult,
    handle: ({ body }) => funding.receiveCardResult(body),
  },
];

export const bankAccountRoutes = (bankAccounts) => [
  {
    method: 'get',
    path: '/bank-accounts',
    access: 'customer',
    summary: 'The saved bank accounts',
    reply: z.array(BankAccount),
    handle: ({ user }) => bankAccounts.list(user),
  },
  {
    method: 'post',
    path: '/bank-accounts',
    access: 'customer',
    summary: "With proof, save a bank account that is in the customer's own name",
    body: NewBankAccount,
    status: 201,
    reply: BankAccount,
    handle: ({ user, body }) => bankAccounts.add(user, body),
  },
  {
    method: 'delete',
    path: '/bank-accounts/:id',
    access: 'customer',
    summary: 'Remove a saved bank account',
    handle: ({ user, params }) => bankAccounts.remove(user, params.id),
  },
];
