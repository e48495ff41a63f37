import { ZERO, dec } from '@aliquot/core/decimal';
import { currencyOf, valueOf } from '@aliquot/core/instruments';
import { cashCollateral } from '@aliquot/core/orders/holdings';
import { isWorking } from '@aliquot/core/orders/states';
import { applyTrade } from '@aliquot/core/positions';
import { toInstant } from '../platform/clock.js';
import { newId } from '../platform/ids.js';

const NO_CASH = { available: '0.00', held: '0.00', realised: '0.00', feesPaid: '0.00' };

/**
 * One command's view of one locked account: its cash, positions and working orders. Rows are never
 * changed in place. Each method swaps a row and records the write, and all of it can be undone.
 */
export class Book {
  /** `{model, row, isRemoval}`, `{userId, type, data}` and `{kind, key, runAt}`, in order. */
  writes = [];
  events = [];
  jobs = [];
  #undo = [];
  #state;
  #rows;

  constructor(state, nowMs, rows) {
    this.#state = state;
    this.#rows = rows;
    this.nowMs = nowMs;
    this.now = toInstant(nowMs);
  }

  get account() {
    return this.#state.account;
  }

  /** By currency. */
  get balances() {
    return this.#state.balances;
  }

  /** By symbol. */
  get positions() {
    return this.#state.positions;
  }

  /** The working orders, by id. */
  get orders() {
    return this.#state.orders;
  }

  /** By symbol: how much of its latest quote the account has traded on the simulated venue. */
  get takenSizes() {
    return this.#state.takenSizes;
  }

  cash(currency) {
    return this.balances.get(currency) ?? { accountId: this.account.id, currency, ...NO_CASH };
  }

  isOverdrawn() {
    return [...this.balances.values()].some(({ available }) => available.startsWith('-'));
  }

  /** A row that the command listed in `needs`, as earlier commands have left it. */
  find(model, id) {
    return this.#rows.find(model, id);
  }

  /** Inserts or replaces a whole row of any model that this class has no method for. */
  save(model, row) {
    this.writes.push({ model, row, isRemoval: false });
    return row;
  }

  remove(model, row) {
    this.writes.push({ model, row, isRemoval: true });
  }

  /** Sends a socket event to the account's owner, after the commit. */
  emit(type, data) {
    this.events.push({ userId: this.account.userId, type, data });
  }

  schedule(job) {
    this.jobs.push(job);
  }

  updateAccount(changes) {
    const before = this.account;
    this.#undo.push(() => (this.#state.account = before));
    this.#state.account = this.save('Account', { ...before, ...changes });
  }

  /**
   * The only way that cash moves. Takes a LedgerEntry's `kind`, `counterparty`, `currency`, signed
   * `amount` and `description`, and as needed `symbol`, `sourceId` and `settlesOn` (else today).
   */
  post(entry) {
    const amount = dec(entry.amount);
    const isFee = entry.counterparty === 'fees';
    const changes = isFee ? { available: amount, feesPaid: amount.neg() } : { available: amount };
    const { available, held } = this.#addToCash(entry.currency, changes);
    return this.save('LedgerEntry', {
      id: newId(),
      accountId: this.account.id,
      settlesOn: this.now.slice(0, 10),
      ...entry,
      amount: amount.toFixed(2),
      balanceAfter: dec(available).plus(held).toFixed(2),
      at: this.now,
    });
  }

  /** Stores an order, and holds or releases cash so that its `heldCash` is what is held for it. */
  saveOrder(order) {
    this.#moveHold(order.currency, this.orders.get(order.id), order);
    this.#swap(this.orders, order.id, isWorking(order) ? order : undefined);
    return this.save('Order', order);
  }

  /** Stores a Transfer, and holds its `heldCash` in place of what `before`, if any, held. */
  saveTransfer(before, transfer) {
    this.#moveHold(transfer.currency, before, transfer);
    return this.save('Transfer', transfer);
  }

  /** Stores a position, or removes it at zero, and holds the cash that a written put needs. */
  savePosition(instrument, { qty, avgCost, lastDay }) {
    const written = dec(qty).lt(ZERO) ? dec(qty).neg() : ZERO;
    const position = {
      accountId: this.account.id,
      symbol: instrument.symbol,
      serial: this.positions.get(instrument.symbol)?.serial ?? newId(),
      currency: currencyOf(instrument),
      qty: String(qty),
      avgCost: String(avgCost),
      heldCash: cashCollateral(instrument, written).toFixed(2),
      lastDay,
    };
    const isClosed = dec(qty).eq(ZERO);
    this.#moveHold(position.currency, this.positions.get(position.symbol), position);
    this.#swap(this.positions, position.symbol, isClosed ? undefined : position);
    if (isClosed) this.remove('Position', position);
    else this.save('Position', position);
  }

  /** Moves a signed `qty` into the position at `price` on a trade `date`. Gives the realised gain. */
  trade(instrument, { qty, price, date }) {
    const before = this.positions.get(instrument.symbol);
    const { realised, ...after } = applyTrade(instrument, before, qty, price);
    const { openingQty = before?.qty ?? '0', netCost = ZERO } =
      before?.lastDay.date === date ? before.lastDay : {};
    const lastDay = {
      date,
      openingQty,
      netCost: valueOf(instrument, qty, price).plus(netCost).toString(),
    };
    this.savePosition(instrument, { ...after, lastDay });
    if (after.qty.eq(ZERO)) {
      const owner = { accountId: this.account.id, symbol: instrument.symbol };
      this.save('ClosedPosition', { id: newId(), ...owner, ...lastDay });
    }
    if (!realised.eq(ZERO)) this.realise(currencyOf(instrument), realised);
    return realised;
  }

  realise(currency, gain) {
    this.#addToCash(currency, { realised: dec(gain) });
  }

  /** For a demo reset, which has deleted their rows: drops the working orders and their holds. */
  forgetOrders() {
    for (const order of [...this.orders.values()]) {
      this.#moveHold(order.currency, order, { heldCash: NO_CASH.held });
      this.#swap(this.orders, order.id, undefined);
    }
    for (const symbol of [...this.takenSizes.keys()])
      this.#swap(this.takenSizes, symbol, undefined);
  }

  /** For a demo reset: starts the realised gain and the fees paid from zero. */
  clearTotals(currency) {
    const { realised, feesPaid } = this.cash(currency);
    this.#addToCash(currency, { realised: dec(realised).neg(), feesPaid: dec(feesPaid).neg() });
  }

  saveTakenSize(row) {
    this.#swap(this.takenSizes, row.symbol, this.save('TakenSize', row));
  }

  /** Gives a function that undoes everything done after this call. */
  savepoint() {
    const logs = [this.writes, this.events, this.jobs];
    const lengths = logs.map(({ length }) => length);
    const undoneTo = this.#undo.length;
    return () => {
      logs.forEach((entries, index) => (entries.length = lengths[index]));
      while (this.#undo.length > undoneTo) this.#undo.pop()();
    };
  }

  #swap(map, key, row) {
    const put = (value) => (value === undefined ? map.delete(key) : map.set(key, value));
    const before = map.get(key);
    this.#undo.push(() => put(before));
    put(row);
  }

  #addToCash(currency, changes) {
    const cash = { ...this.cash(currency) };
    for (const field in changes) cash[field] = changes[field].plus(cash[field]).toFixed(2);
    this.#swap(this.balances, currency, cash);
    return this.save('CashBalance', cash);
  }

  #moveHold(currency, before, after) {
    const wasHeld = before?.heldCash ?? NO_CASH.held;
    if (after.heldCash === wasHeld) return;
    const held = dec(after.heldCash).minus(wasHeld);
    this.#addToCash(currency, { held, available: held.neg() });
  }
}
