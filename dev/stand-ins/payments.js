import { formatMoney } from '@aliquot/core/format';
import { z } from 'zod';
import { signRequest, signResult } from '../../server/funding/card-protocol.js';
import { CardResult } from '../../server/funding/shapes.js';
import { FORM_ROUTE, PAGE_ROUTE } from '../../server/office/forms.js';
import { Refusal, forbidden } from '../../server/platform/refusal.js';
import { isSameSecret } from '../../server/platform/secrets.js';
import { show } from './pages.js';
import { localUrlOf } from './this-machine.js';

// The page is on the sandbox's own address, so a phone reaches it wherever it reaches the API.
const CARD = { url: '/sandbox/card', secret: 'the sandbox card page charges nobody' };

export const PAYMENTS = {
  card: CARD,
  bank: {
    bankName: 'Sandbox Bank',
    beneficiary: 'Aliquot Client Money',
    accountNumber: '000-123456-7',
    swiftCode: 'SANDSGS0',
  },
};

const PaymentRequest = CardResult.omit({ status: true, providerRef: true });

function refuseUnlessSigned(request) {
  if (isSameSecret(request.signature, signRequest(CARD.secret, request))) return;
  throw forbidden('wrong_signature', 'This payment link has been altered');
}

async function callBack(serverUrl, result) {
  const response = await fetch(`${serverUrl}/payments/card`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ ...result, signature: signResult(CARD.secret, result) }),
  });
  if (response.ok) return;
  const { error } = await response.json();
  throw new Refusal(response.status, error.code, error.message);
}

/** Plays the operator's card page: it checks the link, and reports by the signed callback. */
export const cardPageRoutes = (context) => [
  {
    ...PAGE_ROUTE,
    path: CARD.url,
    access: 'public',
    summary: 'The stand-in card page',
    query: PaymentRequest,
    handle({ query, response }) {
      refuseUnlessSigned(query);
      return show(response, 'card', {
        title: `Pay ${formatMoney(query.amount, query.currency)}`,
        isNarrow: true,
      });
    },
  },
  {
    ...FORM_ROUTE,
    path: CARD.url,
    access: 'public',
    summary: 'Pay or decline on the stand-in card page',
    query: PaymentRequest,
    body: z.object({ status: CardResult.shape.status }),
    async handle({ query, body: { status }, response }) {
      refuseUnlessSigned(query);
      await callBack(localUrlOf(context.url), {
        ...query,
        status,
        providerRef: `sandbox-${query.transferId}`,
      });
      const title = status === 'paid' ? 'Payment made' : 'Card declined';
      await show(response, 'card', { title, isNarrow: true, isOver: true });
    },
  },
];
