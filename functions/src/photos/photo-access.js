import { CodedError, getPhotoKey, REPORT_KINDS } from '../../domain/index.js';

const AUTHOR_ROLES = { class: 'teacher', visit: 'officer' };
const AREA_READER_ROLES = ['officer', 'reviewer'];

/** Throws `forbidden` unless the photo's key is the caller's own. */
export function requirePhotoOwner(caller, { uid }) {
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
  const isAuthor = caller.id === uid && (!report || caller.role === AUTHOR_ROLES[report.kind]);
  const isAreaReader =
    AREA_READER_ROLES.includes(caller.role) &&
    report?.areaPath.some((areaId) => caller.areaIds.includes(areaId));
  if (!isAuthor && !isAreaReader) {
    throw new CodedError('forbidden', `User ${caller.id} cannot read report ${reportId}.`);
  }
}

async function findReceivedReport(db, { uid, reportId }) {
  for (const [kind, { collection }] of Object.entries(REPORT_KINDS)) {
    const report = await db.collection(collection).doc(reportId).get();
    if (report.get('photoKey') === getPhotoKey(uid, reportId)) {
      return { kind, areaPath: report.get('areaPath') };
    }
  }
  return null;
}
