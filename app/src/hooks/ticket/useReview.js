import { ZERO } from '@aliquot/core/decimal';
import { amendmentOf } from '@aliquot/core/ticket/draft';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { api } from '../../api/client';
import { refreshAccounts } from '../useApi';
import { usePostOnce } from '../usePostOnce';

const STALE_PREVIEW = ['preview_expired', 'preview_mismatch'];
const TOO_MANY_REQUESTS = 429;

/** Gives the function that turns a ticket into its two calls, `preview()` and `send(previewId)`. */
function useCallsFor({ accountId, symbol, order }) {
  const place = usePostOnce('/orders');
  const path = order ? `/orders/${order.id}` : '/orders';
  // An amendment names its new values, so sending it twice does no harm.
  const send = order ? (body) => api.patch(path, body) : place;
  return (ticket) => {
    const body = order ? amendmentOf(ticket, order) : { accountId, symbol, ...ticket };
    return {
      preview: () => api.post(`${path}/preview`, body),
      send: (previewId) => send({ ...body, previewId }),
    };
  };
}

/**
 * The ticket's second step. While it is open it has the `ticket` and the server's `preview` of it,
 * and after a try at confirming one of: a `refusal`, `isRenewed` for a preview that had to be made
 * again, or `isUnanswered` when the order may or may not have gone through.
 */
export function useReview({ onSent, ...target }) {
  const callsFor = useCallsFor(target);
  const [step, setStep] = useState(null);
  const [isSending, setSending] = useState(false);
  // State would not yet have changed when the second tap of a pair arrives.
  const isUnderWay = useRef(false);

  async function open(ticket) {
    Keyboard.dismiss();
    const calls = callsFor(ticket);
    setStep({ ticket, calls, preview: await calls.preview() });
  }

  // An answer that comes after the customer has gone back to the form is dropped.
  function mark(outcome) {
    const { ticket, calls, preview } = step;
    setStep((shown) => (shown?.calls === calls ? { ticket, calls, preview, ...outcome } : shown));
  }

  const renew = (outcome) =>
    step.calls.preview().then(
      (preview) => mark({ preview, ...outcome }),
      (refusal) => mark({ refusal }),
    );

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
    const order = await step.calls.send(step.preview.previewId).catch(recoverFrom);
    if (order) return onSent(order);
    isUnderWay.current = false;
    setSending(false);
  }

  return {
    ...step,
    isOpen: step !== null,
    isShort: step !== null && ZERO.lt(step.preview.shortfall),
    isSending,
    open,
    renew,
    confirm,
    close: () => setStep(null),
  };
}
