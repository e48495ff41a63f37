import { z } from 'zod';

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
