import {
  AREA_ROLES,
  CodedError,
  getPhotoKey,
  isInAreas,
  REPORT_KINDS,
} from '../../domain/index.js';
import { requireHeldRole } from '../authorization.js';

/** Throws `forbidden` unless the photo's key is the caller's own. */
export function requirePhotoOwner(caller, { uid }) {
  requireHeldRole(caller, ['teacher', 'officer']);
  if (caller.id !== uid) {
    throw new CodedError('forbidden', `User ${caller.id} cannot change a photo of user ${uid}.`);
  }
}

/**
 * Throws `forbidden` unless the caller may read the photo's report, by the policy of
 * `canReadReport` in firestore.rules. Until the report is received, only the uploader may read it.
 */
export async function requirePhotoReader({ db }, caller, { uid, reportId }) {
  const report = await findReceivedReport(db, { uid, reportId });
  const isAuthor = caller.id === uid && (!report || caller.role === report.authorRole);
  const isAreaReader =
    AREA_ROLES.includes(caller.role) && report && isInAreas(report, caller.areaIds);
  if (!isAuthor && !isAreaReader) {
    throw new CodedError('forbidden', `User ${caller.id} cannot read report ${reportId}.`);
  }
}

async function findReceivedReport(db, { uid, reportId }) {
  for (const { collection, authorRole } of Object.values(REPORT_KINDS)) {
    const report = await db.collection(collection).doc(reportId).get();
    if (report.get('photoKey') === getPhotoKey(uid, reportId)) {
      return { authorRole, areaPath: report.get('areaPath') };
    }
  }
  return null;
}
