import { CodedError, isInBangladesh, LOCATION_BADGES } from '../../domain/index.js';
import { writeAuditEntry } from '../audit/audit-log.js';
import { fetchRequiredRecord } from '../required-record.js';
import { buildSchoolUpdate } from '../schools/school-documents.js';
import { writeSchoolUpdate } from '../schools/school-store.js';
import { getReportReference, toReviewableReport } from './report-store.js';

/**
 * Gives a school that has no position the position of a visit without a location badge, and
 * returns `{ schoolId, lat, lng }`. Reports that are already received keep their distance.
 */
export function adoptVisitLocation(context, reviewer, { reportId }) {
  const { db, clock } = context;
  return db.runTransaction(async (transaction) => {
    const visitSnapshot = await transaction.get(
      getReportReference(db, { kind: 'visit', reportId }),
    );
    const { schoolId, lat, lng, badges } = toReviewableReport(visitSnapshot, 'visit', reviewer);
    if (badges.some((badge) => LOCATION_BADGES.includes(badge))) {
      throw new CodedError('visit_position_unreliable', `Visit ${reportId} has a location badge.`);
    }
    if (!isInBangladesh({ lat, lng })) {
      throw new CodedError('visit_position_abroad', `Visit ${reportId} is outside Bangladesh.`);
    }

    const school = await fetchRequiredRecord(transaction, db.collection('schools').doc(schoolId));
    const isRetry = school.lat === lat && school.lng === lng;
    if (isRetry) return { schoolId, lat, lng };
    if (school.lat !== null) {
      throw new CodedError('school_position_exists', `School ${schoolId} already has lat and lng.`);
    }

    const update = buildSchoolUpdate({ school, fields: { lat, lng }, nowMs: clock.now() });
    writeSchoolUpdate(db, transaction, update);
    writeAuditEntry(context, transaction, {
      actor: reviewer,
      action: 'updated',
      subjectType: 'school',
      subject: school,
      changes: update.changes,
    });
    return { schoolId, lat, lng };
  });
}
