/** Validation failures: sending the same report again gives the same result. */
const REJECTION_STATUSES = {
  invalid_report: 'invalid-argument',
  wrong_school: 'permission-denied',
  school_outside_areas: 'permission-denied',
  report_school_unknown: 'not-found',
  report_school_closed: 'failed-precondition',
  duplicate_report: 'already-exists',
  daily_limit_reached: 'failed-precondition',
  active_count_too_high: 'out-of-range',
  evaluation_missing: 'failed-precondition',
  evaluation_incomplete: 'invalid-argument',
  score_out_of_range: 'out-of-range',
};

/** The codes that return an outbox item to draft. Every other code leaves it queued. */
export const REJECTION_CODES = Object.keys(REJECTION_STATUSES);

export const REPORT_ERROR_STATUSES = {
  ...REJECTION_STATUSES,
  report_missing: 'failed-precondition',
  photo_missing: 'failed-precondition',
  invalid_flag_reason: 'invalid-argument',
  school_position_exists: 'failed-precondition',
  visit_position_abroad: 'failed-precondition',
  visit_position_unreliable: 'failed-precondition',
};
