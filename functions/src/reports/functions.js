import { idSchema, MAX_REVIEW_BATCH_SIZE, REPORT_KINDS, z } from '../../domain/index.js';
import { CHECKED_BY_HANDLER, defineCallable } from '../callable.js';
import { adoptVisitLocation } from './adopt-visit-location.js';
import { reviewReports } from './review-reports.js';
import { submitReport } from './submit-report.js';
import { deviceTimeSchema } from './validate-fields.js';

const reportKeySchema = z.object({ kind: z.enum(Object.keys(REPORT_KINDS)), reportId: idSchema });

const submitSchema = reportKeySchema.extend({ deviceSentAtMs: deviceTimeSchema });

function hasDistinctIds(targets) {
  return new Set(targets.map(({ reportId }) => reportId)).size === targets.length;
}

const reviewSchema = z.object({
  reports: z
    .array(reportKeySchema.extend({ expectedReviewCount: z.int().min(0) }))
    .min(1)
    .max(MAX_REVIEW_BATCH_SIZE)
    .refine(hasDistinctIds),
  status: z.enum(['accepted', 'flagged']),
  reason: z.string().nullish(),
});

/** Returns the functions that receive and review reports. */
export function createReportFunctions(context) {
  return {
    submitReport: defineCallable(
      context,
      { roles: CHECKED_BY_HANDLER, schema: submitSchema },
      submitReport,
    ),
    reviewReports: defineCallable(
      context,
      { roles: ['reviewer'], schema: reviewSchema },
      reviewReports,
    ),
    adoptVisitLocation: defineCallable(
      context,
      { roles: ['reviewer'], schema: reportKeySchema.pick({ reportId: true }) },
      adoptVisitLocation,
    ),
  };
}
