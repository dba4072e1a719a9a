import { FORMAT_VERSION } from '../../domain/index.js';

/**
 * Builds an audit log entry. `actor` is a user record, or null for the command line.
 * `subjectType` is `user`, `school` or `area`, and `changes` lists `{ field, from, to }`. Names
 * are copied so that the entry stays readable after a rename.
 */
export function buildAuditEntry({ actor, action, subjectType, subject, changes, details, nowMs }) {
  return {
    formatVersion: FORMAT_VERSION,
    actorId: actor?.id ?? null,
    actorName: actor?.name ?? null,
    action,
    subjectType,
    subjectId: subject.id,
    subjectName: subject.name,
    changes: changes ?? [],
    details: details ?? null,
    createdAt: new Date(nowMs),
  };
}

/** Appends an entry in the batch or transaction that makes the change. */
export function writeAuditEntry(db, writer, entry) {
  writer.create(db.collection('auditLog').doc(), entry);
}
