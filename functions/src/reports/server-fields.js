import {
  BADGES,
  calculateDistanceMeters,
  calculateEvaluationAverage,
  formatDateKey,
  getEffectiveTimeMs,
  getPhotoKey,
  getReportBadges,
  sumScores,
} from '../../domain/index.js';

/**
 * Returns the fields that the server adds to a report on receipt. `report`, `author` and `school`
 * are records; `evaluation` is null unless the report is a visit with a class in progress.
 */
export function buildServerFields({
  report,
  evaluation,
  author,
  school,
  receivedAtMs,
  deviceSentAtMs,
}) {
  const { capturedAtMs, accuracyM, mockLocation } = report;
  const { name, nameBn, eiin, level, mmcCount, lat, lng } = school;
  const times = { capturedAtMs, receivedAtMs, deviceSentAtMs };
  const canMeasure = report.lat !== null && school.lat !== null;
  const distanceFromSchoolM = canMeasure
    ? Math.round(calculateDistanceMeters(report, school))
    : null;
  const badges = getReportBadges({ ...times, accuracyM, mockLocation, distanceFromSchoolM });

  return {
    status: 'sent',
    receivedAt: new Date(receivedAtMs),
    deviceSentAt: new Date(deviceSentAtMs),
    dateKey: formatDateKey(getEffectiveTimeMs(times)),
    badges,
    hasBadge: buildBadgeFlags(badges),
    distanceFromSchoolM,
    photoKey: getPhotoKey(author.id, report.id),
    authorName: author.name,
    areaPath: school.areaPath,
    districtId: school.districtId,
    upazilaId: school.areaId,
    schoolSnapshot: { name, nameBn, eiin, level, mmcCount, lat, lng },
    flagReason: null,
    reviewerId: null,
    reviewedAt: null,
    reviewHistory: [],
    ...(report.kind === 'visit' && {
      evaluationAverage: evaluation ? calculateEvaluationAverage(evaluation.scores) : null,
      scoreSum: evaluation ? sumScores(evaluation.scores) : null,
    }),
  };
}

// A query may have one `array-contains`, and `areaPath` takes it, so a badge filter needs booleans.
function buildBadgeFlags(badges) {
  const flags = BADGES.map((badge) => [badge, badges.includes(badge)]);
  return { any: badges.length > 0, ...Object.fromEntries(flags) };
}
