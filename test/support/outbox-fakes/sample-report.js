import { EVALUATION_CRITERIA } from '@pathchitra/functions/domain';

export const SAMPLE_SCHOOL = {
  id: 'school-1',
  name: 'Shapla Model High School',
  nameBn: 'শাপলা মডেল উচ্চ বিদ্যালয়',
  eiin: '108472',
  level: 'secondary',
  mmcCount: 2,
  lat: 23.8583,
  lng: 90.2667,
};

export const SAMPLE_CLASS_FIELDS = {
  grade: '8',
  subject: 'mathematics',
  topic: 'Fractions on a pie chart',
  contentType: 'slides',
  note: null,
};

export const SAMPLE_VISIT_FIELDS = {
  activeMmcCount: 2,
  equipmentStatus: 'working',
  classInProgress: true,
  evaluation: {
    scores: Object.fromEntries(EVALUATION_CRITERIA.map((criterion) => [criterion, 4])),
  },
};

/** Creates a draft in a user's outbox, captured at the school's position. */
export function createSampleDraft(
  userOutbox,
  {
    kind = 'class',
    school = SAMPLE_SCHOOL,
    photoUri = 'file:///cache/capture.jpg',
    capturedAtMs,
    capture,
  },
) {
  return userOutbox.createDraft({
    kind,
    school,
    photoUri,
    capture: {
      capturedAtMs,
      lat: school.lat,
      lng: school.lng,
      accuracyM: 8,
      mockLocation: false,
      ...capture,
    },
  });
}

/** Creates a draft and submits it. Resolves to the queued item, before it is sent. */
export async function submitSampleReport(userOutbox, { fields = SAMPLE_CLASS_FIELDS, ...options }) {
  const draft = await createSampleDraft(userOutbox, options);
  return userOutbox.submitDraft(draft.id, fields);
}
