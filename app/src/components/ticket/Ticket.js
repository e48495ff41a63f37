import { STATUS_LABELS } from '@aliquot/core/orders/labels';
import { isWorking } from '@aliquot/core/orders/states';
import { useBackGuard, useExit } from '../../hooks/ticket/useLeaving';
import { useReview } from '../../hooks/ticket/useReview';
import { useTicketForm } from '../../hooks/ticket/useTicketForm';
import { refreshAccounts } from '../../hooks/useApi';
import { Empty } from '../kit';
import { FormFooter } from './FormFooter';
import { Review } from './Review';
import { ReviewFooter } from './ReviewFooter';
import { Shortfall } from './Shortfall';
import { TicketForm } from './TicketForm';
import { TicketFrame, titleFor } from './TicketFrame';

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
  const title = titleFor(instrument, { side: form.draft.side, orderId: order?.id });

  if (hasEnded) {
    return (
      <TicketFrame title={title}>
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
    const { ticket, preview, isShort, isUnanswered } = review;
    return (
      <TicketFrame
        key="review"
        title={order ? 'Review changes' : 'Review order'}
        backIcon="arrow-back"
        footer={<ReviewFooter review={review} isAmending={Boolean(order)} />}
      >
        <Review {...{ ticket, preview, instrument, accountId }}>
          {isShort && !isUnanswered && (
            <Shortfall {...{ ticket, preview }} onFunded={review.renew} />
          )}
        </Review>
      </TicketFrame>
    );
  }
  return (
    <TicketFrame title={title} onRefresh={refreshAccounts} footer={<FormFooter form={form} />}>
      <TicketForm form={form} />
    </TicketFrame>
  );
}
