import { countImportStatuses, needsWrite } from '../../../domain/index.js';
import { writeAuditEntry } from '../../audit/audit-log.js';
import { getCountChange, writeCountChanges } from '../../schools/area-counts.js';
import { buildSchoolDocuments, buildSchoolUpdate } from '../../schools/school-documents.js';
import {
  fetchSchoolsByEiin,
  writeNewSchool,
  writeSchoolUpdate,
} from '../../schools/school-store.js';

/**
 * Writes one batch of planned schools in a transaction with their area counts and audit entries,
 * so an interruption leaves nothing half done. Returns the entries with their final status: an
 * EIIN that changed its owner since the plan was made is skipped.
 */
export function writeSchools(context, entries, { actor, fileName, getStoredArea }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    const nowMs = clock.now();
    const eiins = entries.map(({ fields }) => fields.eiin);
    const schoolsByEiin = await fetchSchoolsByEiin(db, eiins, transaction);

    // Returns the changes to the area counts.
    function writeEntry({ fields, upazila: plannedUpazila }) {
      const upazila = getStoredArea(plannedUpazila);
      const school = schoolsByEiin.get(fields.eiin);
      if (!school) {
        const documents = buildSchoolDocuments({ fields, upazila, nowMs });
        writeNewSchool(db, transaction, documents);
        return [getCountChange(documents.school, 1)];
      }
      const update = buildSchoolUpdate({ school, fields, upazila, nowMs });
      const updatedSchool = { ...school, ...update.school };
      writeSchoolUpdate(db, transaction, update);
      writeAuditEntry(context, transaction, {
        actor,
        action: 'updated',
        subjectType: 'school',
        subject: updatedSchool,
        changes: update.changes,
      });
      return [getCountChange(school, -1), getCountChange(updatedSchool, 1)];
    }

    const results = entries.map((entry) =>
      schoolsByEiin.get(entry.fields.eiin)?.id === entry.schoolId
        ? entry
        : { ...entry, status: 'skipped' },
    );
    const writtenEntries = results.filter(needsWrite);
    if (writtenEntries.length === 0) return results;

    writeCountChanges(db, transaction, writtenEntries.flatMap(writeEntry));
    const counts = countImportStatuses(results);
    writeAuditEntry(context, transaction, {
      actor,
      action: 'imported',
      subjectType: 'school',
      subject: { id: null, name: fileName },
      details: {
        createdCount: counts.new,
        updatedCount: counts.changed,
        eiins: writtenEntries.map(({ fields }) => fields.eiin).join(' '),
      },
    });
    return results;
  });
}
