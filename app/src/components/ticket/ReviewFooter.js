import { useIsOffline } from '../../store/connection';
import { Disclosure, Notice } from '../kit';
import { OFFLINE_REASON, StepRail } from './StepRail';

function Outcome({ review: { refusal, isUnanswered, isRenewed }, isAmending, isOffline }) {
  if (isUnanswered) {
    return (
      <Notice tone="warning">
        No answer came, so this may have gone through. Retrying is safe: it cannot be placed twice.
      </Notice>
    );
  }
  if (isOffline)
    return (
      <Notice tone="quiet" icon="cloud-offline">
        {OFFLINE_REASON}
      </Notice>
    );
  if (refusal) {
    return (
      <Notice tone="bad">
        {isAmending ? 'Order not changed' : 'Order rejected'}: {refusal.message}
      </Notice>
    );
  }
  return isRenewed ? (
    <Notice>The figures were out of date. Check the new ones and confirm again.</Notice>
  ) : null;
}

export function ReviewFooter({ review, isAmending }) {
  const isOffline = useIsOffline();
  const { ticket, isSending, isUnanswered } = review;
  return (
    <>
      <Outcome {...{ review, isAmending, isOffline }} />
      <Disclosure />
      <StepRail
        first={{
          label: 'Edit',
          kind: 'link',
          disabled: isSending || isUnanswered,
          onPress: review.close,
        }}
        second={{
          label: isUnanswered ? 'Retry' : 'Confirm',
          kind: ticket.side,
          disabled: isOffline,
          busy: isSending,
          onPress: review.confirm,
        }}
      />
    </>
  );
}
