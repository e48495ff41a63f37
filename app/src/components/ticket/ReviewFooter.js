import { useIsOffline } from '../../store/connection';
import { Disclosure, Notice } from '../kit';
import { TotalLine } from './Estimate';
import { OFFLINE_REASON, StepRail } from './StepRail';

const UNANSWERED = 'No answer came, so this may have gone through. A retry cannot place it twice.';
const RENEWED = 'The figures were out of date. Check the new ones and confirm again.';

function verdictOn({ code }, isAmending) {
  if (isAmending) return 'Order not changed';
  return code === 'insufficient_funds' ? 'Order rejected' : 'Order not placed';
}

function Standing({ review, isAmending, isOffline }) {
  const { ticket, preview, refusal } = review;
  if (review.isUnanswered) return <Notice tone="warning">{UNANSWERED}</Notice>;
  if (isOffline)
    return (
      <Notice tone="quiet" icon="cloud-offline">
        {OFFLINE_REASON}
      </Notice>
    );
  if (refusal)
    return (
      <Notice tone="bad">
        {verdictOn(refusal, isAmending)}: {refusal.message}
      </Notice>
    );
  if (review.isRenewed) return <Notice>{RENEWED}</Notice>;
  return <TotalLine side={ticket.side} terms={preview} currency={preview.currency} />;
}

export function ReviewFooter({ review, isAmending }) {
  const isOffline = useIsOffline();
  const { ticket, isSending, isUnanswered } = review;
  return (
    <>
      <Standing {...{ review, isAmending, isOffline }} />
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
      <Disclosure />
    </>
  );
}
