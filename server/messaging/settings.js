import { z } from 'zod';
import { SettingsError } from '../platform/settings.js';

export const settings = {
  SMTP_URL: z
    .url({ protocol: /^smtps?$/ })
    .optional()
    .describe('an smtp:// or smtps:// address, with its user and password'),
  MAIL_FROM: z.string().includes('@').optional().describe('the address that mail comes from'),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('the https:// address that text messages are posted to'),
  SMS_GATEWAY_TOKEN: z.string().optional().describe("the SMS gateway's bearer token"),
};

/** Reads `{field: SETTING}` for settings that only work together. Gives undefined if none is set. */
export function readTogether(values, names) {
  const missing = Object.values(names).filter((name) => !values[name]);
  const given = Object.values(names).find((name) => values[name]);
  if (!given) return undefined;
  if (missing.length > 0) throw new SettingsError(`${given} also needs ${missing.join(', ')}`);
  return Object.fromEntries(Object.entries(names).map(([field, name]) => [field, values[name]]));
}
