import { checkLegalName, checkTaxId } from '@aliquot/core/credentials';
import { z } from 'zod';
import { User, country } from '../auth/shapes.js';
import { presentUser } from '../auth/users.js';
import { uploaded, withImages } from '../files/upload.js';
import { date, id, instant, ruled, text } from '../platform/http/shapes.js';
import { notFound } from '../platform/refusal.js';
import { QUESTIONS, checkAnswers } from './questions.js';

const Choice = z.strictObject({ id, text: z.string() });
const Answers = z.record(id, id);

function parseJson(json, context) {
  try {
    return JSON.parse(json);
  } catch {
    context.addIssue({ code: 'custom', message: 'must be JSON' });
    return z.NEVER;
  }
}

const checkPhoto = ([photo]) => (photo ? undefined : 'Add a photo of your ID');

const Application = z.object({
  legalName: ruled(text(300).trim(), checkLegalName),
  dob: date,
  country,
  taxId: ruled(text(100).trim().toUpperCase(), checkTaxId),
  riskAnswers: text(2000).transform(parseJson).pipe(ruled(Answers, checkAnswers)),
  idImage: ruled(z.array(uploaded), checkPhoto).transform(([photo]) => photo),
});

/** What an applicant may read back. The tax ID and the photo are for operators alone. */
const OwnSubmission = z.object({
  legalName: z.string(),
  dob: date,
  country: z.string(),
  riskAnswers: Answers,
  submittedAt: instant,
});

export const kycRoutes = (kyc) => [
  {
    method: 'get',
    path: '/kyc/questions',
    access: 'customer',
    summary: 'The risk questionnaire',
    reply: z.array(Choice.extend({ options: z.array(Choice) })),
    handle: () => QUESTIONS,
  },
  {
    method: 'get',
    path: '/kyc',
    access: 'customer',
    summary: 'The latest application, without its tax ID and photo',
    reply: OwnSubmission,
    async handle({ user }) {
      const submission = await kyc.latestOf(user.id);
      if (!submission) throw notFound('Application');
      return OwnSubmission.parse(submission);
    },
  },
  {
    method: 'post',
    path: '/kyc',
    access: 'customer',
    summary: 'Apply for a live account, which stays locked until it is approved',
    rate: { name: 'kyc', most: 30, perSeconds: 600 },
    ...withImages('idImage', 1),
    body: Application,
    status: 201,
    reply: User,
    handle: ({ user, body }) => kyc.submit(user, body).then(presentUser),
  },
];
