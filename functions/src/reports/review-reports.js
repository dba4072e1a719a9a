import { CodedError, flagReasonSchema, TEXT_LIMITS } from '../../domain/index.js';
import {
  indexContributions,
  listContributionReferences,
  writeStatsChange,
} from '../stats/contribution-store.js';
import { includeReports } from '../stats/contributions.js';
import { getReportReference, toReviewableReport } from './report-store.js';

/**
 * Accepts or flags reports, and updates their statistics in the same transaction. A report whose
 * history is not `expectedReviewCount` long was decided meanwhile, and is left as a `conflict`.
 */
export async function reviewReports({ db, clock }, reviewer, { reports: targets, status, reason }) {
  const decision = {
    status,
    reason: status === 'flagged' ? parseFlagReason(reason) : null,
    reviewerId: reviewer.id,
    reviewerName: reviewer.name,
    decidedAt: new Date(clock.now()),
  };

  return db.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...targets.map((target) => getReportReference(db, target)),
    );
    const reports = snapshots.map((snapshot, index) =>
      toReviewableReport(snapshot, targets[index].kind, reviewer),
    );
    const contributions = indexContributions(
      await transaction.getAll(...listContributionReferences(db, reports)),
    );

    const results = [];
    const changedReports = [];
    reports.forEach((report, index) => {
      const lastDecision = report.reviewHistory.at(-1);
      const isRetry = isSameDecision(lastDecision, decision);
      if (!isRetry && report.reviewHistory.length !== targets[index].expectedReviewCount) {
        const reviewerName = lastDecision?.reviewerName ?? null;
        results.push({
          reportId: report.id,
          outcome: 'conflict',
          status: report.status,
          reviewerName,
        });
        return;
      }
      results.push({
        reportId: report.id,
        outcome: 'reviewed',
        status,
        reviewerName: reviewer.name,
      });
      if (isRetry) return;
      writeDecision(transaction, snapshots[index], decision);
      changedReports.push({ ...report, status });
    });

    writeStatsChange(db, transaction, contributions, includeReports(contributions, changedReports));
    return { results };
  });
}

function parseFlagReason(reason) {
  const result = flagReasonSchema.safeParse(reason);
  if (result.success) return result.data;
  throw new CodedError(
    'invalid_flag_reason',
    `reason must have 1 to ${TEXT_LIMITS.flagReason} characters after trimming.`,
  );
}

// After a lost reply, a reviewer's own decision is a success, not a conflict.
function isSameDecision(lastDecision, decision) {
  return ['reviewerId', 'status', 'reason'].every(
    (name) => lastDecision?.[name] === decision[name],
  );
}

function writeDecision(transaction, snapshot, decision) {
  transaction.update(snapshot.ref, {
    status: decision.status,
    flagReason: decision.reason,
    reviewerId: decision.reviewerId,
    reviewedAt: decision.decidedAt,
    reviewHistory: [...snapshot.get('reviewHistory'), decision],
  });
}
