export const REPORT_KINDS = {
  class: { collection: 'classReports', authorField: 'teacherId', authorRole: 'teacher' },
  visit: { collection: 'visitReports', authorField: 'officerId', authorRole: 'officer' },
};

export const RECEIVED_STATUSES = ['sent', 'accepted', 'flagged'];

export const CONTENT_TYPES = ['slides', 'video', 'animation', 'other'];

export const EQUIPMENT_STATUSES = ['working', 'partly_working', 'not_working'];

export const TEXT_LIMITS = { topic: 120, note: 300, flagReason: 300, evaluationText: 1000 };

/** The most reports that one `reviewReports` call decides. */
export const MAX_REVIEW_BATCH_SIZE = 50;
