import { againstRule } from '../platform/refusal.js';
import { deriveKey, isSameSecret, sign } from '../platform/secrets.js';

const PREVIEW_LIFE_MS = 60_000;
const SIGNED_FIELDS =
  'id accountId symbol side orderType qty notionalUsd limitPrice stopPrice displayQty session tif';

const refuse = (code, message) => againstRule({ code, message, field: 'previewId' });

/** A preview's id is its time and price, signed with its ticket. So none needs to be stored. */
export function createPreviewIds(secretKey) {
  const key = deriveKey(secretKey, 'order previews');
  const fields = SIGNED_FIELDS.split(' ');

  function issue(ticket, expectedPrice, nowMs) {
    const terms = `${nowMs}_${expectedPrice}`;
    return `${terms}_${sign(key, [terms, ...fields.map((name) => ticket[name])].join('\n'))}`;
  }

  function expectedPriceIn(previewId, ticket, nowMs) {
    const [issuedMs, expectedPrice] = previewId.split('_');
    if (!isSameSecret(previewId, issue(ticket, expectedPrice, issuedMs))) {
      throw refuse('preview_mismatch', 'This order differs from its preview. Review it again');
    }
    if (nowMs - Number(issuedMs) > PREVIEW_LIFE_MS) {
      throw refuse('preview_expired', 'This preview is over a minute old. Review the order again');
    }
    return expectedPrice;
  }

  return { issue, expectedPriceIn };
}
