import { ZERO, dec } from '@aliquot/core/decimal';
import { CURRENCIES } from '@aliquot/core/instruments';
import { Tally } from './tally.js';

const ENTRY_FIELDS = ['id', 'kind', 'counterparty', 'currency', 'amount', 'sourceId'];
const FOREIGN_KINDS = { demo: ['deposit', 'withdrawal'], live: ['demo_cash'] };
const TRANSFER_KINDS = ['deposit', 'withdrawal', 'fx'];

/** Sums by currency, and since the last demo reset by kind and currency. */
async function sumEntries({ book, pages, report }) {
  const { kind: accountKind, resetMark } = book.account;
  const sums = new Tally();
  const paidActions = new Set();
  for await (const entries of pages('LedgerEntry', { attributes: ENTRY_FIELDS })) {
    for (const { id, kind, counterparty, currency, amount, sourceId } of entries) {
      if (FOREIGN_KINDS[accountKind].includes(kind)) {
        report('separation', `Entry ${id} puts ${kind} in a ${accountKind} account`);
      }
      if (counterparty === 'issuer') {
        if (paidActions.has(sourceId)) report('ledger', `Entry ${id} pays a ${kind} a second time`);
        paidActions.add(sourceId);
      }
      sums.add(currency, amount);
      if (resetMark && id < resetMark) continue;
      sums.add(`${TRANSFER_KINDS.includes(kind) ? 'transfer' : kind} ${currency}`, amount);
      if (counterparty === 'fees') sums.add(`to fees ${currency}`, amount);
    }
  }
  return sums;
}

async function sumTransfers({ book, pages }) {
  const moved = new Tally();
  for await (const transfers of pages('Transfer')) {
    for (const { id, kind, status, currency, amount, toCurrency, toAmount } of transfers) {
      if (status !== 'completed' || id < (book.account.resetMark ?? '')) continue;
      moved.add(currency, kind === 'deposit' ? amount : dec(amount).neg());
      if (kind === 'fx') moved.add(toCurrency, toAmount);
    }
  }
  return moved;
}

/**
 * An entry is both legs of a movement, so the ledger sums to zero when each account's cash equals
 * its entries. Those entries must in turn equal the fills and transfers that they stand for.
 */
export async function auditLedger(audit, traded) {
  const sums = await sumEntries(audit);
  const transferred = await sumTransfers(audit);
  for (const currency of CURRENCIES) {
    const {
      available = ZERO,
      held = ZERO,
      feesPaid = ZERO,
    } = audit.book.balances.get(currency) ?? {};
    const expect = (what, ...pair) =>
      audit.expectEqual('ledger', `${what} in ${currency}`, ...pair);
    const entered = (name) => sums.get(`${name} ${currency}`);

    expect('The cash', dec(available).plus(held), sums.get(currency));
    expect('The total of fees paid', feesPaid, entered('to fees').neg());
    expect('The sum of trade entries', entered('trade'), traded.cash.get(currency));
    expect('The sum of fee entries', entered('fee'), traded.fees.get(currency));
    expect('The sum of transfer entries', entered('transfer'), transferred.get(currency));
    if (ZERO.gt(available) || ZERO.gt(held)) {
      audit.report('cash', `${currency} is negative: ${available} available and ${held} held`);
    }
  }
}
