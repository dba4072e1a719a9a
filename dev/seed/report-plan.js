// Plans five weeks of fictional reports. The plan depends only on its arguments.
import {
  CONTENT_TYPES,
  DAY_MS,
  EVALUATION_CRITERIA,
  formatDateKey,
  getDateKeyStartMs,
  HOUR_MS,
  isInAreas,
  listGrades,
  listSubjects,
  MINUTE_MS,
} from '@pathchitra/functions/domain';

import { createRandom } from './random.js';
import { CLASS_NOTES, LESSON_ROWS, STRENGTHS, SUGGESTIONS, VISIT_NOTES } from './report-data.js';
import { TEST_SCHOOL_EIIN, UPAZILAS } from './school-data.js';

export const SEEDED_DAY_COUNT = 35;

/** The probability of a teacher's report on a school day, and how many days ago the last one was. */
const REPORTING_PATTERNS = {
  daily: { probability: 0.8, lastDaysAgo: 0 },
  frequent: { probability: 0.6, lastDaysAgo: 0 },
  occasional: { probability: 0.2, lastDaysAgo: 3 },
  stoppedRecently: { probability: 0.2, lastDaysAgo: 11 },
  stoppedLongAgo: { probability: 0.2, lastDaysAgo: 32 },
};

/** Each returns the changes that give a report one badge. */
const ANOMALIES = [
  ({ capture }) => ({ capture: { ...capture, lat: capture.lat + 0.018 } }),
  ({ capture }) => ({ capture: { ...capture, accuracyM: 250 } }),
  ({ receivedAtMs }) => ({ deviceSentAtMs: receivedAtMs - 25 * MINUTE_MS }),
  ({ capture }) => ({ capture: { ...capture, mockLocation: true } }),
  ({ capture }) => ({ capture: { ...capture, lat: null, lng: null, accuracyM: null } }),
  ({ receivedAtMs }, nowMs) =>
    receivedAtMs + 3 * DAY_MS < nowMs ? { receivedAtMs: receivedAtMs + 3 * DAY_MS } : {},
];
const ANOMALY_INTERVAL = 8;

/** Returns 1 for a Friday, 2 for a Saturday and 0 for a school day. */
function countDaysIntoWeekend(daysAgo, nowMs) {
  const weekday = new Date(formatDateKey(nowMs - daysAgo * DAY_MS)).getUTCDay();
  return Math.max(0, weekday - 4);
}

// Lessons are from 09:00 to 15:00. Today's are moved earlier, so that today has reports at any
// hour, and end ten minutes ago, so that a tester's first report is not a duplicate.
function getLessonWindow(daysAgo, nowMs) {
  const dayStartMs = getDateKeyStartMs(formatDateKey(nowMs)) - daysAgo * DAY_MS;
  const endMs = Math.max(dayStartMs, Math.min(dayStartMs + 15 * HOUR_MS, nowMs - 10 * MINUTE_MS));
  return { startMs: Math.max(dayStartMs, endMs - 6 * HOUR_MS), endMs };
}

function planCapture(random, { school, startMs, endMs, nowMs }) {
  const center = school.lat === null ? UPAZILAS.find(({ id }) => id === school.areaId) : school;
  const drawCoordinateNear = (degrees) =>
    Number((degrees + (random.drawFraction() - 0.5) * 0.0006).toFixed(6));
  const capturedAtMs = random.drawInteger(startMs, endMs);
  return {
    school,
    receivedAtMs: Math.min(nowMs, capturedAtMs + random.drawInteger(1, 4) * MINUTE_MS),
    capture: {
      capturedAtMs,
      lat: drawCoordinateNear(center.lat),
      lng: drawCoordinateNear(center.lng),
      accuracyM: random.drawInteger(5, 32),
      mockLocation: false,
    },
  };
}

function planLesson(random, { school, teacher }) {
  const grade = random.drawItem(listGrades(school.level));
  const subjectIds = listSubjects(grade).map(({ id }) => id);
  const [subject, topic, slide] = random.drawItem(
    LESSON_ROWS.filter(([id]) => subjectIds.includes(id)),
  );
  const contentType = random.drawBoolean(0.5) ? 'slides' : random.drawItem(CONTENT_TYPES);
  const note = random.drawBoolean(0.15) ? random.drawItem(CLASS_NOTES) : null;
  return {
    kind: 'class',
    author: teacher,
    fields: { grade, subject, topic, contentType, note },
    picture: { slide, outfit: teacher.outfit },
  };
}

function planTeacherDay({ school, teacher, daysAgo, nowMs }) {
  const random = createRandom(`${teacher.username}:${daysAgo}`);
  const { probability, lastDaysAgo } = REPORTING_PATTERNS[school.reporting];
  const isWeekend = countDaysIntoWeekend(daysAgo, nowMs) > 0;
  const hasReport = random.drawBoolean(isWeekend ? probability / 8 : probability);
  if (daysAgo < lastDaysAgo || (daysAgo > lastDaysAgo && !hasReport)) return [];

  const { startMs, endMs } = getLessonWindow(daysAgo, nowMs);
  if (startMs === endMs && school.eiin === TEST_SCHOOL_EIIN) return [];
  const hasTwoLessons =
    endMs - startMs > 3 * HOUR_MS && random.drawBoolean(daysAgo === 0 ? 0.7 : 0.2);
  const windows = hasTwoLessons
    ? [
        { startMs, endMs: startMs + HOUR_MS },
        { startMs: startMs + 2 * HOUR_MS, endMs },
      ]
    : [{ startMs, endMs }];
  return windows.map((window) => ({
    ...planLesson(random, { school, teacher }),
    ...planCapture(random, { school, nowMs, ...window }),
  }));
}

function planEvaluation(random) {
  const minScore = random.drawInteger(2, 4);
  const scores = EVALUATION_CRITERIA.map((criterion) => [
    criterion,
    random.drawInteger(minScore, 5),
  ]);
  return {
    scores: Object.fromEntries(scores),
    strengths: random.drawItem(STRENGTHS),
    suggestions: random.drawItem(SUGGESTIONS),
    comment: random.drawBoolean(0.4) ? 'Better than at the last visit.' : null,
  };
}

function planVisit({ school, officer, daysAgo, nowMs }) {
  const random = createRandom(`visit:${school.eiin}:${daysAgo}`);
  const hasEquipmentFailure = school.reporting.startsWith('stopped');
  const equipmentStatus = hasEquipmentFailure
    ? 'not_working'
    : random.drawItem(['working', 'working', 'partly_working']);
  const fields = {
    activeMmcCount: hasEquipmentFailure ? 0 : random.drawInteger(1, school.mmcCount),
    equipmentStatus,
    classInProgress: !hasEquipmentFailure,
    note: VISIT_NOTES[equipmentStatus],
    evaluation: planEvaluation(random),
  };
  const capture = planCapture(random, { school, nowMs, ...getLessonWindow(daysAgo, nowMs) });
  return {
    kind: 'visit',
    author: officer,
    fields,
    picture: { hasClass: !hasEquipmentFailure },
    ...capture,
  };
}

function planSchool({ school, schoolIndex, users, nowMs }) {
  if (['never', 'unstaffed'].includes(school.reporting)) return [];
  const daysAgoList = Array.from({ length: SEEDED_DAY_COUNT }, (_, daysAgo) => daysAgo);
  const teachers = users.filter(({ schoolId }) => schoolId === school.id);
  const officer = users.find(
    ({ role, areaIds }) => role === 'officer' && isInAreas(school, areaIds),
  );
  // A visit every three weeks, staggered so that some schools have one today. An earlier one that
  // falls on a weekend moves to the Thursday before.
  const visitDays = daysAgoList
    .filter((daysAgo) => (daysAgo + schoolIndex * 3 + 18) % 21 === 0)
    .map((daysAgo) => (daysAgo === 0 ? 0 : daysAgo + countDaysIntoWeekend(daysAgo, nowMs)));
  return [
    ...teachers.flatMap((teacher) =>
      daysAgoList.flatMap((daysAgo) => planTeacherDay({ school, teacher, daysAgo, nowMs })),
    ),
    ...visitDays.map((daysAgo) => planVisit({ school, officer, daysAgo, nowMs })),
  ];
}

/** Returns the reports to send, newest first. None is captured or received after `nowMs`. */
export function planReports({ schools, users, nowMs }) {
  return schools
    .flatMap((school, schoolIndex) => planSchool({ school, schoolIndex, users, nowMs }))
    .sort((first, second) => second.capture.capturedAtMs - first.capture.capturedAtMs)
    .map((report, index) => {
      if (index % ANOMALY_INTERVAL !== 1) return report;
      const buildAnomaly = ANOMALIES[Math.floor(index / ANOMALY_INTERVAL) % ANOMALIES.length];
      return { ...report, ...buildAnomaly(report, nowMs) };
    });
}
