import { useIsOffline } from '../../store/connection';
import { Disclosure, Notice } from '../kit';
import { FooterLine, TotalLine } from './FooterLine';
import { StepRail } from './StepRail';

const UNANSWERED = 'No answer came, so this may have gone through. A retry cannot place it twice.';
const RENEWED = 'The figures were out of date. Check the new ones and confirm again.';

function verdictOn({ code }, isAmending) {
  if (isAmending) return 'Order not changed';
  return code === 'insufficient_funds' ? 'Order rejected' : 'Order not placed';
}

/** What came of the last tap on Confirm. */
function LastTry({ review: { refusal, isUnanswered, isRenewed }, isAmending }) {
  if (isUnanswered) return <Notice tone="warning">{UNANSWERED}</Notice>;
  if (isRenewed) return <Notice>{RENEWED}</Notice>;
  return (
    refusal && <Notice tone="bad">{`${verdictOn(refusal, isAmending)}: ${refusal.message}`}</Notice>
  );
}

export function ReviewFooter({ review, isAmending }) {
  const isOffline = useIsOffline();
  const { ticket, preview, isShort, isSending, isUnanswered } = review;
  const line = isShort ? (
    <FooterLine color="amber">Not enough {preview.currency} for this order</FooterLine>
  ) : (
    <TotalLine ticket={ticket} terms={preview} currency={preview.currency} />
  );
  return (
    <>
      <LastTry review={review} isAmending={isAmending} />
      <Disclosure />
      <StepRail
        line={line}
        first={{
          label: 'Edit',
          kind: 'link',
          icon: 'create-outline',
          disabled: isSending || isUnanswered,
          onPress: review.close,
        }}
        second={{
          label: isUnanswered ? 'Retry' : 'Confirm',
          // While cash is short, the way to fund the order is the main action.
          kind: isShort ? 'quiet' : ticket.side,
          disabled: isOffline,
          busy: isSending,
          onPress: review.confirm,
        }}
      />
    </>
  );
}
