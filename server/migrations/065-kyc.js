import {
  date,
  instant,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export async function up(schema) {
  await schema.createTable('kyc_submissions', {
    id: key(),
    userId: reference('users'),
    legalName: text(),
    dob: date(),
    country: text(),
    sealedTaxId: text(),
    idImageKey: text(),
    riskAnswers: json(),
    state: text(),
    rejectReason: optional(text()),
    submittedAt: instant(),
  });
  await schema.addIndex('kyc_submissions', ['userId', 'id']);
  await schema.addIndex('kyc_submissions', ['state', 'id']);
}
