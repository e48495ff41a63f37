// What customers do. Each command makes its choices and gives `send()`, which is called again until
// the server has answered, as the app does. One with nothing to act on gives nothing.
import assert from 'node:assert/strict';
import { CURRENCIES } from '@aliquot/core/instruments';
import { dateIn } from '../../market/calendar/market-time.js';
import { newId } from '../../platform/ids.js';
import { PASSWORD } from './customers.js';
import { randomAmendment, randomAmount, randomTicket } from './tickets.js';

const SHARED = {
  place: 500,
  previewAndPlace: 50,
  placeTwice: 30,
  amend: 120,
  cancel: 110,
  plan: 6,
};
const WEIGHTS = {
  demo: { ...SHARED, convert: 25, reset: 1.5 },
  live: { ...SHARED, convert: 4, transfer: 8, endTransfer: 10 },
};

/** A `send` that carries one key through its retries, and counts the row that it makes once. */
function keyed({ acknowledged }, model, request) {
  const idempotency = { id: newId(), fingerprint: model };
  const count = acknowledged[model] + 1;
  return async () => {
    try {
      const made = await request(idempotency);
      acknowledged[model] = count;
      return made;
    } catch (error) {
      if (model === 'Order' && error.code === 'insufficient_funds') acknowledged.Order = count;
      throw error;
    }
  };
}

const placing = ({ context, customer }, ticket) =>
  keyed(customer, 'Order', (key) => context.trading.orders.place(customer.user, ticket, key));

function transferring({ context, customer, random }, terms) {
  const { user, accountId } = customer;
  const money = { currency: random.pick(CURRENCIES), amount: randomAmount(random, 90_000) };
  const body = { accountId, ...money, ...terms };
  return keyed(customer, 'Transfer', (key) => context.funding.request(user, body, key));
}

const COMMANDS = {
  place: (turn) => placing(turn, randomTicket(turn)),

  previewAndPlace(turn) {
    const ticket = randomTicket(turn);
    const place = placing(turn, ticket);
    let preview;
    return async () => {
      preview ??= await turn.context.trading.orders.preview(turn.customer.user, ticket);
      ticket.previewId = preview.previewId;
      assert.equal((await place()).fee, preview.fee, 'An order took another fee than its preview');
    };
  },

  placeTwice(turn) {
    const place = placing(turn, randomTicket(turn));
    return async () => {
      const [first, second] = await Promise.all([place(), place()]);
      assert.equal(first.id, second.id, 'A double tap placed two orders');
    };
  },

  amend(turn) {
    const order = turn.random.pick(turn.view.orders);
    if (!order) return;
    const changes = randomAmendment(turn, order);
    return () => turn.context.trading.orders.amend(turn.customer.user, order.id, changes);
  },

  cancel({ context, customer, random, view }) {
    const order = random.pick(view.orders);
    return order && (() => context.trading.orders.cancel(customer.user, order.id));
  },

  convert: (turn) => transferring(turn, { kind: 'fx', toCurrency: turn.random.pick(CURRENCIES) }),

  transfer(turn) {
    const { user, transferIds } = turn.customer;
    const route = { method: 'bank', bankAccountId: user.id, password: PASSWORD };
    const send = transferring(turn, {
      kind: turn.random.pick(['deposit', 'withdrawal']),
      ...route,
    });
    return async () => transferIds.push((await send()).id);
  },

  endTransfer({ context, customer, random }) {
    const id = customer.transferIds.shift();
    const decision = random.chance(0.25) ? { failReason: 'The bank sent it back' } : {};
    return id && (() => context.funding.decide(id, decision));
  },

  plan({ context: { autoinvest, clock }, customer, exchange, random }) {
    const { user, accountId, planIds } = customer;
    if (planIds.length > 0 && random.chance(0.7)) {
      const status = random.pick(['active', 'paused', null, null]);
      const id = status ? planIds[0] : planIds.shift();
      return () => (status ? autoinvest.change(user, id, { status }) : autoinvest.remove(user, id));
    }
    const plan = {
      accountId,
      symbol: random.pick(exchange.tradable.filter((row) => row.autoInvestEligible)).symbol,
      amountUsd: randomAmount(random, 5000),
      frequency: random.pick(['daily', 'daily', 'weekly', 'monthly']),
      startDate: dateIn('US', clock.now()),
    };
    const key = { id: newId(), fingerprint: 'Plan' };
    return async () => planIds.push((await autoinvest.create(user, plan, key)).id);
  },

  reset:
    ({ context, customer }) =>
    async () => {
      await context.accounts.reset(customer.user, customer.accountId);
      Object.assign(customer, { acknowledged: { Order: 0, Transfer: 0 }, planIds: [] });
    },
};

/** A customer's next `{name, send}`. `turn` is `{context, exchange, customer, random, view}`. */
export function nextCommand(turn) {
  const name = turn.random.weighted(WEIGHTS[turn.customer.kind]);
  const send = COMMANDS[name](turn);
  return send ? { name, send } : nextCommand(turn);
}
