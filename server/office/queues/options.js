import { answersInWords } from '../../kyc/questions.js';
import { withCustomers } from '../customers.js';
import { formatUtc } from '../html.js';
import { approve, reject } from './choices.js';

const cardOf = ({ accountId, customer, identity, createdAt }) => ({
  id: accountId,
  title: customer,
  facts: [
    ['Requested', formatUtc(createdAt)],
    ['Identity check', identity ? 'Approved' : 'Not approved'],
    ...(identity ? answersInWords(identity.riskAnswers) : []),
  ],
  forms: [approve('Enable options'), reject('Reject')],
});

export const optionsQueue = ({ db, options: { requests } }) => ({
  name: 'options',
  title: 'Options requests',
  actions: { approved: 'Enabled options', rejected: 'Rejected an options request' },
  pending: (page) => requests.pending(page),
  cards: async (page) => (await withCustomers(db, page)).map(cardOf),
  decide: requests.decide,
});
