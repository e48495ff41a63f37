import { formatMoney } from '@aliquot/core/format';
import { withCustomers } from '../customers.js';
import { formatUtc } from '../html.js';
import { approve } from './choices.js';

const cardOf = ({ id, description, customer, symbol, amount, currency, createdAt }) => ({
  id,
  title: description,
  facts: [
    ['Customer', customer],
    ['Symbol', symbol],
    ['Amount', formatMoney(amount, currency)],
    ['Due since', formatUtc(createdAt)],
  ],
  forms: [approve('Confirm and book')],
});

export const confirmationQueue = ({ db, corporate: { confirmations } }) => ({
  name: 'confirmations',
  title: 'Confirmations',
  actions: { approved: 'Confirmed a booking' },
  pending: (page) => confirmations.pending(page),
  cards: async (page) => (await withCustomers(db, page)).map(cardOf),
  decide: confirmations.confirm,
});
