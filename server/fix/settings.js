import { TZDate, tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { readTogether } from '../platform/settings.js';

const identifier = z
  .string()
  .regex(/^[!-~]+$/)
  .optional();
const isZone = (zone) => !Number.isNaN(tzOffset(zone, new Date()));

export const settings = {
  FIX_URL: z
    .url({ protocol: /^(tcp|tls)$/ })
    .regex(/:\d+$/)
    .optional()
    .describe("the venue's tls:// or tcp:// address, with its port and any user and password"),
  FIX_SENDER_COMP_ID: identifier.describe('our name in the FIX session'),
  FIX_TARGET_COMP_ID: identifier.describe("the venue's name in the FIX session"),
  FIX_ACCOUNT: identifier.describe("the firm's account at the venue"),
  FIX_RESET_TIME: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d \S+$/)
    .refine((value) => isZone(value.slice(6)))
    .optional()
    .describe('when sequence numbers restart each day, such as "17:30 America/New_York"'),
};

/** The venue to connect to, or undefined. */
export function readPeer(values) {
  const peer = readTogether(values, {
    url: 'FIX_URL',
    sender: 'FIX_SENDER_COMP_ID',
    target: 'FIX_TARGET_COMP_ID',
  });
  return peer && { ...peer, url: new URL(peer.url), resetTime: values.FIX_RESET_TIME };
}

/** When the venue last restarted its sequence numbers, in milliseconds. */
export function lastResetOf({ resetTime }, nowMs) {
  if (!resetTime) return 0;
  const reset = new TZDate(nowMs, resetTime.slice(6));
  reset.setHours(Number(resetTime.slice(0, 2)), Number(resetTime.slice(3, 5)), 0, 0);
  if (reset.getTime() > nowMs) reset.setDate(reset.getDate() - 1);
  return reset.getTime();
}
