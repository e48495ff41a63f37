import { toInstant } from '../../platform/clock.js';
import { Refusal } from '../../platform/refusal.js';
import { digest } from '../../platform/secrets.js';
import { startHarness } from '../support/harness.js';
import { auditAll, overdueIn } from './checks.js';
import { nextCommand } from './commands.js';
import { createCustomers } from './customers.js';
import { Exchange } from './exchange.js';
import { InjectedFault, crashAt, withFailingCommits } from './faults.js';
import { createRandom } from './random.js';

const AUDITS = 5;
// prettier-ignore
const EVENTS = {
  pause: 64, nextSession: 12, halt: 4, finalDay: 0.5, restart: 0.5, outage: 1, crash: 1.5,
  split: 3, dividend: 3, delisting: 0.7, listing_cancelled: 1,
};

const inOrder = (map) => [...map.keys()].sort().map((key) => map.get(key));

const viewOf = (book) => ({
  accountId: book.account.id,
  balances: inOrder(book.balances),
  positions: new Map(book.positions),
  orders: inOrder(book.orders),
});

/** An account without its ids, which differ from run to run. */
const essenceOf = ({ balances, positions, orders }) => [
  balances.map(({ available, held, realised }) => [available, held, realised]),
  inOrder(positions).map(({ symbol, qty, avgCost }) => [symbol, qty, avgCost]),
  orders.map(({ symbol, status, qty, filledQty }) => [symbol, status, qty, filledQty]),
];

/**
 * In each round every account sends one command, all at once and along with the quotes, and then one
 * thing happens in the world. Accounts do not affect each other, so timing cannot change the outcome.
 */
class Simulation {
  faults = [];
  counts = {};
  sent = 0;

  constructor(harness, seed) {
    this.harness = harness;
    this.random = createRandom(`${seed} world`);
    this.exchange = new Exchange(harness, this.random);
  }

  get context() {
    return this.harness.context;
  }

  count(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  /** Jobs and matching have no caller to fail, so what they log is a fault. */
  watchLog() {
    this.context.log.error = ({ err, ...details }, message) => {
      if (err instanceof InjectedFault) return;
      this.faults.push(`${message}: ${err?.stack ?? JSON.stringify(details)}`);
    };
  }

  /** Sends commands together, and gives those that got no answer. */
  async send(commands) {
    const outcomes = await Promise.allSettled(commands.map(({ send }) => send()));
    await this.context.books.settle();
    return commands.filter(({ name, customer }, index) => {
      const { reason } = outcomes[index];
      if (reason instanceof InjectedFault) return true;
      this.count(reason ? `refused ${reason.code}` : name);
      if (reason && !(reason instanceof Refusal))
        this.faults.push(`${customer.name}: ${reason.stack}`);
    });
  }

  async trade(views) {
    const { context, exchange, random } = this;
    const commands = this.customers.map((customer, index) => {
      const turn = { context, exchange, customer, random: customer.random, view: views[index] };
      return { customer, ...nextCommand(turn) };
    });
    this.sent += commands.length;
    if (random.chance(0.05)) {
      const takesEffect = random.chance(0.5);
      this.count(takesEffect ? 'lost commit replies' : 'failed commits');
      const unanswered = await withFailingCommits(context, { takesEffect }, () =>
        this.send(commands),
      );
      await context.settle();
      await this.send(unanswered);
    } else {
      await Promise.all([this.send(commands), exchange.publishQuotes()]);
    }
    await context.settle();
  }

  /** What has yet to happen is favoured, so that a short run meets the rare events too. */
  nextEvent() {
    const unmet = Object.keys(EVENTS).filter((event) => !this.counts[event]);
    return (this.random.chance(0.25) && this.random.pick(unmet)) || this.random.weighted(EVENTS);
  }

  async happen(event) {
    const { harness, exchange, random } = this;
    const { timeTravel, clock } = this.context;
    const events = {
      pause: () => timeTravel.advanceTo(clock.now() + random.size(30) * 1000),
      nextSession: () => timeTravel.advanceTo(exchange.nextSessionMs()),
      halt: () => exchange.toggleHalt(),
      finalDay: () => exchange.moveFinalDay(),
      restart: () => harness.restart(),
      outage: () => harness.restart(toInstant(exchange.nextSessionMs())),
      crash: () => crashAt(harness, exchange.nextSessionMs(), random.size(60)),
    };
    this.count(event);
    await (events[event]?.() ?? exchange.announce(event));
    await harness.settle();
    await exchange.restock();
    await exchange.publishRates();
    await harness.settle();
  }

  async look() {
    const { context, customers } = this;
    const views = await Promise.all(
      customers.map((each) => context.books.run(each.accountId, viewOf)),
    );
    views.forEach((view, index) => {
      for (const fault of overdueIn(context, view))
        this.faults.push(`${customers[index].name}: ${fault}`);
    });
    return views;
  }

  async run(commands, onAudit) {
    let views = await this.look();
    for (let audit = 1; audit <= AUDITS && this.faults.length === 0; audit += 1) {
      while (this.sent < (commands * audit) / AUDITS && this.faults.length === 0) {
        await this.trade(views);
        await this.happen(this.nextEvent());
        views = await this.look();
      }
      this.faults.push(...(await auditAll(this.context, this.customers)));
      onAudit?.({ sent: this.sent, now: this.harness.now });
    }
    const { LedgerEntry } = this.context.db.models;
    const entries = await LedgerEntry.count({ group: ['kind'] });
    return {
      sent: this.sent,
      faults: this.faults,
      counts: this.counts,
      entries: Object.fromEntries(entries.map(({ kind, count }) => [kind, count])),
      fingerprint: digest(JSON.stringify(views.map(essenceOf))),
    };
  }
}

/**
 * Drives a real server with random commands, and stops at the first `faults`. Also gives the `counts`
 * of what happened, the ledger's `entries` by kind, and a `fingerprint` that the seed and size fix.
 */
export async function simulate({ seed, commands, onAudit }) {
  const harness = await startHarness({ checksReplies: false });
  try {
    const simulation = new Simulation(harness, seed);
    // A restart settles before it returns, so each new server's log is caught here.
    const { settle } = harness;
    harness.settle = () => {
      simulation.watchLog();
      return settle();
    };
    await simulation.happen('pause');
    // A longer run has more rounds, and far more accounts, since big batches are the cheap ones.
    const users = Math.ceil(commands ** (2 / 3) / 10);
    simulation.customers = await createCustomers(harness.context, seed, users);
    return await simulation.run(commands, onAudit);
  } finally {
    await harness.stop();
  }
}
