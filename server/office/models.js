import { instant, key, reference, text } from '../platform/database/columns.js';

export const Operator = {
  table: 'operators',
  columns: { id: key(), email: text(), passwordHash: text() },
};

export const OperatorSignIn = {
  table: 'operator_sign_ins',
  columns: { tokenHash: key(), operatorId: reference('operators'), expiresAt: instant() },
};

export const AuditEntry = {
  table: 'audit_entries',
  appendOnly: true,
  columns: {
    id: key(),
    operatorEmail: text(),
    action: text(),
    subject: text(),
    detail: text(),
    at: instant(),
  },
};
