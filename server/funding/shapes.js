import { checkAmount } from '@aliquot/core/conversion';
import {
  checkAccountNumber,
  checkBankName,
  checkSwiftCode,
  compact,
} from '@aliquot/core/credentials';
import { z } from 'zod';
import { PROOF } from '../auth/shapes.js';
import {
  currency,
  date,
  decimal,
  decimalText,
  figure,
  id,
  instant,
  ruled,
  text,
} from '../platform/http/shapes.js';

const method = z.enum(['bank', 'card']);
const words = z.string();
const MONEY = { accountId: id, amount: decimal.pipe(ruled(z.string(), checkAmount)), currency };

export const TransferRequest = z.discriminatedUnion(
  'kind',
  [
    z.object({ kind: z.literal('fx'), ...MONEY, toCurrency: currency, rate: decimal.nullish() }),
    z.object({ kind: z.literal('deposit'), ...MONEY, method: method.default('bank') }),
    z.object({ kind: z.literal('withdrawal'), ...MONEY, bankAccountId: id.optional(), ...PROOF }),
  ],
  { error: 'must be one of: fx, deposit, withdrawal' },
);

export const Transfer = z.strictObject({
  id,
  accountId: id,
  kind: z.enum(['fx', 'deposit', 'withdrawal']),
  method: method.nullable(),
  amount: figure,
  currency,
  toCurrency: currency.nullable(),
  toAmount: figure.nullable(),
  rate: figure.nullable(),
  reference: words.nullable(),
  payTo: z
    .strictObject({ bankName: words, beneficiary: words, accountNumber: words, swiftCode: words })
    .nullable(),
  paymentUrl: words.nullable(),
  bankAccountId: id.nullable(),
  destination: words.nullable(),
  status: z.enum(['pending', 'completed', 'failed']),
  failReason: words.nullable(),
  providerRef: words.nullable(),
  createdAt: instant,
});

export const Withdrawable = z.strictObject({
  currency,
  amount: figure,
  unsettled: figure,
  settlesOn: date.nullable(),
});

export const CardResult = z.object({
  transferId: id,
  amount: decimalText,
  currency,
  status: z.enum(['paid', 'declined']),
  providerRef: text(200).min(1),
  signature: text(100),
});

export const NewBankAccount = z.object({
  bankName: ruled(text(300).trim(), checkBankName),
  swiftCode: ruled(text(100), checkSwiftCode).transform(compact),
  accountNumber: ruled(text(100), checkAccountNumber).transform(compact),
  ...PROOF,
});

export const BankAccount = z.strictObject({
  id,
  holderName: words,
  bankName: words,
  swiftCode: words,
  lastDigits: words,
  createdAt: instant,
});
