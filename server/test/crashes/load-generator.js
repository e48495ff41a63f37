import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createRandom } from '../simulation/random.js';
import { waitUntil } from '../support/caller.js';
import { APPLE } from '../support/listings.js';

const MAX_AWAITED_ACKNOWLEDGEMENTS = 60;
const RETRY_DELAY_MS = 100;
const QUOTE_INTERVAL_MS = 25;
const REQUEST_WEIGHTS = { buy: 4, sell: 4, limitBuy: 4, amend: 2, cancel: 3, convert: 1 };

/** Returns a random `[method, path, body]` for `trader`. */
function generateRequest(trader, random, restingIds) {
  const { accountId } = trader;
  const buildOrder = (fields) => [
    'POST',
    '/orders',
    trader.ticket({ symbol: APPLE.symbol, ...fields }),
  ];
  const limitPrice = `1.${random.int(90, 99)}`;
  const builders = {
    buy: () => buildOrder({ notionalUsd: String(random.int(1, 9)) }),
    sell: () => buildOrder({ side: 'sell', qty: String(random.int(1, 5)) }),
    limitBuy: () => buildOrder({ qty: '3', limitPrice, tif: random.pick(['day', 'gtc']) }),
    amend: () => restingIds[0] && ['PATCH', `/orders/${restingIds.at(-1)}`, { limitPrice }],
    cancel: () => restingIds[0] && ['DELETE', `/orders/${restingIds.pop()}`],
    convert() {
      const terms = { kind: 'fx', currency: 'USD', amount: '1', toCurrency: 'HKD' };
      return ['POST', '/transfers', { accountId, ...terms }];
    },
  };
  const request = builders[random.weighted(REQUEST_WEIGHTS)]();
  return request ?? generateRequest(trader, random, restingIds);
}

/** Sends orders and quotes continuously. Records each success in `trader.acknowledgedRows`, by id. */
export class LoadGenerator {
  acknowledgedCount = 0;
  retriedCount = 0;
  #isRunning = true;
  #loops;

  constructor(deployment, traders) {
    this.traders = traders;
    this.#loops = [
      this.#sendQuotes(deployment),
      ...traders.map((trader) => this.#sendRequests(deployment, trader)),
    ];
  }

  /** Waits until a random number of further requests have succeeded. */
  waitForAcknowledgements() {
    const targetCount = this.acknowledgedCount + randomInt(1, MAX_AWAITED_ACKNOWLEDGEMENTS);
    return waitUntil(() => this.acknowledgedCount >= targetCount);
  }

  /** Resolves when every in-flight request has a response. */
  async stop() {
    this.#isRunning = false;
    await Promise.all(this.#loops);
  }

  /** Retries with one idempotency key until the status is below 500, as the app does. */
  async #sendWithRetry(deployment, trader, [method, path, body]) {
    const headers = { 'idempotency-key': randomUUID() };
    for (let attempt = 0; !deployment.isRemoved; attempt += 1) {
      const response = await trader.request(method, path, body, headers).catch(() => null);
      if (response?.status < 500) return response;
      if (attempt === 0) this.retriedCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }

  async #sendRequests(deployment, trader) {
    const random = createRandom(trader.accountId);
    const restingIds = [];
    trader.acknowledgedRows = new Map();
    while (this.#isRunning) {
      const request = generateRequest(trader, random, restingIds);
      const response = await this.#sendWithRetry(deployment, trader, request);
      if (!response || response.error) continue;
      this.acknowledgedCount += 1;
      trader.acknowledgedRows.set(response.body.id, response.body);
      if (response.status === 201 && response.body.limitPrice) restingIds.push(response.body.id);
    }
  }

  async #sendQuotes(deployment) {
    const random = createRandom('quotes');
    while (this.#isRunning) {
      const sizes = random.chance(0.5) ? { bidSize: '2', askSize: '2' } : {};
      const price = `1.${random.int(93, 99)}`;
      await deployment.sendQuote(price, sizes).catch(() => sleep(RETRY_DELAY_MS));
      await sleep(QUOTE_INTERVAL_MS);
    }
  }
}
