import { readFile } from 'node:fs/promises';
import { QUESTIONS } from '../../server/kyc/questions.js';

const SPECIMEN = new URL('specimen-id.png', import.meta.url);

/** Applies for a live account, giving each question's answer at `answerIndex`. Gives the user. */
export async function apply({ kyc }, user, { answerIndex, ...details }) {
  return kyc.submit(user, {
    ...details,
    legalName: user.displayName,
    riskAnswers: Object.fromEntries(
      QUESTIONS.map(({ id, options }) => [id, options[answerIndex].id]),
    ),
    idImage: await readFile(SPECIMEN),
  });
}
