import { instant, integer, key, optional, reference, text } from '../platform/database/columns.js';

export const User = {
  table: 'users',
  columns: {
    id: key(),
    email: optional(text()),
    phone: optional(text()),
    passwordHash: optional(text()),
    displayName: text(),
    mode: text(),
    kycState: text(),
    kycRejectReason: optional(text()),
    emailVerifiedAt: optional(instant()),
    closedAt: optional(instant()),
    createdAt: instant(),
  },
};

export const SignIn = {
  table: 'sign_ins',
  columns: { tokenHash: key(), userId: reference('users'), expiresAt: instant() },
};

export const Code = {
  table: 'codes',
  columns: { id: key(), hash: text(), tries: integer(), expiresAt: instant() },
};
