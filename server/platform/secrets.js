import { createHmac, hash, hkdfSync, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomToken = () => randomBytes(32).toString('base64url');

export const digest = (text) => hash('sha256', text, 'base64url');

export const isSameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/** A 32-byte key for one purpose, so that no two uses of SECRET_KEY share a key. */
export const deriveKey = (secretKey, purpose) =>
  Buffer.from(hkdfSync('sha256', secretKey, '', purpose, 32));

export const sign = (key, text) => createHmac('sha256', key).update(text).digest('base64url');
