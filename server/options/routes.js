import { z } from 'zod';
import { Account } from '../accounts/routes.js';
import { Instrument } from '../market/shapes.js';
import { date, figure, instant, symbol } from '../platform/http/shapes.js';

const count = z.int().min(0);

const Side = z
  .strictObject({
    symbol,
    bid: figure.nullable(),
    ask: figure.nullable(),
    volume: count.nullable(),
    openInterest: count.nullable(),
    sequence: count.describe('That of the quote, or 0 without one'),
  })
  .nullable();

const Chain = z.strictObject({
  underlying: symbol,
  spot: figure.nullable().describe("The underlying's last price"),
  expiries: z.array(z.strictObject({ date, daysLeft: count })),
  expiry: date.nullable(),
  strikes: z.array(z.strictObject({ strike: figure, call: Side, put: Side })),
});

const Contract = z.strictObject({
  instrument: Instrument,
  closesAt: instant,
  daysLeft: count,
  hasEnded: z.boolean(),
  rate: figure.describe('The yearly risk-free rate, as a fraction'),
  dividendYield: figure.describe("The underlying's, as a fraction"),
});

export const optionRoutes = ({ requests, chain, contract }) => [
  {
    method: 'post',
    path: '/accounts/:id/options',
    access: 'customer',
    summary: 'Enable options: at once in demo, and once the operator approves in a live account',
    body: z.object({
      acknowledged: z.literal(true, 'must be true, to accept the risk of options'),
    }),
    reply: Account,
    handle: ({ user, params }) => requests.ask(user, params.id),
  },
  {
    method: 'get',
    path: '/accounts/:id/options',
    access: 'customer',
    summary: "How far an account's request for options has come",
    reply: z.strictObject({
      state: z.enum(['none', 'pending', 'approved', 'rejected']),
      reason: z.string().nullable(),
    }),
    handle: ({ user, params }) => requests.stateOf(user, params.id),
  },
  {
    method: 'get',
    path: '/options/chains/:symbol',
    access: 'customer',
    summary: "An underlying's expiries, and the strikes of the nearest or of the one named",
    params: z.object({ symbol }),
    query: z.object({ expiry: date.optional() }),
    reply: Chain,
    handle: ({ params, query }) => chain(params.symbol, query.expiry),
  },
  {
    method: 'get',
    path: '/options/contracts/:symbol',
    access: 'customer',
    summary: 'One contract, with its time left and the rates that its Greeks rest on',
    params: z.object({ symbol }),
    reply: Contract,
    handle: ({ params }) => contract(params.symbol),
  },
];
