import { findPage } from '../platform/http/paging.js';
import { conflict, notFound } from '../platform/refusal.js';

const APPROVED = { title: 'Your live account is open', body: 'Make a deposit to start investing.' };

const noticeOf = (rejectReason) => ({
  kind: 'kyc',
  target: { screen: 'AccountOpening' },
  ...(rejectReason
    ? { title: 'We could not approve your application', body: rejectReason }
    : APPROVED),
});

/** The operator's side of the identity check. */
export function createReview({ db, auth, notifications }, cipher) {
  const { KycSubmission } = db.models;
  const endPending = (where, outcome, transaction) =>
    KycSubmission.update(outcome, { where: { ...where, state: 'pending' }, transaction });

  auth.onClose((userId, transaction) =>
    endPending({ userId }, { state: 'withdrawn' }, transaction),
  );

  return {
    pending: (page) => findPage(db, KycSubmission, { state: 'pending' }, page),

    /** A submission with its tax ID in clear. */
    async open(id) {
      const submission = await db.findOne(KycSubmission, { where: { id } });
      if (!submission) throw notFound('Application');
      return { ...submission, taxId: cipher.openText(submission.sealedTaxId) };
    },

    /** Decides a submission. `within(transaction)` joins the commit, for the audit log. */
    async decide({ id, userId }, { decision, reason, within }) {
      const rejectReason = decision === 'rejected' ? reason : null;
      await db.write(async (transaction) => {
        const changes = { kycState: decision, kycRejectReason: rejectReason };
        await auth.users.update(userId, changes, transaction);
        const [decided] = await endPending({ id }, { state: decision, rejectReason }, transaction);
        if (!decided) throw conflict('already_decided', 'This application is no longer waiting');
        await notifications.notify(userId, noticeOf(rejectReason), transaction);
        await within?.(transaction);
      });
    },
  };
}
