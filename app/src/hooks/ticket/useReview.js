import { amendmentOf } from '@aliquot/core/ticket/draft';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { api } from '../../api/client';
import { refreshAccounts } from '../useApi';
import { usePostOnce } from '../usePostOnce';

const STALE_PREVIEW = ['preview_expired', 'preview_mismatch'];
const TOO_MANY_REQUESTS = 429;

function useOrderCalls({ accountId, symbol, order }) {
  const place = usePostOnce('/orders');
  if (!order) {
    return {
      preview: (ticket) => api.post('/orders/preview', { accountId, symbol, ...ticket }),
      send: (ticket, previewId) => place({ accountId, symbol, ...ticket, previewId }),
    };
  }
  // An amendment names its new values, so sending it twice does no harm.
  const path = `/orders/${order.id}`;
  return {
    preview: (ticket) => api.post(`${path}/preview`, amendmentOf(ticket, order)),
    send: (ticket, previewId) => api.patch(path, { ...amendmentOf(ticket, order), previewId }),
  };
}

/**
 * The ticket's second step. While it is open it has the `ticket` and the server's `preview` of it,
 * and after a try at confirming one of: a `refusal`, `isRenewed` for a preview that had to be made
 * again, or `isUnanswered` when the order may or may not have gone through.
 */
export function useReview({ onSent, ...target }) {
  const calls = useOrderCalls(target);
  const [step, setStep] = useState(null);
  const [isSending, setSending] = useState(false);
  // State would not yet have changed when the second tap of a pair arrives.
  const isUnderWay = useRef(false);

  async function open(ticket, outcome) {
    Keyboard.dismiss();
    setStep({ ticket, preview: await calls.preview(ticket), ...outcome });
  }

  const mark = (outcome) => setStep({ ticket: step.ticket, preview: step.preview, ...outcome });
  const renew = (outcome) => open(step.ticket, outcome).catch((refusal) => mark({ refusal }));

  async function recoverFrom(error) {
    if (STALE_PREVIEW.includes(error.code)) return renew({ isRenewed: true });
    const saysNothingNew = error.status === TOO_MANY_REQUESTS && step.isUnanswered;
    mark(error.isRefusal && !saysNothingNew ? { refusal: error } : { isUnanswered: true });
    refreshAccounts();
  }

  async function confirm() {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    setSending(true);
    const order = await calls.send(step.ticket, step.preview.previewId).catch(recoverFrom);
    if (order) return onSent(order);
    isUnderWay.current = false;
    setSending(false);
  }

  return {
    ...step,
    isOpen: step !== null,
    isSending,
    open,
    renew,
    confirm,
    close: () => setStep(null),
  };
}
