import { addDays } from '@aliquot/core/dates';
import { roundUp } from '@aliquot/core/decimal';
import { isGrey, isOption } from '@aliquot/core/instruments';
import { dateIn } from '../../market/calendar/market-time.js';
import { InstrumentRow } from '../../market/shapes.js';
import { hasEnded } from '../../trading/hours.js';
import { contract, lotStock, usStock } from '../support/listings.js';
import { priceNear, randomQuote } from './prices.js';

// prettier-ignore
const SPLITS = [[1, 2], [1, 4], [2, 3], [2, 1], [3, 1], [10, 1]];
const SESSIONS = { 'US regular': 8, 'US overnight': 1, 'HK regular': 3, 'HK_GREY regular': 1 };

/** The world outside the server: listings, quotes, rates and corporate actions. */
export class Exchange {
  #listed = 0;
  #stocks = [];
  /** What can be traded, and which of it is in regular hours. */
  tradable = [];
  open = [];

  constructor(harness, random) {
    Object.assign(this, { harness, random });
  }

  get #market() {
    return this.harness.context.market;
  }

  get #nowMs() {
    return this.harness.context.clock.now();
  }

  #save = (rows) => this.#market.instruments.save(rows.map((row) => InstrumentRow.parse(row)));
  #isTradable = (row) => !hasEnded(this.#market.calendar, row, 'regular', this.#nowMs);
  #daysAhead = ({ market }, least, most) =>
    addDays(dateIn(market, this.#nowMs), this.random.int(least, most));

  #newStock(slot) {
    const code = String(++this.#listed).padStart(5, '0');
    const letters = code.replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit]);
    const greyMarketDate = this.#market.calendar.nextWindow('HK_GREY', 'regular', this.#nowMs).date;
    const grey = { market: 'HK_GREY', greyMarketDate, listingDate: addDays(greyMarketDate, 1) };
    return [
      usStock(letters, code),
      usStock(letters, code, { type: 'etf' }),
      usStock(letters, code, { fractionable: false, autoInvestEligible: false }),
      lotStock(`${code}.HK`, code, 100),
      lotStock(`${code}.SI`, code, 10),
      lotStock(`${code}.HK`, code, 200, { ...grey, lastTradingDate: addDays(greyMarketDate, 4) }),
    ][slot];
  }

  #newContracts(underlying) {
    const near = priceNear(this.harness.context, this.random, underlying, 50);
    const days = this.random.int(1, 3);
    const expiry = this.#market.calendar.addTradingDays('US', dateIn('US', this.#nowMs), days);
    const terms = { underlying: underlying.symbol, expiry, strike: roundUp(near, 0).toString() };
    return ['call', 'put'].map((right) => contract({ ...terms, right }));
  }

  /** Lists a successor to whatever has ended. */
  async restock() {
    const { instruments, calendar } = this.#market;
    for (let slot = 0; slot < 6; slot += 1) {
      const stock = instruments.get(this.#stocks[slot]);
      if (stock && this.#isTradable(stock) && (isGrey(stock) || !stock.greyMarketDate)) continue;
      const successor = this.#newStock(slot);
      this.#stocks[slot] = successor.symbol;
      await this.#save([successor]);
    }
    this.tradable = [...instruments.all()].filter(this.#isTradable);
    this.tradable.sort((a, b) => (a.symbol < b.symbol ? -1 : 1));
    this.open = this.tradable.filter((row) =>
      calendar.windowAt(row.market, 'regular', this.#nowMs),
    );

    const underlying = instruments.get(this.#stocks[this.random.int(0, 2)]);
    if (this.tradable.filter(isOption).length < 4 && this.#market.quotes.held(underlying.symbol)) {
      await this.#save(this.#newContracts(underlying));
    }
  }

  publishQuotes() {
    const { context } = this.harness;
    const quoted = [...this.tradable, ...this.open].filter(() => this.random.chance(0.6));
    this.#market.quotes.ingest(quoted.map((row) => randomQuote(context, this.random, row)));
  }

  publishRates() {
    return this.#market.rates.save([
      { currency: 'HKD', perUsd: `7.${this.random.int(7500, 8500)}` },
      { currency: 'SGD', perUsd: `1.${this.random.int(2000, 4000)}` },
    ]);
  }

  /** Announces a corporate action, which is sometimes late. */
  announce(kind) {
    const { random, harness } = this;
    const fits = kind === 'listing_cancelled' ? isGrey : (row) => !isOption(row);
    const stock = random.pick(this.tradable.filter(fits));
    const exDate = this.#daysAhead(stock, random.chance(0.2) ? -1 : 1, 1);
    const [from, to] = random.pick(SPLITS);
    const terms = {
      split: { from, to },
      dividend: { payDate: addDays(exDate, random.int(0, 2)), amount: `0.${random.int(1, 999)}` },
      delisting: { amount: priceNear(harness.context, random, stock, 900) },
    };
    return harness.context.corporate.announce([
      { symbol: stock.symbol, kind, exDate, ...terms[kind] },
    ]);
  }

  /** Lifts the halt, or else begins one. */
  toggleHalt() {
    const row = this.tradable.find(({ halted }) => halted) ?? this.random.pick(this.tradable);
    return this.#save([{ ...row, halted: !row.halted }]);
  }

  moveFinalDay() {
    const stock = this.random.pick(this.tradable.filter((row) => !isOption(row)));
    return this.#save([{ ...stock, lastTradingDate: this.#daysAhead(stock, 0, 20) }]);
  }

  /** A time soon after some session next opens. */
  nextSessionMs() {
    const [market, session] = this.random.weighted(SESSIONS).split(' ');
    const windowAfter = (ms) => this.#market.calendar.nextWindow(market, session, ms);
    const { open, close } = windowAfter(this.#nowMs);
    return (open > this.#nowMs ? open : windowAfter(close).open) + this.random.int(0, 60) * 1000;
  }
}
