import {
  checkCode,
  checkDisplayName,
  checkEmail,
  checkPassword,
  compact,
  tidyEmail,
} from '@aliquot/core/credentials';
import { z } from 'zod';
import { id, instant, ruled, text } from '../platform/http/shapes.js';

export const mode = z.enum(['lite', 'pro']);
export const email = ruled(text(300).overwrite(tidyEmail), checkEmail);
export const displayName = ruled(text(300).trim(), checkDisplayName);
// Keyboards differ in how they encode one letter, such as "ä".
export const password = text(300).normalize('NFKC');
export const newPassword = ruled(password, checkPassword);
export const code = ruled(text(30), checkCode).transform(compact);
export const country = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'must be a country code, such as "SG"');

export const PHONE = { phone: text(60), country: country.optional() };
/** A sensitive request carries the password, or a code from `POST /me/proof-code`. */
export const PROOF = { password: password.optional(), code: code.optional() };

export const User = z.strictObject({
  id,
  email: z.string().nullable(),
  phone: z.string().nullable(),
  displayName: z.string(),
  mode,
  kycState: z.enum(['none', 'pending', 'approved', 'rejected']),
  kycRejectReason: z.string().nullable(),
  emailVerifiedAt: instant.nullable(),
  createdAt: instant,
});
