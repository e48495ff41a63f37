// What passes between this server and the operator's card page. See docs/back-office.md.
import { sign } from '../platform/secrets.js';

export const signRequest = (secret, { transferId, amount, currency }) =>
  sign(secret, ['request', transferId, amount, currency].join('\n'));

export const signResult = (secret, { transferId, amount, currency, status, providerRef }) =>
  sign(secret, ['result', transferId, amount, currency, status, providerRef].join('\n'));

export function paymentUrlOf({ url, secret }, { id: transferId, amount, currency }) {
  const request = { transferId, amount, currency };
  const query = new URLSearchParams({ ...request, signature: signRequest(secret, request) });
  return `${url}${url.includes('?') ? '&' : '?'}${query}`;
}
