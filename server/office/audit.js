import { toInstant } from '../platform/clock.js';
import { findPage } from '../platform/http/paging.js';
import { newId } from '../platform/ids.js';

export function createAudit({ db, clock }) {
  const { AuditEntry } = db.models;

  /** Gives a step for the action's own transaction, so that neither commits without the other. */
  const entry =
    ({ email: operatorEmail }, action, { subject = '', detail = '' } = {}) =>
    (transaction) => {
      const row = {
        id: newId(),
        operatorEmail,
        action,
        subject,
        detail,
        at: toInstant(clock.now()),
      };
      return db.saveAll(AuditEntry, [row], transaction);
    };

  return {
    entry,
    /** For an action that changes nothing else, such as looking at an ID. */
    record: (...action) => db.write(entry(...action)),
    list: (page) => findPage(db, AuditEntry, {}, page),
  };
}
