import { ZERO, dec, sum, toCents } from '@aliquot/core/decimal';
import { totalFee } from '@aliquot/core/fees';
import { SIMULATED } from '@aliquot/core/orders/matching';
import { withinLimit } from '@aliquot/core/orders/prices';
import { isWorking } from '@aliquot/core/orders/states';
import { Tally } from './tally.js';

const ORDER_FIELDS = `id symbol side status stage venue qty limitPrice filledQty filledValue
  fee feeLines feePaid heldCash amendedAt`.split(/\s+/);
const FILL_FIELDS = 'orderId accountId symbol side currency qty price amount fee'.split(' ');

const total = (rows, field) => sum(rows.map((row) => row[field]));

function auditFills({ report, expectEqual }, order, fills) {
  const { id, side, status, qty, filledQty, limitPrice } = order;
  expectEqual('fills', `Order ${id}: the filled quantity`, filledQty, total(fills, 'qty'));
  const value = toCents(order.filledValue);
  expectEqual('fills', `Order ${id}: the cash of its fills`, total(fills, 'amount'), value);
  if (dec(filledQty).cmp(qty) !== (status === 'filled' ? 0 : -1)) {
    report('fills', `Order ${id} is ${status} with ${filledQty} of ${qty} filled`);
  }
  const isPastLimit = ({ price }) => limitPrice && !withinLimit(side, price, limitPrice);
  if (!order.amendedAt && fills.some(isPastLimit)) {
    report('fills', `Order ${id} filled beyond its limit of ${limitPrice}`);
  }
}

function auditFees({ report, expectEqual }, order, fills) {
  const { id, fee, feePaid } = order;
  expectEqual('fees', `Order ${id}: the confirmed fee`, fee, totalFee(order.feeLines));
  expectEqual('fees', `Order ${id}: the fee paid`, feePaid, total(fills, 'fee'));

  // An amendment refunds nothing, and a sale pays no more than it raises.
  const isOverpaid = dec(feePaid).gt(fee) && !order.amendedAt;
  const isCapped = order.side === 'sell' && fills.some((fill) => dec(fill.fee).gte(fill.amount));
  const isUnderpaid = order.status === 'filled' && dec(feePaid).lt(fee) && !isCapped;
  if (isOverpaid || isUnderpaid) report('fees', `Order ${id} confirmed ${fee} and paid ${feePaid}`);
  if (order.side === 'sell' && total(fills, 'amount').lt(feePaid)) {
    report('fees', `Order ${id} paid more in fees than it raised`);
  }
}

function auditStanding({ book, report }, order, fills, origin) {
  const { id, venue, status } = order;
  const { id: accountId, kind } = book.account;
  const maySimulate = kind === 'demo' || origin === 'sandbox';
  if (venue === SIMULATED ? !maySimulate : kind === 'demo') {
    report('separation', `Order ${id} of a ${kind} account went to the ${venue} venue`);
  }
  if (fills.some((fill) => fill.accountId !== accountId)) {
    report('separation', `Order ${id} has a fill in another account`);
  }
  if (!isWorking(order) && (order.stage === 'working' || !ZERO.eq(order.heldCash))) {
    report('holds', `Order ${id} is ${status} and has not let go of what it held`);
  }
}

/** Checks each order against its fills. Gives the `shares`, `cash` and `fees` that all of them moved. */
export async function auditOrders(audit, origin) {
  const traded = { shares: new Tally(), cash: new Tally(), fees: new Tally() };
  for await (const orders of audit.pages('Order', { attributes: ORDER_FIELDS })) {
    const fillsOf = new Map(orders.map(({ id }) => [id, []]));
    const where = { orderId: [...fillsOf.keys()] };
    for (const fill of await audit.find('Fill', { attributes: FILL_FIELDS, where })) {
      const isBuy = fill.side === 'buy';
      fillsOf.get(fill.orderId).push(fill);
      traded.shares.add(fill.symbol, isBuy ? fill.qty : dec(fill.qty).neg());
      traded.cash.add(fill.currency, isBuy ? dec(fill.amount).neg() : fill.amount);
      traded.fees.add(fill.currency, dec(fill.fee).neg());
    }
    for (const order of orders) {
      for (const check of [auditFills, auditFees, auditStanding]) {
        check(audit, order, fillsOf.get(order.id), origin);
      }
    }
  }
  return traded;
}
