import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../simulation/random.js';
import { APPLE } from '../support/listings.js';

const RETRY_MS = 100;
const QUOTE_EVERY_MS = 25;
const ACTIONS = { buy: 4, sell: 4, rest: 4, amend: 2, cancel: 3, convert: 1 };

/** A trader's next `[method, path, body]`. */
function nextRequest(trader, random, resting) {
  const { accountId } = trader;
  const order = (fields) => ['POST', '/orders', trader.ticket({ symbol: APPLE.symbol, ...fields })];
  const limitPrice = `1.${random.int(90, 99)}`;
  const requests = {
    buy: () => order({ notionalUsd: String(random.int(1, 9)) }),
    sell: () => order({ side: 'sell', qty: String(random.int(1, 5)) }),
    rest: () => order({ qty: '3', limitPrice, tif: random.pick(['day', 'gtc']) }),
    amend: () => resting[0] && ['PATCH', `/orders/${resting.at(-1)}`, { limitPrice }],
    cancel: () => resting[0] && ['DELETE', `/orders/${resting.pop()}`],
    convert() {
      const terms = { kind: 'fx', currency: 'USD', amount: '1', toCurrency: 'HKD' };
      return ['POST', '/transfers', { accountId, ...terms }];
    },
  };
  return requests[random.weighted(ACTIONS)]() ?? nextRequest(trader, random, resting);
}

/** Traders and a feed that never pause. Each trader keeps what it was `told`, by id. */
export class Load {
  acknowledged = 0;
  unanswered = 0;
  #isOn = true;
  #loops;

  constructor(site, traders) {
    this.#loops = [this.#quote(site), ...traders.map((trader) => this.#trade(site, trader))];
  }

  /** Waits for an answer to each request under way. */
  async stop() {
    this.#isOn = false;
    await Promise.all(this.#loops);
  }

  /** Repeats a request with one key until it is answered, as the app does. */
  async #insist(site, trader, [method, path, body]) {
    const key = { 'idempotency-key': randomUUID() };
    for (let tries = 0; !site.isRemoved; tries += 1) {
      const reply = await trader.request(method, path, body, key).catch(() => null);
      if (reply?.status < 500) return reply;
      if (tries === 0) this.unanswered += 1;
      await sleep(RETRY_MS);
    }
  }

  async #trade(site, trader) {
    const random = createRandom(trader.accountId);
    const resting = [];
    trader.told = new Map();
    while (this.#isOn) {
      const reply = await this.#insist(site, trader, nextRequest(trader, random, resting));
      if (!reply || reply.error) continue;
      this.acknowledged += 1;
      trader.told.set(reply.body.id, reply.body);
      if (reply.status === 201 && reply.body.limitPrice) resting.push(reply.body.id);
    }
  }

  async #quote(site) {
    const random = createRandom('quotes');
    while (this.#isOn) {
      const sizes = random.chance(0.5) ? { bidSize: '2', askSize: '2' } : {};
      await site.quote(`1.${random.int(93, 99)}`, sizes).catch(() => sleep(RETRY_MS));
      await sleep(QUOTE_EVERY_MS);
    }
  }
}
