import { countryOf } from '@aliquot/core/countries';
import { formatDate } from '@aliquot/core/dates';
import { answersInWords } from '../../kyc/questions.js';
import { Page } from '../../platform/http/paging.js';
import { formatUtc } from '../html.js';
import { approve, reject } from './choices.js';

const STATES = { pending: 'Waiting', approved: 'Approved', rejected: 'Rejected' };

const summaryOf = ({ id, legalName, country, submittedAt }) => ({
  id,
  title: legalName,
  facts: [
    ['Country', countryOf(country).name],
    ['Submitted', formatUtc(submittedAt)],
  ],
});

export const identityQueue = ({ kyc }) => ({
  name: 'identity',
  title: 'Identity checks',
  actions: { approved: 'Approved an identity check', rejected: 'Rejected an identity check' },
  pending: (page) => kyc.pending(page),
  cards: (page) => page.map((submission) => ({ ...summaryOf(submission), hasPage: true })),
  decide: async (id, verdict) => kyc.decide(await kyc.open(id), verdict),
});

/** The photo is part of the page, so that it has no address and every look at it is logged. */
export const applicationRoute = ({ kyc, auth, files }, desk, audit) =>
  desk.page({
    path: '/office/identity/:id',
    summary: 'An application with its tax ID and ID photo',
    view: 'queue',
    async load({ operator, params }) {
      const submission = await kyc.open(params.id);
      const { email } = await auth.users.get(submission.userId);
      const photo = await files.read(submission.idImageKey, { isPrivate: true });
      await audit.record(operator, 'Opened an identity check', { subject: params.id });

      const card = summaryOf(submission);
      card.facts.push(
        ['State', STATES[submission.state]],
        ['E-mail', email ?? 'Account closed'],
        ['Date of birth', formatDate(submission.dob)],
        ['Tax ID', submission.taxId],
        ...answersInWords(submission.riskAnswers),
      );
      card.photo = `data:${photo.type};base64,${photo.bytes.toString('base64')}`;
      card.forms = submission.state === 'pending' ? [approve('Approve'), reject('Reject')] : [];
      return { title: 'Identity check', base: '/office/identity', page: new Page([card]) };
    },
  });
