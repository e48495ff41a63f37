import {
  date,
  instant,
  json,
  key,
  optional,
  reference,
  text,
} from '../platform/database/columns.js';

export const KycSubmission = {
  table: 'kyc_submissions',
  columns: {
    id: key(),
    userId: reference('users'),
    legalName: text(),
    dob: date(),
    country: text(),
    sealedTaxId: text(),
    idImageKey: text(),
    riskAnswers: json(),
    /** `pending`, `approved`, `rejected`, or `withdrawn` when its user closed first. */
    state: text(),
    rejectReason: optional(text()),
    submittedAt: instant(),
  },
};
