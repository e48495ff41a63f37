import { SIDE_LABELS, STATUS_LABELS } from '@aliquot/core/orders/labels';
import { isWorking } from '@aliquot/core/orders/states';
import { useBackGuard, useExit } from '../../hooks/ticket/useLeaving';
import { useReview } from '../../hooks/ticket/useReview';
import { useTicketForm } from '../../hooks/ticket/useTicketForm';
import { refreshAccounts } from '../../hooks/useApi';
import { Empty } from '../kit';
import { FormFooter, TicketForm } from './TicketForm';
import { Review } from './Review';
import { ReviewFooter } from './ReviewFooter';
import { TicketFrame } from './TicketFrame';

/** The one ticket: a form, then its review. With an `order` it amends that order. */
export function Ticket({ accountId, context, wanted, order }) {
  const { instrument } = context;
  const exit = useExit();
  const review = useReview({
    accountId,
    symbol: instrument.symbol,
    order,
    onSent: exit.showStatus,
  });
  const form = useTicketForm({ context, wanted, order, onSubmit: review.open });
  const hasEnded = order && !isWorking(order) && !review.isSending;
  useBackGuard(!hasEnded && (form.hasTyped || review.isOpen), { exit, review });

  if (hasEnded) {
    return (
      <TicketFrame action="Amend" instrument={instrument}>
        <Empty
          icon="receipt-outline"
          title={`This order is now ${STATUS_LABELS[order.status].toLowerCase()}`}
          message="It can no longer be changed."
          action={{ label: 'View order', onPress: () => exit.showStatus(order) }}
        />
      </TicketFrame>
    );
  }
  if (review.isOpen) {
    return (
      <TicketFrame
        key="review"
        action="Review"
        instrument={instrument}
        backIcon="arrow-back"
        footer={<ReviewFooter review={review} isAmending={Boolean(order)} />}
      >
        <Review review={review} instrument={instrument} accountId={accountId} />
      </TicketFrame>
    );
  }
  return (
    <TicketFrame
      action={order ? 'Amend' : SIDE_LABELS[form.draft.side]}
      instrument={instrument}
      onRefresh={refreshAccounts}
      footer={<FormFooter form={form} />}
    >
      <TicketForm form={form} />
    </TicketFrame>
  );
}
