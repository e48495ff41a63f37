import { instant, json, key, text } from './database/columns.js';
import { conflict, malformed } from './refusal.js';
import { digest } from './secrets.js';

export const IdempotencyKey = {
  table: 'idempotency_keys',
  appendOnly: true,
  columns: { id: key(), fingerprint: text(), result: json(), createdAt: instant() },
};

/** A request's `{id, fingerprint}`, or undefined without a key. Keys are each customer's own. */
export function idempotencyOf({ request, user, body }) {
  const header = request.headers['idempotency-key'];
  if (!header) return undefined;
  if (header.length > 255) throw malformed('Idempotency-Key is at most 255 characters');
  const { previewId, ...meaning } = body;
  return {
    id: `${user.id}:${header}`,
    fingerprint: digest(request.route.path + JSON.stringify(meaning)),
  };
}

/** The first result for a repeated key. */
export function replay(stored, { fingerprint }) {
  if (stored.fingerprint === fingerprint) return stored.result;
  throw conflict('key_reused', 'This request was already sent with different details');
}
