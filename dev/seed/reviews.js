import { DAY_MS, HOUR_MS, isInAreas } from '@pathchitra/functions/domain';

import { reviewReports } from '../../functions/src/reports/review-reports.js';
import { FLAG_REASONS } from './report-data.js';
import { createContextAt } from './send-report.js';

const ACCEPTANCE = { status: 'accepted', reason: null };
const UNCLEAR_FLAG = { status: 'flagged', reason: FLAG_REASONS.unclear };

/** Returns a report's decisions in order. `index` counts back through its author's reports. */
function planDecisions({ badges, receivedAtMs }, { index, isTestTeacher, nowMs }) {
  const ageMs = nowMs - receivedAtMs;
  if (ageMs < 4 * HOUR_MS) return [];
  if (isTestTeacher && index === 2) return [UNCLEAR_FLAG];
  if (isTestTeacher && index === 3) return [UNCLEAR_FLAG, ACCEPTANCE];
  if (ageMs < 5 * DAY_MS) return [];

  const flaggedBadge = badges.find((badge) => badge in FLAG_REASONS);
  if (flaggedBadge) return [{ status: 'flagged', reason: FLAG_REASONS[flaggedBadge] }];
  return badges.length === 0 && index % 3 !== 0 ? [ACCEPTANCE] : [];
}

/** Accepts or flags a received report, or leaves it unreviewed. */
export async function seedReviews({ report, receipt, index, users, nowMs }) {
  const reviewer = users.find(
    ({ role, areaIds }) => role === 'reviewer' && isInAreas(report.school, areaIds),
  );
  const decisions = planDecisions(receipt, {
    index,
    isTestTeacher: report.author.username === 'teacher',
    nowMs,
  });
  for (const [reviewCount, decision] of decisions.entries()) {
    const context = createContextAt(receipt.receivedAtMs + (reviewCount + 1) * 2 * HOUR_MS);
    const reports = [
      { kind: report.kind, reportId: receipt.reportId, expectedReviewCount: reviewCount },
    ];
    await reviewReports(context, reviewer, { reports, ...decision });
  }
}
