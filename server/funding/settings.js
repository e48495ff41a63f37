import { z } from 'zod';
import { readTogether } from '../platform/settings.js';

const words = (meaning) => z.string().optional().describe(meaning);

export const settings = {
  BANK_NAME: words('the bank that receives deposits'),
  BANK_BENEFICIARY: words('the name on the account that receives deposits'),
  BANK_ACCOUNT_NUMBER: words('the number of the account that receives deposits'),
  BANK_SWIFT_CODE: words('the SWIFT code of the bank that receives deposits'),
  CARD_PAGE_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('the https:// address of the card payment page'),
  CARD_SECRET: z
    .string()
    .min(32)
    .optional()
    .describe('a secret of at least 32 characters, shared with the card payment page'),
};

/** How money can come in: `{bank, card}`, each undefined unless it is set up. */
export const railsOf = ({ settings: values, adapters }) => ({
  bank:
    readTogether(values, {
      bankName: 'BANK_NAME',
      beneficiary: 'BANK_BENEFICIARY',
      accountNumber: 'BANK_ACCOUNT_NUMBER',
      swiftCode: 'BANK_SWIFT_CODE',
    }) ?? adapters.payments?.bank,
  card:
    readTogether(values, { url: 'CARD_PAGE_URL', secret: 'CARD_SECRET' }) ??
    adapters.payments?.card,
});
