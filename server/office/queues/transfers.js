import { checkAmount } from '@aliquot/core/conversion';
import { compact } from '@aliquot/core/credentials';
import { formatMoney } from '@aliquot/core/format';
import { parseTypedNumber } from '@aliquot/core/typed-number';
import { againstRule } from '../../platform/refusal.js';
import { withCustomers } from '../customers.js';
import { formatUtc } from '../html.js';
import { approve, reject } from './choices.js';

const factsOf = ({ customer, reference, createdAt }) => [
  ['Customer', customer],
  ['Reference', reference],
  ['Requested', formatUtc(createdAt)],
];

function depositCard({ id, amount, currency, ...transfer }) {
  const received = { name: 'amount', label: `Amount received (${currency})`, value: amount };
  return {
    id,
    title: `Deposit of ${formatMoney(amount, currency)}`,
    facts: factsOf(transfer),
    forms: [approve('Credit deposit', received), reject('Decline')],
  };
}

const withdrawalCard = ({ id, amount, currency, ...transfer }, bank) => ({
  id,
  title: `Withdrawal of ${formatMoney(amount, currency)}`,
  facts: [
    ...factsOf(transfer),
    ['Pay to', bank.holderName],
    ['Bank', `${bank.bankName} (${bank.swiftCode})`],
    ['Account number', bank.accountNumber],
    ['Account saved', formatUtc(bank.createdAt)],
  ],
  forms: [approve('Mark as paid'), reject('Decline')],
});

function readAmount(typed) {
  const amount = parseTypedNumber(typed);
  const message = checkAmount(amount);
  if (message) throw againstRule({ code: 'invalid', field: 'amount', message });
  return amount;
}

export const transferQueue = ({ db, funding }) => ({
  name: 'transfers',
  title: 'Transfers',
  searchLabel: 'Reference',
  actions: { approved: 'Completed a transfer', rejected: 'Declined a transfer' },
  pending: (page, reference = '') => funding.pending(page, compact(reference)),

  async cards(page) {
    const banks = await funding.bankAccounts.open(
      page.rows.flatMap((row) => row.bankAccountId ?? []),
    );
    return (await withCustomers(db, page)).map((transfer) => {
      const bank = banks.find(({ id }) => id === transfer.bankAccountId);
      return bank ? withdrawalCard(transfer, bank) : depositCard(transfer);
    });
  },

  decide(id, { decision, reason, amount, within }) {
    if (decision === 'rejected') return funding.decide(id, { failReason: reason, within });
    return funding.decide(id, {
      amount: amount === undefined ? amount : readAmount(amount),
      within,
    });
  },
});
