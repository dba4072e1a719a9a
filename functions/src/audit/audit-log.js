import { FORMAT_VERSION } from '../../domain/index.js';

/**
 * Appends an audit log entry in the transaction that makes the change. `actor` is a user record,
 * or null for the command line. `subjectType` is `user`, `school` or `area`, and `changes` lists
 * `{ field, from, to }`. Names are copied so that the entry stays readable after a rename.
 */
export function writeAuditEntry({ db, clock }, transaction, entry) {
  const { actor, action, subjectType, subject, changes = [], details = null } = entry;
  transaction.create(db.collection('auditLog').doc(), {
    formatVersion: FORMAT_VERSION,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    action,
    subjectType,
    subjectId: subject.id,
    subjectName: subject.name,
    changes,
    details,
    createdAt: new Date(clock.now()),
  });
}
