import { forbidden } from '../platform/refusal.js';

const NOT_OPEN = {
  none: 'Open a live account first',
  pending: 'Account under review',
  rejected: 'Your application was not approved. Apply again in Me',
};

/** Real money moves only for a customer whom we know and can reach. */
export function refuseUnlessKnown({ kycState, emailVerifiedAt }) {
  if (kycState !== 'approved') throw forbidden('account_locked', NOT_OPEN[kycState]);
  if (!emailVerifiedAt) throw forbidden('email_unverified', 'Verify your e-mail address first');
}
